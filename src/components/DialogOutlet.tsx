import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAppState } from '../hooks/useAppState';
import { useCoveredNavigator } from '../hooks/useCoveredNavigator';
import { createStyleHook, usePalette } from '../theme/palette';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

interface AppDialogProps {
  title: string;
  message: string;
  onDismiss: () => void;
  /** Buttons and fields, stacked below the message. */
  children: ReactNode;
}

/** Applied in points: on iOS a percentage would refer to a wrapper that is as tall as its content. */
const MAX_HEIGHT_FRACTION = 0.8;

/** Open while mounted. For a plain question use `useFeedback` instead. */
export function AppDialog({ title, message, onDismiss, children }: AppDialogProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  useCoveredNavigator();
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.scroller, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color={palette.textSecondary}>{message}</AppText>
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

/** Shows the question that `useFeedback` has asked. */
export function DialogOutlet(): ReactElement | null {
  const dialog = useStore(useAppState().dialogStore, (state) => state.dialog);
  if (dialog === null) return null;
  return (
    <AppDialog title={dialog.title} message={dialog.message} onDismiss={() => dialog.close()}>
      {dialog.choices.map(({ label, variant }, index) => (
        <Button key={label} label={label} variant={variant} onPress={() => dialog.close(index)} />
      ))}
      <Button label={dialog.cancelLabel} variant="text" onPress={() => dialog.close()} />
    </AppDialog>
  );
}

const useStyles = createStyleHook((palette) => ({
  dialog: {
    marginHorizontal: spacing.xxl,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // Paper gives the first child of a dialog a top margin.
  scroller: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
