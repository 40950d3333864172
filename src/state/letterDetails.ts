import type { RecipientAddressField } from '../documents/letters/recipient';
import type { LetterDetails } from '../domain/forms/letterDetailsForm';
import { employerProfileSchema, type EmployerProfile } from '../domain/model';
import { getSite, upsertById } from '../domain/records';
import type { Persistence } from './persistence';

interface LetterDetailsTarget {
  siteId: string;
  addressField: RecipientAddressField;
  draftRoute: string;
}

/** Stores the profile fields of `values` and ignores any others. */
function updateProfile(persistence: Persistence, values: EmployerProfile): Promise<void> {
  return persistence.updateSettings(() => ({ employerProfile: employerProfileSchema.parse(values) }));
}

export async function saveEmployerProfile(
  persistence: Persistence,
  values: EmployerProfile,
  draftRoute: string,
): Promise<void> {
  await updateProfile(persistence, values);
  await persistence.deleteDraft(draftRoute);
}

/** The draft is deleted with the last write, so an interruption loses neither the profile nor the address. */
export async function saveLetterDetails(
  persistence: Persistence,
  values: LetterDetails,
  { siteId, addressField, draftRoute }: LetterDetailsTarget,
): Promise<void> {
  await updateProfile(persistence, values);
  await persistence.commitChange((records) => {
    const site = { ...getSite(records, siteId), [addressField]: values.recipientAddress };
    return [{ type: 'putSites', sites: upsertById(records.sites, site) }];
  }, draftRoute);
}
