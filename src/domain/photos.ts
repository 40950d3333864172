import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { formatMediumDate } from './dateFormat';
import { type IsoDateTime, toLocalIsoDate } from './isoDate';
import { type CitationRecord, type Photo, photoSchema } from './model';

export const MAX_PHOTO_EDGE = 2048;

/** A stored image that may not belong to a record yet. */
export const photoContentSchema = photoSchema.omit({ ownerType: true, ownerId: true });

export type PhotoContent = z.infer<typeof photoContentSchema>;

export const photoOwnerSchema = z.union([
  z.object({ citationId: z.string() }),
  z.object({ draftRoute: z.string() }),
]);

/** A saved citation, or the draft of an editor that keeps its photos in `values.photos`. */
export type PhotoOwner = z.infer<typeof photoOwnerSchema>;

export type PhotoSource = 'camera' | 'library';

export interface Size {
  width: number;
  height: number;
}

/** Returns the one edge to constrain so that the longer edge is `maxEdge`, or null when `size` already fits. */
export function getResizeTarget({ width, height }: Size, maxEdge: number): Partial<Size> | null {
  if (Math.max(width, height) <= maxEdge) return null;
  return width >= height ? { width: maxEdge } : { height: maxEdge };
}

/** Parses the zoneless EXIF form `YYYY:MM:DD HH:MM:SS` as local time. Returns null for any other value. */
export function parseExifDateTime(value: unknown): IsoDateTime | null {
  if (typeof value !== 'string') return null;
  const match = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(value);
  if (match === null) return null;
  const [, year, month, day, time] = match;
  const instant = new Date(`${year}-${month}-${day}T${time}`);
  return instant.getDate() === Number(day) ? instant.toISOString() : null;
}

/** Returns the photos of the citation or abatement `ownerId`, in the order in which they were added. */
export function listOwnedPhotos(record: CitationRecord, ownerId: string): Photo[] {
  return record.photos.filter((photo) => photo.ownerId === ownerId);
}

export function setPhotoCaption<Item extends PhotoContent>(
  photos: readonly Item[],
  photoId: string,
  caption: string,
): Item[] {
  return photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo));
}

/** Returns "Taken Jul 1, 2025 at 10:00 AM", or "Added …" when the capture time is unknown. */
export function formatPhotoTime({ takenAt, takenAtSource }: PhotoContent, t: TFunction): string {
  const instant = new Date(takenAt);
  return t(takenAtSource === 'import' ? 'photos.addedAt' : 'photos.takenAt', {
    date: formatMediumDate(toLocalIsoDate(instant)),
    time: format(instant, 'h:mm a'),
  });
}
