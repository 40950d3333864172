import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/palette';
import { radius, spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { RowIcon } from './IconTile';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: LucideIcon;
  tone?: Tone;
  isDisabled?: boolean;
  /** Drops the row's own padding, for use inside a padded card. */
  isInline?: boolean;
}

/** The whole row is one switch, so that it is a single large target with a single label. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const {
    title,
    subtitle,
    isOn,
    onChange,
    icon,
    tone = 'neutral',
    isDisabled = false,
    isInline = false,
  } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, !isInline && styles.padded]}
    >
      {icon && <RowIcon icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: palette.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: palette.surface },
  disabled: { opacity: 0.4 },
}));
