import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { DeadlineNotices } from '../../../components/DeadlineNotices';
import { AddItemRow } from '../../../components/InspectionActions';
import { ListRow } from '../../../components/ListRow';
import { CitationPhotos } from '../../../components/photos/CitationPhotos';
import { Section } from '../../../components/Section';
import { RowGroup, SurfaceCard } from '../../../components/SurfaceCard';
import { TimelineSection } from '../../../components/timeline/TimelineSection';
import { getInspectionGroup } from '../../../domain/inspection';
import type { CitationRecord } from '../../../domain/model';
import type { Records } from '../../../domain/records';
import { useToday } from '../../../hooks/useAppState';
import { AbatementSection } from './AbatementSection';
import { CountedDaysSection } from './CountedDaysSection';
import { FactsSection } from './FactsSection';
import { ReferenceLinks } from './ReferenceLinks';

interface DetailSectionsProps {
  record: CitationRecord;
  records: Records;
  onDelete: () => void;
}

function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Section title={title}>
      <SurfaceCard>
        <AppText selectable>{text}</AppText>
      </SurfaceCard>
    </Section>
  );
}

/** Everything below the countdown card. */
export function DetailSections({ record, records, onDelete }: DetailSectionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { citation } = record;
  const { id } = citation;
  const inspection = getInspectionGroup(records, citation);
  return (
    <>
      <DeadlineNotices citation={citation} inspection={inspection} />
      <CountedDaysSection citation={citation} today={today} />
      <AbatementSection record={record} />
      <TextSection title={t('citations.detail.description')} text={citation.description} />
      <TextSection title={t('citations.detail.objection')} text={citation.objection} />
      <CitationPhotos record={record} />
      <TimelineSection
        items={[record]}
        caseEvents={inspection.caseEvents}
        newEventRoute={`/event/new?citationId=${id}&scope=item`}
      />
      <RowGroup>
        <ListRow
          icon={ClipboardList}
          tone="info"
          title={t('citations.detail.inspection')}
          subtitle={t('citations.detail.inspectionItems', { count: inspection.items.length })}
          onPress={() => router.navigate(`/inspection/${id}`)}
        />
        <AddItemRow templateId={id} />
        <ListRow
          icon={Scale}
          tone="accent"
          title={t(citation.outcome === 'pending' ? 'inspection.outcome.record' : 'inspection.outcome.edit')}
          subtitle={t('inspection.outcome.recordHint')}
          onPress={() => router.navigate(`/citation/${id}/outcome`)}
        />
      </RowGroup>
      <FactsSection citation={citation} site={inspection.site} />
      <ReferenceLinks citation={citation} />
      <RowGroup>
        <ListRow isDestructive icon={Trash} title={t('citations.detail.delete')} onPress={onDelete} />
      </RowGroup>
    </>
  );
}
