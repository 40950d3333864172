import { computeContestDeadline } from '../src/domain/contestDeadline';
import type { Abatement, CaseEvent, Citation, CitationRecord, Photo, Site } from '../src/domain/model';
import type { ChangeContext, Records } from '../src/domain/records';

const CREATED_AT = '2025-06-30T16:00:00.000Z';

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const SITE_ID = createTestId();

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    name: 'Harbor St reroof',
    stateCode: 'TX',
    address: '',
    areaOfficeAddress: '',
    forumAddress: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** By default a federal citation received on 2025-06-30, with the deadline 2025-07-22. */
export function buildCitation(overrides: Partial<Citation> = {}): Citation {
  const { issuedOn = '2025-06-26', receivedOn = '2025-06-30', issuingAuthority = 'federal' } = overrides;
  const deadlineInput = { issuedOn, receivedOn, issuingAuthority };
  return {
    id: createTestId(),
    siteId: SITE_ID,
    inspectionNo: '1760606',
    citationNo: '1',
    itemNo: '1',
    ...deadlineInput,
    inspector: 'R. Alvarez',
    standardSection: '1926.501(b)(13)',
    classification: 'serious',
    proposedPenaltyCents: 662_000,
    description: '',
    objection: '',
    objectionRecordedOn: null,
    contestStatus: 'undecided',
    contestScope: [],
    contestDeadline: overrides.contestDeadlineOverride ?? computeContestDeadline(deadlineInput),
    contestDeadlineOverride: null,
    outcome: 'pending',
    finalPenaltyCents: null,
    finalClassification: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAbatement(overrides: Partial<Abatement> = {}): Abatement {
  return {
    id: createTestId(),
    citationId: createTestId(),
    action: 'Install roof anchors',
    dueOn: '2025-07-14',
    completedOn: null,
    proof: '',
    reinspection: 'pending',
    reinspectedOn: null,
    correctedDuringInspection: false,
    isSuspended: false,
    certifiedOn: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createTestId();
  return {
    id,
    ownerType: 'citation',
    ownerId: createTestId(),
    fileName: `${id}.jpg`,
    takenAt: CREATED_AT,
    takenAtSource: 'camera',
    caption: '',
    ...overrides,
  };
}

/** Builds a record whose abatements belong to its citation. A photo without `ownerId` belongs to the citation. */
export function buildCitationRecord(
  citationOverrides: Partial<Citation> = {},
  abatements: Partial<Abatement>[] = [],
  photos: Partial<Photo>[] = [],
): CitationRecord {
  const citation = buildCitation(citationOverrides);
  return {
    citation,
    abatements: abatements.map((overrides) => buildAbatement({ ...overrides, citationId: citation.id })),
    photos: photos.map((overrides) => buildPhoto({ ownerId: citation.id, ...overrides })),
  };
}

export function buildCaseEvent(items: CitationRecord[], overrides: Partial<CaseEvent> = {}): CaseEvent {
  return {
    id: createTestId(),
    citationIds: items.map(({ citation }) => citation.id),
    type: 'note',
    eventOn: '2025-07-08',
    note: '',
    ...overrides,
  };
}

export function buildRecords(
  items: CitationRecord[],
  { sites = [buildSite()], caseEvents = [] }: { sites?: Site[]; caseEvents?: CaseEvent[] } = {},
): Records {
  return { sites, caseEvents, citationRecords: new Map(items.map((item) => [item.citation.id, item])) };
}

export function buildChangeContext(overrides: Partial<ChangeContext> = {}): ChangeContext {
  return { today: '2025-07-09', now: '2025-07-09T16:00:00.000Z', createId: createTestId, ...overrides };
}
