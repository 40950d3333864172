import { getStatePlanArticleId, REFERENCE_ARTICLES } from './reference';
import { searchReference, suggestStandards } from './referenceSearch';
import { STATE_PLANS } from './statePlans';

function searchIds(query: string): string[] {
  return searchReference(query).map(({ id }) => id);
}

describe('searchReference', () => {
  test.each([
    ['1926.501', 'standard-1926.501'],
    ['29 CFR 1926.501(b)(13)', 'standard-1926.501'],
    ['§ 1926.501', 'standard-1926.501'],
    ['19100215 B09', 'standard-1910.215'],
    ['501', 'standard-1926.501'],
    ['5a1', 'standard-general-duty'],
    ['general duty', 'standard-general-duty'],
    ['fall protection', 'standard-1926.501'],
    ['protection fall', 'standard-1926.501'],
    ['6 feet', 'standard-1926.501'],
    ['fall prot', 'standard-1926.501'],
    ['Forklifts', 'standard-1910.178'],
    ['forkl', 'standard-1910.178'],
    ['lockout tagout', 'standard-1910.147'],
    ['LOCKOUT/TAGOUT', 'standard-1910.147'],
    ['lock-out', 'standard-1910.147'],
    ['ladders', 'standard-1926.1053'],
    ['scaffolding', 'standard-1926.451'],
    ['hazcom', 'standard-1910.1200'],
    ['machine guarding', 'standard-1910.212'],
    ['trench boxes', 'standard-1926.652'],
    ['fire extinguishers', 'standard-1910.157'],
    ['MN', 'state-plan-mn'],
    ['minnesota', 'state-plan-mn'],
    ['minn', 'state-plan-mn'],
    ['Cal/OSHA', 'state-plan-ca'],
    ['Texas', 'state-plan-overview'],
    ['West Virginia', 'state-plan-overview'],
    ['serious', 'classification-serious'],
    ['other than serious', 'classification-other'],
    ['penalties', 'procedure-penalties'],
    ['penalti', 'procedure-penalties'],
    ['deadline', 'procedure-counting'],
    ['How long do I have to contest?', 'procedure-counting'],
    ['missed the deadline', 'procedure-missed-deadline'],
    ['how do I appeal?', 'procedure-notice-of-contest'],
    ['1903.17', 'procedure-notice-of-contest'],
    ['lawyer', 'alternative-attorney'],
  ])('ranks first for %j: %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test('ranks every standard first for its section', () => {
    const outrankedArticles = REFERENCE_ARTICLES.filter(
      ({ id, section }) => section !== null && searchIds(section)[0] !== id,
    );

    expect(outrankedArticles).toEqual([]);
  });

  test.each(['stateCode', 'name'] as const)('ranks every state plan first for its %s', (field) => {
    expect(STATE_PLANS.map((plan) => searchIds(plan[field])[0])).toEqual(
      STATE_PLANS.map(({ stateCode }) => getStatePlanArticleId(stateCode)),
    );
  });

  test('ranks an exact section above the longer sections that it starts', () => {
    expect(searchIds('1910.25').slice(0, 2)).toEqual(['standard-1910.25', 'standard-1910.252']);
  });

  test('ranks a title above a keyword, and a keyword above the body', () => {
    const [titleMatch, keywordMatch, bodyMatch] = searchReference('housekeeping');

    expect(titleMatch?.title).toBe('Housekeeping');
    expect(keywordMatch?.keywords).toContain('housekeeping');
    expect(bodyMatch?.body).toContain('housekeeping');
  });

  test('requires every term', () => {
    expect(searchIds('forklift minnesota')).toEqual([]);
  });

  test.each(['', '   ', '§', '(*[\\', 'xylophone'])('returns nothing for %j', (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('suggestStandards', () => {
  test.each(['1928', '1928.', '29 CFR 1928'])('lists the sections of the part in %j', (query) => {
    const sections = suggestStandards(query).map(({ section }) => section);

    expect(sections.slice(0, 3)).toEqual(['1928.51', '1928.57', '1928.110']);
  });

  test('omits the other categories', () => {
    const categories = new Set(suggestStandards('posting').map(({ category }) => category));

    expect([...categories]).toEqual(['standards']);
  });
});
