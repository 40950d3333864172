import { buildSampleInspection, SAMPLE_PROFILE } from '../../../dev/sampleDocuments';
import { buildCaseEvent, buildCitationRecord, buildSite, createTestId } from '../../../dev/builders';
import { readDocumentText, sortByOccurrence } from '../../../tests/support/documentText';
import { toLocalInstant } from '../../domain/isoDate';
import type { CaseEvent, CitationRecord } from '../../domain/model';
import { t } from '../../i18n';
import { buildEvidence, type EvidenceInput } from './buildEvidence';

function readEvidence(
  items: CitationRecord[],
  overrides: Partial<EvidenceInput> = {},
  caseEvents: CaseEvent[] = [],
) {
  const group = { site: buildSite(), items, caseEvents };
  const defaults = {
    profile: SAMPLE_PROFILE,
    includesPrivateText: true,
    includesPhotos: true,
    today: '2025-07-09',
  };
  return readDocumentText(buildEvidence({ group, ...defaults, ...overrides }, t));
}

test('lists the events in date order with their proof and photos', () => {
  const expected = [
    'Jun 26, 2025 Citation issued',
    'Photo 1',
    'Jun 30, 2025 Citation received',
    'Jul 1, 2025 Objection recorded',
    'Jul 3, 2025 Correction completed',
    'invoice 20418',
    'Photo 2',
    'Photo 3',
    'Jul 8, 2025 Re-inspection passed',
    'Jul 15, 2025 Upcoming Informal conference',
    'Jul 22, 2025 Upcoming Contest deadline',
  ];

  expect(sortByOccurrence(readEvidence([], { group: buildSampleInspection() }), expected)).toEqual(expected);
});

test('attributes the description to the citation', () => {
  expect(readEvidence([buildCitationRecord({ description: 'No guardrail was in place.' })])).toContain(
    'The citation alleges: No guardrail was in place.',
  );
});

test('gives a federal section its official heading', () => {
  expect(readEvidence([buildCitationRecord()])).toContain(
    '29 CFR 1926.501(b)(13) Duty to have fall protection',
  );
});

test('totals the proposed and the final penalties', () => {
  const items = [
    buildCitationRecord({ outcome: 'amended', finalPenaltyCents: 100_000 }),
    buildCitationRecord(),
  ];

  expect(readEvidence(items)).toContain(
    'Total proposed $13,240.00 After outcome, for 1 of 2 items $1,000.00',
  );
});

test('names the item of an entry that concerns only part of the inspection', () => {
  const items = [buildCitationRecord(), buildCitationRecord({ itemNo: '2' }, [{}])];

  expect(readEvidence(items)).toContain(
    'Abatement due Citation 1, Item 2 · 1926.501(b)(13) Install roof anchors',
  );
});

test.each([
  { dueOn: '2025-07-14', completedOn: '2025-07-08' },
  { dueOn: '2025-07-14', completedOn: null },
  { dueOn: null, completedOn: null },
])('prints the proof and photo once for dueOn $dueOn and completedOn $completedOn', (dates) => {
  const id = createTestId();
  const item = buildCitationRecord(
    {},
    [{ id, proof: 'Invoice 7', ...dates }],
    [{ ownerType: 'abatement', ownerId: id }],
  );

  expect(readEvidence([item]).match(/Invoice 7|Photo \d/g)).toEqual(['Invoice 7', 'Photo 1']);
});

test.each([
  ['camera', 'Taken Jul 2, 2025, 2:00 PM'],
  ['exif', 'Taken Jul 2, 2025, 2:00 PM (file data)'],
  ['import', 'Added Jul 2, 2025. Date taken unknown.'],
] as const)('dates a photo whose takenAtSource is %s', (takenAtSource, expected) => {
  const takenAt = toLocalInstant('2025-07-02', 14).toISOString();

  expect(readEvidence([buildCitationRecord({}, [], [{ takenAt, takenAtSource }])])).toContain(
    `Photo 1 ${expected}`,
  );
});

test('gives no completion date for a correction made during the inspection', () => {
  const item = buildCitationRecord({}, [{ correctedDuringInspection: true, completedOn: '2025-06-26' }]);

  const text = readEvidence([item]);

  expect(text).toContain('Jun 26, 2025 or earlier Corrected during inspection');
  expect(text).not.toMatch(/Correction completed|Completed Jun/);
});

test('leaves out the objection, the notes and an undisclosed decision on request', () => {
  const items = [
    buildCitationRecord({
      objection: 'Private',
      objectionRecordedOn: '2025-07-01',
      contestStatus: 'contesting',
    }),
  ];
  const caseEvents = [
    buildCaseEvent(items, { note: 'Private' }),
    buildCaseEvent(items, { type: 'posted', note: 'Private' }),
  ];

  const text = readEvidence(items, { includesPrivateText: false }, caseEvents);

  expect(text).not.toMatch(/Private|Objection|Note|Planning/);
  expect(text).toContain('Citation posted');
});

test('says how many photos were left out on request', () => {
  const text = readEvidence([buildCitationRecord({}, [], [{}, {}])], { includesPhotos: false });

  expect(text).toContain('This copy leaves out 2 photos.');
  expect(text).not.toContain('Photo 1');
});

test('labels the estimated deadline of a state citation and cites no federal rule', () => {
  const text = readEvidence([buildCitationRecord({ issuingAuthority: 'MN' })]);

  expect(text).toContain('(earliest possible date)');
  expect(text).not.toMatch(/CFR|Federal|15 working days/);
});
