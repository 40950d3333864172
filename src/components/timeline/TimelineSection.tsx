import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaseEvent, CitationRecord } from '../../domain/model';
import { buildTimeline } from '../../domain/timeline';
import { useToday } from '../../hooks/useAppState';
import { Button } from '../Button';
import { Section } from '../Section';
import { SurfaceCard } from '../SurfaceCard';
import { TimelineRow } from './TimelineRow';

interface TimelineSectionProps {
  items: readonly CitationRecord[];
  caseEvents: readonly CaseEvent[];
  /** The route of the editor for a new event. */
  newEventRoute: string;
}

const PAGE_SIZE = 25;

export function TimelineSection({ items, caseEvents, newEventRoute }: TimelineSectionProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const entries = buildTimeline(items, caseEvents);
  const hiddenCount = entries.length - maxCount;
  return (
    <Section
      title={t('inspection.timeline.title')}
      action={{ label: t('inspection.timeline.addEvent'), onPress: () => router.navigate(newEventRoute) }}
    >
      <SurfaceCard contentStyle={styles.rows}>
        {entries.slice(0, maxCount).map((entry, index) => (
          <TimelineRow
            key={entry.key}
            entry={entry}
            itemCount={items.length}
            isLast={index === entries.length - 1}
            today={today}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            isCompact
            variant="outline"
            label={t('inspection.timeline.showMore', { count: hiddenCount })}
            onPress={() => setMaxCount(maxCount + PAGE_SIZE)}
          />
        )}
      </SurfaceCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 0 },
});
