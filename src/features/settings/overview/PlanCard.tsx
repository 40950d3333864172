import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { NavyPanel } from '../../../components/NavyPanel';
import { FREE_CITATION_LIMIT } from '../../../domain/planLimits';
import { useAppState, useEntitlement, useRecordState } from '../../../hooks/useAppState';
import { navy, radius, spacing } from '../../../theme/tokens';

interface PlanHeadingProps {
  title: string;
  detail: string;
  /** Shown beside the text, or below it at a large font size. */
  children: ReactNode;
}

function PlanHeading({ title, detail, children }: PlanHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="cardTitle" color={navy.text}>
          {title}
        </AppText>
        <AppText variant="secondary" color={navy.textSecondary}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function UsageMeter({ citationCount }: { citationCount: number }): ReactElement {
  const usedColor = citationCount < FREE_CITATION_LIMIT ? navy.ring.normal : navy.ring.soon;
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: FREE_CITATION_LIMIT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < citationCount ? usedColor : navy.overlay }]}
        />
      ))}
    </View>
  );
}

function FreePlanCard(): ReactElement {
  const { t } = useTranslation();
  const { isProCacheExpired, isPurchasePending } = useStore(useAppState().billing.store);
  const count = useRecordState((state) => state.records.citationRecords.size);
  const usageKey = count > FREE_CITATION_LIMIT ? 'settings.plan.overLimit' : 'settings.plan.usage';
  return (
    <NavyPanel style={styles.panel}>
      <PlanHeading
        title={t('settings.plan.free')}
        detail={t(usageKey, { count, limit: FREE_CITATION_LIMIT })}
      >
        <Button
          isCompact
          variant="onNavy"
          label={t('settings.plan.seePro')}
          onPress={() => router.navigate('/paywall')}
        />
      </PlanHeading>
      <UsageMeter citationCount={count} />
      {(isPurchasePending || isProCacheExpired) && (
        <AppText variant="secondary" color={navy.text}>
          {t(isPurchasePending ? 'settings.plan.pending' : 'settings.plan.expired')}
        </AppText>
      )}
    </NavyPanel>
  );
}

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  if (useEntitlement() === 'free') return <FreePlanCard />;
  return (
    <NavyPanel>
      <PlanHeading title={t('settings.plan.pro')} detail={t('settings.plan.proSummary')}>
        <BadgeCheck size={32} color={navy.ring.normal} />
      </PlanHeading>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexBasis: 140, gap: 2 },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.full },
});
