import { buildCitationRecord, buildRecords } from '../../dev/builders';
import { listInspectionItems, proposeItemNumber } from './inspection';
import { sumPenalties } from './penalties';

test.each([
  [['1'], '2'],
  [['9', '10'], '11'],
  [['1', '2a'], '2b'],
  [['2a', '2b'], '3'],
  [[null], '2'],
])('after items %j the next number is %s', (itemNumbers, expectedNumber) => {
  expect(
    proposeItemNumber(
      itemNumbers.map((itemNo) => buildCitationRecord({ itemNo })),
      '1',
    ),
  ).toBe(expectedNumber);
});

test('item numbers restart in another citation', () => {
  expect(proposeItemNumber([buildCitationRecord({ itemNo: '4' })], '2')).toBe('1');
});

test('an inspection holds the items with the same site, number and issue date', () => {
  const first = buildCitationRecord();
  const second = buildCitationRecord({ itemNo: '2', receivedOn: '2025-07-01' });
  const others = [
    buildCitationRecord({ inspectionNo: '1' }),
    buildCitationRecord({ issuedOn: '2025-06-25' }),
  ];

  expect(listInspectionItems(buildRecords([second, ...others, first]), first.citation)).toEqual([
    first,
    second,
  ]);
});

test('totals keep the proposed penalties beside the final ones', () => {
  const items = [
    buildCitationRecord({ proposedPenaltyCents: 100 }),
    buildCitationRecord({ proposedPenaltyCents: 200, outcome: 'amended', finalPenaltyCents: 50 }),
    buildCitationRecord({ proposedPenaltyCents: 400, outcome: 'withdrawn' }),
  ];

  expect(sumPenalties(items)).toEqual({ proposedCents: 700, finalCents: 50, decidedCount: 2 });
});
