import { getCertificationDueDate } from './abatement';
import { getAnswerDueDate, isAnswerOutstanding } from './caseEvents';
import { compareDates, type IsoDate, toLocalIsoDate } from './isoDate';
import type { Abatement, CaseEvent, Citation, CitationRecord } from './model';

type CitationEntryKind = 'issued' | 'received' | 'objection' | 'deadline';
type AbatementEntryKind =
  | 'abatement_recorded'
  | 'abatement_due'
  | 'abatement_completed'
  | 'reinspection'
  | 'certification_due'
  | 'certification_sent';

export type TimelineEntry = {
  /** Unique within one timeline. */
  key: string;
  date: IsoDate;
  /** The items that the entry concerns. Never empty. */
  citations: Citation[];
} & (
  | { kind: CitationEntryKind }
  | { kind: AbatementEntryKind; abatement: Abatement }
  | { kind: 'case_event' | 'answer_due'; caseEvent: CaseEvent }
);

/** The order of entries that share a date. Deadlines expire at the end of the day, so they come last. */
const SAME_DAY_ORDER: readonly TimelineEntry['kind'][] = [
  'issued',
  'received',
  'objection',
  'abatement_recorded',
  'abatement_completed',
  'reinspection',
  'certification_sent',
  'case_event',
  'abatement_due',
  'certification_due',
  'answer_due',
  'deadline',
];

/** Returns one entry of `kind` for each distinct value of `field` in `citations`. */
function listSharedEntries(
  kind: CitationEntryKind,
  field: 'issuedOn' | 'receivedOn' | 'contestDeadline',
  citations: Citation[],
): TimelineEntry[] {
  const dates = new Set(citations.map((citation) => citation[field]));
  return [...dates].map((date) => ({
    key: `${kind}:${date}`,
    kind,
    date,
    citations: citations.filter((citation) => citation[field] === date),
  }));
}

function listObjectionEntries(citation: Citation): TimelineEntry[] {
  const date = citation.objectionRecordedOn;
  return date === null
    ? []
    : [{ key: `objection:${citation.id}`, kind: 'objection', date, citations: [citation] }];
}

function listAbatementEntries(abatement: Abatement, citation: Citation): TimelineEntry[] {
  const isUndated = abatement.dueOn === null && abatement.completedOn === null;
  const datesByKind: [AbatementEntryKind, IsoDate | null][] = [
    ['abatement_recorded', isUndated ? toLocalIsoDate(new Date(abatement.createdAt)) : null],
    ['abatement_due', abatement.dueOn],
    ['abatement_completed', abatement.completedOn],
    ['reinspection', abatement.reinspectedOn],
    ['certification_due', getCertificationDueDate(abatement, citation)],
    ['certification_sent', abatement.certifiedOn],
  ];
  return datesByKind.flatMap(([kind, date]) =>
    date === null ? [] : { key: `${kind}:${abatement.id}`, kind, date, citations: [citation], abatement },
  );
}

function listEventEntries(
  caseEvent: CaseEvent,
  allCitations: Citation[],
  caseEvents: readonly CaseEvent[],
): TimelineEntry[] {
  const citations = allCitations.filter(({ id }) => caseEvent.citationIds.includes(id));
  if (citations.length === 0) return [];
  const entries: TimelineEntry[] = [
    { key: `case_event:${caseEvent.id}`, kind: 'case_event', date: caseEvent.eventOn, citations, caseEvent },
  ];
  const unanswered = citations.filter((citation) => isAnswerOutstanding(caseEvent, citation, caseEvents));
  if (unanswered.length > 0) {
    const date = getAnswerDueDate(caseEvent);
    entries.push({
      key: `answer_due:${caseEvent.id}`,
      kind: 'answer_due',
      date,
      citations: unanswered,
      caseEvent,
    });
  }
  return entries;
}

/** Returns the dated history of `items` in chronological order. Dates that the items share appear once. */
export function buildTimeline(
  items: readonly CitationRecord[],
  caseEvents: readonly CaseEvent[],
): TimelineEntry[] {
  const citations = items.map(({ citation }) => citation);
  return [
    ...listSharedEntries('issued', 'issuedOn', citations),
    ...listSharedEntries('received', 'receivedOn', citations),
    ...listSharedEntries('deadline', 'contestDeadline', citations),
    ...citations.flatMap(listObjectionEntries),
    ...items.flatMap(({ citation, abatements }) =>
      abatements.flatMap((abatement) => listAbatementEntries(abatement, citation)),
    ),
    ...caseEvents.flatMap((caseEvent) => listEventEntries(caseEvent, citations, caseEvents)),
  ].sort(
    (left, right) =>
      compareDates(left.date, right.date) ||
      SAME_DAY_ORDER.indexOf(left.kind) - SAME_DAY_ORDER.indexOf(right.kind),
  );
}
