import type { DocumentContent } from '../src/documents/content';
import { buildEvidence } from '../src/documents/evidence/buildEvidence';
import { buildLetter } from '../src/documents/letters/buildLetter';
import type { LetterInput, LetterType } from '../src/documents/letters/letterInput';
import { DEFAULT_SELECTION, listCandidates } from '../src/documents/letters/selection';
import type { InspectionGroup } from '../src/domain/inspection';
import { DEFAULT_SETTINGS, type EmployerProfile, MAX_LENGTHS, type Photo } from '../src/domain/model';
import { t } from '../src/i18n';
import { buildCaseEvent, buildCitationRecord, buildSite, createTestId } from './builders';

const TODAY = '2025-07-09';

export const SAMPLE_PROFILE: EmployerProfile = {
  businessName: 'Harbor Roofing LLC',
  address: '410 Commerce Way\nHouston, TX 77002',
  phone: '(713) 555-0142',
  signerName: 'Dana Whitfield',
  signerTitle: 'Owner',
};

export function buildSampleInspection(): InspectionGroup {
  const anchorsId = createTestId();
  const fallProtection = buildCitationRecord(
    {
      description:
        'Rear of building: on or about May 14, 2025, two employees were installing shingles 14 feet above the ground without guardrails, safety nets or a personal fall arrest system.',
      objection:
        'Both employees were tied off to the ridge anchor. They unclipped only to climb down when the inspector called them over.',
      objectionRecordedOn: '2025-07-01',
      contestStatus: 'contesting',
    },
    [
      {
        id: anchorsId,
        action: 'Installed permanent roof anchors and a guardrail along the rear eave.',
        completedOn: '2025-07-03',
        proof: 'Gulf Safety Supply invoice 20418.',
        reinspection: 'passed',
        reinspectedOn: '2025-07-08',
      },
      {
        action: 'Retrained the crew on tie-off and ladder transitions.',
        dueOn: null,
        completedOn: '2025-07-07',
        proof: 'Sign-in sheet with six names.',
      },
    ],
    [
      { fileName: 'roof-edge.jpg', caption: 'Rear eave as cited', takenAtSource: 'import' },
      ...[
        { fileName: 'guardrail.jpg', caption: 'Guardrail and ridge anchor' },
        { fileName: 'scaffold.jpg', caption: 'Access scaffold at the rear wall' },
      ].map((photo) => ({
        ...photo,
        ownerType: 'abatement' as const,
        ownerId: anchorsId,
        takenAt: '2025-07-03T19:20:00.000Z',
      })),
    ],
  );
  const ladder = buildCitationRecord(
    {
      itemNo: '2',
      standardSection: '1926.1053(b)(1)',
      proposedPenaltyCents: 496_500,
      description: 'The ladder used to reach the roof extended only one foot above the landing.',
      contestScope: ['penalty'],
    },
    [
      {
        action: 'Replaced the ladder with a 24-foot extension ladder.',
        dueOn: null,
        completedOn: '2025-07-02',
      },
    ],
  );
  const hazardProgram = buildCitationRecord(
    { citationNo: '2', standardSection: '1910.1200(e)(1)', classification: 'other', proposedPenaltyCents: 0 },
    [{ action: 'Write a hazard communication program.', dueOn: '2025-08-04' }],
  );
  const items = [fallProtection, ladder, hazardProgram];
  return {
    site: buildSite({
      address: '88 Harbor St\nHouston, TX 77011',
      areaOfficeAddress: '100 Federal Plaza, Suite 400\nHouston, TX 77058',
    }),
    items,
    caseEvents: [
      buildCaseEvent(items, { type: 'posted', eventOn: '2025-06-30', note: 'Posted in the job trailer.' }),
      buildCaseEvent(items, { type: 'informal_conference', eventOn: '2025-07-15' }),
    ],
  };
}

