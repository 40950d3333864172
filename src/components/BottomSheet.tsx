import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/palette';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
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
    <Overlay onClose={onClose}>
      <Pressable role="button" aria-label={t('common.dismiss')} onPress={onClose} style={styles.backdrop} />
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
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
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
