import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { RowGroup } from '../../components/SurfaceCard';
import type { KeyFact } from '../../domain/reference';
import { spacing } from '../../theme/tokens';

export function KeyFacts({ facts }: { facts: readonly KeyFact[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('reference.article.keyFacts')}>
      <RowGroup>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="secondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  /** The value wraps below its label when the two bases do not fit side by side. */
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: 104 },
  value: { flexGrow: 2, flexBasis: 176 },
});
