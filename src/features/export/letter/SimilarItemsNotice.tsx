import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatItemLabel } from '../../../domain/inspection';
import type { Citation } from '../../../domain/model';
import { useRecords } from '../../../hooks/useAppState';
import { listSimilarItems } from './omissions';

/** Warns of logged items that a notice of contest cannot cover, and opens the first of them. */
export function SimilarItemsNotice({ citation }: { citation: Citation }): ReactElement | null {
  const { t } = useTranslation();
  const items = listSimilarItems(useRecords(), citation);
  const firstCitation = items[0]?.citation;
  if (firstCitation === undefined) return null;
  return (
    <Notice
      tone="warning"
      title={t('exportPreview.notices.similarItems.title', { count: items.length })}
      action={{
        label: t('exportPreview.notices.similarItems.action'),
        onPress: () => router.navigate(`/citation/${firstCitation.id}`),
      }}
    >
      {t('exportPreview.notices.similarItems.text', { item: formatItemLabel(firstCitation, t) })}
    </Notice>
  );
}
