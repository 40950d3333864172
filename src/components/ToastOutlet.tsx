import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppState, useIsLocked } from '../hooks/useAppState';
import { createStyleHook } from '../theme/palette';
import { navy, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

const ICONS = {
  success: { Icon: CircleCheck, color: navy.ring.normal },
  error: { Icon: CircleAlert, color: navy.ring.critical },
  info: { Icon: Info, color: navy.textSecondary },
};

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const { toast, hideToast } = useStore(useAppState().toastStore);
  const isLocked = useIsLocked();
  useAnnouncement(isLocked ? undefined : toast?.text);
  if (toast === null || isLocked) return null;

  const { Icon, color } = ICONS[toast.kind];
  const { action } = toast;
  return (
    <Portal>
      <Snackbar
        key={toast.id}
        visible
        duration={toast.kind === 'success' && action === undefined ? SHORT_DURATION_MS : LONG_DURATION_MS}
        onDismiss={hideToast}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
        contentStyle={styles.content}
      >
        <View style={styles.row}>
          <Icon size={20} color={color} />
          <AppText variant="control" color={navy.text} style={styles.text}>
            {toast.text}
          </AppText>
          {action && (
            <TextLink
              label={action.label}
              color={navy.ring.normal}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Snackbar>
    </Portal>
  );
}

const useStyles = createStyleHook((palette) => ({
  // Clears the tab bar and the action bar.
  wrapper: { bottom: 72 },
  toast: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: navy.gradientStart,
  },
  content: { marginVertical: spacing.xs },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
