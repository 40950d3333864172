import {
  buildCaseEvent,
  buildCitation,
  buildCitationRecord,
  buildRecords,
  buildSite,
  createTestId,
} from '../../dev/builders';
import { loadCoreState } from '../../tests/support/coreState';
import type { CitationSave } from '../domain/changes/citationChanges';
import type { CaseEventFormValues } from '../domain/forms/caseEventForm';
import { type CitationFormValues, toCitationFormValues } from '../domain/forms/citationForm';
import type { CaseEvent, CitationRecord, Entitlement } from '../domain/model';
import { ProRequiredError } from '../domain/planLimits';
import { getCitationRecord } from '../domain/records';
import { createCitationActions } from './citations';

async function setUp(
  items: CitationRecord[],
  { entitlement = 'free' as Entitlement, caseEvents = [] as CaseEvent[], sites = [buildSite()] } = {},
) {
  const { core } = await loadCoreState({ records: buildRecords(items, { caseEvents, sites }) });
  const getRecords = () => core.recordStore.getState().records;
  return {
    ...createCitationActions(core, { getEntitlement: () => entitlement }),
    getRecords,
    getRecord: ({ id }: { id: string }) => getCitationRecord(getRecords(), id),
  };
}

function buildSave(overrides: Partial<CitationFormValues> = {}, citation = buildCitation()): CitationSave {
  return {
    values: { ...toCitationFormValues(citation, buildSite()), ...overrides },
    siblingIds: [],
    sharedGroups: [],
  };
}

function buildContestValues(
  items: CitationRecord[],
  overrides: Partial<CaseEventFormValues> = {},
): CaseEventFormValues {
  return { ...buildCaseEvent(items, { type: 'contest_sent' }), contestScope: ['violation'], ...overrides };
}

describe('saveCitation', () => {
  test('creates an abatement from the printed date', async () => {
    const app = await setUp([]);
    const save = buildSave({ abatementDueOn: '2025-07-30' });

    await app.saveCitation(save);

    expect(app.getRecord(save.values).abatements).toMatchObject([
      { action: 'Correct the cited condition', dueOn: '2025-07-30', completedOn: null },
    ]);
  });

  test('creates a completed abatement for an item corrected during inspection', async () => {
    const app = await setUp([]);
    const save = buildSave({ correctedDuringInspection: true });

    await app.saveCitation(save);

    expect(app.getRecord(save.values).abatements).toMatchObject([
      { dueOn: null, completedOn: '2025-06-26', correctedDuringInspection: true },
    ]);
  });

  test('moves the date of a correction during inspection with the issue date', async () => {
    const app = await setUp([]);
    const { values, ...save } = buildSave({ correctedDuringInspection: true });
    await app.saveCitation({ ...save, values });

    await app.saveCitation({ ...save, values: { ...values, issuedOn: '2025-06-20' } });

    expect(app.getRecord(values).abatements).toMatchObject([{ completedOn: '2025-06-20' }]);
  });

  test('dates an objection on the day it is first entered', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);

    await app.saveCitation(buildSave({ objection: 'Disputed' }, item.citation));

    expect(app.getRecord(item.citation).citation.objectionRecordedOn).toBe('2025-07-09');
  });

  test('matches a site name whatever its case', async () => {
    const app = await setUp([buildCitationRecord()]);

    await app.saveCitation(buildSave({ siteName: 'HARBOR st Reroof' }));

    expect(app.getRecords().sites).toHaveLength(1);
  });

  test('refuses a second site on the free tier', async () => {
    const app = await setUp([buildCitationRecord()]);

    await expect(app.saveCitation(buildSave({ siteName: 'Main shop' }))).rejects.toEqual(
      new ProRequiredError('sites'),
    );
  });

  test('adds a second site with Pro', async () => {
    const app = await setUp([buildCitationRecord()], { entitlement: 'pro' });

    await app.saveCitation(buildSave({ siteName: 'Main shop' }));

    expect(app.getRecords().sites.map(({ name }) => name)).toEqual(['Harbor St reroof', 'Main shop']);
  });

  test('replaces the site of the only citation on the free tier', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);

    await app.saveCitation(buildSave({ siteName: 'Main shop' }, item.citation));

    expect(app.getRecords().sites.map(({ name }) => name)).toEqual(['Main shop']);
  });

  test('keeps the addresses of a site that its only citation renames on the free tier', async () => {
    const item = buildCitationRecord();
    const addresses = { address: '12 Harbor St', areaOfficeAddress: '1 Federal Plaza' };
    const app = await setUp([item], { sites: [buildSite(addresses)] });

    await app.saveCitation(buildSave({ siteName: 'Harbor Street reroof' }, item.citation));

    expect(app.getRecords().sites).toMatchObject([addresses]);
  });

  test('saves although a sibling was deleted while the editor was open', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);
    const { values } = buildSave({ receivedOn: '2025-06-27' }, item.citation);

    await app.saveCitation({ values, siblingIds: [createTestId()], sharedGroups: ['deadline'] });

    expect(app.getRecord(item.citation).citation.contestDeadline).toBe('2025-07-21');
  });

  test('gives the last free slot to only one of two concurrent saves', async () => {
    const app = await setUp(Array.from({ length: 9 }, () => buildCitationRecord()));

    const results = await Promise.allSettled([app.saveCitation(buildSave()), app.saveCitation(buildSave())]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('recomputes the deadline of the siblings that receive the dates', async () => {
    const [first, second] = [buildCitationRecord(), buildCitationRecord({ itemNo: '2' })];
    const app = await setUp([first, second]);
    const { values } = buildSave({ receivedOn: '2025-07-07' }, first.citation);

    await app.saveCitation({ values, siblingIds: [second.citation.id], sharedGroups: ['deadline'] });

    expect(app.getRecord(second.citation).citation).toMatchObject({
      itemNo: '2',
      contestDeadline: '2025-07-28',
    });
  });
});

describe('deleteCitation', () => {
  test('removes the citation from a shared event', async () => {
    const [first, second] = [buildCitationRecord(), buildCitationRecord()];
    const app = await setUp([first, second], { caseEvents: [buildCaseEvent([first, second])] });

    await app.deleteCitation(first.citation.id);

    expect(app.getRecords().caseEvents).toMatchObject([{ citationIds: [second.citation.id] }]);
  });

  test('deletes an event that has no citation left', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item], { caseEvents: [buildCaseEvent([item])] });

    await app.deleteCitation(item.citation.id);

    expect(app.getRecords().caseEvents).toEqual([]);
  });
});

