import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import type { EmbeddedImage } from '../documents/content';
import { getRegionPaperSize, PAPER_DIMENSIONS, type PaperSize } from '../documents/paperSize';
import { renderFittedImage } from './fittedImage';

export interface Printing {
  getPaperSize(): PaperSize;
  /** Returns a JPEG copy of the photo at `uri` whose longer edge is at most `maxEdge` pixels. */
  createEmbeddedImage(uri: string, maxEdge: number): Promise<EmbeddedImage>;
  /** Returns the URI of a temporary PDF. Parallel calls hang, and a call may never settle. */
  printToPdf(html: string, paperSize: PaperSize): Promise<string>;
}

const EMBEDDED_JPEG_QUALITY = 0.7;

/** iOS prints no `file://` images, so the copy is returned as a `data:` URI. */
async function createEmbeddedImage(uri: string, maxEdge: number): Promise<EmbeddedImage> {
  const image = await renderFittedImage(uri, maxEdge);
  try {
    const copy = await image.saveAsync({
      base64: true,
      compress: EMBEDDED_JPEG_QUALITY,
      format: SaveFormat.JPEG,
    });
    new File(copy.uri).delete();
    return { dataUri: `data:image/jpeg;base64,${copy.base64}`, width: copy.width, height: copy.height };
  } finally {
    image.release();
  }
}

export const devicePrinting: Printing = {
  getPaperSize: () => getRegionPaperSize(getLocales()[0].regionCode),
  createEmbeddedImage,
  async printToPdf(html, paperSize) {
    const { uri } = await printToFileAsync({ html, ...PAPER_DIMENSIONS[paperSize], textZoom: 100 });
    return uri;
  },
};
