import { createFakeFiles } from '../../dev/files.fake';
import { createFakePrinting } from '../../dev/printing.fake';
import { createEmbeddedImageCache, MAX_EMBEDDED_LENGTH } from './embeddedImages';

/** Each copy has one character for every five pixels of a square, which is 288,000 at 1200 pixels. */
function createFixture() {
  const files = createFakeFiles();
  const createEmbeddedImage = jest.fn(async (_uri: string, maxEdge: number) => ({
    dataUri: 'x'.repeat(maxEdge ** 2 / 5),
    width: maxEdge,
    height: maxEdge,
  }));
  const cache = createEmbeddedImageCache(files, { ...createFakePrinting(files), createEmbeddedImage });
  return { cache, createEmbeddedImage };
}

test('copies a photo at 1200 pixels for a document with 60 photos', async () => {
  expect(await createFixture().cache.loadImage('a.jpg', 60)).toMatchObject({ width: 1200 });
});

test('shrinks the copy until 300 photos fit the total length', async () => {
  const image = await createFixture().cache.loadImage('a.jpg', 300);

  expect(image?.dataUri.length).toBeLessThanOrEqual(MAX_EMBEDDED_LENGTH / 300);
});

test('copies a photo once for repeated previews', async () => {
  const { cache, createEmbeddedImage } = createFixture();

  await cache.loadImage('a.jpg', 3);
  await cache.loadImage('a.jpg', 5);

  expect(createEmbeddedImage).toHaveBeenCalledTimes(1);
});

test('shrinks a cached copy for a document with more photos', async () => {
  const { cache } = createFixture();
  await cache.loadImage('a.jpg', 3);

  expect(await cache.loadImage('a.jpg', 100)).toMatchObject({ width: 900 });
});
