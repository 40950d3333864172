import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { formatItemLabel } from '../../../domain/inspection';
import type { CitationRecord } from '../../../domain/model';

const NUMBER_FIELDS = ['inspectionNo', 'citationNo', 'itemNo'] as const;

/** Links to the editor of each item that lacks a number that letters print. */
export function MissingNumbers({ items }: { items: readonly CitationRecord[] }): ReactElement | null {
  const { t } = useTranslation();
  const rows = items.flatMap(({ citation }) => {
    const missingFields = NUMBER_FIELDS.filter((field) => citation[field] === null);
    if (missingFields.length === 0) return [];
    return (
      <ListRow
        key={citation.id}
        title={formatItemLabel(citation, t)}
        subtitle={missingFields.map((field) => t(`exportPreview.details.missingNumber.${field}`)).join(', ')}
        onPress={() => router.navigate(`/citation/${citation.id}/edit`)}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <Section title={t('exportPreview.details.missingNumbers')}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
