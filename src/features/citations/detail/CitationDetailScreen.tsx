import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildContestCardContent, CountdownCard } from '../../../components/CountdownCard';
import { Deferred } from '../../../components/Deferred';
import { ExportActionBar } from '../../../components/InspectionActions';
import { NotFoundScreen } from '../../../components/NotFoundScreen';
import { PlaceholderCards } from '../../../components/PlaceholderCards';
import { RoundButton } from '../../../components/RoundButton';
import { ScrollScreen } from '../../../components/Screen';
import { StackTitleBar } from '../../../components/TitleBar';
import { formatItemNumbers } from '../../../domain/inspection';
import type { CitationRecord } from '../../../domain/model';
import { getSite } from '../../../domain/records';
import { goBack } from '../../../hooks/navigation';
import { useRecords, useToday } from '../../../hooks/useAppState';
import { useCitationDeletion } from '../useCitationDeletion';
import { CitationHeading } from './CitationHeading';
import { DetailSections } from './DetailSections';

const CitationDetail = memo(function CitationDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const deleteCitation = useCitationDeletion();
  /** Keeps the content on screen during the exit transition that follows a deletion. */
  const [deletedRecord, setDeletedRecord] = useState<CitationRecord>();
  const record = records.citationRecords.get(id) ?? deletedRecord;
  if (record === undefined) return <NotFoundScreen subject="record" />;

  async function deleteRecord(): Promise<void> {
    setDeletedRecord(record);
    if (await deleteCitation(id)) goBack();
    else setDeletedRecord(undefined);
  }

  const { citation } = record;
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
      <CitationHeading citation={citation} site={getSite(records, citation.siteId)} />
      <CountdownCard {...buildContestCardContent(citation, today, t)} />
      <Deferred fallback={<PlaceholderCards cardCount={2} />}>
        <DetailSections record={record} records={records} onDelete={() => void deleteRecord()} />
      </Deferred>
    </ScrollScreen>
  );
});

export function CitationDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CitationDetail id={id} />;
}
