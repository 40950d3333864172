import type { Site } from './model';
import type { Records } from './records';
import { toMatchKey } from './text';

export function findSiteByName(sites: readonly Site[], name: string): Site | undefined {
  const key = toMatchKey(name);
  return sites.find((site) => toMatchKey(site.name) === key);
}

/** Returns the sites that still have a citation once the citations in `movedCitationIds` have left them. */
export function listUsedSites(records: Records, movedCitationIds: readonly string[] = []): Site[] {
  const usedSiteIds = new Set<string>();
  for (const { citation } of records.citationRecords.values()) {
    if (!movedCitationIds.includes(citation.id)) usedSiteIds.add(citation.siteId);
  }
  return records.sites.filter(({ id }) => usedSiteIds.has(id));
}

/** Returns the first site that has no citations once the citations in `movedCitationIds` have left it. */
export function findUnusedSite(records: Records, movedCitationIds: readonly string[]): Site | undefined {
  const usedSites = listUsedSites(records, movedCitationIds);
  return records.sites.find((site) => !usedSites.includes(site));
}

export function countSiteCitations(records: Records, siteId: string): number {
  return [...records.citationRecords.values()].filter(({ citation }) => citation.siteId === siteId).length;
}
