import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildCitationRecord, buildRecords } from '../../../../dev/builders';
import { SAMPLE_IDS } from '../../../../dev/sampleIds';
import { buildSampleRecords } from '../../../../dev/sampleRecords';
import { TEST_TODAY } from '../../../../tests/support/coreState';
import { advanceTime, press, renderApp, typeText } from '../../../../tests/support/renderApp';

const HOUR_MS = 3_600_000;
const records = buildSampleRecords(TEST_TODAY);

function listCardSections() {
  return screen.getAllByText(/^19\d\d\.\d+/).map(({ props }) => props.children);
}

async function runAccessibilityAction(actionName: string) {
  fireEvent(screen.getByRole('button', { name: /^1926\.501/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

test('lists the nearest open deadline first', async () => {
  await renderApp({ records });

  expect(listCardSections()).toEqual(['1926.501(b)(13)', '1926.1053(b)(1)', '1910.1200(e)(1)']);
});

test('filters by site', async () => {
  await renderApp({ records });

  await press('Main shop');

  expect(listCardSections()).toEqual(['1910.1200(e)(1)']);
});

test('searches the descriptions', async () => {
  await renderApp({ records });
  await press('Search citations');

  await typeText('Search citations', 'shingles');

  expect(listCardSections()).toEqual(['1926.501(b)(13)']);
});

test('the countdown changes at midnight', async () => {
  await renderApp({ records });

  await advanceTime(12 * HOUR_MS + 1000);

  expect(
    screen.getByRole('button', { name: 'Next contest deadline, Tue, Jul 22, 8 working days left' }),
  ).toBeOnTheScreen();
});

test('the countdown changes on return to the foreground', async () => {
  const { services } = await renderApp({ records });

  act(() => services.lifecycle.setStatus('background'));
  services.clock.advanceTime(13 * 24 * HOUR_MS);
  act(() => services.lifecycle.setStatus('active'));
  await advanceTime();

  expect(
    screen.getByRole('button', { name: 'Next contest deadline, Tue, Jul 22, Due today' }),
  ).toBeOnTheScreen();
});

test('the top card shows the next date of any kind after the window closes', async () => {
  await renderApp({
    today: '2025-07-23',
    records: buildRecords([buildCitationRecord({}, [{ dueOn: '2025-07-25' }])]),
  });

  expect(screen.getByRole('button', { name: 'Abatement due, Fri, Jul 25, 2 days left' })).toBeOnTheScreen();
});

test('the top card says that the window may be closed after an estimated deadline', async () => {
  await renderApp({
    today: '2025-07-21',
    records: buildRecords([buildCitationRecord({ issuingAuthority: 'MN' })]),
  });

  expect(
    screen.getByRole('button', { name: /^Contest deadline, Sun, Jul 20, Contest window may be closed/ }),
  ).toBeOnTheScreen();
});

test('a draft can be discarded from its notice', async () => {
  const app = await renderApp({ url: '/citation/new' });
  await typeText('Site', 'Main shop');
  await advanceTime(1000);
  await app.relaunch();

  await press('Discard');
  await press('Discard');

  expect(screen.queryByText("You have a citation that isn't saved yet.")).toBeNull();
});

test('the Edit accessibility action opens the editor', async () => {
  const app = await renderApp({ records });

  await runAccessibilityAction('Edit');

  expect(app.getPathname()).toBe(`/citation/${SAMPLE_IDS.fallCitation}/edit`);
});

test('the Delete accessibility action deletes after confirmation', async () => {
  await renderApp({ records });

  await runAccessibilityAction('Delete');
  await press('Delete');

  expect(listCardSections()).toEqual(['1926.1053(b)(1)', '1910.1200(e)(1)']);
});

test('a dialog hides the list from screen readers', async () => {
  await renderApp({ records });

  await runAccessibilityAction('Delete');

  expect(screen.queryByRole('heading', { name: 'Citations' })).toBeNull();
});

test('reports an unreadable record beside the others', async () => {
  await renderApp({
    records,
    configure: ({ keyValueStorage }) =>
      keyValueStorage.values.set(`citation.${SAMPLE_IDS.fallCitation}`, '{'),
  });

  expect(screen.getByText(/^1 saved record couldn't be read/)).toBeOnTheScreen();
  expect(listCardSections()).toHaveLength(2);
});

test('reports a restore from the recovery copies', async () => {
  await renderApp({
    records,
    configure: ({ keyValueStorage: { values } }) => [...values.keys()].forEach((key) => values.delete(key)),
  });

  expect(screen.getByText(/your records were restored/)).toBeOnTheScreen();
});

test('asks for an update when the data is from a newer format', async () => {
  await renderApp({ records, configure: ({ keyValueStorage }) => keyValueStorage.values.set('schema', '2') });

  expect(screen.getByText('Update CiteClock')).toBeOnTheScreen();
});

test('opens the records when a failed load is retried', async () => {
  const { services } = await renderApp({
    records,
    configure: ({ keyValueStorage }) => (keyValueStorage.isReadFailing = true),
  });
  services.keyValueStorage.isReadFailing = false;

  await press('Try again');

  expect(listCardSections()).toHaveLength(3);
});

test('a link to a deleted citation shows the not-found screen', async () => {
  await renderApp({ url: `/citation/${SAMPLE_IDS.fallCitation}` });

  expect(screen.getByText("This record isn't here")).toBeOnTheScreen();
});

test('the detail screen links to the article on its standard', async () => {
  const app = await renderApp({ records, url: `/citation/${SAMPLE_IDS.fallCitation}` });

  await press('What 1926.501 covers');

  expect(app.getPathname()).toBe('/article/standard-1926.501');
});
