import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../theme/palette';
import { type TextVariant, typography } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** A colour token. The default is the secondary colour for the small variants and the text colour otherwise. */
  color?: string;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['label', 'secondary', 'caption', 'sectionTitle'];
const MAX_FONT_SCALE = 2;

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  const palette = usePalette();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? palette.textSecondary : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
