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

export type RecipientAddressField = 'areaOfficeAddress' | 'forumAddress';

/** Returns the field of the site that holds the postal address of the recipient that `getRecipient` names. */
export function getRecipientAddressField(type: LetterType, issuingAuthority: string): RecipientAddressField {
  const isSentToForum = type === 'contest' && SEPARATE_FORUM_STATE_CODES.includes(issuingAuthority);
  return isSentToForum ? 'forumAddress' : 'areaOfficeAddress';
}
