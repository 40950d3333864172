import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import { buildCitationRecord, buildRecords, buildSite, createTestId } from '../../../dev/builders';
import { advanceTime, press, renderApp, typeText } from '../../../tests/support/renderApp';
import { RECONCILE_DELAY_MS } from '../../state/reminders';

const SITE = buildSite();
const UNUSED_SITE = buildSite({ id: createTestId(), name: 'Main shop' });
const ITEM = buildCitationRecord({}, [{}], [{}]);
const records = buildRecords([ITEM], { sites: [SITE, UNUSED_SITE] });

function buildCitations(count: number) {
  return buildRecords(Array.from({ length: count }, () => buildCitationRecord()));
}

describe('plan', () => {
  test('shows the free usage', async () => {
    await renderApp({ url: '/settings', records: buildCitations(3) });

    expect(screen.getByText('3 of 10 citations used')).toBeOnTheScreen();
  });

  test('explains a count above the free limit', async () => {
    await renderApp({ url: '/settings', records: buildCitations(12) });

    expect(screen.getByText('12 citations saved. Adding more needs Pro.')).toBeOnTheScreen();
  });

  test('See Pro opens the Paywall', async () => {
    const app = await renderApp({ url: '/settings' });

    await press('See Pro');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('explains a Pro entitlement that lapsed offline', async () => {
    await renderApp({
      url: '/settings',
      settings: { entitlement: 'pro', entitlementCheckedAt: '2025-06-01T12:00:00.000Z' },
      configure: ({ billing }) => (billing.mode = 'unreachable'),
    });

    expect(screen.getByText(/couldn't confirm your Pro plan/)).toBeOnTheScreen();
  });

  test('Restore purchases grants Pro', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.billing.setEntitlement('pro');

    await press('Restore purchases');

    expect(screen.getByText('CiteClock Pro')).toBeOnTheScreen();
  });

  test.each([
    ['approve', /has no CiteClock purchase/],
    ['unreachable', /Couldn't reach the store/],
  ] as const)('Restore purchases reports its result in mode %s', async (mode, message) => {
    await renderApp({ url: '/settings', configure: ({ billing }) => (billing.mode = mode) });

    await press('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('app lock', () => {
  test('turns on after an authentication', async () => {
    await renderApp({ url: '/settings' });

    await press('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('is disabled with a note when no biometrics are enrolled', async () => {
    await renderApp({
      url: '/settings',
      configure: ({ authentication }) => (authentication.hasBiometrics = false),
    });

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
    expect(screen.getByText(/set up face or fingerprint unlock/)).toBeOnTheScreen();
  });

  test('can be turned off when no biometrics are enrolled', async () => {
    await renderApp({
      url: '/settings',
      settings: { lockEnabled: true },
      configure: ({ authentication }) => (authentication.hasBiometrics = false),
    });

    await press('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

describe('lead times', () => {
  test('a chosen lead shows in the summary', async () => {
    await renderApp({ url: '/settings' });

    await press(/^Contest deadline,/);
    await press('On the day', 'checkbox');
    await press('Back');

    expect(screen.getByText('5, 2 and 1 working days before, and on the day')).toBeOnTheScreen();
  });

  test('the next reminder follows the choice', async () => {
    await renderApp({ url: '/settings/contest-reminders', records });

    await press('5 working days before', 'checkbox');
    await advanceTime(RECONCILE_DELAY_MS);

    expect(screen.getByText('Fri, Jul 18, around 9:00 AM')).toBeOnTheScreen();
  });

  test('an empty choice is explained', async () => {
    await renderApp({ url: '/settings/abatement-reminders', settings: { abatementLeadDays: [1] } });

    await press('1 day before', 'checkbox');

    expect(screen.getByText(/just one reminder, on the day/)).toBeOnTheScreen();
  });

  test('a failed write is reported and leaves the choice unchanged', async () => {
    const { services } = await renderApp({ url: '/settings/abatement-reminders' });
    services.keyValueStorage.isWriteFailing = true;

    await press('1 day before', 'checkbox');

    expect(screen.getByText("Couldn't save that change. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeChecked();
  });
});

describe('sites', () => {
  async function openSite(name: string, siteRecords = records) {
    const app = await renderApp({ url: '/settings/sites', records: siteRecords });
    await press(new RegExp(`^${name},`));
    return app;
  }

  async function pickState(stateName: string) {
    await press(/^State,/);
    await typeText('Search', stateName);
    await press(new RegExp(`^${stateName},`), 'radio');
  }

  test('the list shows a new name', async () => {
    await openSite('Harbor St reroof');

    await typeText('Site name', '  Pier 4 ');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Pier 4, Texas · 1 citation' })).toBeOnTheScreen();
  });

  test('stores both addresses', async () => {
    const app = await openSite('Harbor St reroof');

    await typeText('Site address', '214 Harbor St\n');
    await typeText('Area office address', '17625 El Camino Real');
    await press('Save');

    expect(app.getRecords().sites[0]).toMatchObject({
      address: '214 Harbor St',
      areaOfficeAddress: '17625 El Camino Real',
    });
  });

  test("refuses another site's name in any case and spacing", async () => {
    await openSite('Harbor St reroof');

    await typeText('Site name', ' MAIN  shop');
    await press('Save');

    expect(screen.getByText('Another site already has this name.')).toBeOnTheScreen();
  });

  test('requires the issuer after a change to a state with a plan', async () => {
    const app = await openSite('Harbor St reroof');

    await pickState('Minnesota');
    await press('Save');

    expect(screen.getByText('Choose who issued the citation.')).toBeOnTheScreen();
    expect(app.getRecords().sites[0]?.stateCode).toBe('TX');
  });

  test('shows the new deadline before saving', async () => {
    await openSite('Harbor St reroof');

    await pickState('Minnesota');
    await press('Minnesota state plan');

    expect(
      screen.getByText('Saving moves the contest deadline of 1 citation to Sun, Jul 20, 2025.'),
    ).toBeOnTheScreen();
  });

  test('stores the deadline of the chosen issuer', async () => {
    const app = await openSite('Harbor St reroof');

    await pickState('Minnesota');
    await press('Minnesota state plan');
    await press('Save');

    expect(app.getRecords().citationRecords.get(ITEM.citation.id)?.citation.contestDeadline).toBe(
      '2025-07-20',
    );
  });

  test('says that citations become federal in a state without a plan', async () => {
    const sites = [buildSite({ stateCode: 'MN' })];
    await openSite(
      'Harbor St reroof',
      buildRecords([buildCitationRecord({ issuingAuthority: 'MN' })], { sites }),
    );

    await pickState('Texas');

    expect(screen.getByText(/will count as federal/)).toBeOnTheScreen();
  });

  test('does not require the issuer for a site without citations', async () => {
    await openSite('Main shop');

    await pickState('Minnesota');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Main shop, Minnesota · No citations' })).toBeOnTheScreen();
  });

  test('deletes a site without citations', async () => {
    const app = await openSite('Main shop');

    await press('Delete site');
    await press('Delete');

    expect(app.getRecords().sites).toEqual([SITE]);
    expect(app.getPathname()).toBe('/settings/sites');
  });

  test('offers no deletion for a site with citations', async () => {
    await openSite('Harbor St reroof');

    expect(screen.queryByRole('button', { name: 'Delete site' })).toBeNull();
  });

  test('shows not found for an unknown site', async () => {
    await renderApp({ url: `/settings/sites/${createTestId()}` });

    expect(screen.getByText("This record isn't here")).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  const url = '/settings/delete-data';

  async function confirmDeletion(text = 'DELETE') {
    await typeText('Type DELETE to confirm', text);
    await press('Delete everything');
  }

  test('is disabled until the word is typed', async () => {
    await renderApp({ url, records });

    await typeText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('accepts any case and stray spaces, and leads to the empty Citations tab', async () => {
    await renderApp({ url, records });

    await confirmDeletion(' Delete ');

    expect(screen.getByText('No citations yet')).toBeOnTheScreen();
  });

  test('removes photos, exports, recovery copies and reminders', async () => {
    const { services } = await renderApp({ url, records });
    await advanceTime(RECONCILE_DELAY_MS);
    await services.files.writeText('photos', ITEM.photos[0]!.fileName, 'image');
    await services.files.writeText('exports', 'evidence.pdf', 'document');

    await confirmDeletion();
    await advanceTime(RECONCILE_DELAY_MS);

    expect(
      [...services.files.contents.keys()].filter((path) => /photos|exports|citation|sites/.test(path)),
    ).toEqual([]);
    expect(services.notifications.listPending()).toEqual([]);
  });

  test('keeps Pro', async () => {
    await renderApp({ url, records, isPro: true });

    await confirmDeletion();
    await press(/^Settings/, 'tab');

    expect(screen.getByText('CiteClock Pro')).toBeOnTheScreen();
  });

  test('reports a failure and allows a retry', async () => {
    const { services } = await renderApp({ url, records });
    services.keyValueStorage.isWriteFailing = true;

    await confirmDeletion();

    expect(screen.getByText("Couldn't delete. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });
});

describe('about', () => {
  test("shows the platform's backup notice", async () => {
    await renderApp({ url: '/settings' });

    const expected = Platform.OS === 'ios' ? /only restoring the whole phone/ : /but not the photos/;
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows the version', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText(`CiteClock ${appConfig.expo.version}`)).toBeOnTheScreen();
  });

  test.each([
    ['Disclaimers', 'No legal advice'],
    ['Terms of Use', 'Payment and renewal'],
    ['Privacy Policy', 'What can leave your phone'],
  ])('opens %s', async (title, heading) => {
    await renderApp({ url: '/settings' });

    await press(title);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});
