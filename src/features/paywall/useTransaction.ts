import { useState } from 'react';
import { useStore } from 'zustand';

import type { ProductId } from '../../domain/products';
import { useAppState } from '../../hooks/useAppState';
import type { PurchaseResult, RestoreResult } from '../../state/billing';

type Activity = 'purchasing' | 'restoring';

/** The results that leave the user on the Paywall. */
export type UnsuccessfulResult = Exclude<PurchaseResult | RestoreResult, 'purchased' | 'restored'>;

interface Transaction {
  activity: Activity | null;
  result: UnsuccessfulResult | null;
  purchase: (productId: ProductId) => void;
  restore: () => void;
}

/** Runs one purchase or restore at a time. A success shows only as a change of the entitlement. */
export function useTransaction(): Transaction {
  const { billing } = useAppState();
  const isPurchasePending = useStore(billing.store, (state) => state.isPurchasePending);
  const [activity, setActivity] = useState<Activity | null>(null);
  const [result, setResult] = useState<UnsuccessfulResult | null>(isPurchasePending ? 'pending' : null);

  async function runRequest(
    nextActivity: Activity,
    request: () => Promise<PurchaseResult | RestoreResult>,
  ): Promise<void> {
    if (activity !== null) return;
    setActivity(nextActivity);
    setResult(null);
    const nextResult = await request();
    if (nextResult === 'purchased' || nextResult === 'restored') return;
    setResult(nextResult);
    setActivity(null);
  }

  return {
    activity,
    result,
    purchase: (productId) => void runRequest('purchasing', () => billing.purchase(productId)),
    restore: () => void runRequest('restoring', billing.restore),
  };
}
