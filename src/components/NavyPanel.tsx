import { type ReactElement, type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { navy, radius, spacing } from '../theme/tokens';

interface NavyPanelProps {
  children: ReactNode;
  /** Overrides the default padding and radius. */
  style?: StyleProp<ViewStyle>;
}

/** The navy-to-emerald gradient surface. Text on it uses the `navy` tokens. */
export function NavyPanel({ children, style }: NavyPanelProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.panel, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0.3" stopColor={navy.gradientStart} />
              <Stop offset="1" stopColor={navy.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.xl,
    borderRadius: radius.panel,
    backgroundColor: navy.gradientStart,
    overflow: 'hidden',
  },
});
