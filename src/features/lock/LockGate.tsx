import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NavyPanel } from '../../components/NavyPanel';
import { useAppState, useIsLocked } from '../../hooks/useAppState';
import { LockScreen } from './LockScreen';

/** Makes Back leave the app, so that it never reaches the hidden navigator or dialogs. */
function interceptBackButton(): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/**
 * Shows the lock screen in place of `children`, which stay mounted so that navigation and form state survive.
 * `children` must include the portal host, or dialogs would draw above the lock screen.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useIsLocked();
  const isCovered = useStore(useAppState().lock.store, (state) => state.isCovered);

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    return Platform.OS === 'android' ? interceptBackButton() : undefined;
  }, [isLocked]);

  return (
    <View style={styles.container}>
      <View
        // A flattened view would be created on lock, which moves every native screen to a new parent.
        collapsable={false}
        aria-hidden={isLocked || isCovered}
        // Focus events bubble here from a field that focuses itself on a hidden screen.
        onFocus={isLocked ? () => Keyboard.dismiss() : undefined}
        style={[styles.container, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {(isLocked || isCovered) && <NavyPanel style={styles.overlay}>{isLocked && <LockScreen />}</NavyPanel>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // On iOS `display: none` destroys the native views and their scroll offsets. On Android it keeps them, and it
  // is the only style that removes them from keyboard focus.
  hidden: Platform.select({ ios: { opacity: 0, pointerEvents: 'none' }, default: { display: 'none' } }),
  overlay: { ...StyleSheet.absoluteFill, padding: 0, borderRadius: 0 },
});
