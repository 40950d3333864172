import { createFakeBilling, type FakeBilling } from '../../dev/billing.fake';
import { createFakeCoreServices, type FakeCoreServices } from '../../dev/coreServices.fake';
import { seedStorage } from '../../dev/seedStorage';
import { buildEntitlementCache } from '../../src/domain/entitlement';
import type { Entitlement } from '../../src/domain/model';
import { EMPTY_RECORDS } from '../../src/domain/records';
import { createBillingState } from '../../src/state/billing';
import { createCoreState } from '../../src/state/coreState';

export interface BillingFakes extends FakeCoreServices {
  billing: FakeBilling;
}

/** Returns fakes whose store holds `entitlement`, and whose settings cached it just now. */
export function createBillingFakes(entitlement: Entitlement): BillingFakes {
  const services = createFakeCoreServices();
  const billing = createFakeBilling(services.clock);
  billing.setEntitlement(entitlement);
  const cache = buildEntitlementCache(entitlement, services.clock.getNow().toISOString());
  seedStorage(services, EMPTY_RECORDS, cache);
  return { ...services, billing };
}

/** Starts the billing state and loads the records, in the app's order. Requires Jest's fake timers. */
export async function launchBillingState(fakes: BillingFakes) {
  const core = createCoreState(fakes);
  const state = createBillingState(core, fakes.billing);
  const stop = state.start();
  await core.persistence.load();
  await jest.advanceTimersByTimeAsync(0);
  return { ...state, core, stop, getEntitlement: () => state.store.getState().entitlement };
}
