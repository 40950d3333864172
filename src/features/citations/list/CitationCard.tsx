import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildCitationSummary, CitationSummary } from '../../../components/CitationSummary';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { type SwipeAction, SwipeRow } from '../../../components/SwipeRow';
import type { IsoDate } from '../../../domain/isoDate';
import type { Citation } from '../../../domain/model';
import { radius } from '../../../theme/tokens';

interface CitationCardProps {
  citation: Citation;
  siteName: string;
  contestSentOn: IsoDate | null;
  today: IsoDate;
  onDelete: (citationId: string) => Promise<unknown>;
}

export const CitationCard = memo(function CitationCard({
  onDelete,
  ...input
}: CitationCardProps): ReactElement {
  const { t } = useTranslation();
  const { id } = input.citation;
  const summary = buildCitationSummary(input, t);
  const actions: SwipeAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      tone: 'info',
      onPress: () => router.navigate(`/citation/${id}/edit`),
    },
    { label: t('common.delete'), icon: Trash, tone: 'danger', onPress: () => void onDelete(id) },
  ];
  return (
    <SurfaceCard contentStyle={styles.content}>
      <SwipeRow label={summary.label} actions={actions} onPress={() => router.navigate(`/citation/${id}`)}>
        <CitationSummary {...summary} />
      </SwipeRow>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  content: { padding: 0, borderRadius: radius.card - 1, overflow: 'hidden' },
});
