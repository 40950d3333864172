import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import type { FakeServices } from '../../dev/fakeServices';
import { toLocalIsoDate } from '../../src/domain/isoDate';
import { formatReminderId } from '../../src/domain/reminderId';
import { RECONCILE_DELAY_MS } from '../../src/state/reminders';
import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { advanceTime, pickDate, press, renderApp, typeText } from '../support/renderApp';

const GRANTED = { isGranted: true, canAskAgain: true };
const BLOCKED = { isGranted: false, canAskAgain: false };
const ITEM = buildCitationRecord();
const CITATION_PATH = `/citation/${ITEM.citation.id}`;
const records = buildRecords([ITEM]);
const CONTEST_REMINDER_ID = formatReminderId({
  kind: 'contest',
  citationId: ITEM.citation.id,
  targetId: ITEM.citation.id,
  dueOn: '2025-07-22',
  fireOn: '2025-07-15',
});

function waitForReconcile() {
  return advanceTime(RECONCILE_DELAY_MS);
}

function listFireDates({ notifications }: FakeServices) {
  return notifications.listPending().map(({ fireAt }) => toLocalIsoDate(new Date(fireAt)));
}

async function runInAct(action: () => void) {
  act(action);
  await advanceTime();
}

async function addCitation() {
  await press('Add citation');
  await typeText('Site', 'Harbor St reroof');
  await pickDate('Issue date', '2025-06-26');
  await pickDate('Received date', '2025-06-30');
  await typeText('Standard section', '1926.501(b)(13)');
  await press('Serious');
  await typeText('Proposed penalty', '6,620');
  await press('Save');
  await waitForReconcile();
  await press('Back');
}

test('acceptance 3: changing receivedOn moves the deadline and replaces the reminders', async () => {
  const { services } = await renderApp({ url: CITATION_PATH, records });
  await waitForReconcile();
  expect(listFireDates(services)).toEqual(['2025-07-15', '2025-07-18', '2025-07-21']);

  await press('Edit citation');
  await pickDate('Received date', '2025-07-07');
  await press('Save');
  await waitForReconcile();

  expect(screen.getAllByText(/Mon, Jul 28/)).not.toHaveLength(0);
  expect(listFireDates(services)).toEqual(['2025-07-21', '2025-07-24', '2025-07-25']);
  expect(services.notifications.listPending().map(({ title }) => title)).toEqual(
    Array(3).fill('Contest deadline: Mon, Jul 28'),
  );
});

test('acceptance 10: with notifications denied, the banner appears and the countdown still shows', async () => {
  await renderApp({ configure: ({ notifications }) => notifications.setPromptResponse('deny') });

  await addCitation();

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(screen.getAllByText('9 working days left')).not.toHaveLength(0);
});

