import { canSuspendAbatement } from '../abatement';
import { computeContestDeadline, FEDERAL } from '../contestDeadline';
import type { IsoDateTime } from '../isoDate';
import type { Abatement, Citation, CitationRecord } from '../model';
import type { ChangeContext, RecordOperation } from '../records';

/** Returns `abatement` with the fields that depend on `citation` recomputed; the same object when none changes. */
function finalizeAbatement(abatement: Abatement, citation: Citation, now: IsoDateTime): Abatement {
  const isSuspended = abatement.isSuspended && canSuspendAbatement(citation);
  // The inspection date is not recorded. The issue date is the latest day by which the condition was corrected.
  const completedOn = abatement.correctedDuringInspection ? citation.issuedOn : abatement.completedOn;
  if (isSuspended === abatement.isSuspended && completedOn === abatement.completedOn) return abatement;
  return { ...abatement, isSuspended, completedOn, updatedAt: now };
}

/** Returns `record` with every derived field recomputed. Each change to a citation passes through it. */
function finalizeCitationRecord(record: CitationRecord, { today, now }: ChangeContext): CitationRecord {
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
  const abatements = record.abatements.map((abatement) => finalizeAbatement(abatement, citation, now));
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
