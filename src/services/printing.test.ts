import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { devicePrinting } from './printing';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({
    uri: 'file:///cache/copy.jpg',
    base64: 'AAAA',
    width: 900,
    height: 1200,
  }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['US', 'us-letter'],
  ['PR', 'us-letter'],
  ['CA', 'us-letter'],
  [null, 'us-letter'],
  ['DE', 'a4'],
])('gives the region %s the paper size %s', (regionCode, expected) => {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);

  expect(devicePrinting.getPaperSize()).toBe(expected);
});

test.each([
  ['us-letter', 612, 792],
  ['a4', 595, 842],
] as const)(
  'prints %s at %d by %d points with no margins and no text zoom',
  async (paperSize, width, height) => {
    const uri = await devicePrinting.printToPdf('<html>', paperSize);

    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<html>', width, height, textZoom: 100 });
    expect(uri).toBe('file:///cache/Print/1.pdf');
  },
);

test('embeds a photo as a base64 JPEG resized along its longer edge', async () => {
  const { image, context } = mockImage(1536, 2048);

  const embeddedImage = await devicePrinting.createEmbeddedImage('file:///photos/a.jpg', 1200);

  expect(context.resize).toHaveBeenCalledWith({ height: 1200 });
  expect(image.saveAsync).toHaveBeenCalledWith({ base64: true, compress: 0.7, format: 'jpeg' });
  expect(embeddedImage).toEqual({ dataUri: 'data:image/jpeg;base64,AAAA', width: 900, height: 1200 });
});

test('does not enlarge a small photo', async () => {
  const { context } = mockImage(800, 600);

  await devicePrinting.createEmbeddedImage('file:///photos/a.jpg', 1200);

  expect(context.resize).not.toHaveBeenCalled();
});

test('deletes the temporary file of the copy', async () => {
  mockImage(800, 600);

  await devicePrinting.createEmbeddedImage('file:///photos/a.jpg', 1200);

  expect(File).toHaveBeenCalledWith('file:///cache/copy.jpg');
  expect(jest.mocked(File).mock.results[0]?.value.delete).toHaveBeenCalled();
});

test('releases the native objects when saving fails', async () => {
  const { image, context } = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(devicePrinting.createEmbeddedImage('file:///photos/a.jpg', 1200)).rejects.toThrow();

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
