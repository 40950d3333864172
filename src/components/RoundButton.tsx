import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/palette';
import { navy, radius, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'onNavy' | 'plain';
  /** Replaces the icon colour of `variant`. */
  color?: string;
}

export function RoundButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  color,
}: RoundButtonProps): ReactElement {
  const palette = usePalette();
  const [backgroundColor, borderColor, iconColor] = {
    surface: [palette.surface, palette.border, palette.text],
    primary: [palette.primary, palette.primary, palette.onPrimary],
    onNavy: [navy.overlay, 'transparent', navy.text],
    plain: ['transparent', 'transparent', palette.textSecondary],
  }[variant];
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor, borderColor }]}>
      <Icon size={variant === 'plain' ? 18 : 22} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
