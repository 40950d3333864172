import { canSuspendAbatement } from '../abatement';
import type { IsoDate, IsoDateTime } from '../isoDate';
import type { Abatement, Photo } from '../model';
import type { PhotoContent } from '../photos';
import { removeAbatement } from '../recordRepair';
import {
  type ChangeContext,
  findAbatement,
  getCitationRecord,
  type RecordOperation,
  type Records,
  upsertById,
} from '../records';

export interface AbatementInput extends Omit<Abatement, 'createdAt' | 'updatedAt'> {
  /** Replaces all photos of the abatement. */
  photos: readonly PhotoContent[];
}

/** Returns an instant after `previous.updatedAt` even when the clock was set back. Load keeps the newer copy. */
function getNextUpdatedAt(previous: Abatement | undefined, now: IsoDateTime): IsoDateTime {
  if (previous === undefined || now > previous.updatedAt) return now;
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

function assertCompletionDate(completedOn: IsoDate | null, today: IsoDate): void {
  if (completedOn !== null && completedOn > today) {
    throw new RangeError(`completedOn ${completedOn} is after today ${today}`);
  }
}

/** Returns whether `input` has a photo that its stored abatement does not have. */
export function hasNewPhotos(records: Records, input: AbatementInput): boolean {
  const storedIds = new Set(findAbatement(records, input.id)?.record.photos.map(({ id }) => id));
  return input.photos.some(({ id }) => !storedIds.has(id));
}

/** Creates or replaces the abatement `input.id`. A move to another citation writes the destination first. */
export function buildAbatementSave(
  records: Records,
  { photos: contents, ...fields }: AbatementInput,
  { today, now }: ChangeContext,
): RecordOperation[] {
  assertCompletionDate(fields.completedOn, today);
  const previous = findAbatement(records, fields.id);
  const destination = getCitationRecord(records, fields.citationId);
  const abatement: Abatement = {
    ...fields,
    isSuspended: fields.isSuspended && canSuspendAbatement(destination.citation),
    reinspectedOn: fields.reinspection === 'pending' ? null : (fields.reinspectedOn ?? today),
    createdAt: previous?.abatement.createdAt ?? now,
    updatedAt: getNextUpdatedAt(previous?.abatement, now),
  };
  const photos = [
    ...destination.photos.filter(({ ownerId }) => ownerId !== abatement.id),
    ...contents.map((content): Photo => ({ ...content, ownerType: 'abatement', ownerId: abatement.id })),
  ];
  const abatements = upsertById(destination.abatements, abatement);
  const operations: RecordOperation[] = [
    { type: 'putCitation', record: { ...destination, abatements, photos } },
  ];
  if (previous !== undefined && previous.record !== destination) {
    operations.push({ type: 'putCitation', record: removeAbatement(previous.record, abatement.id) });
  }
  return operations;
}

/** Completes the abatement on `completedOn`, or reopens it when `completedOn` is null. */
export function buildAbatementCompletion(
  records: Records,
  abatementId: string,
  completedOn: IsoDate | null,
  { today, now }: ChangeContext,
): RecordOperation[] {
  assertCompletionDate(completedOn, today);
  const previous = findAbatement(records, abatementId);
  if (previous === undefined) throw new RangeError(`abatementId ${abatementId} does not exist`);
  const abatements = upsertById(previous.record.abatements, {
    ...previous.abatement,
    completedOn,
    correctedDuringInspection: previous.abatement.correctedDuringInspection && completedOn !== null,
    updatedAt: getNextUpdatedAt(previous.abatement, now),
  });
  return [{ type: 'putCitation', record: { ...previous.record, abatements } }];
}

/** Deletes the abatement and its photos. Returns no operation when it is already deleted. */
export function buildAbatementDeletion(records: Records, abatementId: string): RecordOperation[] {
  const record = findAbatement(records, abatementId)?.record;
  return record === undefined ? [] : [{ type: 'putCitation', record: removeAbatement(record, abatementId) }];
}
