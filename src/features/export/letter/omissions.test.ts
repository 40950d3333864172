import { buildCitationRecord, buildRecords, createTestId } from '../../../../dev/builders';
import { t } from '../../../i18n';
import { formatOmissions, listSimilarItems } from './omissions';

test('ignores the grounds of a letter that is not a notice', () => {
  const item = buildCitationRecord();

  expect(formatOmissions('conference', [item], [{ ...item, grounds: ['penalty'] }], t)).toBeNull();
});

test('says that an omitted item was withdrawn', () => {
  expect(formatOmissions('contest', [buildCitationRecord({ outcome: 'withdrawn' })], [], t)).toBe(
    'Left out: Citation 1, Item 1 (withdrawn)',
  );
});

test('counts the omissions after the fourth', () => {
  const items = Array.from({ length: 7 }, (_, index) =>
    buildCitationRecord({ citationNo: null, itemNo: String(index + 1) }),
  );

  expect(formatOmissions('contest', items, [], t)).toBe(
    'Left out: Item 1; Item 2; Item 3; Item 4; and 3 more',
  );
});

test.each([
  ['no inspection number', { inspectionNo: null }, 1],
  ['another issue date', { issuedOn: '2025-06-25' }, 1],
  ['another site', { siteId: createTestId() }, 1],
  ['the same inspection', {}, 0],
  ['another inspection number and issue date', { inspectionNo: '1', issuedOn: '2025-06-25' }, 0],
])('counts the similar items beside an item with %s', (_, fields, expectedCount) => {
  const item = buildCitationRecord();
  const records = buildRecords([item, buildCitationRecord(fields)]);

  expect(listSimilarItems(records, item.citation)).toHaveLength(expectedCount);
});
