import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakeServices } from '../../../dev/fakeServices';
import { createSamplePhotoUri } from '../../../dev/samplePhotos';
import { buildCitationRecord, buildRecords, buildSite } from '../../../dev/builders';
import { readHtmlText } from '../../../tests/support/documentText';
import { advanceTime, press, renderApp, typeText } from '../../../tests/support/renderApp';
import type { CitationRecord } from '../../domain/model';
import { EXPORT_STEP_TIMEOUT_MS } from '../../state/exportTimeout';

const fallItem = buildCitationRecord(
  { objection: 'We were tied off.', objectionRecordedOn: '2025-07-01' },
  [],
  [{}, {}],
);
const ladderItem = buildCitationRecord({ itemNo: '2', standardSection: '1926.1053(b)(1)' }, [
  { completedOn: '2025-07-02' },
]);

interface OpenOptions {
  items?: [CitationRecord, ...CitationRecord[]];
  isPro?: boolean;
  configure?: (services: FakeServices) => void;
}

function openExport(
  screenName: string,
  { items = [fallItem, ladderItem], isPro = true, configure }: OpenOptions = {},
) {
  return renderApp({
    url: `/export/${screenName}?citationId=${items[0].citation.id}`,
    records: buildRecords(items),
    isPro,
    configure(services) {
      for (const { fileName } of fallItem.photos)
        services.files.contents.set(`photos/${fileName}`, createSamplePhotoUri(0));
      configure?.(services);
    },
  });
}

function readPreview() {
  return readHtmlText(screen.getByLabelText('Preview of the PDF').props.srcDoc);
}

test.each(['evidence', 'letter'])(
  'sends a free user from a link to the %s to the Paywall',
  async (screenName) => {
    const app = await openExport(screenName, { isPro: false });

    expect(app.getPathname()).toBe('/paywall');
  },
);

test('says that a deleted citation is gone', async () => {
  await renderApp({ url: '/export/evidence?citationId=deleted', isPro: true });

  expect(screen.getByText("This record isn't here")).toBeOnTheScreen();
});

