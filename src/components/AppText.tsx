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
const LARGE_VARIANTS: readonly TextVariant[] = ['screenTitle', 'display', 'heading'];
const MAX_FONT_SCALE = 2;
/** Large text grows less, as it does in both systems, so that a word still fits on one line. */
const MAX_LARGE_FONT_SCALE = 1.6;

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  const palette = usePalette();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? palette.textSecondary : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
