import type { Entitlement } from '../domain/model';
import type { Product, ProductId } from '../domain/products';

/** `pending` awaits an approval or a cash payment. If it completes, `getEntitlement` reports it. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

export interface EntitlementCheck {
  entitlement: Entitlement;
  /** An ISO datetime on the device's clock. */
  checkedAt: string;
}

/** Every method rejects when the store is unreachable. None has a timeout of its own. */
export interface Billing {
  /** Resolves to at least one product, the annual plan first. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Resolves to the purchases that the store holds, or to `cancelled` if the user dismisses its sign-in prompt. */
  restore(): Promise<ProductId[] | 'cancelled'>;
  /** Shows no prompt. */
  getEntitlement(): Promise<EntitlementCheck>;
}
