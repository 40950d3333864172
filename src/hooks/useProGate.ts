import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { isFeatureAllowed, type ProFeature } from '../domain/planLimits';
import { useAppState } from './useAppState';

export interface ProGate {
  isAllowed: (feature: ProFeature) => boolean;
  /** Opens the Paywall for `feature`. `resume` runs after a purchase or a restore there. */
  openPaywall: (feature: ProFeature, resume?: () => void, navigation?: 'navigate' | 'replace') => void;
  /** Runs `action` now when `feature` is allowed, and otherwise after the Paywall has granted Pro. */
  runWithPro: (feature: ProFeature, action: () => void) => void;
}

export function useProGate(): ProGate {
  const { billing, paywallStore, recordStore } = useAppState();

  return useMemo(() => {
    const isAllowed: ProGate['isAllowed'] = (feature) =>
      isFeatureAllowed(feature, {
        entitlement: billing.store.getState().entitlement,
        records: recordStore.getState().records,
      });

    const openPaywall: ProGate['openPaywall'] = (feature, resume, navigation = 'navigate') => {
      Keyboard.dismiss();
      paywallStore.setState({ resume });
      router[navigation](`/paywall?feature=${feature}`);
    };

    return {
      isAllowed,
      openPaywall,
      runWithPro: (feature, action) => (isAllowed(feature) ? action() : openPaywall(feature, action)),
    };
  }, [billing, paywallStore, recordStore]);
}

/** For the Paywall: takes over the action that led to it, so that closing the Paywall drops the action. */
export function usePaywallResume(): (() => void) | undefined {
  const { paywallStore } = useAppState();
  const [resume] = useState(() => paywallStore.getState().resume);
  useEffect(() => paywallStore.setState({ resume: undefined }), [paywallStore]);
  return resume;
}
