import type { IsoDate, IsoDateTime } from './isoDate';
import type { Abatement, CaseEvent, CitationRecord, Site } from './model';

/** Everything the user has logged. Immutable: an unchanged record keeps its identity across changes. */
export interface Records {
  sites: readonly Site[];
  /** Keyed by citation id. */
  citationRecords: ReadonlyMap<string, CitationRecord>;
  caseEvents: readonly CaseEvent[];
}

/** One step of a change. Storage applies the steps in order, and every prefix must leave valid records. */
export type RecordOperation =
  | { type: 'putSites'; sites: readonly Site[] }
  | { type: 'putCitation'; record: CitationRecord }
  | { type: 'deleteCitation'; citationId: string }
  | { type: 'putCaseEvent'; caseEvent: CaseEvent }
  | { type: 'deleteCaseEvent'; caseEventId: string };

/** The impure inputs of a function that builds record operations. */
export interface ChangeContext {
  today: IsoDate;
  now: IsoDateTime;
  createId: () => string;
}

export interface AbatementWithRecord {
  abatement: Abatement;
  record: CitationRecord;
}

export const EMPTY_RECORDS: Records = { sites: [], citationRecords: new Map(), caseEvents: [] };

/** Returns `items` with `item` replacing the element that has its id, or appended when none has. */
export function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  const index = items.findIndex(({ id }) => id === item.id);
  return index === -1 ? [...items, item] : items.map((other) => (other.id === item.id ? item : other));
}

export function applyOperations(records: Records, operations: readonly RecordOperation[]): Records {
  let { sites, caseEvents } = records;
  const citationRecords = new Map(records.citationRecords);
  for (const operation of operations) {
    switch (operation.type) {
      case 'putSites':
        sites = operation.sites;
        break;
      case 'putCitation':
        citationRecords.set(operation.record.citation.id, operation.record);
        break;
      case 'deleteCitation':
        citationRecords.delete(operation.citationId);
        break;
      case 'putCaseEvent':
        caseEvents = upsertById(caseEvents, operation.caseEvent);
        break;
      case 'deleteCaseEvent':
        caseEvents = caseEvents.filter(({ id }) => id !== operation.caseEventId);
        break;
    }
  }
  return { sites, citationRecords, caseEvents };
}

export function getCitationRecord(records: Records, citationId: string): CitationRecord {
  const record = records.citationRecords.get(citationId);
  if (record === undefined) throw new RangeError(`citationId ${citationId} does not exist`);
  return record;
}

export function getSite(records: Records, siteId: string): Site {
  const site = records.sites.find(({ id }) => id === siteId);
  if (site === undefined) throw new RangeError(`siteId ${siteId} does not exist`);
  return site;
}

export function findAbatement(records: Records, abatementId: string): AbatementWithRecord | undefined {
  for (const record of records.citationRecords.values()) {
    const abatement = record.abatements.find(({ id }) => id === abatementId);
    if (abatement !== undefined) return { abatement, record };
  }
  return undefined;
}

export function findCaseEvent(records: Records, caseEventId: string): CaseEvent | undefined {
  return records.caseEvents.find(({ id }) => id === caseEventId);
}
