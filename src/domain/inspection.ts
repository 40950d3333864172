import type { TFunction } from 'i18next';

import { compareDates } from './isoDate';
import type { CaseEvent, Citation, CitationRecord, Site } from './model';
import { getSite, type Records } from './records';

/** The items that arrived in one document. Derived, never stored. */
export interface InspectionGroup {
  site: Site;
  /** In the order of their citation and item numbers. Never empty. */
  items: CitationRecord[];
  /** The events that concern at least one of `items`. */
  caseEvents: CaseEvent[];
}

type InspectionIdentity = Pick<Citation, 'siteId' | 'inspectionNo' | 'issuedOn'>;
type ItemNumbers = Pick<Citation, 'citationNo' | 'itemNo'>;

export function getInspectionKey({ siteId, inspectionNo, issuedOn }: InspectionIdentity): string {
  return `${siteId}|${issuedOn}|${inspectionNo ?? ''}`;
}

/** Orders "2" before "2a" before "10". A missing number sorts first. */
function compareItemNumbers(left: string | null, right: string | null): number {
  const numericDifference = (parseInt(left ?? '', 10) || 0) - (parseInt(right ?? '', 10) || 0);
  if (numericDifference !== 0 || left === right) return numericDifference;
  return (left ?? '') < (right ?? '') ? -1 : 1;
}

export function compareItems(left: Citation, right: Citation): number {
  return (
    compareItemNumbers(left.citationNo, right.citationNo) ||
    compareItemNumbers(left.itemNo, right.itemNo) ||
    compareDates(left.createdAt, right.createdAt)
  );
}

export function listInspectionItems(records: Records, identity: InspectionIdentity): CitationRecord[] {
  return [...records.citationRecords.values()]
    .filter(
      ({ citation }) =>
        citation.siteId === identity.siteId &&
        citation.issuedOn === identity.issuedOn &&
        citation.inspectionNo === identity.inspectionNo,
    )
    .sort((left, right) => compareItems(left.citation, right.citation));
}

export function getInspectionGroup(records: Records, citation: Citation): InspectionGroup {
  const items = listInspectionItems(records, citation);
  const itemIds = new Set(items.map((item) => item.citation.id));
  return {
    site: getSite(records, citation.siteId),
    items,
    caseEvents: records.caseEvents.filter(({ citationIds }) => citationIds.some((id) => itemIds.has(id))),
  };
}

/** Returns the citation with the earliest deadline among `items`, which must not be empty. */
export function getEarliestDeadlineCitation(items: readonly CitationRecord[]): Citation {
  return items
    .map(({ citation }) => citation)
    .reduce((earliest, citation) =>
      citation.contestDeadline < earliest.contestDeadline ? citation : earliest,
    );
}

/**
 * Returns the number that follows the last item of `citationNo` in `items`. Item numbers restart in each
 * citation. A grouped item has at least two parts, so "2a" is followed by "2b", and "2b" by "3".
 */
export function proposeItemNumber(items: readonly CitationRecord[], citationNo: string | null): string {
  const itemNumbers = items
    .filter(({ citation }) => citation.citationNo === citationNo)
    .map(({ citation }) => citation.itemNo)
    .sort(compareItemNumbers);
  const [, digits, suffix] = /^(\d+)([a-z]?)$/.exec(itemNumbers.at(-1) ?? '') ?? [];
  if (digits === undefined) return String(itemNumbers.length + 1);
  return suffix === 'a' ? `${digits}b` : String(Number(digits) + 1);
}

/** Returns "Citation 1, Item 2a", the part of it that is known, or null. */
export function formatItemNumbers({ citationNo, itemNo }: ItemNumbers, t: TFunction): string | null {
  if (citationNo !== null && itemNo !== null) return t('itemNumbers.both', { citationNo, itemNo });
  if (citationNo !== null) return t('itemNumbers.citation', { citationNo });
  return itemNo === null ? null : t('itemNumbers.item', { itemNo });
}

/** Returns "Citation 1, Item 2a · 1926.501(b)(13)", or the section alone when the numbers are unknown. */
export function formatItemLabel(citation: Citation, t: TFunction): string {
  const numbers = formatItemNumbers(citation, t);
  return numbers === null ? citation.standardSection : `${numbers} · ${citation.standardSection}`;
}
