import HardHat from 'lucide-react-native/icons/hard-hat';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { FEDERAL } from '../../../domain/contestDeadline';
import type { Citation } from '../../../domain/model';
import {
  findStandardArticle,
  getClassificationArticleId,
  getStatePlanArticleId,
} from '../../../domain/reference';
import { openArticle } from '../../../hooks/navigation';
import { formatIssuer } from '../../../domain/issuer';

export function ReferenceLinks({ citation }: { citation: Citation }): ReactElement {
  const { t } = useTranslation();
  const { standardSection, classification, issuingAuthority } = citation;
  const standard = findStandardArticle(standardSection);
  return (
    <Section title={t('citations.detail.learnMore')}>
      <RowGroup>
        {standard?.section && (
          <ListRow
            icon={HardHat}
            tone="warning"
            title={t('citations.detail.standardArticle', { section: standard.section })}
            onPress={() => openArticle(standard.id)}
          />
        )}
        <ListRow
          icon={Layers}
          tone="accent"
          title={t('citations.detail.classificationArticle', {
            classification: t(`classification.${classification}`),
          })}
          onPress={() => openArticle(getClassificationArticleId(classification))}
        />
        {issuingAuthority !== FEDERAL && (
          <ListRow
            icon={MapIcon}
            tone="success"
            title={formatIssuer(issuingAuthority, t)}
            onPress={() => openArticle(getStatePlanArticleId(issuingAuthority))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
