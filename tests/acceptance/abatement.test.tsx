import { fireEvent, screen } from 'expo-router/testing-library';

import type { Abatement, Citation } from '../../src/domain/model';
import { buildCitationRecord, buildRecords, createTestId } from '../../dev/builders';
import { advanceTime, pickDate, press, renderApp, typeText } from '../support/renderApp';

const GROUP_TITLE = /^(Overdue|Due soon|Open|Done)$/;
const ROW_NAME = /^Install roof anchors,/;
const FILED_CONTEST: Partial<Citation> = { contestStatus: 'filed', contestScope: ['violation'] };

/** Opens the Abatement tab on 2025-07-09 with one citation. */
function openTab(abatements: Partial<Abatement>[], citation: Partial<Citation> = {}) {
  return renderApp({ url: '/abatement', records: buildRecords([buildCitationRecord(citation, abatements)]) });
}

async function openEditor(abatement: Partial<Abatement> = {}, citation: Partial<Citation> = {}) {
  const app = await openTab([abatement], citation);
  await press(ROW_NAME);
  return app;
}

function listGroupTitles() {
  return screen.queryAllByRole('heading', { name: GROUP_TITLE }).map(({ props }) => props.children);
}

function listAbatements(app: Awaited<ReturnType<typeof renderApp>>) {
  return [...app.getRecords().citationRecords.values()].flatMap(({ abatements }) => abatements);
}

async function markDoneByAccessibilityAction() {
  fireEvent(screen.getByRole('button', { name: ROW_NAME }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Mark done' },
  });
  await advanceTime();
}

test('acceptance 6: an abatement due yesterday is Overdue until it is completed today', async () => {
  await renderApp({ records: buildRecords([buildCitationRecord({}, [{ dueOn: '2025-07-08' }])]) });
  await press(/^Abatement/, 'tab');
  expect(listGroupTitles()).toEqual(['Overdue']);

  await press(ROW_NAME);
  await pickDate('Completion date', '2025-07-09');
  await press('Save');

  expect(listGroupTitles()).toEqual(['Done']);
});

describe('the Abatement tab', () => {
  test('shows the empty state on a fresh install', async () => {
    await renderApp({ url: '/abatement' });

    expect(screen.getByText('Nothing to abate yet')).toBeOnTheScreen();
  });

  test('lists the groups in order of urgency', async () => {
    await openTab([
      { completedOn: '2025-07-01' },
      { dueOn: null },
      { dueOn: '2025-07-16' },
      { dueOn: '2025-07-08' },
    ]);

    expect(listGroupTitles()).toEqual(['Overdue', 'Due soon', 'Open', 'Done']);
  });

  test('moves an item to Overdue at midnight', async () => {
    await openTab([{ dueOn: '2025-07-09' }]);
    expect(screen.getByText('Due today')).toBeOnTheScreen();

    await advanceTime(12 * 3_600_000);

    expect(listGroupTitles()).toEqual(['Overdue']);
  });

  test('keeps a failed re-inspection under Done with a warning', async () => {
    await openTab([{ completedOn: '2025-07-01', reinspection: 'failed', reinspectedOn: '2025-07-03' }]);

    expect(listGroupTitles()).toEqual(['Done']);
    expect(screen.getByRole('button', { name: /Re-inspection failed/ })).toBeOnTheScreen();
  });

  test('the accessibility action marks an item done today', async () => {
    await openTab([{}]);

    await markDoneByAccessibilityAction();

    expect(screen.getByText(/^Completed Jul 9/)).toBeOnTheScreen();
  });

  test('Undo reopens the item', async () => {
    await openTab([{}]);
    await markDoneByAccessibilityAction();

    await press('Undo');

    expect(listGroupTitles()).toEqual(['Due soon']);
  });
});

