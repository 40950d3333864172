import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import appConfig from '../../../../app.json';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ReminderNotices } from '../../../components/ReminderNotices';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { TabTitleBar } from '../../../components/TitleBar';
import { useRecordState, useSettings } from '../../../hooks/useAppState';
import { spacing } from '../../../theme/tokens';
import { formatLeadSummary } from '../leadTimes/leadTimes';
import { LEGAL_PAGE_ICONS, LEGAL_PAGES } from '../legal/legalPages';
import { AppLockRow } from './AppLockRow';
import { PlanCard } from './PlanCard';
import { RestorePurchasesRow } from './RestorePurchasesRow';

function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const { contestLeadDays, abatementLeadDays } = useSettings();
  return (
    <Section title={t('settings.sections.reminders')}>
      <ReminderNotices />
      <RowGroup>
        <ListRow
          icon={Bell}
          tone="warning"
          title={t('settings.leadTimes.contest.title')}
          subtitle={formatLeadSummary('contest', contestLeadDays, t)}
          onPress={() => router.navigate('/settings/contest-reminders')}
        />
        <ListRow
          icon={Bell}
          tone="info"
          title={t('settings.leadTimes.abatement.title')}
          subtitle={formatLeadSummary('abatement', abatementLeadDays, t)}
          onPress={() => router.navigate('/settings/abatement-reminders')}
        />
        <ListRow
          icon={LayoutGrid}
          tone="accent"
          title={t('settings.widgets.title')}
          subtitle={t('settings.widgets.subtitle')}
          onPress={() => router.navigate('/settings/widgets')}
        />
      </RowGroup>
    </Section>
  );
}

function BusinessSection(): ReactElement {
  const { t } = useTranslation();
  const { businessName } = useSettings().employerProfile;
  const siteCount = useRecordState((state) => state.records.sites.length);
  return (
    <Section title={t('settings.sections.business')}>
      <RowGroup>
        <ListRow
          icon={MapPin}
          tone="success"
          title={t('settings.sites.title')}
          subtitle={
            siteCount === 0 ? t('settings.sites.none') : t('settings.sites.count', { count: siteCount })
          }
          onPress={() => router.navigate('/settings/sites')}
        />
        <ListRow
          icon={Building}
          tone="info"
          title={t('settings.profile.title')}
          subtitle={businessName || t('settings.profile.subtitle')}
          onPress={() => router.navigate('/settings/profile')}
        />
      </RowGroup>
    </Section>
  );
}

function DataSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.data')}>
      <Notice>{t(Platform.OS === 'android' ? 'settings.backup.android' : 'settings.backup.ios')}</Notice>
      <RowGroup>
        <RestorePurchasesRow />
        <ListRow
          icon={Trash}
          isDestructive
          title={t('settings.deleteData.title')}
          onPress={() => router.navigate('/settings/delete-data')}
        />
      </RowGroup>
    </Section>
  );
}

function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.about')}>
      <RowGroup>
        {LEGAL_PAGES.map((name) => (
          <ListRow
            key={name}
            icon={LEGAL_PAGE_ICONS[name]}
            title={t(`settings.legal.${name}.title`)}
            onPress={() => router.navigate(`/legal/${name}`)}
          />
        ))}
      </RowGroup>
      <View style={styles.footer}>
        <AppText variant="label" style={styles.centered}>
          {t('settings.version', { version: appConfig.expo.version })}
        </AppText>
        <AppText variant="secondary" style={styles.centered}>
          {t('settings.disclaimer')}
        </AppText>
      </View>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTab titleBar={<TabTitleBar title={t('common.tabs.settings')} />}>
      <PlanCard />
      <Section title={t('settings.sections.privacy')}>
        <RowGroup>
          <AppLockRow />
        </RowGroup>
      </Section>
      <RemindersSection />
      <BusinessSection />
      <DataSection />
      <AboutSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  centered: { textAlign: 'center' },
});
