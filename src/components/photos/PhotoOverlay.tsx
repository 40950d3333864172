import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navy, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Overlay } from '../Overlay';
import { RoundButton } from '../RoundButton';

interface PhotoOverlayProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** A round button at the end of the title bar. */
  action?: ReactNode;
  children: ReactNode;
}

/** A full-screen navy layer, open while mounted. Unlike a route, it can show the unsaved photos of an editor. */
export function PhotoOverlay({
  title,
  closeLabel,
  onClose,
  action,
  children,
}: PhotoOverlayProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={styles.container}>
      <StatusBar style="light" />
      <View style={[styles.titleBar, { marginTop: top }]}>
        <RoundButton variant="onNavy" icon={X} label={closeLabel} onPress={onClose} />
        <AppText
          role="heading"
          variant="cardTitle"
          color={navy.text}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: navy.gradientStart },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { width: TOUCH_TARGET_SIZE },
});
