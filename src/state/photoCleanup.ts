import type { RecordOperation, Records } from '../domain/records';
import type { Files } from '../services/files';
import type { RecordState } from './recordStore';

/** Returns the photo files of the citations that `operations` replace or delete in `records`. */
export function listAffectedPhotoFiles(records: Records, operations: readonly RecordOperation[]): string[] {
  return operations.flatMap((operation) => {
    if (operation.type !== 'putCitation' && operation.type !== 'deleteCitation') return [];
    const citationId = operation.type === 'putCitation' ? operation.record.citation.id : operation.citationId;
    return records.citationRecords.get(citationId)?.photos.map(({ fileName }) => fileName) ?? [];
  });
}

/** Deletes those of `fileNames` that no record or draft refers to. A failure leaves the file to the next sweep. */
export async function deleteUnreferencedPhotos(
  files: Files,
  { records, drafts }: RecordState,
  fileNames: readonly string[],
): Promise<void> {
  if (fileNames.length === 0) return;
  const referencedNames = new Set(drafts.flatMap(({ photoFileNames }) => photoFileNames));
  for (const { photos } of records.citationRecords.values()) {
    for (const { fileName } of photos) referencedNames.add(fileName);
  }
  for (const fileName of fileNames) {
    if (!referencedNames.has(fileName)) await files.deleteFile('photos', fileName).catch(() => undefined);
  }
}

/** Deletes orphan photo files. An empty store may mean lost records, so it causes no deletion. */
export async function sweepOrphanPhotos(files: Files, state: RecordState): Promise<void> {
  if (state.records.citationRecords.size === 0) return;
  await deleteUnreferencedPhotos(files, state, await files.listFileNames('photos'));
}
