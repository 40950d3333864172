import { canSuspendAbatement } from '../abatement';
import { computeContestDeadline, FEDERAL } from '../contestDeadline';
import type { Citation, CitationRecord } from '../model';
import type { ChangeContext, RecordOperation } from '../records';

/** Returns `record` with every derived field recomputed. Each change to a citation passes through it. */
export function finalizeCitationRecord(
  record: CitationRecord,
  { today, now }: ChangeContext,
): CitationRecord {
  const contestDeadlineOverride =
    record.citation.issuingAuthority === FEDERAL ? null : record.citation.contestDeadlineOverride;
  const citation: Citation = {
    ...record.citation,
    contestDeadlineOverride,
    contestDeadline: contestDeadlineOverride ?? computeContestDeadline(record.citation),
    objectionRecordedOn:
      record.citation.objection === '' ? null : (record.citation.objectionRecordedOn ?? today),
    updatedAt: now,
  };
  const abatements = record.abatements.map((abatement) =>
    abatement.isSuspended && !canSuspendAbatement(citation)
      ? { ...abatement, isSuspended: false, updatedAt: now }
      : abatement,
  );
  return { citation, abatements, photos: record.photos };
}

/** Returns the operation that stores `record` with `changes` applied to its citation. */
export function buildCitationUpdate(
  record: CitationRecord,
  changes: Partial<Citation>,
  context: ChangeContext,
): RecordOperation {
  const citation = { ...record.citation, ...changes };
  return { type: 'putCitation', record: finalizeCitationRecord({ ...record, citation }, context) };
}
