import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, usePalette } from '../theme/palette';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

export interface SummaryFigure {
  value: string;
  label: string;
  isAlert?: boolean;
}

const MAX_LARGE_VALUE_LENGTH = 9;

/** A card of headline figures. They wrap to further rows when their values need the room. */
export function SummaryRow({ figures }: { figures: readonly SummaryFigure[] }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isCompact = figures.length > 3 || figures.some(({ value }) => value.length > MAX_LARGE_VALUE_LENGTH);
  return (
    <SurfaceCard contentStyle={styles.row}>
      {figures.map(({ value, label, isAlert }) => (
        <View key={label} accessible style={[styles.figure, { minWidth: `${80 / figures.length}%` }]}>
          <AppText
            variant={isCompact ? 'cardTitle' : 'heading'}
            color={isAlert ? palette.tones.danger.foreground : undefined}
            maxFontSizeMultiplier={1.4}
          >
            {value}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 0,
    paddingVertical: spacing.md,
    columnGap: 0,
    overflow: 'hidden',
  },
  // The first divider of each row falls outside the clipped card.
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: palette.border,
  },
}));
