import type { CaseEventFormValues } from '../forms/caseEventForm';
import { requireValue } from '../forms/fieldRules';
import { type CaseEvent, CONTEST_SCOPES, type ContestScope } from '../model';
import { type ChangeContext, findCaseEvent, type RecordOperation, type Records } from '../records';
import { buildCitationUpdate } from './finalizeCitationRecord';

function listContestedIds(caseEvent: CaseEvent | undefined): string[] {
  return caseEvent?.type === 'contest_sent' ? caseEvent.citationIds : [];
}

function isContestedByOtherEvent(records: Records, citationId: string, caseEventId: string): boolean {
  return records.caseEvents.some(
    (other) => other.id !== caseEventId && listContestedIds(other).includes(citationId),
  );
}

/** Returns every ground that the items of `caseEvent` record as contested; empty for other event types. */
export function getEventContestScope(records: Records, caseEvent: CaseEvent | undefined): ContestScope[] {
  const scopes = listContestedIds(caseEvent).flatMap(
    (id) => records.citationRecords.get(id)?.citation.contestScope ?? [],
  );
  return CONTEST_SCOPES.filter((scope) => scopes.includes(scope));
}

/** Returns the operations that restart the countdown of the items that `previous` contested and `next` does not. */
function buildContestReversals(
  records: Records,
  previous: CaseEvent | undefined,
  next: CaseEvent | undefined,
  context: ChangeContext,
): RecordOperation[] {
  if (previous === undefined) return [];
  return listContestedIds(previous)
    .filter(
      (id) => !listContestedIds(next).includes(id) && !isContestedByOtherEvent(records, id, previous.id),
    )
    .flatMap((id) => {
      const record = records.citationRecords.get(id);
      if (record?.citation.contestStatus !== 'filed') return [];
      return buildCitationUpdate(record, { contestStatus: 'contesting' }, context);
    });
}

function buildContestFilings(
  records: Records,
  caseEvent: CaseEvent,
  scopes: readonly ContestScope[],
  context: ChangeContext,
): RecordOperation[] {
  const previous = findCaseEvent(records, caseEvent.id);
  const previousScopes = getEventContestScope(records, previous);
  const isScopeChanged = CONTEST_SCOPES.some(
    (scope) => scopes.includes(scope) !== previousScopes.includes(scope),
  );
  return listContestedIds(caseEvent).flatMap((id) => {
    const record = records.citationRecords.get(id);
    if (record === undefined) return [];
    const wasFiledByEvent =
      listContestedIds(previous).includes(id) && record.citation.contestStatus === 'filed';
    if (wasFiledByEvent && !isScopeChanged) return [];
    const keptScopes = isContestedByOtherEvent(records, id, caseEvent.id) ? record.citation.contestScope : [];
    const contestScope = CONTEST_SCOPES.filter(
      (scope) => scopes.includes(scope) || keptScopes.includes(scope),
    );
    return buildCitationUpdate(record, { contestStatus: 'filed', contestScope }, context);
  });
}

/** The order ensures that an interrupted change never leaves an item filed without its event. */
export function buildCaseEventSave(
  records: Records,
  values: CaseEventFormValues,
  context: ChangeContext,
): RecordOperation[] {
  const caseEvent: CaseEvent = {
    id: values.id,
    type: requireValue(values.type, 'type'),
    eventOn: requireValue(values.eventOn, 'eventOn'),
    citationIds: values.citationIds,
    note: values.note,
  };
  return [
    ...buildContestReversals(records, findCaseEvent(records, values.id), caseEvent, context),
    { type: 'putCaseEvent', caseEvent },
    ...buildContestFilings(records, caseEvent, values.contestScope, context),
  ];
}

export function buildCaseEventDeletion(
  records: Records,
  caseEventId: string,
  context: ChangeContext,
): RecordOperation[] {
  return [
    ...buildContestReversals(records, findCaseEvent(records, caseEventId), undefined, context),
    { type: 'deleteCaseEvent', caseEventId },
  ];
}
