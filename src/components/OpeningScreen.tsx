import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { PlaceholderList } from './PlaceholderCards';
import { Screen } from './Screen';

/** Shows a placeholder in the first frame of a pushed screen, so that its transition starts before it has rendered. */
export function OpeningScreen({ children }: { children: ReactNode }): ReactNode {
  const isRendered = useDeferredValue(true, false);
  if (isRendered) return children;
  return (
    <Screen titleBar={<View style={styles.titleBar} />}>
      <PlaceholderList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleBar: { height: TOUCH_TARGET_SIZE + 2 * spacing.sm },
});