describe('evidence', () => {
  test('previews one item with its objection and photos', async () => {
    await openExport('evidence');

    expect(readPreview()).toMatch(/Photo 2.*We were tied off/);
    expect(readPreview()).not.toContain('1926.1053');
    expect(screen.getByText(/^\d pages? · US Letter · 2 photos$/)).toBeOnTheScreen();
  });

  test('previews the whole inspection on request', async () => {
    await openExport('evidence');

    await press('Whole inspection');

    expect(readPreview()).toContain('1926.1053');
  });

  test.each([
    ['Objection and private notes', 'We were tied off.'],
    ['Photos', 'Photo 1'],
  ])('follows the switch %s', async (name, omittedText) => {
    await openExport('evidence');

    await press(name, 'switch');

    expect(readPreview()).not.toContain(omittedText);
  });

  test('shows the progress of the photos', async () => {
    await openExport('evidence', { configure: ({ printing }) => (printing.imageDelayMs = 1000) });

    await advanceTime(1000);

    expect(screen.getByRole('progressbar', { name: 'Preparing photo 2 of 2' })).toBeOnTheScreen();
  });

  test('warns of a photo that cannot be read', async () => {
    await openExport('evidence', { items: [buildCitationRecord({}, [], [{}])] });

    expect(screen.getByText(/^1 photo couldn't be read/)).toBeOnTheScreen();
  });

  test('shows the preview after a retry', async () => {
    const { services } = await openExport('evidence', {
      configure: ({ files }) => (files.isDiskFull = true),
    });
    services.files.isDiskFull = false;

    await press('Try again');

    expect(readPreview()).toContain('Evidence Timeline');
  });
});

describe('sharing', () => {
  test('makes one export for a double tap', async () => {
    const { services } = await openExport('evidence');
    const button = screen.getByRole('button', { name: 'Share PDF' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  test('reports a timeout', async () => {
    await openExport('evidence', { configure: ({ printing }) => (printing.printBehavior = 'hang') });

    await press('Share PDF');
    await advanceTime(EXPORT_STEP_TIMEOUT_MS);

    expect(screen.getByText(/^It took too long/)).toBeOnTheScreen();
  });

  test('shares on a retry after a failure', async () => {
    const { services } = await openExport('evidence', {
      configure: ({ sharing }) => (sharing.isUnavailable = true),
    });
    await press('Share PDF');
    services.sharing.isUnavailable = false;

    await press('Try again');

    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(screen.queryByText("Couldn't share the PDF")).toBeNull();
  });

  test('opens no share sheet above the lock screen', async () => {
    const { services, appState } = await openExport('evidence', {
      configure: ({ printing }) => (printing.imageDelayMs = 1000),
    });
    await press('Share PDF');

    act(() => appState.lock.store.setState({ isLocked: true }));
    await advanceTime(5000);

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('offers Pro instead of sharing after Pro has lapsed', async () => {
    const { services, appState } = await openExport('evidence');
    act(() => appState.billing.store.setState({ entitlement: 'free' }));

    await press('Share PDF');

    expect(services.sharing.sharedFiles).toEqual([]);
    expect(screen.getByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
  });
});

describe('letter', () => {
  test('shares a notice of every item without a question', async () => {
    const { services } = await openExport('letter');

    await press('Share PDF');

    expect(readPreview()).toMatch(/Notice of Contest.*Citation 1, Item 1.*Citation 1, Item 2/);
    expect(services.sharing.sharedFiles).toMatchObject([{ title: 'Notice of Contest' }]);
  });

  test('names an item that the user leaves out', async () => {
    await openExport('letter');

    await press(/^Items: 2 of 2/);
    await press(/^Citation 1, Item 2/, 'checkbox');
    await press('Done');

    expect(screen.getByText('Left out: Citation 1, Item 2')).toBeOnTheScreen();
    expect(readPreview()).not.toContain('Item 2');
  });

  test('names a ground that the user leaves out', async () => {
    await openExport('letter');

    await press(/^Items: 2 of 2/);
    await press('Penalty');
    await press('Done');

    expect(screen.getByText('Left out: Citation 1, Item 2 (penalty)')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 0],
    ['Share anyway', 1],
  ])('asks before sharing a partial notice: %s', async (answer, expectedCount) => {
    const { services } = await openExport('letter', {
      items: [buildCitationRecord({ contestScope: ['penalty'] })],
    });

    await press('Share PDF');
    await press(answer);

    expect(services.sharing.sharedFiles).toHaveLength(expectedCount);
  });

  test('keeps an item in the notice after it was dropped from a conference request', async () => {
    await openExport('letter');
    await press('Informal Conference Request', 'radio');
    await press(/^Items: 2 of 2/);
    await press(/^Citation 1, Item 2/, 'checkbox');
    await press('Done');

    await press('Notice of Contest', 'radio');

    expect(readPreview()).toContain('Citation 1, Item 2');
  });

  test('disables sharing while no item is chosen', async () => {
    await openExport('letter', { items: [buildCitationRecord({ contestStatus: 'not_contesting' })] });

    expect(screen.getByText('No items chosen')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  test('adds the objection with one switch', async () => {
    await openExport('letter');
    expect(readPreview()).not.toContain('We were tied off.');

    await press('Include your objection', 'switch');

    expect(readPreview()).toContain('We were tied off.');
  });

  test('offers only completed items for a certification', async () => {
    await openExport('letter');

    await press('Abatement Certification', 'radio');
    await press(/^Items: 1 of 2/);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Citation 1, Item 2/);
  });

  test('warns of an item that was logged without the inspection number', async () => {
    await openExport('letter', {
      items: [fallItem, buildCitationRecord({ itemNo: '2', inspectionNo: null })],
    });

    expect(screen.getByText("1 similar item isn't in this notice")).toBeOnTheScreen();
  });

  test('shows what a state plan requires', async () => {
    await openExport('letter', { items: [buildCitationRecord({ issuingAuthority: 'MN' })] });

    expect(screen.getByText(/state's own Notice of Contest form/)).toBeOnTheScreen();
  });
});

describe('letter details', () => {
  test('fills the letter and lowers the count', async () => {
    await openExport('letter');

    await press('Letter details, 6 left to fill in');
    await typeText('Business name', '  Harbor   Roofing LLC ');
    await typeText('Area office address', '1 Main St');
    await press('Save');

    expect(readPreview()).toMatch(/1 Main St.*Harbor Roofing LLC contests/);
    expect(screen.getByText('4 left to fill in')).toBeOnTheScreen();
  });

  test('remembers the details after a relaunch', async () => {
    const app = await openExport('details');
    await typeText("Signer's name", 'Dana Whitfield');
    await typeText('Area office address', '1 Main St');
    await press('Save');

    await app.relaunch(`/export/letter?citationId=${fallItem.citation.id}`);

    expect(readPreview()).toMatch(/1 Main St.*Dana Whitfield/);
  });

  test("keeps the address of a state's appeals board apart from the area office address", async () => {
    const item = buildCitationRecord({ issuingAuthority: 'CA' });
    const records = buildRecords([item], { sites: [buildSite({ areaOfficeAddress: '1 District St' })] });
    const app = await renderApp({
      url: `/export/letter?citationId=${item.citation.id}`,
      records,
      isPro: true,
    });
    expect(readPreview()).not.toContain('1 District St');

    await press(/^Letter details/);
    await typeText('Address for the notice', '2 Board St');
    await press('Save');

    expect(readPreview()).toContain('Appeals Board 2 Board St');
    expect(app.getRecords().sites[0]?.areaOfficeAddress).toBe('1 District St');
  });

  test("remembers the address of a state's appeals board after a relaunch", async () => {
    const item = buildCitationRecord({ issuingAuthority: 'CA' });
    const app = await openExport('details', { items: [item] });
    await typeText('Address for the notice', '2 Board St');
    await press('Save');

    await app.relaunch(`/export/letter?citationId=${item.citation.id}`);

    expect(readPreview()).toContain('Appeals Board 2 Board St');
  });

  describe.each([
    ['letter details', `/export/details?citationId=${fallItem.citation.id}`],
    ['business details', '/settings/profile'],
  ])('a draft of the %s', (name, url) => {
    async function typeDraft() {
      const app = await renderApp({ url, records: buildRecords([fallItem]) });
      await typeText('Business name', 'Harbor Roofing LLC');
      await advanceTime(1000);
      return app;
    }

    test('is restored after a relaunch, also on the free tier', async () => {
      const app = await typeDraft();

      await app.relaunch();
      await press('Continue');

      expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Harbor Roofing LLC');
    });

    test('is deleted by Save', async () => {
      const app = await typeDraft();

      await press('Save');
      await app.relaunch();

      expect(screen.queryByText(`You have ${name} that aren't saved yet.`)).toBeNull();
    });
  });

  test('saves the profile from Settings on the free tier', async () => {
    const { appState } = await renderApp({ url: '/settings/profile' });

    await typeText('Phone', '(713) 555-0142');
    await press('Save');

    expect(appState.recordStore.getState().settings.employerProfile).toEqual({
      businessName: '',
      address: '',
      phone: '(713) 555-0142',
      signerName: '',
      signerTitle: '',
    });
  });

  test('keeps the input when the profile cannot be saved', async () => {
    const { services } = await renderApp({ url: '/settings/profile' });
    await typeText('Business name', 'Harbor Roofing LLC');
    services.keyValueStorage.isWriteFailing = true;

    await press('Save');

    expect(screen.getByText("Couldn't save. Your entries are still here.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Harbor Roofing LLC');
  });
});
