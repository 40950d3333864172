import { buildCitationRecord } from '../../../dev/builders';
import type { CitationRecord } from '../../domain/model';
import type { LetterType } from './letterInput';
import { DEFAULT_SELECTION, listCandidates, toggleGround, toggleItem } from './selection';

const COMPLETED = { completedOn: '2025-07-08' };

function getCandidate(type: LetterType, item: CitationRecord, selection = DEFAULT_SELECTION) {
  return listCandidates(type, [item], selection)[0]!;
}

test.each(['undecided', 'contesting', 'informal_conference', 'filed'] as const)(
  'contests every ground of an item whose contestStatus is %s',
  (contestStatus) => {
    expect(getCandidate('contest', buildCitationRecord({ contestStatus }))).toMatchObject({
      isIncluded: true,
      grounds: ['violation', 'penalty', 'abatement_date'],
    });
  },
);

test.each([{ contestStatus: 'not_contesting' }, { outcome: 'withdrawn' }] as const)(
  'offers an item with %o but leaves it out of a notice',
  (citation) => {
    expect(getCandidate('contest', buildCitationRecord(citation)).isIncluded).toBe(false);
  },
);

test('includes an item that is not contested in a conference request', () => {
  expect(
    getCandidate('conference', buildCitationRecord({ contestStatus: 'not_contesting' })).isIncluded,
  ).toBe(true);
});

test('offers for certification only the items whose corrections are all completed', () => {
  const abated = buildCitationRecord({}, [COMPLETED, COMPLETED]);
  const items = [buildCitationRecord(), buildCitationRecord({}, [COMPLETED, {}]), abated];

  expect(listCandidates('certification', items, DEFAULT_SELECTION)).toMatchObject([abated]);
});

test('leaves an item with a failed re-inspection out of a certification', () => {
  const item = buildCitationRecord({}, [{ ...COMPLETED, reinspection: 'failed' }]);

  expect(getCandidate('certification', item).isIncluded).toBe(false);
});

test('includes an item that the user selects', () => {
  const item = buildCitationRecord({ contestStatus: 'not_contesting' });

  const selection = toggleItem(DEFAULT_SELECTION, getCandidate('contest', item));

  expect(getCandidate('contest', item, selection).isIncluded).toBe(true);
});

test('lists an added ground in the standard order', () => {
  const item = buildCitationRecord({ contestScope: ['penalty'] });

  const selection = toggleGround(DEFAULT_SELECTION, getCandidate('contest', item), 'violation');

  expect(getCandidate('contest', item, selection).grounds).toEqual(['violation', 'penalty']);
});

test('leaves an item out when its last ground is removed', () => {
  const item = buildCitationRecord({ contestScope: ['penalty'] });

  const selection = toggleGround(DEFAULT_SELECTION, getCandidate('contest', item), 'penalty');

  expect(getCandidate('contest', item, selection).isIncluded).toBe(false);
});
