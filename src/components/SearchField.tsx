import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyleHook, usePalette } from '../theme/palette';
import { fonts, radius, spacing } from '../theme/tokens';
import { RoundButton } from './RoundButton';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Search size={18} color={palette.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.primary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
