import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { formatExactCurrency } from '../../../domain/currency';
import { formatFullDate } from '../../../domain/dateFormat';
import type { Citation, Site } from '../../../domain/model';
import { getFinalPenaltyCents } from '../../../domain/penalties';
import { findStateName } from '../../../domain/statePlans';
import { joinDetails } from '../../../domain/text';
import { usePalette } from '../../../theme/palette';
import { spacing } from '../../../theme/tokens';
import { formatIssuer } from '../../../domain/issuer';

/** A label and its value. A null value omits the row. */
type Fact = [label: string, value: string | null];

function listFacts(citation: Citation, site: Site, t: TFunction): Fact[] {
  const notEntered = t('citations.detail.notEntered');
  const finalCents = getFinalPenaltyCents(citation);
  const { finalClassification, contestScope } = citation;
  return [
    [t('citations.editor.site'), joinDetails([site.name, findStateName(site.stateCode)])],
    [t('citations.detail.issuer'), formatIssuer(citation.issuingAuthority, t)],
    [t('citations.editor.inspectionNo'), citation.inspectionNo ?? notEntered],
    [t('citations.editor.issuedOn'), formatFullDate(citation.issuedOn)],
    [t('citations.editor.receivedOn'), formatFullDate(citation.receivedOn)],
    [t('citations.editor.inspector'), citation.inspector || notEntered],
    [
      t('citations.detail.contested'),
      contestScope.map((scope) => t(`contestScope.${scope}`)).join(', ') || null,
    ],
    [t('inspection.outcome.title'), finalCents === null ? null : t(`outcome.${citation.outcome}`)],
    [t('citations.editor.proposedPenalty'), formatExactCurrency(citation.proposedPenaltyCents)],
    [t('inspection.outcome.finalPenalty'), finalCents === null ? null : formatExactCurrency(finalCents)],
    [
      t('inspection.outcome.finalClassification'),
      finalClassification && t(`classification.${finalClassification}`),
    ],
  ];
}

export function FactsSection({ citation, site }: { citation: Citation; site: Site }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Section title={t('citations.detail.details')}>
      <RowGroup>
        {listFacts(citation, site, t).map(
          ([label, value]) =>
            value !== null && (
              <View key={label} accessible style={styles.fact}>
                <AppText color={palette.textSecondary}>{label}</AppText>
                <AppText variant="bodyStrong" selectable style={styles.value}>
                  {value}
                </AppText>
              </View>
            ),
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
