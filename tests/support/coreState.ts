import { createFakeCoreServices } from '../../dev/coreServices.fake';
import { seedStorage } from '../../dev/seedStorage';
import { toLocalInstant } from '../../src/domain/isoDate';
import type { Settings } from '../../src/domain/model';
import { EMPTY_RECORDS, type Records } from '../../src/domain/records';
import { createCoreState } from '../../src/state/coreState';

export const TEST_TODAY = '2025-07-09';

export interface SeedOptions {
  records?: Records;
  settings?: Partial<Settings>;
  /** The clock starts at local noon on this date. */
  today?: string;
}

/** Returns a loaded core state over seeded fakes, and the fakes. */
export async function loadCoreState({
  records = EMPTY_RECORDS,
  settings,
  today = TEST_TODAY,
}: SeedOptions = {}) {
  const services = createFakeCoreServices(toLocalInstant(today));
  seedStorage(services, records, settings);
  const core = createCoreState(services);
  await core.persistence.load();
  return { core, services };
}
