import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbatementRow } from '../../../components/AbatementRow';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { RowGroup, SurfaceCard } from '../../../components/SurfaceCard';
import type { CitationRecord } from '../../../domain/model';

export function AbatementSection({ record }: { record: CitationRecord }): ReactElement {
  const { t } = useTranslation();
  const action = {
    label: t('citations.detail.addAbatement'),
    onPress: () => router.navigate(`/correction/new?citationId=${record.citation.id}`),
  };
  return (
    <Section title={t('citations.detail.abatement')} action={action}>
      {record.abatements.length === 0 ? (
        <SurfaceCard>
          <AppText variant="secondary">{t('citations.detail.noAbatements')}</AppText>
        </SurfaceCard>
      ) : (
        <RowGroup>
          {record.abatements.map((abatement) => (
            <AbatementRow key={abatement.id} abatement={abatement} record={record} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
