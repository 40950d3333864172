import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/palette';
import { navy, type Palette, radius, spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text' | 'onNavy';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** A pill for headers and cards, instead of the full-height button. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColors(
  variant: ButtonVariant,
  palette: Palette,
): { fill: string; content: string; border?: string } {
  switch (variant) {
    case 'primary':
      return { fill: palette.primary, content: palette.onPrimary };
    case 'outline':
      return { fill: palette.surface, content: palette.primary, border: palette.primary };
    case 'danger':
      return { fill: palette.tones.danger.foreground, content: palette.surface };
    case 'text':
      return { fill: 'transparent', content: palette.primary };
    case 'onNavy':
      return { fill: navy.text, content: navy.gradientStart };
  }
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon: Icon, isCompact, isLoading = false, isDisabled = false } = props;
  const { fill, content, border = 'transparent' } = getColors(variant, usePalette());
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={props.onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={content} aria-hidden />
      ) : (
        Icon && <Icon size={18} color={content} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'cardTitle'}
        color={content}
        maxFontSizeMultiplier={isCompact ? 1.3 : 1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radius.full },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
