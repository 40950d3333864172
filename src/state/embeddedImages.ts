import type { EmbeddedImage } from '../documents/content';
import type { Files } from '../services/files';
import type { Printing } from '../services/printing';
import { applyExportTimeout } from './exportTimeout';

export interface EmbeddedImageCache {
  /** Returns a copy sized for a document with `photoCount` photos, or null when the file is missing or unreadable. */
  loadImage(fileName: string, photoCount: number): Promise<EmbeddedImage | null>;
  clear(): void;
}

/** The total length of a document's `data:` URIs. Above it, a web view risks being ended for its memory use. */
export const MAX_EMBEDDED_LENGTH = 20_000_000;

/** The longer edge of a copy in pixels, tried in this order until the copy fits its share of the total. */
const MAX_EDGES = [1200, 900, 640, 480, 320];

export function createEmbeddedImageCache(files: Files, printing: Printing): EmbeddedImageCache {
  // A failure is cached too, so that the PDF has exactly the photos that the preview showed.
  const copies = new Map<string, { image: EmbeddedImage | null; maxEdge: number }>();

  return {
    async loadImage(fileName, photoCount) {
      const maxLength = MAX_EMBEDDED_LENGTH / photoCount;
      const uri = files.getUri('photos', fileName);
      for (const maxEdge of MAX_EDGES) {
        const copy = copies.get(fileName);
        const isTooLong = copy?.image && copy.image.dataUri.length > maxLength;
        if (copy === undefined || (isTooLong && maxEdge < copy.maxEdge)) {
          const image = await applyExportTimeout(
            printing.createEmbeddedImage(uri, maxEdge).catch(() => null),
          );
          copies.set(fileName, { image, maxEdge });
        }
      }
      return copies.get(fileName)?.image ?? null;
    },
    clear: () => copies.clear(),
  };
}
