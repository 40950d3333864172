import { createFakeCoreServices, type FakeCoreServices } from '../../dev/coreServices.fake';
import { seedStorage } from '../../dev/seedStorage';
import { buildCaseEvent, buildCitationRecord, buildRecords, SITE_ID } from '../../dev/builders';
import { type CitationRecord, DEFAULT_SETTINGS, type Draft, type Settings } from '../domain/model';
import { EMPTY_RECORDS, type RecordOperation, type Records } from '../domain/records';
import { getCitationKey, getDraftKey, SCHEMA_KEY, SITES_KEY } from '../storage/keys';
import { createCoreState } from './coreState';

const ROUTE = '/correction/new';

function createServices(records: Records, photoFileNames: string[] = [], settings: Partial<Settings> = {}) {
  const services = createFakeCoreServices();
  seedStorage(services, records, settings);
  photoFileNames.forEach((fileName) => services.files.contents.set(`photos/${fileName}`, 'jpeg'));
  return services;
}

async function launchApp(services: FakeCoreServices) {
  const { persistence, recordStore } = createCoreState(services);
  await persistence.load();
  return { persistence, getState: recordStore.getState };
}

function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return { route: ROUTE, kind: 'abatement', citationId: null, values: {}, photoFileNames: [], ...overrides };
}

function buildPut(record: CitationRecord): () => RecordOperation[] {
  return () => [{ type: 'putCitation', record }];
}

function buildDeletion({ citation }: CitationRecord): () => RecordOperation[] {
  return () => [{ type: 'deleteCitation', citationId: citation.id }];
}

describe('load', () => {
  test('reports a database that cannot be read, and opens it on the next attempt', async () => {
    const records = buildRecords([buildCitationRecord()]);
    const services = createServices(records);
    services.keyValueStorage.isReadFailing = true;
    const { persistence, getState } = await launchApp(services);
    expect(getState().loadStatus).toBe('failed');

    services.keyValueStorage.isReadFailing = false;
    await persistence.load();

    expect(getState()).toMatchObject({ loadStatus: 'ready', records });
  });

  test('refuses every write to a newer format', async () => {
    const services = createServices(EMPTY_RECORDS);
    services.keyValueStorage.values.set(SCHEMA_KEY, '2');
    const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');
    const { persistence, getState } = await launchApp(services);

    expect(getState().loadStatus).toBe('unsupported_format');
    await expect(persistence.commitChange(buildPut(buildCitationRecord()))).rejects.toThrow(
      'unsupported_format',
    );
    await expect(persistence.deleteAllData()).rejects.toThrow('unsupported_format');
    expect(multiSet).not.toHaveBeenCalled();
  });

  test('opens citations under a substitute site when the sites are unreadable', async () => {
    const services = createServices(buildRecords([buildCitationRecord()]));
    services.keyValueStorage.values.set(SITES_KEY, '[');

    const { getState } = await launchApp(services);

    expect(getState().records.sites).toMatchObject([{ id: SITE_ID, name: 'Unknown site 1' }]);
  });
});

describe('commitChange', () => {
  test('leaves the store unchanged when the write fails', async () => {
    const services = createServices(buildRecords([]));
    const { persistence, getState } = await launchApp(services);
    const previousState = getState();
    services.keyValueStorage.isWriteFailing = true;

    await expect(persistence.commitChange(buildPut(buildCitationRecord()))).rejects.toThrow();

    expect(getState()).toBe(previousState);
  });

  test('builds each of two concurrent changes from the result of the previous one', async () => {
    const { persistence } = await launchApp(createServices(buildRecords([])));
    const buildSecondChange = jest.fn((_records: Records) => []);

    void persistence.commitChange(buildPut(buildCitationRecord()));
    await persistence.commitChange(buildSecondChange);

    expect(buildSecondChange.mock.calls[0]?.[0].citationRecords.size).toBe(1);
  });

  test("deletes a deleted citation's draft", async () => {
    const record = buildCitationRecord();
    const { persistence, getState } = await launchApp(createServices(buildRecords([record])));
    await persistence.saveDraft(buildDraft({ citationId: record.citation.id }));

    await persistence.commitChange(buildDeletion(record));

    expect(getState().drafts).toEqual([]);
  });

  test("keeps an unreadable citation's draft", async () => {
    const { citation } = buildCitationRecord();
    const services = createServices(buildRecords([]));
    services.keyValueStorage.values.set(getCitationKey(citation.id), '{');
    const { persistence, getState } = await launchApp(services);
    await persistence.saveDraft(buildDraft({ citationId: citation.id }));

    await persistence.commitChange(buildPut(buildCitationRecord()));

    expect(getState().drafts).toHaveLength(1);
  });
});

