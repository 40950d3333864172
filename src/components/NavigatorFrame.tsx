import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppState } from '../hooks/useAppState';

/** Keeps screen readers out of the navigator while an overlay is open. Android has no modal flag for a view. */
export function NavigatorFrame({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(useAppState().overlayStore, (state) => state.openCount > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.frame}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
