import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Card } from 'react-native-paper';

import { createStyleHook } from '../theme/palette';
import { radius, spacing } from '../theme/tokens';

interface SurfaceCardProps {
  children: ReactNode;
  /** Overrides the padding and gap of the content. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function SurfaceCard({ children, contentStyle }: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </Card>
  );
}

function RowDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceCard contentStyle={styles.rows}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? row : [<RowDivider key={`divider-${index}`} />, row],
      )}
    </SurfaceCard>
  );
}

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive cells look like one `RowGroup`. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  content: { padding: spacing.lg, gap: spacing.md },
  rows: { padding: 0, gap: 0, borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: palette.border },
  cell: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
