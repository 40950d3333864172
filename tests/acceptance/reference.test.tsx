import { screen } from 'expo-router/testing-library';

import { buildRecords, buildSite, createTestId } from '../../dev/builders';
import { press, renderApp, typeText } from '../support/renderApp';

const FREE_ALTERNATIVES = [
  'Review Commission procedures',
  'Informal conference',
  'Licensed safety attorney',
  'Small Business Administration',
  'Your state plan',
];

function searchFor(query: string) {
  return typeText('Search the reference', query);
}

function renderWithSites(stateCodes: (string | null)[], url = '/reference') {
  const sites = stateCodes.map((stateCode, index) =>
    buildSite({ id: createTestId(), name: `Site ${index + 1}`, stateCode }),
  );
  return renderApp({ url, records: buildRecords([], { sites }) });
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 1: a fresh install shows the empty state, and Reference opens offline', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({ configure: ({ billing }) => (billing.mode = 'unreachable') });
  expect(screen.getByText('No citations yet')).toBeOnTheScreen();
  expect(screen.getByText('Add citation')).toBeOnTheScreen();

  await press('Reference', 'tab');
  await press(/^Contest procedure/);
  await press(/^How the 15 days are counted/);

  expect(screen.getByText('the day anyone at the business signs for it')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('search', () => {
  test('opens the article of a result', async () => {
    const app = await renderApp({ url: '/reference' });

    await searchFor('forklifts');
    await press(/^Powered industrial trucks/);

    expect(app.getPathname()).toBe('/article/standard-1910.178');
  });

  test.each(['', '1910', 'xylophone'])('lists the free alternatives for the query %j', async (query) => {
    await renderApp({ url: '/reference' });

    await searchFor(query);

    for (const name of FREE_ALTERNATIVES) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the remaining results on request', async () => {
    await renderApp({ url: '/reference' });
    await searchFor('1926.5');
    expect(screen.getAllByText(/^1926\.5/)).toHaveLength(4);

    await press(/^Show all \d+ results/);

    expect(screen.getAllByText(/^1926\.5/).length).toBeGreaterThan(4);
  });

  test('suggests what to try when nothing matches', async () => {
    await renderApp({ url: '/reference' });

    await searchFor('xylophone');

    expect(screen.getByText(/^Try a section number/)).toBeOnTheScreen();
  });

  test('names a section that the library lacks', async () => {
    await renderApp({ url: '/reference' });

    await searchFor('29 CFR 1910.234(a)');

    expect(screen.getByText(/1910\.234 isn't one of them/)).toBeOnTheScreen();
  });

  test('shows the categories again when cleared', async () => {
    await renderApp({ url: '/reference' });
    await searchFor('ladders');

    await press('Clear search');

    expect(screen.getByRole('button', { name: /^Standards/ })).toBeOnTheScreen();
  });
});

describe('Your state plan', () => {
  test.each([
    [[], /^Add a citation with its site's state/],
    [['TX', null], /^None of your sites is in a state with its own plan/],
  ])('explains why no plan applies to sites in %j', async (stateCodes, expectedText) => {
    await renderWithSites(stateCodes);

    await press('Your state plan');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the plan when only one applies', async () => {
    const app = await renderWithSites(['MN', 'TX', 'MN']);

    await press('Your state plan, Minnesota');

    expect(app.getPathname()).toBe('/article/state-plan-mn');
  });

  test('lists the plans when several apply', async () => {
    await renderWithSites(['MN', 'CA', 'MN']);

    await press('Your state plan');

    expect(screen.getByRole('button', { name: 'California, Site 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Minnesota, 2 sites' })).toBeOnTheScreen();
  });
});

describe('category', () => {
  test('filters the standards by industry', async () => {
    await renderApp({ url: '/category/standards' });

    await press('Agriculture');

    expect(screen.getAllByText(/^19\d\d\./).map(({ children }) => children[0])).toEqual([
      '1928.51',
      '1928.57',
      '1928.110',
    ]);
  });

  test("lists a site's state plan first", async () => {
    await renderWithSites(['WY'], '/category/state-plans');

    expect(screen.getAllByRole('button', { name: /days to contest$/ })[0]).toHaveAccessibleName(/^Wyoming/);
  });
});

describe('article', () => {
  test('shows its source, its date and the disclaimer', async () => {
    await renderApp({ url: '/article/standard-1926.501' });

    expect(screen.getByText('Source: 29 CFR 1926.501')).toBeOnTheScreen();
    expect(screen.getByText('As of February 23, 2026')).toBeOnTheScreen();
    expect(screen.getByText('General information, not legal advice')).toBeOnTheScreen();
  });

  test('returns from a related article', async () => {
    const app = await renderApp({ url: '/article/classification-serious' });
    await press(/^Repeat/);
    expect(app.getPathname()).toBe('/article/classification-repeat');

    await press('Back');

    expect(app.getPathname()).toBe('/article/classification-serious');
  });

  test.each([
    ['alternative-sba', 'Call the National Ombudsman, 1-888-734-3247', 'tel:1-888-734-3247'],
    ['alternative-sba', 'National Ombudsman, sba.gov', 'https://www.sba.gov/ombudsman'],
    [
      'standard-1926.501',
      'Read the official text, osha.gov',
      'https://www.osha.gov/laws-regs/regulations/standardnumber/1926/1926.501',
    ],
  ])('%s opens %j outside the app', async (articleId, name, expectedUrl) => {
    const app = await renderApp({ url: `/article/${articleId}` });

    await press(name, 'link');

    expect(app.services.links.openedUrls).toEqual([expectedUrl]);
  });

  test('reports a link that the phone cannot open', async () => {
    await renderApp({ url: '/article/alternative-sba', configure: ({ links }) => (links.isFailing = true) });

    await press(/^Call/, 'link');

    expect(screen.getByText("Couldn't open that on this phone.")).toBeOnTheScreen();
  });
});

test.each(['/article/unknown', '/category/unknown'])('%s shows the not-found screen', async (url) => {
  await renderApp({ url });

  expect(screen.getByText("This page isn't here")).toBeOnTheScreen();
});
