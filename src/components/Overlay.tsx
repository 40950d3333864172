import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';

import { useCoveredNavigator } from '../hooks/useCoveredNavigator';

interface OverlayProps {
  /** Called by Android's Back and by the screen reader's escape gesture. */
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A full-screen layer above the navigator, open while mounted. Paper's `Modal` cannot serve: on iOS it wraps its
 * content in a layer that does not grow, so a child with `flex: 1` has no height.
 */
export function Overlay({ onClose, style, children }: OverlayProps): ReactElement {
  useCoveredNavigator();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, style]}>
        {children}
      </View>
    </Portal>
  );
}
