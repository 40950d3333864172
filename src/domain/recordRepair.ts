import type { Abatement, CaseEvent, CitationRecord, Site } from './model';
import type { RecordOperation, Records } from './records';

/** Returns the operations that remove citations from `caseEvents`, deleting each event that has none left. */
export function detachCitations(
  caseEvents: readonly CaseEvent[],
  isDeleted: (citationId: string) => boolean,
): RecordOperation[] {
  return caseEvents
    .filter(({ citationIds }) => citationIds.some(isDeleted))
    .map((caseEvent) => {
      const citationIds = caseEvent.citationIds.filter((citationId) => !isDeleted(citationId));
      return citationIds.length === 0
        ? { type: 'deleteCaseEvent', caseEventId: caseEvent.id }
        : { type: 'putCaseEvent', caseEvent: { ...caseEvent, citationIds } };
    });
}

/** Returns `record` without the abatement `abatementId` and its photos. */
export function removeAbatement(record: CitationRecord, abatementId: string): CitationRecord {
  return {
    citation: record.citation,
    abatements: record.abatements.filter(({ id }) => id !== abatementId),
    photos: record.photos.filter(({ ownerId }) => ownerId !== abatementId),
  };
}

/** An interrupted move leaves an abatement in two records. Returns the operations that keep the newer one. */
export function removeDuplicateAbatements({ citationRecords }: Records): RecordOperation[] {
  const newestById = new Map<string, Abatement>();
  for (const { abatements } of citationRecords.values()) {
    for (const abatement of abatements) {
      const newest = newestById.get(abatement.id);
      if (newest === undefined || abatement.updatedAt > newest.updatedAt)
        newestById.set(abatement.id, abatement);
    }
  }
  return [...citationRecords.values()].flatMap((record) => {
    const duplicateIds = record.abatements
      .filter((item) => newestById.get(item.id) !== item)
      .map(({ id }) => id);
    return duplicateIds.length === 0
      ? []
      : { type: 'putCitation', record: duplicateIds.reduce(removeAbatement, record) };
  });
}

/** Returns a substitute for each site that a citation refers to and `records` lacks, so that the citation opens. */
export function buildMissingSites(records: Records, getSiteName: (siteNumber: number) => string): Site[] {
  const knownIds = new Set(records.sites.map(({ id }) => id));
  const missingSites: Site[] = [];
  for (const { citation } of records.citationRecords.values()) {
    if (knownIds.has(citation.siteId)) continue;
    knownIds.add(citation.siteId);
    missingSites.push({
      id: citation.siteId,
      name: getSiteName(missingSites.length + 1),
      stateCode: null,
      address: '',
      areaOfficeAddress: '',
      forumAddress: '',
      createdAt: citation.createdAt,
    });
  }
  return missingSites;
}