describe('permission banner', () => {
  async function renderDenied(permission = BLOCKED) {
    const app = await renderApp({
      records,
      settings: { hasRequestedNotifications: true },
      configure: ({ notifications }) => notifications.setPermission(permission),
    });
    await waitForReconcile();
    return app;
  }

  test('links to the system settings', async () => {
    const { services } = await renderDenied();

    await press('Open phone settings');

    expect(services.links.systemSettingsOpenCount).toBe(1);
  });

  test('clears on return once permission is granted', async () => {
    const { services } = await renderDenied();

    await runInAct(() => services.lifecycle.setStatus('background'));
    services.notifications.setPermission(GRANTED);
    await runInAct(() => services.lifecycle.setStatus('active'));
    await waitForReconcile();

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('offers the prompt instead of the link only on an iPhone that has not asked', async () => {
    const { services } = await renderDenied({ isGranted: false, canAskAgain: true });

    await press(Platform.OS === 'ios' ? 'Allow notifications' : 'Open phone settings');

    expect(services.notifications.getPromptCount()).toBe(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('scheduling failure', () => {
  test('does not fail the save and is shown', async () => {
    const app = await renderApp({
      configure: ({ notifications }) => notifications.setSchedulingFailure(true),
    });

    await addCitation();

    expect(app.getRecords().citationRecords.size).toBe(1);
    expect(screen.getByText("Some reminders couldn't be set")).toBeOnTheScreen();
  });

  test('clears after a successful retry', async () => {
    const { services } = await renderApp({ records });
    services.notifications.setPermission(GRANTED);
    services.notifications.setSchedulingFailure(true);
    await waitForReconcile();
    services.notifications.setSchedulingFailure(false);

    await press('Try again');

    expect(screen.queryByText("Some reminders couldn't be set")).toBeNull();
  });
});

describe('tapping a reminder', () => {
  const item = buildCitationRecord({}, [{}]);
  const secondItem = buildCitationRecord({ itemNo: '2' });
  const hearing = buildCaseEvent([item], { type: 'hearing', eventOn: '2025-09-10' });

  test.each([
    ['Contest deadline', `/inspection/${item.citation.id}`],
    ['Abatement due', `/correction/${item.abatements[0]!.id}`],
    ['Hearing', `/event/${hearing.id}`],
  ])('opens the record of "%s"', async (title, expectedPath) => {
    const app = await renderApp({ records: buildRecords([item, secondItem], { caseEvents: [hearing] }) });
    await waitForReconcile();
    const { notifications } = app.services;
    const notification = notifications.listPending().find((pending) => pending.title.startsWith(title));

    await runInAct(() => notifications.tap(notification!.id));

    expect(app.getPathname()).toBe(expectedPath);
  });

  describe('while another abatement is being edited', () => {
    const editedItem = buildCitationRecord({ contestStatus: 'filed' }, [
      { action: 'Replace ladder', dueOn: null },
      { action: 'Install anchors' },
    ]);

    async function tapReminderOverEditor() {
      const url = `/correction/${editedItem.abatements[0]!.id}`;
      const app = await renderApp({ url, records: buildRecords([editedItem]) });
      await waitForReconcile();
      await typeText('Corrective action', 'Replace both ladders');
      const { notifications } = app.services;
      await runInAct(() => notifications.tap(notifications.listPending()[0]!.id));
    }

    test('shows the abatement of the reminder', async () => {
      await tapReminderOverEditor();

      expect(screen.getByDisplayValue('Install anchors')).toBeOnTheScreen();
    });

    test('keeps the typed text below it', async () => {
      await tapReminderOverEditor();

      await press('Close');

      expect(screen.getByDisplayValue('Replace both ladders')).toBeOnTheScreen();
    });
  });

  test('opens the citation from a cold start', async () => {
    const app = await renderApp({
      records,
      configure: ({ notifications }) => notifications.tap(CONTEST_REMINDER_ID),
    });

    expect(app.getPathname()).toBe(CITATION_PATH);
  });

  test('opens the citation only after unlock', async () => {
    const app = await renderApp({
      records,
      settings: { lockEnabled: true },
      configure({ authentication, notifications }) {
        authentication.result = 'pending';
        notifications.tap(CONTEST_REMINDER_ID);
      },
    });
    expect(app.getPathname()).toBe('/');

    await runInAct(() => app.services.authentication.resolvePrompt('success'));

    expect(app.getPathname()).toBe(CITATION_PATH);
  });

  test('does not open the citation when the tap precedes the foreground event that locks the app', async () => {
    const app = await renderApp({ records, settings: { lockEnabled: true } });
    const { authentication, clock, lifecycle, notifications } = app.services;
    authentication.result = 'pending';
    await runInAct(() => lifecycle.setStatus('background'));
    clock.advanceTime(120_000);

    await runInAct(() => notifications.tap(CONTEST_REMINDER_ID));
    await runInAct(() => lifecycle.setStatus('active'));

    expect(app.getPathname()).toBe('/');
  });

  test('says so when the record was deleted', async () => {
    const app = await renderApp({ configure: ({ notifications }) => notifications.tap(CONTEST_REMINDER_ID) });

    expect(screen.getByText('That reminder was for a record that has been deleted.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});
