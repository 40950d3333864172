import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import { getResizeTarget } from '../domain/photos';

/**
 * Decodes the image at `uri` upright, with its longer edge at most `maxEdge` pixels. The caller releases the result.
 * The size is read from the decoded image, because a picker's size can predate the EXIF rotation.
 */
export async function renderFittedImage(uri: string, maxEdge: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const resizeTarget = getResizeTarget(original, maxEdge);
    if (resizeTarget === null) return original;
    original.release();
    return await context.resize(resizeTarget).renderAsync();
  } finally {
    context.release();
  }
}
