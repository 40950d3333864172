import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Section } from '../Section';
import { SurfaceCard } from '../SurfaceCard';

const MIN_COLUMN_WIDTH = 140;

/** A card of fields, under a section title when `title` is given. */
export function FormSection({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const card = <SurfaceCard contentStyle={styles.fields}>{children}</SurfaceCard>;
  return title === undefined ? card : <Section title={title}>{card}</Section>;
}

/** Fields side by side, which stack on a narrow screen or at a large font size. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
