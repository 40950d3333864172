import { employerProfileSchema, type EmployerProfile } from '../domain/model';
import { getSite, upsertById } from '../domain/records';
import type { Persistence } from './persistence';

/** Stores the profile fields of `values` and ignores any others. */
export function saveEmployerProfile(persistence: Persistence, values: EmployerProfile): Promise<void> {
  return persistence.updateSettings(() => ({ employerProfile: employerProfileSchema.parse(values) }));
}

export function saveAreaOfficeAddress(
  persistence: Persistence,
  siteId: string,
  areaOfficeAddress: string,
): Promise<void> {
  return persistence.commitChange((records) => [
    {
      type: 'putSites',
      sites: upsertById(records.sites, { ...getSite(records, siteId), areaOfficeAddress }),
    },
  ]);
}
