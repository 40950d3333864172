import type { TFunction } from 'i18next';

import type { LetterItem, LetterType } from '../../../documents/letters/letterInput';
import { formatItemNumbers, getInspectionKey } from '../../../domain/inspection';
import { type Citation, type CitationRecord, CONTEST_SCOPES } from '../../../domain/model';
import type { Records } from '../../../domain/records';

/** More than this would push the options off the screen. The item sheet shows all of them. */
const MAX_LISTED_COUNT = 4;

function formatItemName(citation: Citation, t: TFunction): string {
  return formatItemNumbers(citation, t) ?? citation.standardSection;
}

export function formatItemNames(items: readonly CitationRecord[], t: TFunction): string {
  return items.map(({ citation }) => formatItemName(citation, t)).join('; ');
}

/**
 * Returns the items outside the inspection of `citation` that may be on the same paper: those that share its
 * inspection number, or its site and issue date. One blank or mistyped field separates an item from its inspection.
 */
export function listSimilarItems(records: Records, citation: Citation): CitationRecord[] {
  return [...records.citationRecords.values()].filter(({ citation: other }) => {
    const hasSameNumber = other.inspectionNo !== null && other.inspectionNo === citation.inspectionNo;
    const hasSameSiteAndDate = other.siteId === citation.siteId && other.issuedOn === citation.issuedOn;
    return (hasSameNumber || hasSameSiteAndDate) && getInspectionKey(other) !== getInspectionKey(citation);
  });
}

/** Names the items of `allItems`, and for a notice the grounds, that the letter lacks. Returns null when it lacks none. */
export function formatOmissions(
  type: LetterType,
  allItems: readonly CitationRecord[],
  includedItems: readonly LetterItem[],
  t: TFunction,
): string | null {
  const omissions = allItems.flatMap(({ citation }) => {
    const item = formatItemName(citation, t);
    const includedItem = includedItems.find((other) => other.citation.id === citation.id);
    if (includedItem === undefined) {
      return citation.outcome === 'withdrawn' ? t('exportPreview.letter.leftOutWithdrawn', { item }) : item;
    }
    const omittedGrounds = CONTEST_SCOPES.filter((ground) => !includedItem.grounds.includes(ground));
    if (type !== 'contest' || omittedGrounds.length === 0) return [];
    const grounds = omittedGrounds.map((ground) => t(`contestScope.${ground}`).toLowerCase()).join(', ');
    return t('exportPreview.letter.leftOutGrounds', { item, grounds });
  });
  if (omissions.length === 0) return null;
  const listed = omissions.slice(0, MAX_LISTED_COUNT);
  const unlistedCount = omissions.length - listed.length;
  if (unlistedCount > 0) listed.push(t('exportPreview.letter.moreOmissions', { count: unlistedCount }));
  return t('exportPreview.letter.leftOut', { omissions: listed.join('; ') });
}