/** Returns one item with the longest and most awkward text that the editors accept, 60 photos and a missing one. */
export function buildStressInspection(): InspectionGroup {
  const awkwardText = [
    'Markup stays text: <script>&" and </svg>.',
    'Accents: José Ñúñez, Zoë, Łukasz, façade. Emoji: 👷🏽‍♀️ 🪜 ✅. Chinese: 安全第一。',
    `A long unbroken word: ${'W'.repeat(300)}`,
    '',
    'The crew was tied off at all times, and the anchors were inspected that morning. '.repeat(70),
  ].join('\n');
  const abatementId = createTestId();
  const fileNames = ['roof-edge.jpg', 'guardrail.jpg', 'roof-edge.jpg', 'scaffold.jpg', 'guardrail.jpg'];
  const photos = Array.from({ length: 60 }, (_, index): Partial<Photo> => ({
    fileName: fileNames[index % fileNames.length],
    caption: index % 10 === 0 ? awkwardText.slice(0, MAX_LENGTHS.caption) : `View ${index + 1} of the roof`,
    takenAtSource: index % 3 === 0 ? 'exif' : 'camera',
    ...(index >= 20 && { ownerType: 'abatement', ownerId: abatementId }),
  }));
  const item = buildCitationRecord(
    {
      inspectionNo: '9'.repeat(MAX_LENGTHS.inspectionNo),
      inspector: 'M'.repeat(MAX_LENGTHS.inspector),
      proposedPenaltyCents: 100_000_000_00,
      description: awkwardText.slice(0, MAX_LENGTHS.description),
      objection: awkwardText.slice(0, MAX_LENGTHS.objection),
      objectionRecordedOn: '2025-07-01',
    },
    [
      {
        id: abatementId,
        action: awkwardText.slice(0, MAX_LENGTHS.action),
        completedOn: '2025-07-08',
        proof: awkwardText.slice(0, MAX_LENGTHS.proof),
      },
    ],
    [{ fileName: 'missing.jpg', caption: 'The file of this photo is gone' }, ...photos],
  );
  const site = buildSite({
    name: `Café Müller <script>&" ${'W'.repeat(MAX_LENGTHS.siteName)}`.slice(0, MAX_LENGTHS.siteName),
  });
  return { site, items: [item], caseEvents: [] };
}

export function buildSampleEvidence(group: InspectionGroup): DocumentContent {
  return buildEvidence(
    { group, profile: SAMPLE_PROFILE, includesPrivateText: true, includesPhotos: true, today: TODAY },
    t,
  );
}

export function buildSampleLetter(
  type: LetterType,
  { site, items }: InspectionGroup,
  overrides: Partial<LetterInput> = {},
): DocumentContent {
  return buildLetter(
    {
      type,
      site,
      items: listCandidates(type, items, DEFAULT_SELECTION).filter(({ isIncluded }) => isIncluded),
      profile: SAMPLE_PROFILE,
      recipientAddress: site.areaOfficeAddress,
      includesObjections: false,
      today: TODAY,
      ...overrides,
    },
    t,
  );
}

/** Keyed by the base name of the sample's files. */
export function buildSampleDocuments(): Record<string, DocumentContent> {
  const inspection = buildSampleInspection();
  const stressInspection = buildStressInspection();
  const stateItem = buildCitationRecord({
    issuingAuthority: 'CA',
    standardSection: '8 CCR 1670(a)',
    inspectionNo: null,
    itemNo: null,
  });
  return {
    'evidence-item': buildSampleEvidence({ ...inspection, items: inspection.items.slice(0, 1) }),
    'evidence-inspection': buildSampleEvidence(inspection),
    'evidence-stress': buildSampleEvidence(stressInspection),
    'notice-of-contest': buildSampleLetter('contest', inspection),
    'notice-of-contest-stress': buildSampleLetter('contest', stressInspection, { includesObjections: true }),
    'notice-of-contest-state-blank': buildSampleLetter(
      'contest',
      { site: buildSite({ stateCode: 'CA' }), items: [stateItem], caseEvents: [] },
      { profile: DEFAULT_SETTINGS.employerProfile },
    ),
    'informal-conference-request': buildSampleLetter('conference', inspection),
    'abatement-certification': buildSampleLetter('certification', inspection),
  };
}
