import { type Citation, type CitationRecord, CONTEST_SCOPES, type ContestScope } from '../../domain/model';
import type { LetterItem, LetterType } from './letterInput';

/** The user's changes to the defaults of one letter type, keyed by citation id. */
export interface LetterSelection {
  isIncluded: Readonly<Record<string, boolean>>;
  grounds: Readonly<Record<string, readonly ContestScope[]>>;
}

export const DEFAULT_SELECTION: LetterSelection = { isIncluded: {}, grounds: {} };

export interface LetterCandidate extends LetterItem {
  isIncluded: boolean;
}

/** An item with one correction still open has not been abated, so it cannot be certified. */
function isAbated({ abatements }: CitationRecord): boolean {
  return abatements.length > 0 && abatements.every(({ completedOn }) => completedOn !== null);
}

export function hasFailedReinspection({ abatements }: CitationRecord): boolean {
  return abatements.some(({ reinspection }) => reinspection === 'failed');
}

/** Whatever a notice leaves out becomes final, so only a decision that the user recorded leaves an item out. */
function isIncludedByDefault(type: LetterType, item: CitationRecord): boolean {
  if (item.citation.outcome === 'withdrawn') return false;
  if (type === 'certification') return !hasFailedReinspection(item);
  return type === 'conference' || item.citation.contestStatus !== 'not_contesting';
}

function getDefaultGrounds({ contestScope }: Citation): readonly ContestScope[] {
  return contestScope.length === 0 ? CONTEST_SCOPES : contestScope;
}

/** Returns the items that a letter of `type` can cover, each with its current selection. */
export function listCandidates(
  type: LetterType,
  items: readonly CitationRecord[],
  selection: LetterSelection,
): LetterCandidate[] {
  return items
    .filter((item) => type !== 'certification' || isAbated(item))
    .map((item) => {
      const grounds = selection.grounds[item.citation.id] ?? getDefaultGrounds(item.citation);
      return {
        ...item,
        isIncluded: selection.isIncluded[item.citation.id] ?? isIncludedByDefault(type, item),
        grounds: CONTEST_SCOPES.filter((ground) => grounds.includes(ground)),
      };
    });
}

export function toggleItem(
  selection: LetterSelection,
  { citation, isIncluded }: LetterCandidate,
): LetterSelection {
  return { ...selection, isIncluded: { ...selection.isIncluded, [citation.id]: !isIncluded } };
}

/** Removing the last ground leaves the item out, so an included item always has a ground. */
export function toggleGround(
  selection: LetterSelection,
  candidate: LetterCandidate,
  ground: ContestScope,
): LetterSelection {
  const grounds = candidate.grounds.includes(ground)
    ? candidate.grounds.filter((other) => other !== ground)
    : [...candidate.grounds, ground];
  if (grounds.length === 0) return toggleItem(selection, candidate);
  return { ...selection, grounds: { ...selection.grounds, [candidate.citation.id]: grounds } };
}
