import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { NavyPanel } from '../../../components/NavyPanel';
import { ScrollScreen } from '../../../components/Screen';
import { RowGroup, SurfaceCard } from '../../../components/SurfaceCard';
import { StackTitleBar } from '../../../components/TitleBar';
import { usePalette } from '../../../theme/palette';
import { navy, spacing } from '../../../theme/tokens';
import { LEGAL_PAGE_ICONS, LEGAL_PAGES, type LegalPage } from './legalPages';

function LegalScreen({ name }: { name: LegalPage }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const Icon = LEGAL_PAGE_ICONS[name];
  const sections = t(`settings.legal.${name}.sections`, { returnObjects: true });
  return (
    <ScrollScreen titleBar={<StackTitleBar title={t(`settings.legal.${name}.title`)} />}>
      <NavyPanel style={styles.summary}>
        <View>
          <Icon size={28} color={navy.ring.normal} />
        </View>
        <AppText variant="cardTitle" color={navy.text} style={styles.summaryText}>
          {t(`settings.legal.${name}.summary`)}
        </AppText>
      </NavyPanel>
      <SurfaceCard contentStyle={styles.sections}>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="cardTitle">
              {heading}
            </AppText>
            <AppText color={palette.textSecondary}>{text}</AppText>
          </View>
        ))}
      </SurfaceCard>
      <RowGroup>
        {LEGAL_PAGES.filter((page) => page !== name).map((page) => (
          <ListRow
            key={page}
            icon={LEGAL_PAGE_ICONS[page]}
            title={t(`settings.legal.${page}.title`)}
            onPress={() => router.replace(`/legal/${page}`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

export function DisclaimersScreen(): ReactElement {
  return <LegalScreen name="disclaimers" />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen name="terms" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen name="privacy" />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1 },
  sections: { gap: spacing.xl },
  section: { gap: spacing.xs },
});
