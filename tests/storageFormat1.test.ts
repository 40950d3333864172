import { createFakeCoreServices } from '../dev/coreServices.fake';
// The exact keys and values of a format 1 database. Phones hold such data, so the file must never be edited.
import fixture from './fixtures/storageFormat1.json';
import { openRepository } from './support/repository';

function createServices() {
  const services = createFakeCoreServices();
  Object.entries(fixture).forEach(([key, text]) => services.keyValueStorage.values.set(key, text));
  return services;
}

function parseValues(keyPrefix: string): unknown[] {
  return Object.entries(fixture)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => JSON.parse(text));
}

/** Returns each field under `value` as its path without array indexes and its value. */
function listFields(value: unknown, path: string): [string, unknown][] {
  if (Array.isArray(value)) return value.flatMap((item) => listFields(item, path));
  if (typeof value !== 'object' || value === null) return [[path, value]];
  return Object.entries(value).flatMap(([name, field]) => listFields(field, `${path}.${name}`));
}

test('opens format 1 with every stored value intact', async () => {
  const data = await openRepository(createServices());

  expect(data.unreadableKeys.size).toBe(0);
  expect([...data.records.citationRecords.values()]).toEqual(parseValues('citation.'));
  expect(data.records.caseEvents).toEqual(parseValues('event.'));
  expect(data.records.sites).toEqual(JSON.parse(fixture.sites));
  expect(data.settings).toEqual(JSON.parse(fixture.settings));
  expect(data.drafts).toEqual(parseValues('draft.'));
  expect(data.reminders).toEqual(JSON.parse(fixture.reminders));
});

test('opens the pending photo owner of format 1', async () => {
  const data = await openRepository(createServices());

  expect(data.pendingPhotoOwner).toEqual(JSON.parse(fixture.pendingPhotoOwner));
});

test('the fixture has a non-empty value for every field', () => {
  const fields = ['citation.', 'event.', 'sites', 'settings', 'draft.', 'reminders'].flatMap((keyPrefix) =>
    listFields(parseValues(keyPrefix), keyPrefix),
  );

  const usedPaths = fields.filter(([, value]) => Boolean(value)).map(([path]) => path);

  expect(new Set(usedPaths)).toEqual(new Set(fields.map(([path]) => path)));
});
