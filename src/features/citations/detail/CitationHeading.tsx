import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { getClassificationTag } from '../../../components/citationTags';
import { Tag } from '../../../components/Tag';
import { formatCurrency } from '../../../domain/currency';
import type { Citation, Site } from '../../../domain/model';
import { getFinalPenaltyCents } from '../../../domain/penalties';
import { findStandardArticle } from '../../../domain/reference';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

export function CitationHeading({ citation, site }: { citation: Citation; site: Site }): ReactElement {
  const { t } = useTranslation();
  const finalCents = getFinalPenaltyCents(citation);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" selectable>
        {citation.standardSection}
      </AppText>
      <AppText variant="secondary">
        {joinDetails([findStandardArticle(citation.standardSection)?.title, site.name])}
      </AppText>
      <View style={styles.tags}>
        <Tag {...getClassificationTag(citation.classification, t)} />
        <Tag
          label={t('citations.detail.proposedPenalty', {
            amount: formatCurrency(citation.proposedPenaltyCents),
          })}
        />
        <Tag label={t(`contestStatus.${citation.contestStatus}`)} />
        {finalCents !== null && (
          <Tag
            tone="success"
            label={t('citations.detail.finalPenalty', { amount: formatCurrency(finalCents) })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