describe('a contest_sent event', () => {
  test('marks only the chosen items as filed', async () => {
    const items = [buildCitationRecord(), buildCitationRecord()];
    const app = await setUp(items);

    await app.saveCaseEvent(buildContestValues(items.slice(0, 1)));

    expect(items.map(({ citation }) => app.getRecord(citation).citation)).toMatchObject([
      { contestStatus: 'filed', contestScope: ['violation'] },
      { contestStatus: 'undecided', contestScope: [] },
    ]);
  });

  test('restarts the countdown when it is deleted', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);
    const values = buildContestValues([item]);
    await app.saveCaseEvent(values);

    await app.deleteCaseEvent(values.id);

    expect(app.getRecord(item.citation).citation.contestStatus).toBe('contesting');
  });

  test('restarts the countdown when it becomes another type', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);
    const values = buildContestValues([item]);
    await app.saveCaseEvent(values);

    await app.saveCaseEvent({ ...values, type: 'posted' });

    expect(app.getRecord(item.citation).citation.contestStatus).toBe('contesting');
  });

  test('leaves an item filed when another contest covers it', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);
    const values = buildContestValues([item]);
    await app.saveCaseEvent(values);
    await app.saveCaseEvent({ ...values, id: createTestId() });

    await app.deleteCaseEvent(values.id);

    expect(app.getRecord(item.citation).citation.contestStatus).toBe('filed');
  });
});

describe('saveOutcome', () => {
  const AMENDED = { outcome: 'amended', finalPenalty: '$2,500', finalClassification: 'other' } as const;

  test('keeps the proposed penalty and classification', async () => {
    const item = buildCitationRecord();
    const app = await setUp([item]);

    await app.saveOutcome(item.citation.id, AMENDED);

    expect(app.getRecord(item.citation).citation).toMatchObject({
      proposedPenaltyCents: 662_000,
      classification: 'serious',
      finalPenaltyCents: 250_000,
      finalClassification: 'other',
    });
  });

  test('ends a suspension', async () => {
    const item = buildCitationRecord({ contestStatus: 'filed', contestScope: ['violation'] }, [
      { isSuspended: true },
    ]);
    const app = await setUp([item]);

    await app.saveOutcome(item.citation.id, AMENDED);

    expect(app.getRecord(item.citation).abatements[0]?.isSuspended).toBe(false);
  });
});
