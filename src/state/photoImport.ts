import type { PhotoContent, PhotoSource } from '../domain/photos';
import type { CoreServices } from '../services/coreServices';
import type { PhotoCapture, PickedImage } from '../services/photoCapture';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  /** Stored as files, in the order of selection. */
  photos: PhotoContent[];
  unreadableCount: number;
  /** The number of images that could not be written, typically because the disk is full. */
  unwrittenCount: number;
}

export interface ImportOptions {
  /** Absent for a recovered result, whose source is unknown. */
  source?: PhotoSource;
  /** Skips the remaining images. Those already stored are still returned. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

function getCaptureTime(
  { exifTakenAt }: PickedImage,
  source: PhotoSource | undefined,
  now: Date,
): Pick<PhotoContent, 'takenAt' | 'takenAtSource'> {
  if (source === 'camera') return { takenAt: now.toISOString(), takenAtSource: 'camera' };
  if (exifTakenAt !== null) return { takenAt: exifTakenAt, takenAtSource: 'exif' };
  return { takenAt: now.toISOString(), takenAtSource: 'import' };
}

/** Encodes and stores `images` one at a time, to bound memory. One image's failure does not affect the others. */
export async function storeImages(
  { clock, createId, files, photoCapture }: CoreServices & { photoCapture: PhotoCapture },
  images: readonly PickedImage[],
  { source, signal, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const result: ImportResult = { photos: [], unreadableCount: 0, unwrittenCount: 0 };
  for (const [index, image] of images.entries()) {
    if (signal?.aborted) break;
    onProgress?.({ completedCount: index, totalCount: images.length });
    try {
      const jpegUri = await photoCapture.encodeImage(image);
      if (jpegUri === null) {
        result.unreadableCount += 1;
        continue;
      }
      const id = createId();
      const fileName = `${id}.jpg`;
      await files.moveFile(jpegUri, 'photos', fileName);
      result.photos.push({ id, fileName, caption: '', ...getCaptureTime(image, source, clock.getNow()) });
    } catch {
      result.unwrittenCount += 1;
    }
  }
  return result;
}
