import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/palette';
import { spacing } from '../theme/tokens';

interface ActionBarProps {
  /** Buttons of equal width. They wrap to separate rows when their labels need the room. */
  children: ReactNode;
  /** Small print below the buttons. */
  note?: ReactNode;
}

export function ActionBar({ children, note }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View style={styles.buttons}>
        {Children.map(children, (child) => child && <View style={styles.button}>{child}</View>)}
      </View>
      {note}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
