import { buildCitationRecord } from '../../../../dev/builders';
import type { LetterType } from '../../../documents/letters/letterInput';
import type { Abatement, Citation } from '../../../domain/model';
import { t } from '../../../i18n';
import { listLetterNotices } from './letterNotices';

function readNotices(
  type: LetterType,
  citation: Partial<Citation>,
  today = '2025-07-09',
  abatement: Partial<Abatement> = {},
) {
  const items = [{ ...buildCitationRecord(citation, [abatement]), grounds: [] }];
  return listLetterNotices({ type, items, includesObjections: true, today }, t)
    .flatMap(({ title, text }) => [title, text])
    .join('\n');
}

test.each([
  ['federal', '2025-07-22', 'Postmark it by Tue, Jul 22'],
  ['federal', '2025-07-23', 'The deadline was Tue, Jul 22'],
  ['AZ', '2025-07-09', 'Due as early as Mon, Jul 21'],
  ['AZ', '2025-07-22', 'The deadline may have been Mon, Jul 21'],
])('states the deadline of a notice to %s on %s', (issuingAuthority, today, expected) => {
  expect(readNotices('contest', { issuingAuthority }, today)).toContain(expected);
});

test('does not call a filed notice late', () => {
  expect(readNotices('contest', { contestStatus: 'filed' }, '2025-08-01')).toBe('');
});

test('warns that a conference does not pause the deadline', () => {
  expect(readNotices('conference', {})).toContain(
    "A conference doesn't pause the contest deadline, Tue, Jul 22.",
  );
});

test('says that an objection that mentions a contest is left out of a conference request', () => {
  expect(readNotices('conference', { objection: 'We will appeal.' })).toContain('is left out');
});

test('asks for the proof of a repeat item without photos', () => {
  expect(readNotices('certification', { classification: 'repeat' })).toContain(
    'Willful and repeat items need proof',
  );
});

test('warns before an item with a failed re-inspection is certified', () => {
  expect(readNotices('certification', {}, undefined, { reinspection: 'failed' })).toContain(
    'A re-inspection failed for: Citation 1, Item 1.',
  );
});
