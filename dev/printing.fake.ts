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

/** Node has no image decoder, so there every photo is 4:3. */
async function readImageSize(dataUri: string): Promise<{ width: number; height: number }> {
  if (typeof Image === 'undefined') return { width: 1200, height: 900 };
  const image = new Image();
  image.src = dataUri;
  await image.decode();
  return { width: image.naturalWidth, height: image.naturalHeight };
}

/** Returns a printer that embeds photos unchanged and whose "PDF" holds the HTML that it was given. */
export function createFakePrinting(files: FakeFiles): FakePrinting {
  const printing: FakePrinting = {
    paperSize: 'us-letter',
    printBehavior: 'succeed',
    imageDelayMs: 0,
    printJobs: [],
    getPaperSize: () => printing.paperSize,
    async createEmbeddedImage(uri) {
      if (printing.imageDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, printing.imageDelayMs));
      if (!uri.startsWith('data:image/')) throw new Error(`uri ${uri} is not an image`);
      return { dataUri: uri, ...(await readImageSize(uri)) };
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
