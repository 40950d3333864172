import type { IsoDateTime } from '../src/domain/isoDate';
import type { PhotoSource } from '../src/domain/photos';
import type { PhotoCapture, PickedImage } from '../src/services/photoCapture';
import { createSamplePhotoUri } from './samplePhotos';

const UNREADABLE_URI = 'data:image/heic;base64,';

export interface FakePhotoCapture extends PhotoCapture {
  deniedSources: PhotoSource[];
  /** While true, the user closes the camera or the library without choosing. */
  isCanceling: boolean;
  /** The number of images that the user selects in the library. */
  libraryImageCount: number;
  /** How many of the images of each pick, counted from the first, cannot be decoded. */
  unreadableImageCount: number;
  /** The EXIF capture time of every image. */
  exifTakenAt: IsoDateTime | null;
  /** The number of images that `getPendingImages` returns next. */
  pendingImageCount: number;
  /** The time that encoding takes per image. */
  delayMilliseconds: number;
}

export function createFakePhotoCapture(): FakePhotoCapture {
  let nextSampleIndex = 0;

  function createImages(imageCount: number): PickedImage[] {
    return Array.from({ length: imageCount }, (_, index) => ({
      uri: index < capture.unreadableImageCount ? UNREADABLE_URI : createSamplePhotoUri(nextSampleIndex++),
      exifTakenAt: capture.exifTakenAt,
    }));
  }

  const capture: FakePhotoCapture = {
    deniedSources: [],
    isCanceling: false,
    libraryImageCount: 3,
    unreadableImageCount: 0,
    exifTakenAt: null,
    pendingImageCount: 0,
    delayMilliseconds: 0,
    async pickImages(source) {
      if (capture.deniedSources.includes(source)) return 'denied';
      if (capture.isCanceling) return [];
      return createImages(source === 'camera' ? 1 : capture.libraryImageCount);
    },
    async getPendingImages() {
      const images = createImages(capture.pendingImageCount);
      capture.pendingImageCount = 0;
      return images;
    },
    async encodeImage({ uri }) {
      if (capture.delayMilliseconds > 0) {
        await new Promise((resolve) => setTimeout(resolve, capture.delayMilliseconds));
      }
      return uri === UNREADABLE_URI ? null : uri;
    },
  };
  return capture;
}
