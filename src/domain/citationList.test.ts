import { buildCitationRecord, buildRecords, buildSite } from '../../dev/builders';
import { createCitationSearch, sortCitations } from './citationList';

test('sorts open deadlines nearest first, then the others latest first', () => {
  const old = buildCitationRecord({ issuedOn: '2025-01-02', receivedOn: '2025-01-06' });
  const filed = buildCitationRecord({ contestStatus: 'filed', receivedOn: '2025-06-27' });
  const later = buildCitationRecord({ receivedOn: '2025-07-07' });
  const nearest = buildCitationRecord();

  expect(sortCitations(buildRecords([old, filed, later, nearest]), '2025-07-09')).toEqual([
    nearest,
    later,
    filed,
    old,
  ]);
});

test('sorts the items of an inspection by their numbers', () => {
  const items = ['10', '2b', '2a', '1'].map((itemNo) => buildCitationRecord({ itemNo }));

  const sorted = sortCitations(buildRecords(items), '2025-07-09');

  expect(sorted.map(({ citation }) => citation.itemNo)).toEqual(['1', '2a', '2b', '10']);
});

describe('search', () => {
  const cafe = buildSite({ id: '00000000-0000-4000-8000-0000000000aa', name: 'Joe’s Café' });
  const ladder = buildCitationRecord({
    siteId: cafe.id,
    standardSection: '1926.1053(b)(1)',
    inspectionNo: '555123',
    description: 'Cracked rail',
  });
  const items = [buildCitationRecord(), ladder];
  const searchCitations = createCitationSearch(buildRecords(items, { sites: [buildSite(), cafe] }), items);

  test.each([
    "joe's cafe",
    '1926.1053',
    '29 CFR 1926.1053(b)',
    '§1926.1053',
    '#555123',
    ' RAIL  cracked ',
    'ladders',
  ])('finds the item by %j', (query) => {
    expect(searchCitations(query)).toEqual([ladder]);
  });

  test('returns every item for a blank query', () => {
    expect(searchCitations('  ')).toEqual(items);
  });
});
