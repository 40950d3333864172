import fc from 'fast-check';
import assert from 'node:assert/strict';

import { ProRequiredError } from '../../src/domain/planLimits';
import { buildReminderSchedule } from '../../src/domain/reminderSchedule';
import { t } from '../../src/i18n';
import { type AppProcess, createPhone, type Phone, startProcess } from './appProcess';
import { type Fault, faultArbitrary } from './faults';
import { Model, toEntities } from './model';
import { deleteDatabase } from './simulatedDisk';
import { USER_ACTIONS, type UserActionName } from './userActions';

const SEED = Number(process.env.DURABILITY_SEED ?? 20250630);
const SEQUENCE_COUNT = Number(process.env.DURABILITY_SEQUENCES ?? 300);
const TIMEOUT_MS = SEQUENCE_COUNT * 500;

interface Launch {
  isDatabaseDeleted: boolean;
  fault: Fault | null;
}

interface Command {
  action: UserActionName;
  choice: number;
  fault: Fault | null;
  /** A killed process is relaunched even when this is empty. */
  launches: readonly Launch[];
}

const CLEAN_LAUNCH: Launch = { isDatabaseDeleted: false, fault: null };

const launchArbitrary = fc.record({ isDatabaseDeleted: fc.boolean(), fault: faultArbitrary });

const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  action: fc.oneof(fc.constant('createCitation'), {
    arbitrary: fc.constantFrom(...(Object.keys(USER_ACTIONS) as UserActionName[])),
    weight: 5,
  }),
  choice: fc.nat(999),
  fault: faultArbitrary,
  launches: fc.oneof(fc.constant([]), fc.array(launchArbitrary, { maxLength: 2 })),
});

function assertParentsExist({ recordStore }: AppProcess): void {
  const { records, drafts } = recordStore.getState();
  for (const { citation, abatements, photos } of records.citationRecords.values()) {
    const ownerIds = [citation.id, ...abatements.map(({ id }) => id)];
    assert.ok(
      records.sites.some(({ id }) => id === citation.siteId),
      'A citation has no site',
    );
    assert.ok(
      abatements.every(({ citationId }) => citationId === citation.id),
      'An abatement has no citation',
    );
    assert.ok(
      photos.every(({ ownerId }) => ownerIds.includes(ownerId)),
      'A photo has no owner',
    );
  }
  const referencedIds = [
    ...records.caseEvents.flatMap(({ citationIds }) => citationIds),
    ...drafts.flatMap(({ citationId }) => citationId ?? []),
  ];
  assert.ok(
    referencedIds.every((id) => records.citationRecords.has(id)),
    'An event or a draft has no citation',
  );
}

function assertPhotoFilesExist({ recordStore, services }: AppProcess, model: Model): void {
  const { records, drafts } = recordStore.getState();
  const photos = [...records.citationRecords.values()].flatMap((record) => record.photos);
  const fileNames = [
    ...photos.filter(({ id }) => !model.unconfirmedIds.has(id)).map(({ fileName }) => fileName),
    ...drafts.flatMap(({ photoFileNames }) => photoFileNames),
  ];
  assert.ok(
    fileNames.every((fileName) => services.files.hasFile('photos', fileName)),
    'A photo has no file',
  );
}

function assertRemindersMatch({ recordStore, phone, faults }: AppProcess): void {
  const { records, settings, reminders } = recordStore.getState();
  const schedule = buildReminderSchedule({ records, settings, now: phone.clock.getNow() }, t);
  const expectedIds = schedule.map(({ id }) => id).sort();
  assert.deepEqual(
    phone.notifications
      .listPending()
      .map(({ id }) => id)
      .sort(),
    expectedIds,
  );
  if (faults.failedStepCount > 0) return;
  assert.deepEqual(reminders.map(({ osNotificationId }) => osNotificationId).sort(), expectedIds);
}

async function launchApp(
  phone: Phone,
  model: Model,
  { isDatabaseDeleted, fault }: Launch,
): Promise<AppProcess> {
  if (isDatabaseDeleted) deleteDatabase(phone.disk);
  const app = startProcess(phone);
  app.faults.setFault(fault);
  await app.persistence.load();
  await app.billing.checkEntitlement();
  await app.flushDeferredWork();

  const state = app.recordStore.getState();
  const loaded = toEntities(state);
  assert.equal(state.loadStatus, 'ready');
  assert.deepEqual([...state.unreadableKeys], []);
  model.assertLoaded(loaded);
  assertParentsExist(app);
  assertPhotoFilesExist(app, model);
  if (!app.faults.isKilled) assertRemindersMatch(app);

  // What a launch shows is final once its repairs have been stored.
  const earlierResults = app.faults.failedStepCount > 0 ? [model.confirmed, ...model.unconfirmed] : [];
  model.confirmChange(loaded);
  model.unconfirmed = earlierResults;
  return app;
}

async function runAction(app: AppProcess, model: Model, { action, choice, fault }: Command): Promise<void> {
  app.faults.setFault(fault);
  const hasSucceeded = await USER_ACTIONS[action](app, choice).then(
    () => true,
    (error: unknown) => {
      if (app.faults.failedStepCount === 0 && !(error instanceof ProRequiredError)) throw error;
      return false;
    },
  );
  const attempt = app.attempts.pop();
  const shown = toEntities(app.recordStore.getState());
  // "Delete all data" can reject after the records are gone, when a photo file cannot be deleted.
  const hasDeletedAll = action === 'deleteAllData' && shown.size < model.confirmed.size;
  if (attempt !== undefined && (hasSucceeded || hasDeletedAll)) model.confirmChange(toEntities(attempt));
  // After one failed step the rollback succeeds, so the change must be gone.
  else if (attempt !== undefined && app.faults.failedStepCount > 1) model.allowChange(toEntities(attempt));
  assert.deepEqual(shown, model.confirmed);
  await app.flushDeferredWork();
}

async function runSequence(phone: Phone, firstLaunchFault: Fault | null, commands: Command[]): Promise<void> {
  const model = new Model();
  let app = await launchApp(phone, model, { isDatabaseDeleted: false, fault: firstLaunchFault });

  async function relaunchApp(launch: Launch): Promise<void> {
    app.stop();
    app = await launchApp(phone, model, launch);
  }

  try {
    for (const command of commands) {
      if (app.faults.isKilled) await relaunchApp(CLEAN_LAUNCH);
      await runAction(app, model, command);
      for (const launch of command.launches) await relaunchApp(launch);
    }
    await relaunchApp(CLEAN_LAUNCH);
    await relaunchApp({ isDatabaseDeleted: true, fault: null });
  } finally {
    app.stop();
  }
}

test(
  'no sequence of changes, write failures, kills and database deletions loses or revives a record',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('ios', 'android'),
        faultArbitrary,
        fc.array(commandArbitrary, { maxLength: 25, size: 'max' }),
        (platform, firstLaunchFault, commands) =>
          runSequence(createPhone(platform), firstLaunchFault, commands),
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  TIMEOUT_MS,
);
