import { DEFAULT_SETTINGS, type Settings } from '../src/domain/model';
import type { Records } from '../src/domain/records';
import { encodeValue } from '../src/storage/encoding';
import {
  FORMAT_VERSION,
  getCaseEventKey,
  getCitationKey,
  SCHEMA_KEY,
  SETTINGS_KEY,
  SITES_KEY,
} from '../src/storage/keys';
import type { FakeCoreServices } from './coreServices.fake';

type StorageFakes = Pick<FakeCoreServices, 'files' | 'keyValueStorage'>;

/** Writes `records` and `settings`, with their recovery copies, as a previous run of the app leaves them. */
export function seedStorage(fakes: StorageFakes, records: Records, settings: Partial<Settings> = {}): void {
  function writeEntry(key: string, text: string): void {
    fakes.keyValueStorage.values.set(key, text);
    fakes.files.contents.set(`recovery/${key}`, text);
  }

  function writeValue(key: string, value: unknown): void {
    writeEntry(key, encodeValue(key, value));
  }

  writeEntry(SCHEMA_KEY, String(FORMAT_VERSION));
  writeValue(SETTINGS_KEY, { ...DEFAULT_SETTINGS, ...settings });
  writeValue(SITES_KEY, records.sites);
  records.citationRecords.forEach((record, citationId) => writeValue(getCitationKey(citationId), record));
  records.caseEvents.forEach((caseEvent) => writeValue(getCaseEventKey(caseEvent.id), caseEvent));
}
