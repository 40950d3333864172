import { screen } from 'expo-router/testing-library';

import { buildCitationRecord, buildRecords, buildSite, createTestId } from '../../dev/builders';
import { TEST_TODAY } from '../support/coreState';
import { advanceTime, pickDate, press, renderApp, typeText } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_BUTTON = 'Start 7-day free trial';
const LIMIT_TEXT = /The free plan holds 10 citations/;

function buildItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => buildCitationRecord({ inspectionNo: `10${index}` }));
}

async function fillRequiredFields() {
  await pickDate('Issue date', TEST_TODAY);
  await typeText('Standard section', '1910.147');
  await press('Willful');
  await typeText('Proposed penalty', '1,200');
}

describe('the citation limit', () => {
  test('acceptance 4: with 10 citations on the free tier, "+" opens the Paywall and creates nothing', async () => {
    const app = await renderApp({ records: buildRecords(buildItems(10)) });

    await press('Add citation');

    expect(screen.getByText(LIMIT_TEXT)).toBeOnTheScreen();
    expect(app.getRecords().citationRecords.size).toBe(10);
  });

  test('acceptance 5: deleting a citation frees a slot and removes its abatements and photos', async () => {
    const deletedItem = buildCitationRecord({}, [{ action: 'Replace the guardrail' }], [{}]);
    const photoPath = `photos/${deletedItem.photos[0]!.fileName}`;
    const app = await renderApp({
      url: `/citation/${deletedItem.citation.id}`,
      records: buildRecords([deletedItem, ...buildItems(9)]),
      configure: ({ files }) => files.contents.set(photoPath, 'jpeg'),
    });

    await press('Delete citation');
    await press('Delete');
    await press('Add citation');
    await fillRequiredFields();
    await press('Save');

    const items = [...(await app.relaunch()).getRecords().citationRecords.values()];
    expect(items).toHaveLength(10);
    expect(items.map(({ citation }) => citation.standardSection)).toContain('1910.147');
    expect(items.flatMap(({ abatements, photos }) => [...abatements, ...photos])).toEqual([]);
    expect(app.services.files.contents.get(photoPath)).toBeUndefined();
  });

  test('a purchase from "+" continues to the editor and saves an 11th citation', async () => {
    const app = await renderApp({ records: buildRecords(buildItems(10)) });
    await press('Add citation');

    await press(TRIAL_BUTTON);
    await fillRequiredFields();
    await press('Save');

    expect(app.getRecords().citationRecords.size).toBe(11);
  });

  test('a deep link to the editor opens the Paywall, and Close leads to Citations', async () => {
    const app = await renderApp({ url: '/citation/new', records: buildRecords(buildItems(10)) });
    expect(screen.getByText(LIMIT_TEXT)).toBeOnTheScreen();

    await press('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('a purchase after that deep link continues to the editor', async () => {
    const app = await renderApp({ url: '/citation/new', records: buildRecords(buildItems(10)) });

    await press(TRIAL_BUTTON);

    expect(app.getPathname()).toBe('/citation/new');
  });
});

describe('a second site', () => {
  async function saveWithSecondSite() {
    const app = await renderApp({ url: '/citation/new', records: buildRecords(buildItems(1)) });
    await typeText('Site', 'North yard');
    await fillRequiredFields();
    await press('Save');
    return app;
  }

  test('opens the Paywall and saves nothing', async () => {
    const app = await saveWithSecondSite();

    expect(screen.getByText('A second site is part of Pro.')).toBeOnTheScreen();
    expect(app.getRecords().sites).toHaveLength(1);
    expect(app.getRecords().citationRecords.size).toBe(1);
  });

  test('keeps the input when the Paywall is closed', async () => {
    await saveWithSecondSite();

    await press('Close');

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('North yard');
    expect(screen.getByLabelText('Standard section')).toHaveDisplayValue('1910.147');
  });

  test('is saved and shown after a purchase', async () => {
    const app = await saveWithSecondSite();

    await press(TRIAL_BUTTON);

    const newItem = [...app.getRecords().citationRecords.values()].at(-1)!;
    expect(app.getRecords().sites.map(({ name }) => name)).toEqual(['Harbor St reroof', 'North yard']);
    expect(app.getPathname()).toBe(`/citation/${newItem.citation.id}`);
  });
});

describe('exports', () => {
  const item = buildCitationRecord();
  const detailUrl = `/citation/${item.citation.id}`;
  const records = buildRecords([item]);

  test('acceptance 8: Letter draft opens the Paywall on the free tier', async () => {
    const app = await renderApp({ url: detailUrl, records });

    await press(/^Letter draft/);

    expect(app.getPathname()).toBe('/paywall');
    expect(screen.getByText('Letter drafts are part of Pro.')).toBeOnTheScreen();
  });

  test('acceptance 11: cached Pro remains available after an offline relaunch', async () => {
    const firstRun = await renderApp({ url: '/paywall', records });
    await press(TRIAL_BUTTON);
    firstRun.services.billing.mode = 'unreachable';
    firstRun.services.billing.advanceClock(DAY_MS);

    const app = await firstRun.relaunch(detailUrl);
    await press(/^Letter draft/);

    expect(app.getPathname()).toBe('/export/letter');
  });

  test('are gated after 7 days offline with the app open', async () => {
    const app = await renderApp({
      url: detailUrl,
      records,
      isPro: true,
      configure: ({ billing }) => (billing.mode = 'unreachable'),
    });

    await advanceTime(7 * DAY_MS);
    await press(/^Evidence PDF/);

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('after Pro has lapsed with 12 citations at 2 sites', () => {
  const secondSite = buildSite({ id: createTestId(), name: 'North yard' });
  const item = buildCitationRecord(
    { siteId: secondSite.id, objection: 'Anchors were in place' },
    [],
    [{ caption: 'Roof edge' }],
  );
  const { id } = item.citation;

  function renderLapsedApp() {
    return renderApp({
      url: `/citation/${id}`,
      records: buildRecords([...buildItems(11), item], { sites: [buildSite(), secondSite] }),
      isPro: true,
      configure({ billing, files }) {
        billing.setEntitlement('free');
        files.contents.set(`photos/${item.photos[0]!.fileName}`, 'jpeg');
      },
    });
  }

  test('a citation and its photo stay readable', async () => {
    await renderLapsedApp();

    expect(screen.getAllByText('Anchors were in place')[0]).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1, Roof edge' })).toBeOnTheScreen();
  });

  test('a citation at the second site can be edited', async () => {
    const app = await renderLapsedApp();

    await press('Edit citation');
    await typeText('Objection', 'The crew was tied off');
    await press('Save');

    expect(app.getRecords().citationRecords.get(id)?.citation.objection).toBe('The crew was tied off');
  });

  test('a citation can be deleted', async () => {
    const app = await renderLapsedApp();

    await press('Delete citation');
    await press('Delete');

    expect(app.getRecords().citationRecords.has(id)).toBe(false);
  });

  test('a photo can be deleted', async () => {
    const app = await renderLapsedApp();

    await press(/^Photo 1 of 1/);
    await press('Delete photo');
    await press('Delete');

    expect(app.getRecords().citationRecords.get(id)?.photos).toEqual([]);
  });

  test('adding a photo opens the Paywall', async () => {
    await renderLapsedApp();

    await press('Add photo, Pro');

    expect(screen.getByText('Adding photos is part of Pro.')).toBeOnTheScreen();
  });
});
