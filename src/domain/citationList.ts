import { isDeadlineOpen } from './countdown';
import { compareItems } from './inspection';
import { compareDates, type IsoDate } from './isoDate';
import type { Citation, CitationRecord } from './model';
import type { Records } from './records';
import { findStandardArticle } from './reference';
import { toMatchKey } from './text';

function compareInspections(left: Citation, right: Citation): number {
  return (
    compareDates(left.siteId, right.siteId) ||
    compareDates(left.issuedOn, right.issuedOn) ||
    compareDates(left.inspectionNo ?? '', right.inspectionNo ?? '')
  );
}

/** Returns open deadlines first, nearest first, then the rest, latest first. Items of an inspection stay together. */
export function sortCitations(records: Records, today: IsoDate): CitationRecord[] {
  return [...records.citationRecords.values()].sort(({ citation: left }, { citation: right }) => {
    const isLeftOpen = isDeadlineOpen(left, today);
    if (isLeftOpen !== isDeadlineOpen(right, today)) return isLeftOpen ? -1 : 1;
    const dateOrder = compareDates(left.contestDeadline, right.contestDeadline);
    return (
      (isLeftOpen ? dateOrder : -dateOrder) || compareInspections(left, right) || compareItems(left, right)
    );
  });
}

/** Ignores case, accents and the prefixes that people copy with a section or an inspection number. */
function toSearchText(text: string): string {
  return toMatchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[§#]|\b29 ?c\.?f\.?r\b\.?/g, '');
}

/**
 * Returns a function that selects those of `items` that contain every word of a query in their site, section,
 * section heading, inspection number or description. The texts are prepared on the first query.
 */
export function createCitationSearch(
  records: Records,
  items: readonly CitationRecord[],
): (query: string) => readonly CitationRecord[] {
  let texts: string[] | undefined;

  function buildTexts(): string[] {
    const siteNames = new Map(records.sites.map(({ id, name }) => [id, name]));
    return items.map(({ citation: { siteId, standardSection, inspectionNo, description } }) => {
      const heading = findStandardArticle(standardSection)?.title;
      return toSearchText(
        [siteNames.get(siteId), standardSection, heading, inspectionNo, description].join(' '),
      );
    });
  }

  return (query) => {
    const words = toSearchText(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    const itemTexts = (texts ??= buildTexts());
    return items.filter((_, index) => words.every((word) => itemTexts[index]?.includes(word)));
  };
}
