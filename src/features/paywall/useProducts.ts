import { useEffect, useState } from 'react';

import type { Product } from '../../domain/products';
import { useAppState } from '../../hooks/useAppState';
import type { BillingFailure } from '../../state/billingTimeout';

interface ProductRequest {
  products: Product[];
  /** Null while loading and after a success. */
  failure: BillingFailure | null;
  reload: () => void;
}

/** Loads the products and also checks the entitlement, so that a user who already paid is not asked to pay again. */
export function useProducts(): ProductRequest {
  const { billing } = useAppState();
  const [result, setResult] = useState<Product[] | BillingFailure>([]);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void billing.checkEntitlement();
    void billing.loadProducts().then(setResult);
  }, [billing, retryCount]);

  function reload(): void {
    setResult([]);
    setRetryCount(retryCount + 1);
  }

  return Array.isArray(result)
    ? { products: result, failure: null, reload }
    : { products: [], failure: result, reload };
}
