import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildCitationRecord, buildRecords, buildSite } from '../../../../dev/builders';
import { fillCitation } from '../../../../tests/support/citationEntry';
import { advanceTime, pickDate, press, renderApp, typeText } from '../../../../tests/support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const NEW_URL = '/citation/new';

function listCitations(app: App) {
  return [...app.getRecords().citationRecords.values()].map(({ citation }) => citation);
}

async function chooseMinnesotaPlan() {
  await press(/^State,/);
  await typeText('Search', 'mn');
  await press(/^Minnesota/, 'radio');
  await press('Minnesota state plan');
}

function renderInState(stateCode: string | null) {
  return renderApp({ url: NEW_URL, records: buildRecords([], { sites: [buildSite({ stateCode })] }) });
}

function renderInspection(getUrl: (firstId: string) => string) {
  const items = [buildCitationRecord(), buildCitationRecord({ itemNo: '2' })];
  return renderApp({ url: getUrl(items[0]!.citation.id), records: buildRecords(items) });
}

describe('saving', () => {
  test('a saved citation is there after a relaunch', async () => {
    const app = await renderApp({ url: NEW_URL });
    await fillCitation();
    await press('Save');

    await app.relaunch();

    expect(screen.getByRole('button', { name: /^1926\.501\(b\)\(13\), .*\$6,620/ })).toBeOnTheScreen();
  });

  test('a double tap on Save writes once', async () => {
    const app = await renderApp({ url: NEW_URL });
    await fillCitation();
    const saveButton = screen.getByRole('button', { name: 'Save citation' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect([listCitations(app).length, app.services.haptics.impactCount]).toEqual([1, 1]);
  });

  test('a failed write shows the toast and keeps the input', async () => {
    const app = await renderApp({ url: NEW_URL });
    await fillCitation();
    app.services.keyValueStorage.isWriteFailing = true;

    await press('Save');

    expect(screen.getByText("Couldn't save. Your entries are still here.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Proposed penalty')).toHaveDisplayValue('$6,620');
  });

  test('an untouched received date long after the issue date is questioned', async () => {
    const app = await renderApp({ url: NEW_URL });
    await fillCitation({ receivedOn: null });

    await press('Save');
    await press('Change the date');

    expect(listCitations(app)).toEqual([]);
  });
});

describe('fields', () => {
  test('the deadline follows the dates', async () => {
    await renderApp({ url: NEW_URL });
    await pickDate('Issue date', '2025-06-26');

    await pickDate('Received date', '2025-07-07');

    expect(screen.getByText('Contest deadline: Mon, Jul 28, 2025')).toBeOnTheScreen();
  });

  test('an ambiguous penalty names the cause', async () => {
    await renderApp({ url: NEW_URL });
    await typeText('Proposed penalty', '1.200,50');

    await press('Save');

    expect(
      screen.getByText('Use commas for thousands and a period for cents, like 1,200.50.'),
    ).toBeOnTheScreen();
  });

  test('a counter appears near a length limit', async () => {
    await renderApp({ url: NEW_URL });

    await typeText('Inspector', 'x'.repeat(70));

    expect(screen.getByText('70 / 80')).toBeOnTheScreen();
  });

  test('a suggestion found by words fills the section', async () => {
    await renderApp({ url: NEW_URL });
    await typeText('Standard section', 'forklifts');

    await press(/^1910\.178 /);

    expect(screen.getByLabelText('Standard section')).toHaveDisplayValue('1910.178');
  });
});

describe('leaving', () => {
  test('going back with changes asks first', async () => {
    const app = await renderApp({ url: NEW_URL });
    await typeText('Site', 'Main shop');

    act(() => router.back());
    await press('Keep editing');

    expect(app.getPathname()).toBe(NEW_URL);
  });

  test('discarding leaves no draft', async () => {
    const app = await renderApp({ url: NEW_URL });
    await typeText('Site', 'Main shop');
    await advanceTime(1000);

    await press('Close');
    await press('Discard');
    await app.relaunch();

    expect(screen.queryByText("You have a citation that isn't saved yet.")).toBeNull();
  });

  test('a draft is offered after a relaunch and keeps its received date on a later day', async () => {
    const app = await renderApp({ url: NEW_URL });
    await typeText('Site', 'Main shop');
    await advanceTime(1000);
    app.services.clock.setNow(new Date(2025, 6, 11, 12));

    await app.relaunch();
    await press('Continue');

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Main shop');
    expect(screen.getByRole('button', { name: 'Received date, Jul 9, 2025' })).toBeOnTheScreen();
  });
});

describe('a restored draft', () => {
  test('is kept when starting over is cancelled', async () => {
    const app = await renderApp({ url: NEW_URL });
    await typeText('Objection', 'The anchors were in place');
    await advanceTime(1000);
    await app.relaunch(NEW_URL);

    await press('Start over');
    await press('Keep editing');

    expect(screen.getByLabelText('Objection')).toHaveDisplayValue('The anchors were in place');
  });

  test('is cleared when starting over is confirmed', async () => {
    const app = await renderApp({ url: NEW_URL });
    await typeText('Objection', 'The anchors were in place');
    await advanceTime(1000);
    await app.relaunch(NEW_URL);

    await press('Start over');
    await press('Discard');

    expect(screen.getByLabelText('Objection')).toHaveDisplayValue('');
  });

  test('of another item shows the error of a shared field', async () => {
    const app = await renderInspection((id) => `${NEW_URL}?templateId=${id}`);
    await press('Change inspection details');
    await typeText('Site', '');
    await advanceTime(1000);
    await app.relaunch();
    await press('Continue');

    await press('Save');

    expect(screen.getByText('Enter the site.')).toBeOnTheScreen();
  });
});

describe('a site in a state with a plan', () => {
  test('picking the same site again keeps the chosen state and issuer', async () => {
    await renderInState(null);
    await chooseMinnesotaPlan();

    await press('Pick an existing site');
    await press('Harbor St reroof', 'radio');

    expect(screen.getByRole('button', { name: 'Minnesota state plan' })).toBeSelected();
  });

  test("typing through another site's name keeps the chosen state and issuer", async () => {
    await renderInState('TX');
    await typeText('Site', 'Harbor St reroof 2');
    await chooseMinnesotaPlan();

    await typeText('Site', 'Harbor St reroof ');
    await typeText('Site', 'Harbor St reroof 3');

    expect(screen.getByRole('button', { name: 'Minnesota state plan' })).toBeSelected();
  });

  test('adding the state to a site says that its saved citations stay federal', async () => {
    const records = buildRecords([buildCitationRecord()], { sites: [buildSite({ stateCode: null })] });
    await renderApp({ url: NEW_URL, records });

    await chooseMinnesotaPlan();

    expect(screen.getByText(/^Other citations at this site keep their federal deadline/)).toBeOnTheScreen();
  });

  test('an override later than the state rule shows both dates', async () => {
    await renderInState('MN');
    await fillCitation();
    await press('Minnesota state plan');

    await pickDate('Deadline on your paperwork', '2025-08-21');

    expect(screen.getByText(/Aug 21, 2025.*earlier date, Sun, Jul 20, 2025/s)).toBeOnTheScreen();
  });

  test('the issuer must be chosen once the state of a new site is picked', async () => {
    await renderApp({ url: NEW_URL });
    await fillCitation();
    await press(/^State,/);
    await typeText('Search', 'mn');
    await press(/^Minnesota/, 'radio');

    await press('Save');

    expect(screen.getByText('Choose who issued the citation.')).toBeOnTheScreen();
  });

  test.each([
    ['MN', 'Minnesota state plan', '2025-07-20'],
    ['CA', 'California state plan', '2025-07-21'],
    ['MN', 'Federal OSHA', '2025-07-22'],
  ])('in %s a citation from %s is due %s', async (stateCode, issuer, contestDeadline) => {
    const app = await renderInState(stateCode);
    await fillCitation();

    await press(issuer);
    await press('Save');

    expect(listCitations(app)).toMatchObject([{ contestDeadline }]);
  });

  test('a public-only plan preselects federal and says why', async () => {
    await renderInState('NY');

    expect(screen.getByRole('button', { name: 'Federal OSHA' })).toBeSelected();
    expect(screen.getByText(/covers only state and local government employers/)).toBeOnTheScreen();
  });

  test('changing a date clears the override', async () => {
    await renderInState('MN');
    await fillCitation();
    await press('Minnesota state plan');
    await pickDate('Deadline on your paperwork', '2025-07-21');

    await pickDate('Received date', '2025-06-27');

    expect(screen.getByText('Earliest possible date: Thu, Jul 17, 2025')).toBeOnTheScreen();
  });
});

describe('an inspection with several items', () => {
  test('another item inherits the shared fields and the next number', async () => {
    const app = await renderInspection((id) => `${NEW_URL}?templateId=${id}`);
    await typeText('Standard section', '1926.1053');
    await typeText('Proposed penalty', '0');

    await press('Save');

    expect(listCitations(app)[2]).toMatchObject({
      itemNo: '3',
      inspectionNo: '1760606',
      inspector: 'R. Alvarez',
      contestDeadline: '2025-07-22',
    });
  });

  test.each([
    ['Apply to all items', ['2025-07-21', '2025-07-21']],
    ['Only this item', ['2025-07-21', '2025-07-22']],
  ])('changing the received date with "%s" gives the deadlines %j', async (choice, expectedDeadlines) => {
    const app = await renderInspection((id) => `/citation/${id}/edit`);
    await pickDate('Received date', '2025-06-27');

    await press('Save');
    await press(choice);

    expect(listCitations(app).map(({ contestDeadline }) => contestDeadline)).toEqual(expectedDeadlines);
  });

  test('a changed contest status can be applied to all items', async () => {
    const app = await renderInspection((id) => `/citation/${id}/edit`);
    await press('Not contesting');

    await press('Save');
    await press('Apply to all items');

    expect(listCitations(app).map(({ contestStatus }) => contestStatus)).toEqual([
      'not_contesting',
      'not_contesting',
    ]);
  });

  test('a new citation that joins an inspection is offered its deadline', async () => {
    const app = await renderInspection(() => NEW_URL);
    await fillCitation({ receivedOn: null });
    await typeText('Inspection number', '1760606');

    await press('Save');
    await press('Use Tue, Jul 22 for this item');

    expect(listCitations(app)[2]).toMatchObject({ contestDeadline: '2025-07-22' });
  });

  test('a new citation with an earlier deadline can give it to the inspection that it joins', async () => {
    const app = await renderInspection(() => NEW_URL);
    await fillCitation({ receivedOn: '2025-06-27' });
    await typeText('Inspection number', '1760606');

    await press('Save');
    await press('Use Mon, Jul 21 for all items');

    expect(listCitations(app).map(({ contestDeadline }) => contestDeadline)).toEqual(
      Array(3).fill('2025-07-21'),
    );
  });
});
