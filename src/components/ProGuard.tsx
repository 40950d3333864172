import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import type { ProFeature } from '../domain/planLimits';
import { useProGate } from '../hooks/useProGate';

interface ProGuardProps {
  feature: ProFeature;
  /** The guarded screen's own route, reopened after a purchase. */
  route: string;
  children: ReactNode;
}

/** Replaces a deep-linked screen with the Paywall when `feature` is not allowed at the time it opens. */
export function ProGuard({ feature, route, children }: ProGuardProps): ReactNode {
  const { isAllowed, openPaywall } = useProGate();
  const [wasAllowed] = useState(() => isAllowed(feature));

  useEffect(() => {
    if (!wasAllowed) openPaywall(feature, () => router.push(route), 'replace');
  }, [feature, openPaywall, route, wasAllowed]);

  return wasAllowed ? children : null;
}
