import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../theme/palette';
import { radius, spacing } from '../theme/tokens';
import { useContentPadding } from './Screen';
import { SurfaceCard } from './SurfaceCard';

/** Grey cards that hold the layout while content loads. */
export function PlaceholderCards({ cardCount }: { cardCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <SurfaceCard key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
        </SurfaceCard>
      ))}
    </View>
  );
}

/** The placeholder of a list that fills a screen. */
export function PlaceholderList(): ReactElement {
  return (
    <View style={useContentPadding(true)}>
      <PlaceholderCards cardCount={3} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cards: { gap: spacing.md },
  line: {
    width: '75%',
    height: 12,
    borderRadius: radius.full,
    backgroundColor: palette.tones.neutral.background,
  },
  title: { width: '45%', height: 16 },
}));