describe('the editor', () => {
  test('a double tap on Save creates one abatement, which survives a relaunch', async () => {
    const app = await openTab([]);
    await press('Add abatement');
    await typeText('Corrective action', '  Retrain the crew ');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listAbatements(await app.relaunch())).toMatchObject([{ action: 'Retrain the crew' }]);
  });

  test('names each missing field', async () => {
    await renderApp({
      url: '/correction/new',
      records: buildRecords([buildCitationRecord(), buildCitationRecord()]),
    });

    await press('Save');

    expect(screen.getByText('Choose the citation.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the corrective action.')).toBeOnTheScreen();
  });

  test('clearing the completion date reopens the item', async () => {
    await openEditor({ dueOn: '2025-07-08', completedOn: '2025-07-01' });

    await press('Clear Completion date');
    await press('Save');

    expect(listGroupTitles()).toEqual(['Overdue']);
  });

  test('moves an abatement to another citation', async () => {
    const destination = buildCitationRecord({ standardSection: '1910.147(c)' });
    const app = await renderApp({
      url: '/abatement',
      records: buildRecords([buildCitationRecord({}, [{}]), destination]),
    });
    await press(ROW_NAME);

    await press(/^Citation,/);
    await press(/^1910\.147/, 'radio');
    await press('Save');

    expect(listAbatements(app)).toMatchObject([{ citationId: destination.citation.id }]);
  });

  test('a re-inspection result is dated today', async () => {
    await openEditor();

    await press('Passed');

    expect(screen.getByRole('button', { name: 'Re-inspection date, Jul 9, 2025' })).toBeOnTheScreen();
  });

  test('a failed write keeps the input', async () => {
    const app = await openEditor();
    await typeText('Proof note', 'Invoice 4417');
    app.services.keyValueStorage.isWriteFailing = true;

    await press('Save');

    expect(screen.getByText("Couldn't save. Your entries are still here.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Invoice 4417')).toBeOnTheScreen();
  });

  test('deletes an abatement after confirmation', async () => {
    await openEditor();

    await press('Delete abatement');
    await press('Delete');

    expect(screen.getByText('Nothing to abate yet')).toBeOnTheScreen();
  });

  test.each([`/correction/${createTestId()}`, `/correction/new?citationId=${createTestId()}`])(
    '%s shows the not-found screen',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText("This record isn't here")).toBeOnTheScreen();
    },
  );
});

describe('certification', () => {
  test('is due 10 days after the due date of an item that is already Done', async () => {
    await openEditor({ dueOn: '2025-07-14' });

    await press('Mark done today');
    await press('Save');

    expect(listGroupTitles()).toEqual(['Done']);
    expect(screen.getByText('Certification due Jul 24')).toBeOnTheScreen();
  });

  test('can be recorded as sent', async () => {
    await openEditor({ completedOn: '2025-07-01' });

    await pickDate('Certification sent', '2025-07-08');
    await press('Save');

    expect(screen.getByText('Certification sent Jul 8')).toBeOnTheScreen();
  });

  test('mentions proof for a willful item', async () => {
    await openEditor({}, { classification: 'willful' });

    expect(screen.getByText(/proof such as photos or invoices must go with it/)).toBeOnTheScreen();
  });

  test('is not shown for a state-issued citation', async () => {
    await openEditor({}, { issuingAuthority: 'MN' });

    expect(screen.queryByText(/^Certification/)).toBeNull();
  });

  test('is not due for an item corrected during inspection', async () => {
    await openEditor();

    await press('Corrected during inspection', 'switch');
    await press('Save');

    expect(listGroupTitles()).toEqual(['Done']);
    expect(screen.queryByText(/^Certification/)).toBeNull();
  });
});

describe('On hold', () => {
  test('moves an overdue contested item to Open', async () => {
    await openEditor({ dueOn: '2025-07-08' }, FILED_CONTEST);

    await press('On hold', 'switch');
    await press('Save');

    expect(listGroupTitles()).toEqual(['Open']);
  });

  test('is not offered when only the penalty is contested', async () => {
    await openEditor({}, { ...FILED_CONTEST, contestScope: ['penalty'] });

    expect(screen.queryByRole('switch', { name: 'On hold' })).toBeNull();
  });
});
