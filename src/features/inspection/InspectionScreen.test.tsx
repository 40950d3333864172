import { act, screen } from 'expo-router/testing-library';

import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../../dev/builders';
import { advanceTime, pickDate, press, renderApp } from '../../../tests/support/renderApp';
import type { CaseEvent, Citation } from '../../domain/model';

function renderInspection(secondItem: Partial<Citation> = {}, event?: Partial<CaseEvent>) {
  const items = [
    buildCitationRecord(),
    buildCitationRecord({ itemNo: '2', standardSection: '1926.1053', ...secondItem }),
  ];
  const records = buildRecords(items, { caseEvents: event ? [buildCaseEvent(items, event)] : [] });
  return renderApp({ url: `/inspection/${items[0]!.citation.id}`, records });
}

async function recordContest() {
  await press('Add event');
  await press('Contest sent');
  await press('Violation');
  await press('Save');
}

test('shows the proposed and final totals', async () => {
  await renderInspection({ outcome: 'amended', finalPenaltyCents: 250_000 });

  expect(screen.getByText('$13,240')).toBeOnTheScreen();
  expect(screen.getByText('$2,500')).toBeOnTheScreen();
});

test('shows the earliest deadline and the mismatch when the received dates differ', async () => {
  await renderInspection({ receivedOn: '2025-06-27' });

  expect(screen.getByText("This inspection's dates don't match")).toBeOnTheScreen();
  expect(screen.getAllByText('8 working days left')).toHaveLength(2);
});

test('says that a conference leaves the countdown running', async () => {
  await renderInspection({}, { type: 'informal_conference', eventOn: '2025-07-15' });

  expect(screen.getByText(/^An informal conference doesn't pause the clock/)).toBeOnTheScreen();
});

test('flags a conference after the deadline', async () => {
  await renderInspection({}, { type: 'informal_conference', eventOn: '2025-07-23' });

  expect(screen.getByText('After the contest deadline')).toBeOnTheScreen();
});

test('shows the answer date after a complaint', async () => {
  await renderInspection({}, { type: 'complaint_served', eventOn: '2025-07-08' });

  expect(screen.getByText('Tue, Jul 29 · 21 days after the complaint was served')).toBeOnTheScreen();
});

test('refuses a future date for an event that is not an appointment', async () => {
  await renderInspection();
  await press('Add event');
  await press('Payment');
  await pickDate('Date', '2025-07-10');

  await press('Save');

  expect(screen.getByText('Only a conference or a hearing can be in the future.')).toBeOnTheScreen();
});

test('a contest shows its date on the cards of its items', async () => {
  await renderInspection();

  await recordContest();

  expect(screen.getAllByText('Contest sent Jul 9')).toHaveLength(2);
});

test('deleting a contest brings the reminders back', async () => {
  const { services } = await renderInspection();
  await recordContest();
  await advanceTime(1000);
  const countWhileFiled = services.notifications.listPending().length;

  await press(/^Contest sent,/);
  await press('Delete event');
  await press('Delete');
  await advanceTime(1000);

  expect([countWhileFiled, services.notifications.listPending().length]).toEqual([0, 3]);
});

test('an event draft whose only chosen item was deleted asks for an item', async () => {
  const app = await renderInspection();
  await press('Add event');
  await press('Payment');
  await press(/^Citation 1, Item 2 /, 'checkbox');
  await advanceTime(1000);
  const [firstId] = app.getRecords().citationRecords.keys();
  const { appState } = await app.relaunch();
  await act(() => appState.citations.deleteCitation(firstId!));
  await press('Continue');

  await press('Save');

  expect(screen.getByText('Choose at least one item.')).toBeOnTheScreen();
});
