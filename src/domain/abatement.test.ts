import { buildAbatement, buildCitation } from '../../dev/builders';
import { canSuspendAbatement, getAbatementStatus, getCertificationDueDate } from './abatement';

test.each([
  ['overdue', 'dueOn is before today', { dueOn: '2025-07-08' }],
  ['open', 'dueOn is today', { dueOn: '2025-07-09' }],
  ['open', 'there is no dueOn', { dueOn: null }],
  ['open', 'it is suspended past dueOn', { dueOn: '2025-07-08', isSuspended: true }],
  ['done', 'completedOn is set', { dueOn: '2025-07-01', completedOn: '2025-07-09' }],
  ['done', 'the re-inspection failed', { completedOn: '2025-07-01', reinspection: 'failed' as const }],
])('the status is %s when %s', (expectedStatus, _condition, overrides) => {
  expect(getAbatementStatus(buildAbatement(overrides), '2025-07-09')).toBe(expectedStatus);
});

test('the certification is due 10 calendar days after dueOn, however early the correction', () => {
  const abatement = buildAbatement({ dueOn: '2025-07-14', completedOn: '2025-07-02' });

  expect(getCertificationDueDate(abatement, buildCitation())).toBe('2025-07-24');
});

test.each([
  ['a state-issued item', {}, { issuingAuthority: 'MN' }],
  ['a withdrawn item', {}, { outcome: 'withdrawn' as const }],
  ['an item corrected during inspection', { correctedDuringInspection: true }, {}],
  ['an item without dueOn', { dueOn: null }, {}],
  ['a suspended item', { isSuspended: true }, {}],
  ['a certified item', { certifiedOn: '2025-07-09' }, {}],
])('no certification is due for %s', (_subject, abatementOverrides, citationOverrides) => {
  expect(
    getCertificationDueDate(buildAbatement(abatementOverrides), buildCitation(citationOverrides)),
  ).toBeNull();
});

test.each([
  ['violation', true],
  ['abatement_date', true],
  ['penalty', false],
] as const)('a filed contest of the %s allows suspension: %s', (scope, expected) => {
  expect(canSuspendAbatement(buildCitation({ contestStatus: 'filed', contestScope: [scope] }))).toBe(
    expected,
  );
});
