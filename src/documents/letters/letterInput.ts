import type { IsoDate } from '../../domain/isoDate';
import type { CitationRecord, ContestScope, EmployerProfile, Site } from '../../domain/model';

export const LETTER_TYPES = ['contest', 'conference', 'certification'] as const;

export type LetterType = (typeof LETTER_TYPES)[number];

export interface LetterItem extends CitationRecord {
  /** What a notice of contest disputes about the item. Other letters ignore it. */
  grounds: readonly ContestScope[];
}

export interface LetterInput {
  type: LetterType;
  site: Site;
  /** Items of one inspection. Never empty. */
  items: readonly LetterItem[];
  profile: EmployerProfile;
  /** The postal address of the recipient that `getRecipient` names. */
  recipientAddress: string;
  includesObjections: boolean;
  today: IsoDate;
}

/** Returns the type that a route parameter names. The default is the notice of contest. */
export function parseLetterType(value: string | undefined): LetterType {
  return LETTER_TYPES.find((type) => type === value) ?? 'contest';
}
