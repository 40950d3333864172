import { createFakeCoreServices } from '../../dev/coreServices.fake';
import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { buildEdit, createSeededServices, openRepository } from '../../tests/support/repository';
import { DEFAULT_SETTINGS } from '../domain/model';
import { EMPTY_RECORDS } from '../domain/records';
import { UnreadableKeyError, UnsupportedFormatError, ValueTooLargeError } from './errors';
import { getCitationKey, REVISION_KEY, SCHEMA_KEY, SETTINGS_KEY, SITES_KEY } from './keys';

const first = buildCitationRecord({}, [{}]);
const second = buildCitationRecord();
const firstKey = getCitationKey(first.citation.id);
const secondKey = getCitationKey(second.citation.id);
const records = buildRecords([first, second], { caseEvents: [buildCaseEvent([first])] });

describe('format version', () => {
  test('a fresh install opens empty and stores version 1', async () => {
    const services = createFakeCoreServices();

    expect(await openRepository(services)).toMatchObject({ records: EMPTY_RECORDS, wasRestored: false });
    expect(services.keyValueStorage.values.get(SCHEMA_KEY)).toBe('1');
  });

  test('a newer version is refused', async () => {
    const services = createSeededServices(records);
    services.keyValueStorage.values.set(SCHEMA_KEY, '2');

    await expect(openRepository(services)).rejects.toThrow(UnsupportedFormatError);
  });
});

describe('an unreadable citation', () => {
  function corruptFirstCitation(text = '{"citation":') {
    const services = createSeededServices(records);
    services.keyValueStorage.values.set(firstKey, text);
    return services;
  }

  test.each([
    ['truncated JSON', '{"citation":'],
    [
      'an invalid field',
      JSON.stringify({ ...first, citation: { ...first.citation, issuedOn: '2025-02-30' } }),
    ],
  ])('with %s is reported while the others open', async (_name, text) => {
    const data = await openRepository(corruptFirstCitation(text));

    expect([...data.unreadableKeys]).toEqual([firstKey]);
    expect([...data.records.citationRecords.values()]).toEqual([second]);
  });

  test('whose read rejects the whole batch is reported while the others open', async () => {
    const services = createSeededServices(records);
    const { multiGet } = services.keyValueStorage;
    services.keyValueStorage.multiGet = (keys) =>
      keys.includes(firstKey) ? Promise.reject(new Error('Row too big')) : multiGet(keys);

    const data = await openRepository(services);

    expect([...data.unreadableKeys]).toEqual([firstKey]);
    expect([...data.records.citationRecords.values()]).toEqual([second]);
  });

  test('stays untouched, with its recovery copy, while another citation is edited', async () => {
    const services = corruptFirstCitation();
    const copy = services.files.contents.get(`recovery/${firstKey}`);
    const { repository } = await openRepository(services);

    await repository.saveOperations([buildEdit(second)], []);

    expect(services.keyValueStorage.values.get(firstKey)).toBe('{"citation":');
    expect(services.files.contents.get(`recovery/${firstKey}`)).toBe(copy);
  });

  test('cannot be overwritten', async () => {
    const { repository } = await openRepository(corruptFirstCitation());

    await expect(repository.saveOperations([buildEdit(first)], [])).rejects.toThrow(UnreadableKeyError);
  });

  test('keeps its events', async () => {
    expect((await openRepository(corruptFirstCitation())).records.caseEvents).toEqual(records.caseEvents);
  });
});

describe('unreadable sites and settings', () => {
  function openWithCorruptKey(key: string) {
    const services = createSeededServices(records);
    services.keyValueStorage.values.set(key, '{');
    return openRepository(services);
  }

  test('unreadable sites cannot be overwritten', async () => {
    const { repository } = await openWithCorruptKey(SITES_KEY);

    await expect(repository.saveOperations([{ type: 'putSites', sites: [] }], [])).rejects.toThrow(
      UnreadableKeyError,
    );
  });

  test('unreadable settings load as the defaults with the lock on', async () => {
    expect((await openWithCorruptKey(SETTINGS_KEY)).settings).toEqual({
      ...DEFAULT_SETTINGS,
      lockEnabled: true,
    });
  });

  test('unreadable settings can be saved only after all data is deleted', async () => {
    const { repository } = await openWithCorruptKey(SETTINGS_KEY);
    await expect(repository.saveSettings(DEFAULT_SETTINGS)).rejects.toThrow(UnreadableKeyError);

    await repository.deleteAll(DEFAULT_SETTINGS);

    await expect(repository.saveSettings(DEFAULT_SETTINGS)).resolves.toBeUndefined();
  });
});

