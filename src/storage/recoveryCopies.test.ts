import type { FakeCoreServices } from '../../dev/coreServices.fake';
import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { buildEdit, createSeededServices, openRepository } from '../../tests/support/repository';
import { encodeValue } from './encoding';
import { UnsupportedFormatError } from './errors';
import { getCitationKey } from './keys';
import { createRepository } from './repository';

const record = buildCitationRecord({}, [{}], [{}]);
const key = getCitationKey(record.citation.id);
const copyPath = `recovery/${key}`;
const records = buildRecords([record], { caseEvents: [buildCaseEvent([record])] });

let services: FakeCoreServices;

beforeEach(() => {
  services = createSeededServices(records);
});

function deleteDatabase() {
  const { values } = services.keyValueStorage;
  [...values.keys()].forEach((storedKey) => values.delete(storedKey));
}

test('restores every record after the database is deleted, and reports it once', async () => {
  deleteDatabase();

  expect(await openRepository(services)).toMatchObject({ records, wasRestored: true });
  expect(await openRepository(services)).toMatchObject({ records, wasRestored: false });
});

test('restores the latest save', async () => {
  await (await openRepository(services)).repository.saveOperations([buildEdit(record, 'Latest')], []);
  deleteDatabase();

  const data = await openRepository(services);

  expect(data.records.citationRecords.get(record.citation.id)?.citation.objection).toBe('Latest');
});

test('does not restore a deleted record', async () => {
  const { repository } = await openRepository(services);
  await repository.saveOperations([{ type: 'deleteCitation', citationId: record.citation.id }], []);
  deleteDatabase();

  expect((await openRepository(services)).records.citationRecords.size).toBe(0);
});

test('restores a single key that iOS dropped after a read error', async () => {
  services.keyValueStorage.values.delete(key);

  expect(await openRepository(services)).toMatchObject({ records, wasRestored: true });
});

test('opens the restored records when nothing can be written', async () => {
  deleteDatabase();
  services.keyValueStorage.isWriteFailing = true;
  services.files.isDiskFull = true;

  expect((await createRepository(services.keyValueStorage, services.files).load()).records).toEqual(records);
});

test('reports a copy that cannot be read and restores the others', async () => {
  deleteDatabase();
  const { readText } = services.files;
  services.files.readText = (area, fileName) =>
    fileName === key ? Promise.reject(new Error('I/O error')) : readText(area, fileName);

  const data = await openRepository(services);

  expect([...data.unreadableKeys]).toEqual([key]);
  expect(data.records.sites).toEqual(records.sites);
});

test('refuses copies of a newer format', async () => {
  deleteDatabase();
  services.files.contents.set('recovery/schema', '2');

  await expect(openRepository(services)).rejects.toThrow(UnsupportedFormatError);
});

test('restores from the staged file of an interrupted move', async () => {
  services.files.contents.delete(copyPath);
  services.files.contents.set(`${copyPath}.tmp`, encodeValue(key, record));
  deleteDatabase();

  expect((await openRepository(services)).records).toEqual(records);
});

test('discards the staged file of a record that was never created', async () => {
  const abandonedRecord = buildCitationRecord();
  const abandonedKey = getCitationKey(abandonedRecord.citation.id);
  services.files.contents.set(`recovery/${abandonedKey}.tmp`, encodeValue(abandonedKey, abandonedRecord));

  expect(await openRepository(services)).toMatchObject({ records, wasRestored: false });
  expect(services.files.hasFile('recovery', `${abandonedKey}.tmp`)).toBe(false);
});

test('rewrites the copy of a key whose last write was interrupted', async () => {
  services.files.contents.set(copyPath, encodeValue(key, { ...record, abatements: [] }));
  services.files.contents.set(`${copyPath}.tmp`, '{"cit');

  await openRepository(services);

  expect(services.files.contents.get(copyPath)).toBe(services.keyValueStorage.values.get(key));
});

test('creates a missing copy', async () => {
  services.files.contents.delete(copyPath);

  await openRepository(services);

  expect(services.files.contents.get(copyPath)).toBe(services.keyValueStorage.values.get(key));
});
