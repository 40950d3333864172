import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { devicePhotoCapture } from './photoCapture';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/1.heic';
const JPEG_URI = 'file:///cache/ImageManipulator/2.jpg';
const pickedImage = { uri: PICKED_URI, exifTakenAt: null };
const asset = { uri: PICKED_URI, width: 4032, height: 3024 };

function mockCameraPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('pickImages', () => {
  test('opens the camera for one still image with EXIF data', async () => {
    mockCameraPermission(true);
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await devicePhotoCapture.pickImages('camera')).toEqual([pickedImage]);
    expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'images', exif: true });
  });

  test('does not open the camera without permission', async () => {
    mockCameraPermission(false);

    expect(await devicePhotoCapture.pickImages('camera')).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a permission that the camera call itself requested as denied', async () => {
    mockCameraPermission(true);
    const error = Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
    jest.mocked(launchCameraAsync).mockRejectedValue(error);

    expect(await devicePhotoCapture.pickImages('camera')).toBe('denied');
  });

  test('rejects on any other camera error', async () => {
    mockCameraPermission(true);
    jest.mocked(launchCameraAsync).mockRejectedValue(new Error('Camera not available'));

    await expect(devicePhotoCapture.pickImages('camera')).rejects.toThrow('Camera not available');
  });

  test('opens the library for several images without a permission request', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoCapture.pickImages('library')).toEqual([]);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      exif: true,
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
  });

  test('keeps only the capture time of the EXIF data', async () => {
    const exif = { DateTimeOriginal: '2025:06:20 09:30:00', GPSLatitude: 29.7 };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ ...asset, exif }] });

    expect(await devicePhotoCapture.pickImages('library')).toEqual([
      { uri: PICKED_URI, exifTakenAt: new Date(2025, 5, 20, 9, 30).toISOString() },
    ]);
  });
});

test.each([
  [null, []],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [{ canceled: false as const, assets: [asset] }, [pickedImage]],
])('getPendingImages maps %j', async (result, expected) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await devicePhotoCapture.getPendingImages()).toEqual(expected);
});

describe('encodeImage', () => {
  function buildImageRef(width: number, height: number) {
    return { width, height, release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({ uri: JPEG_URI }) };
  }

  function mockDecodedImage(width: number, height: number) {
    const original = buildImageRef(width, height);
    const resized = buildImageRef(0, 0);
    const context = {
      renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
    };
    const pickedFile = { exists: true, delete: jest.fn() };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    (File as unknown as jest.Mock).mockReturnValue(pickedFile);
    return { original, resized, context, pickedFile };
  }

  test('saves a large image as JPEG with its longer edge at 2048', async () => {
    const { context, resized } = mockDecodedImage(3024, 4032);

    expect(await devicePhotoCapture.encodeImage(pickedImage)).toBe(JPEG_URI);
    expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
    expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('re-encodes a small image without resizing it', async () => {
    const { context, original } = mockDecodedImage(800, 600);

    await devicePhotoCapture.encodeImage(pickedImage);

    expect(context.resize).not.toHaveBeenCalled();
    expect(original.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases each native object once', async () => {
    const { context, original, resized } = mockDecodedImage(4032, 3024);

    await devicePhotoCapture.encodeImage(pickedImage);

    expect([context, original, resized].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  test('deletes the picked file, which can contain location data', async () => {
    const { pickedFile } = mockDecodedImage(800, 600);

    await devicePhotoCapture.encodeImage(pickedImage);

    expect(File).toHaveBeenCalledWith(PICKED_URI);
    expect(pickedFile.delete).toHaveBeenCalled();
  });

  test('resolves to null when decoding fails', async () => {
    const { context } = mockDecodedImage(800, 600);
    context.renderAsync.mockReset().mockRejectedValue(new Error('Could not load the image'));

    expect(await devicePhotoCapture.encodeImage(pickedImage)).toBeNull();
  });

  test('rejects when writing fails', async () => {
    const { original } = mockDecodedImage(800, 600);
    original.saveAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(devicePhotoCapture.encodeImage(pickedImage)).rejects.toThrow('No space left');
  });
});
