import type { Photo } from '../model';
import { type PhotoContent, setPhotoCaption } from '../photos';
import { getCitationRecord, type RecordOperation, type Records } from '../records';

function buildPhotosUpdate(
  records: Records,
  citationId: string,
  updatePhotos: (photos: readonly Photo[]) => Photo[],
): RecordOperation[] {
  const record = getCitationRecord(records, citationId);
  return [{ type: 'putCitation', record: { ...record, photos: updatePhotos(record.photos) } }];
}

export function buildAttachPhotos(
  records: Records,
  citationId: string,
  contents: readonly PhotoContent[],
): RecordOperation[] {
  return buildPhotosUpdate(records, citationId, (photos) => [
    ...photos,
    ...contents.map((content): Photo => ({ ...content, ownerType: 'citation', ownerId: citationId })),
  ]);
}

export function buildSetCaption(
  records: Records,
  citationId: string,
  photoId: string,
  caption: string,
): RecordOperation[] {
  return buildPhotosUpdate(records, citationId, (photos) => setPhotoCaption(photos, photoId, caption));
}

export function buildDeletePhoto(records: Records, citationId: string, photoId: string): RecordOperation[] {
  return buildPhotosUpdate(records, citationId, (photos) => photos.filter(({ id }) => id !== photoId));
}
