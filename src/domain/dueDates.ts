import { getCertificationDueDate } from './abatement';
import { getAnswerDueDate, isAnswerOutstanding, isAppointment } from './caseEvents';
import { isContestPending, isDeadlineEstimated } from './countdown';
import { compareDates, type IsoDate } from './isoDate';
import type { CaseEvent, Citation, CitationRecord } from './model';
import type { Records } from './records';

export type DueDateKind =
  'contest' | 'abatement' | 'certification' | 'answer' | 'informal_conference' | 'hearing';

/** A date that the user has yet to act on or attend. */
export interface DueDate {
  kind: DueDateKind;
  date: IsoDate;
  /** The id of the citation (`contest`), the abatement (`abatement`, `certification`) or the case event. */
  targetId: string;
  /** The owning citation; for a case event, the first citation that the date applies to. */
  citation: Citation;
}

function listCitationDueDates({ citation, abatements }: CitationRecord): DueDate[] {
  if (citation.outcome === 'withdrawn') return [];
  const dueDates: DueDate[] = [];
  if (isContestPending(citation)) {
    dueDates.push({ kind: 'contest', date: citation.contestDeadline, targetId: citation.id, citation });
  }
  for (const abatement of abatements) {
    if (abatement.dueOn !== null && abatement.completedOn === null && !abatement.isSuspended) {
      dueDates.push({ kind: 'abatement', date: abatement.dueOn, targetId: abatement.id, citation });
    }
    const certificationDate = getCertificationDueDate(abatement, citation);
    if (certificationDate !== null) {
      dueDates.push({ kind: 'certification', date: certificationDate, targetId: abatement.id, citation });
    }
  }
  return dueDates;
}

function findEventDueDate(caseEvent: CaseEvent, records: Records): DueDate | undefined {
  for (const citationId of caseEvent.citationIds) {
    const citation = records.citationRecords.get(citationId)?.citation;
    if (citation === undefined || citation.outcome === 'withdrawn') continue;
    if (isAppointment(caseEvent.type)) {
      return { kind: caseEvent.type, date: caseEvent.eventOn, targetId: caseEvent.id, citation };
    }
    if (isAnswerOutstanding(caseEvent, citation, records.caseEvents)) {
      return { kind: 'answer', date: getAnswerDueDate(caseEvent), targetId: caseEvent.id, citation };
    }
  }
  return undefined;
}

/**
 * Returns every outstanding date in `records`, past ones included, in no particular order. The countdown card,
 * the reminders and the widgets all derive from this list.
 */
export function listDueDates(records: Records): DueDate[] {
  return [
    ...[...records.citationRecords.values()].flatMap(listCitationDueDates),
    ...records.caseEvents.flatMap((caseEvent) => findEventDueDate(caseEvent, records) ?? []),
  ];
}

export function findEarliestDueDate(dueDates: readonly DueDate[]): DueDate | undefined {
  let earliest: DueDate | undefined;
  for (const dueDate of dueDates) {
    if (earliest === undefined || compareDates(dueDate.date, earliest.date) < 0) earliest = dueDate;
  }
  return earliest;
}

/** Returns the nearest open contest deadline, or else the next date of any kind on or after `today`. */
export function findNextDueDate(dueDates: readonly DueDate[], today: IsoDate): DueDate | undefined {
  const upcoming = dueDates.filter(({ date }) => date >= today);
  return (
    findEarliestDueDate(upcoming.filter(({ kind }) => kind === 'contest')) ?? findEarliestDueDate(upcoming)
  );
}

/** Returns the earliest duty before `today` that is still open. A past contest deadline or appointment is not one. */
export function findPastDueDate(dueDates: readonly DueDate[], today: IsoDate): DueDate | undefined {
  return findEarliestDueDate(
    dueDates.filter(
      ({ kind, date }) =>
        date < today && (kind === 'abatement' || kind === 'certification' || kind === 'answer'),
    ),
  );
}

/** Returns the latest estimated contest deadline. After that date the real window may still be open. */
export function findLatestEstimatedDeadline(dueDates: readonly DueDate[]): DueDate | undefined {
  return dueDates
    .filter(({ kind, citation }) => kind === 'contest' && isDeadlineEstimated(citation))
    .sort((left, right) => compareDates(left.date, right.date))
    .at(-1);
}

/** Returns the route of the screen that shows `dueDate`. */
export function getDueDateRoute({ kind, targetId }: DueDate): string {
  if (kind === 'contest') return `/citation/${targetId}`;
  return kind === 'abatement' || kind === 'certification' ? `/correction/${targetId}` : `/event/${targetId}`;
}
