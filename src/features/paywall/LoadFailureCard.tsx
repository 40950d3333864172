import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import type { BillingFailure } from '../../state/billingTimeout';
import { spacing } from '../../theme/tokens';

export function LoadFailureCard({ failure }: { failure: BillingFailure }): ReactElement {
  const { t } = useTranslation();
  const isProCacheExpired = useStore(useAppState().billing.store, (state) => state.isProCacheExpired);
  const title = t(`paywall.loadFailures.${failure}`);
  const message = t(
    isProCacheExpired ? 'paywall.loadFailures.expiredMessage' : 'paywall.loadFailures.message',
  );
  useAnnouncement(`${title}. ${message}`);
  return (
    <SurfaceCard contentStyle={styles.content}>
      <IconTile icon={CloudOff} tone="warning" size={48} isRound />
      <AppText variant="cardTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {message}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm },
  text: { textAlign: 'center' },
});
