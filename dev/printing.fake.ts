import type { EmbeddedImage } from '../src/documents/content';
import type { PaperSize } from '../src/documents/paperSize';
import type { Printing } from '../src/services/printing';
import type { FakeFiles } from './files.fake';

export interface FakePrinting extends Printing {
  paperSize: PaperSize;
  /** How `printToPdf` ends. With `hang` it never settles. */
  printBehavior: 'succeed' | 'fail' | 'hang';
  /** The time that each `createEmbeddedImage` call takes. */
  imageDelayMs: number;
  /** The arguments of every `printToPdf` call. */
  printJobs: { html: string; paperSize: PaperSize }[];
}

/** Node has no image decoder, so there a photo is embedded unchanged and taken to be 4:3. */
async function encodeImage(dataUri: string, maxEdge: number): Promise<EmbeddedImage> {
  if (typeof Image === 'undefined') return { dataUri, width: maxEdge, height: (maxEdge * 3) / 4 };
  const image = new Image();
  image.src = dataUri;
  await image.decode();
  const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return { dataUri: canvas.toDataURL('image/jpeg', 0.7), ...size };
}

/** Returns a printer whose "PDF" holds the HTML that it was given. */
export function createFakePrinting(files: FakeFiles): FakePrinting {
  const printing: FakePrinting = {
    paperSize: 'us-letter',
    printBehavior: 'succeed',
    imageDelayMs: 0,
    printJobs: [],
    getPaperSize: () => printing.paperSize,
    async createEmbeddedImage(uri, maxEdge) {
      if (printing.imageDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, printing.imageDelayMs));
      if (!uri.startsWith('data:image/')) throw new Error(`uri ${uri} is not an image`);
      return encodeImage(uri, maxEdge);
    },
    async printToPdf(html, paperSize) {
      printing.printJobs.push({ html, paperSize });
      if (printing.printBehavior === 'fail') throw new Error('printBehavior is fail');
      if (printing.printBehavior === 'hang') return new Promise(() => undefined);
      const fileName = `print-${printing.printJobs.length}.pdf`;
      await files.writeText('exports', fileName, html);
      return files.getUri('exports', fileName);
    },
  };
  return printing;
}