describe('photo files', () => {
  const record = buildCitationRecord({}, [], [{ fileName: 'attached.jpg' }]);
  const records = buildRecords([record]);
  const fileNames = ['attached.jpg', 'orphan.jpg'];

  test('a launch deletes only the unreferenced files', async () => {
    const services = createServices(records, fileNames);

    await launchApp(services);

    expect(await services.files.listFileNames('photos')).toEqual(['attached.jpg']);
  });

  test("a launch keeps a draft's files", async () => {
    const services = createServices(records, fileNames);
    services.keyValueStorage.values.set(
      getDraftKey(ROUTE),
      JSON.stringify(buildDraft({ photoFileNames: ['orphan.jpg'] })),
    );

    await launchApp(services);

    expect(await services.files.listFileNames('photos')).toEqual(fileNames);
  });

  test.each([
    ['citation', getCitationKey('unreadable')],
    ['draft', getDraftKey(ROUTE)],
  ])('a launch with an unreadable %s deletes no file', async (_name, key) => {
    const services = createServices(records, fileNames);
    services.keyValueStorage.values.set(key, '{');

    await launchApp(services);

    expect(await services.files.listFileNames('photos')).toEqual(fileNames);
  });

  test('a failed launch deletes no file', async () => {
    const services = createServices(records, fileNames);
    services.keyValueStorage.isReadFailing = true;

    await launchApp(services);

    expect(await services.files.listFileNames('photos')).toEqual(fileNames);
  });

  test('a launch with no records deletes no file', async () => {
    const services = createServices(EMPTY_RECORDS, fileNames);

    await launchApp(services);

    expect(await services.files.listFileNames('photos')).toEqual(fileNames);
  });

  test('deleting a citation deletes its files', async () => {
    const services = createServices(records, ['attached.jpg']);
    const { persistence } = await launchApp(services);

    await persistence.commitChange(buildDeletion(record));

    expect(await services.files.listFileNames('photos')).toEqual([]);
  });

  test('a failed deletion keeps the files', async () => {
    const services = createServices(records, ['attached.jpg']);
    const { persistence } = await launchApp(services);
    services.keyValueStorage.isWriteFailing = true;

    await expect(persistence.commitChange(buildDeletion(record))).rejects.toThrow();

    expect(await services.files.listFileNames('photos')).toEqual(['attached.jpg']);
  });
});

describe('deleteAllData', () => {
  test('leaves no record, draft, photo, export or recovery copy of a record', async () => {
    const record = buildCitationRecord({}, [], [{ fileName: 'attached.jpg' }]);
    const services = createServices(buildRecords([record], { caseEvents: [buildCaseEvent([record])] }), [
      'attached.jpg',
    ]);
    services.keyValueStorage.values.set(getCitationKey('unreadable'), '{');
    services.files.contents.set('exports/Evidence.pdf', 'pdf');
    const { persistence } = await launchApp(services);
    await persistence.saveDraft(buildDraft());

    await persistence.deleteAllData();

    expect([...services.keyValueStorage.values.keys()].sort()).toEqual(['revision', 'schema', 'settings']);
    expect([...services.files.contents.keys()].sort()).toEqual(['recovery/schema', 'recovery/settings']);
  });

  test('resets the settings except the purchase', async () => {
    const services = createServices(EMPTY_RECORDS, [], { entitlement: 'pro', lockEnabled: true });
    const { persistence } = await launchApp(services);

    await persistence.deleteAllData();

    expect((await launchApp(services)).getState().settings).toEqual({
      ...DEFAULT_SETTINGS,
      entitlement: 'pro',
    });
  });
});
