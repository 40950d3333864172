import type { TFunction } from 'i18next';

import { findStatePlan } from '../../domain/statePlans';
import type { LetterType } from './letterInput';

/** The plans whose `contestRecipient` is a board or court apart from the office that issues citations. */
const SEPARATE_FORUM_STATE_CODES = ['CA', 'NY', 'SC', 'UT'];

/** Returns the lines of the address that name the recipient. */
export function getRecipient(type: LetterType, issuingAuthority: string, t: TFunction): string {
  const plan = findStatePlan(issuingAuthority);
  if (plan === undefined) return t('documents.letter.federalRecipient');
  return type === 'contest' ? plan.contestRecipient : plan.agency;
}

/** When false, the site's `areaOfficeAddress` would misdirect the letter and must not be used. */
export function isSentToAreaOffice(type: LetterType, issuingAuthority: string): boolean {
  return type !== 'contest' || !SEPARATE_FORUM_STATE_CODES.includes(issuingAuthority);
}
