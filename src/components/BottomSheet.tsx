import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/palette';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Content that can overflow must be a scroll view or a list. */
  children: ReactNode;
}

const ENTERING = FadeInDown.duration(180);

/** Open while mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <Animated.View
            entering={ENTERING}
            style={[styles.sheet, { paddingBottom: Math.max(bottom, spacing.lg) }]}
          >
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <RoundButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook((palette) => ({
  // KeyboardAvoidingView measures against its parent, so each ancestor must start at the top of the screen.
  wrapper: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, pointerEvents: 'box-none', shadowOpacity: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', paddingTop: 72, pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: palette.background,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