describe('a save', () => {
  test("writes only the record's key, the revision and the record's recovery copy", async () => {
    const services = createSeededServices(records);
    const { repository } = await openRepository(services);
    const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');
    const moveFile = jest.spyOn(services.files, 'moveFile');

    await repository.saveOperations([buildEdit(first)], []);

    expect(multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key))).toEqual([
      [firstKey, REVISION_KEY],
    ]);
    expect(moveFile.mock.calls.map(([, , fileName]) => fileName)).toEqual([firstKey]);
  });

  test('pads a short value past the iOS inline limit', async () => {
    const services = createSeededServices(records);
    const { repository } = await openRepository(services);

    await repository.saveOperations([{ type: 'putSites', sites: [] }], []);

    expect(services.keyValueStorage.values.get(SITES_KEY)).toBe('[]'.padEnd(1025));
  });

  test('refuses a value above 1 MB of UTF-8, even with fewer than a million characters', async () => {
    const { repository } = await openRepository(createSeededServices(records));
    const abatements = Array.from({ length: 170 }, () => ({ proof: '€'.repeat(2000) }));

    await expect(
      repository.saveOperations([buildEdit(buildCitationRecord({}, abatements))], []),
    ).rejects.toThrow(ValueTooLargeError);
  });

  test('refuses a record that could not be loaded again', async () => {
    const services = createSeededServices(records);
    const { repository } = await openRepository(services);

    await expect(repository.saveOperations([buildEdit(first, 'x'.repeat(5001))], [])).rejects.toThrow();

    expect((await openRepository(services)).records).toEqual(records);
  });
});

describe('rollback', () => {
  test('a failed second write restores the first', async () => {
    const services = createSeededServices(records);
    const { repository } = await openRepository(services);
    const { multiSet } = services.keyValueStorage;
    jest
      .spyOn(services.keyValueStorage, 'multiSet')
      .mockImplementationOnce(multiSet)
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(repository.saveOperations([buildEdit(first), buildEdit(second)], [])).rejects.toThrow(
      'Disk full',
    );

    expect((await openRepository(services)).records).toEqual(records);
  });

  test('a failed rollback is completed before the next save', async () => {
    const services = createSeededServices(records);
    const { repository } = await openRepository(services);
    const moveFile = jest.spyOn(services.files, 'moveFile').mockImplementation(async () => {
      services.keyValueStorage.isWriteFailing = true;
      throw new Error('Disk full');
    });
    await expect(repository.saveOperations([buildEdit(second)], [])).rejects.toThrow('Disk full');
    expect(services.keyValueStorage.values.get(secondKey)).toContain('Edited');
    moveFile.mockRestore();
    services.keyValueStorage.isWriteFailing = false;

    await repository.saveSettings(DEFAULT_SETTINGS);

    expect((await openRepository(services)).records).toEqual(records);
  });
});

describe('an interrupted change', () => {
  test('a move keeps the newer copy of the abatement', async () => {
    const movedAbatements = first.abatements.map((abatement) => ({
      ...abatement,
      citationId: second.citation.id,
      updatedAt: '2025-07-09T16:00:00.000Z',
    }));
    const destination = { ...second, abatements: movedAbatements };

    const data = await openRepository(createSeededServices(buildRecords([first, destination])));

    expect([...data.records.citationRecords.values()]).toEqual([{ ...first, abatements: [] }, destination]);
  });

  test('a deletion removes the citation from its events', async () => {
    const caseEvents = [buildCaseEvent([first]), buildCaseEvent([first, second])];

    const data = await openRepository(createSeededServices(buildRecords([second], { caseEvents })));

    expect(data.records.caseEvents.map(({ citationIds }) => citationIds)).toEqual([[second.citation.id]]);
  });
});
