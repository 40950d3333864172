import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PRO_FEATURES } from '../../domain/planLimits';
import { goBack } from '../../hooks/navigation';
import { useEntitlement, useServices } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { usePaywallResume } from '../../hooks/useProGate';
import { AlreadyProView } from './AlreadyProView';
import { OfferView } from './OfferView';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const parameters = useLocalSearchParams();
  const resume = usePaywallResume();
  const isFocused = useIsFocused();
  const isPro = useEntitlement() === 'pro';
  const [wasProAtOpen] = useState(isPro);

  function resumeAction(): void {
    goBack();
    resume?.();
  }

  const handleProGranted = useEffectEvent(() => {
    haptics.playLightImpact();
    showToast({ kind: 'success', text: t('paywall.success') });
    resumeAction();
  });

  // Watching the entitlement covers late and pending purchases. Without focus, `goBack` would close Terms or Privacy.
  useEffect(() => {
    if (isPro && !wasProAtOpen && isFocused) handleProGranted();
  }, [isFocused, isPro, wasProAtOpen]);

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {isPro && wasProAtOpen ? (
        <AlreadyProView onContinue={resumeAction} />
      ) : (
        <OfferView feature={PRO_FEATURES.find((feature) => feature === parameters.feature)} />
      )}
    </>
  );
}
