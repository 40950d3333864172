import { z, type ZodType } from 'zod';

import {
  type CaseEvent,
  caseEventSchema,
  type CitationRecord,
  citationRecordSchema,
  DEFAULT_SETTINGS,
  type Draft,
  draftSchema,
  type Reminder,
  reminderSchema,
  type Settings,
  settingsSchema,
  siteSchema,
} from '../domain/model';
import { type PhotoOwner, photoOwnerSchema } from '../domain/photos';
import type { Records } from '../domain/records';
import { decodeValue } from './encoding';
import {
  CASE_EVENT_KEY_PREFIX,
  CITATION_KEY_PREFIX,
  DRAFT_KEY_PREFIX,
  isRecordKey,
  PENDING_PHOTO_OWNER_KEY,
  REMINDERS_KEY,
  SETTINGS_KEY,
  SITES_KEY,
} from './keys';

export interface StoredData {
  records: Records;
  settings: Settings;
  drafts: readonly Draft[];
  reminders: readonly Reminder[];
  /** The owner of the images of an open picker, during which Android may end the app. */
  pendingPhotoOwner: PhotoOwner | null;
  /** The record keys that failed to read or validate. */
  unreadableKeys: ReadonlySet<string>;
}

/** Validates each of `values` on its own, so that one unreadable record does not affect the others. */
export function decodeStoredData(values: ReadonlyMap<string, string | null>): StoredData {
  const unreadableKeys = new Set<string>();

  function decodeKey<Value>(key: string, schema: ZodType<Value>): Value | undefined {
    const text = values.get(key);
    if (text === undefined) return undefined;
    const value = decodeValue(text, schema);
    if (value === undefined && isRecordKey(key)) unreadableKeys.add(key);
    return value;
  }

  function decodePrefix<Value>(prefix: string, schema: ZodType<Value>): Value[] {
    return [...values.keys()]
      .filter((key) => key.startsWith(prefix))
      .flatMap((key) => decodeKey(key, schema) ?? []);
  }

  const items = decodePrefix<CitationRecord>(CITATION_KEY_PREFIX, citationRecordSchema);
  const records: Records = {
    sites: decodeKey(SITES_KEY, z.array(siteSchema)) ?? [],
    citationRecords: new Map(items.map((item) => [item.citation.id, item])),
    caseEvents: decodePrefix<CaseEvent>(CASE_EVENT_KEY_PREFIX, caseEventSchema),
  };
  // Unreadable settings may have had the lock on, so it stays on.
  const settings = decodeKey(SETTINGS_KEY, settingsSchema) ?? {
    ...DEFAULT_SETTINGS,
    lockEnabled: unreadableKeys.has(SETTINGS_KEY),
  };
  return {
    records,
    settings,
    drafts: decodePrefix(DRAFT_KEY_PREFIX, draftSchema),
    reminders: decodeKey(REMINDERS_KEY, z.array(reminderSchema)) ?? [],
    pendingPhotoOwner: decodeKey(PENDING_PHOTO_OWNER_KEY, photoOwnerSchema) ?? null,
    unreadableKeys,
  };
}
