import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/palette';
import { spacing } from '../theme/tokens';

interface ScreenProps {
  titleBar: ReactNode;
  /** Fixed below the content, usually an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: background, status bar inset and keyboard avoidance. `children` scroll themselves. */
export function Screen({ titleBar, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    // Edge-to-edge disables Android's adjustResize, so both platforms need the padding behaviour.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      {titleBar}
      <View style={styles.body}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding of a screen's scrolling content, clear of the home indicator unless a bar covers it. */
export function useContentPadding(hasBottomBar: boolean): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [contentStyles.padding, { paddingBottom: spacing.xxl + (hasBottomBar ? 0 : bottom) }];
}

/** A screen whose children are stacked with the standard gap in a scroll view. */
export function ScrollScreen({
  isTab = false,
  children,
  ...props
}: ScreenProps & { isTab?: boolean }): ReactElement {
  const padding = useContentPadding(isTab || props.footer !== undefined);
  return (
    <Screen {...props}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[padding, contentStyles.stack]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
}));

const contentStyles = StyleSheet.create({
  padding: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  stack: { gap: spacing.md },
});
