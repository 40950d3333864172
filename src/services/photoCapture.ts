import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { IsoDateTime } from '../domain/isoDate';
import { MAX_PHOTO_EDGE, parseExifDateTime, type PhotoSource } from '../domain/photos';
import { renderFittedImage } from './fittedImage';

/** A temporary file in any image format, which can still contain location data. */
export interface PickedImage {
  uri: string;
  exifTakenAt: IsoDateTime | null;
}

export interface PhotoCapture {
  /** Resolves to no images when the user cancels, and to `denied` when a required permission is refused. */
  pickImages(source: PhotoSource): Promise<PickedImage[] | 'denied'>;
  /** Returns, once, the images of a picker that was open when Android ended the app. */
  getPendingImages(): Promise<PickedImage[]>;
  /**
   * Replaces the file of `image` with an upright temporary JPEG without metadata and returns its URI. Resolves
   * to null when `image` cannot be decoded, and rejects when the JPEG cannot be written.
   */
  encodeImage(image: PickedImage): Promise<string | null>;
}

const JPEG_QUALITY = 0.8;

/** Below Android 10 the camera call itself requests the storage permission, and rejects with this code. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function toPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifTakenAt: parseExifDateTime(exif?.DateTimeOriginal),
  }));
}

async function pickCameraImages(): Promise<PickedImage[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  try {
    return toPickedImages(await launchCameraAsync({ mediaTypes: 'images', exif: true }));
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE) return 'denied';
    throw error;
  }
}

/** The system picker runs in its own process and needs no permission. */
async function pickLibraryImages(): Promise<PickedImage[]> {
  return toPickedImages(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      exif: true,
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
  );
}

export const devicePhotoCapture: PhotoCapture = {
  pickImages: (source) => (source === 'camera' ? pickCameraImages() : pickLibraryImages()),

  async getPendingImages() {
    const result = await getPendingResultAsync();
    return result !== null && 'assets' in result ? toPickedImages(result) : [];
  },

  async encodeImage({ uri }) {
    const image = await renderFittedImage(uri, MAX_PHOTO_EDGE).catch(() => null);
    try {
      if (image === null) return null;
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      image?.release();
      const pickedFile = new File(uri);
      if (pickedFile.exists) pickedFile.delete();
    }
  },
};
