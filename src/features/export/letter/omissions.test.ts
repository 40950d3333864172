import { buildCitationRecord } from '../../../../tests/support/builders';
import { t } from '../../../i18n';
import { formatOmissions } from './omissions';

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
