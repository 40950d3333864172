import { computeContestDeadline } from '../contestDeadline';
import { requireValue } from '../forms/fieldRules';
import type { SiteFormValues } from '../forms/siteForm';
import { compareDates, type IsoDate } from '../isoDate';
import type { CitationRecord } from '../model';
import { type ChangeContext, getSite, type RecordOperation, type Records, upsertById } from '../records';
import { countSiteCitations } from '../sites';
import { buildCitationUpdate } from './finalizeCitationRecord';

/** Returns the citations of `siteId` whose issuer is not `issuingAuthority`. */
export function listReassignedRecords(
  records: Records,
  siteId: string,
  issuingAuthority: string,
): CitationRecord[] {
  return [...records.citationRecords.values()].filter(
    ({ citation }) => citation.siteId === siteId && citation.issuingAuthority !== issuingAuthority,
  );
}

/** Returns the new deadline, earliest first, of each of `items` whose deadline differs under `issuingAuthority`. */
export function listChangedDeadlines(items: readonly CitationRecord[], issuingAuthority: string): IsoDate[] {
  return items
    .flatMap(({ citation }) => {
      const deadline = computeContestDeadline({ ...citation, issuingAuthority });
      return deadline === citation.contestDeadline ? [] : [deadline];
    })
    .sort(compareDates);
}

/** Returns the operations that update a site and, when its state changes, the issuer of its citations. */
export function buildSiteSave(
  records: Records,
  siteId: string,
  values: SiteFormValues,
  context: ChangeContext,
): RecordOperation[] {
  const { issuingAuthority: chosenAuthority, ...siteFields } = values;
  const site = getSite(records, siteId);
  // The forum belongs to the previous state's plan.
  const forumAddress = values.stateCode === site.stateCode ? site.forumAddress : '';
  const siteUpdate: RecordOperation = {
    type: 'putSites',
    sites: upsertById(records.sites, { ...site, ...siteFields, forumAddress }),
  };
  if (values.stateCode === site.stateCode) return [siteUpdate];

  const issuingAuthority = requireValue(chosenAuthority, 'issuingAuthority');
  const citationUpdates = listReassignedRecords(records, siteId, issuingAuthority).map((record) =>
    buildCitationUpdate(record, { issuingAuthority, contestDeadlineOverride: null }, context),
  );
  // The site is written last: after an interruption its state is unchanged, so the user is asked again.
  return [...citationUpdates, siteUpdate];
}

export function buildSiteDeletion(records: Records, siteId: string): RecordOperation[] {
  const citationCount = countSiteCitations(records, siteId);
  if (citationCount > 0) throw new RangeError(`siteId ${siteId} still has ${citationCount} citations`);
  return [{ type: 'putSites', sites: records.sites.filter(({ id }) => id !== siteId) }];
}
