import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { buildContestCardContent, CountdownCard } from '../../../components/CountdownCard';
import { DeadlineNotices } from '../../../components/DeadlineNotices';
import { AddItemRow, ExportActionBar } from '../../../components/InspectionActions';
import { ListRow } from '../../../components/ListRow';
import { NotFoundScreen } from '../../../components/NotFoundScreen';
import { CitationPhotos } from '../../../components/photos/CitationPhotos';
import { RoundButton } from '../../../components/RoundButton';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { RowGroup, SurfaceCard } from '../../../components/SurfaceCard';
import { TimelineSection } from '../../../components/timeline/TimelineSection';
import { StackTitleBar } from '../../../components/TitleBar';
import { formatItemNumbers, getInspectionGroup } from '../../../domain/inspection';
import type { CitationRecord } from '../../../domain/model';
import { goBack } from '../../../hooks/navigation';
import { useRecords, useRecordState, useToday } from '../../../hooks/useAppState';
import { useCitationDeletion } from '../useCitationDeletion';
import { AbatementSection } from './AbatementSection';
import { CitationHeading } from './CitationHeading';
import { CountedDaysSection } from './CountedDaysSection';
import { FactsSection } from './FactsSection';
import { ReferenceLinks } from './ReferenceLinks';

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

function CitationDetail({
  record,
  onDelete,
}: {
  record: CitationRecord;
  onDelete: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { citation } = record;
  const { id } = citation;
  const inspection = getInspectionGroup(useRecords(), citation);
  const editButton = (
    <RoundButton
      icon={Pencil}
      label={t('citations.detail.edit')}
      onPress={() => router.navigate(`/citation/${id}/edit`)}
    />
  );

  return (
    <ScrollScreen
      titleBar={
        <StackTitleBar
          title={formatItemNumbers(citation, t) ?? t('citations.detail.title')}
          actions={editButton}
        />
      }
      footer={<ExportActionBar citationId={id} scope="item" />}
    >
      <CitationHeading citation={citation} site={inspection.site} />
      <CountdownCard {...buildContestCardContent(citation, today, t)} />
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
    </ScrollScreen>
  );
}

export function CitationDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deleteCitation = useCitationDeletion();
  /** Keeps the content on screen during the exit transition that follows a deletion. */
  const [deletedRecord, setDeletedRecord] = useState<CitationRecord>();
  const record = useRecordState(({ records }) => records.citationRecords.get(id)) ?? deletedRecord;

  async function deleteRecord(): Promise<void> {
    setDeletedRecord(record);
    if (await deleteCitation(id)) goBack();
    else setDeletedRecord(undefined);
  }

  if (record === undefined) return <NotFoundScreen subject="record" />;
  return <CitationDetail record={record} onDelete={() => void deleteRecord()} />;
}
