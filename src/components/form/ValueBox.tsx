import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createStyleHook, usePalette } from '../../theme/palette';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Touchable } from '../Touchable';

interface ValueBoxProps {
  label: string;
  /** The formatted value, or undefined when the field is empty. */
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  hasError: boolean;
  onPress: () => void;
  /** Replaces the icon with a Clear button while the field has a value. */
  onClear?: () => void;
}

/** A box that looks like an input and opens a picker. */
export function ValueBox({
  label,
  text,
  placeholder,
  icon: Icon,
  hasError,
  onPress,
  onClear,
}: ValueBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const canClear = onClear !== undefined && text !== undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[styles.box, hasError && styles.invalid]}>
      <Touchable
        label={t('common.field.valueLabel', { label, value: text ?? placeholder })}
        onPress={openPicker}
        style={styles.value}
      >
        <AppText color={text === undefined ? palette.textSecondary : palette.text} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        {!canClear && <Icon size={18} color={palette.textSecondary} />}
      </Touchable>
      {canClear && (
        <RoundButton variant="plain" icon={X} label={t('common.field.clear', { label })} onPress={onClear} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
  },
  invalid: { borderWidth: 2, borderColor: palette.tones.danger.foreground },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
