export const FORMAT_VERSION = 1;

export const SCHEMA_KEY = 'schema';
export const REVISION_KEY = 'revision';
export const SITES_KEY = 'sites';
export const SETTINGS_KEY = 'settings';
export const REMINDERS_KEY = 'reminders';
export const PENDING_PHOTO_OWNER_KEY = 'pendingPhotoOwner';

export const CITATION_KEY_PREFIX = 'citation.';
export const CASE_EVENT_KEY_PREFIX = 'event.';
export const DRAFT_KEY_PREFIX = 'draft.';

export function getCitationKey(citationId: string): string {
  return CITATION_KEY_PREFIX + citationId;
}

export function getCaseEventKey(caseEventId: string): string {
  return CASE_EVENT_KEY_PREFIX + caseEventId;
}

export function getDraftKey(route: string): string {
  return DRAFT_KEY_PREFIX + route;
}

export function isCitationOrEventKey(key: string): boolean {
  return key.startsWith(CITATION_KEY_PREFIX) || key.startsWith(CASE_EVENT_KEY_PREFIX);
}

/** Returns whether `key` holds confirmed user data, which has a recovery copy and is never overwritten unread. */
export function isRecordKey(key: string): boolean {
  return key === SITES_KEY || key === SETTINGS_KEY || isCitationOrEventKey(key);
}
