import { FEDERAL } from './contestDeadline';
import { addCalendarDays, compareDates, type IsoDate } from './isoDate';
import type { CaseEvent, CaseEventType, Citation } from './model';

/** 29 CFR 2200.34(b). The extensions for weekends and mail are not applied, so the date is never late. */
const ANSWER_DAY_COUNT = 21;

/** Returns whether an event of `type` is an appointment, which may be dated in the future. */
export function isAppointment(type: CaseEventType): type is 'informal_conference' | 'hearing' {
  return type === 'informal_conference' || type === 'hearing';
}

/** Returns the date of the first notice of contest that covers `citationId`, or null. */
export function findContestSentDate(caseEvents: readonly CaseEvent[], citationId: string): IsoDate | null {
  const dates = caseEvents
    .filter(({ type, citationIds }) => type === 'contest_sent' && citationIds.includes(citationId))
    .map(({ eventOn }) => eventOn);
  return dates.sort(compareDates)[0] ?? null;
}

export function getAnswerDueDate(complaint: Pick<CaseEvent, 'eventOn'>): IsoDate {
  return addCalendarDays(complaint.eventOn, ANSWER_DAY_COUNT);
}

/** Returns whether `caseEvent` is a federal complaint about `citation` that has no answer yet. */
export function isAnswerOutstanding(
  caseEvent: CaseEvent,
  citation: Citation,
  caseEvents: readonly CaseEvent[],
): boolean {
  if (caseEvent.type !== 'complaint_served') return false;
  if (citation.issuingAuthority !== FEDERAL || citation.outcome === 'withdrawn') return false;
  return !caseEvents.some(
    ({ type, citationIds, eventOn }) =>
      type === 'answer_sent' && eventOn >= caseEvent.eventOn && citationIds.includes(citation.id),
  );
}
