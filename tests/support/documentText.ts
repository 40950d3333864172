import type { DocumentContent, EmbeddedImages } from '../../src/documents/content';
import { renderDocument } from '../../src/documents/renderDocument';
import { t } from '../../src/i18n';

/** Returns the printed lines of each page of `html`, in drawing order. */
export function readPageLines(html: string): string[][] {
  return html
    .split('<svg ')
    .slice(1)
    .map((page) =>
      [...page.matchAll(/<text [^>]*>(.*?)<\/text>/g)].map(([, markup = '']) =>
        markup
          .replace(/<\/?tspan>/g, '')
          .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code))),
      ),
    );
}

/** Returns the printed text of `html` with a space between lines. */
export function readHtmlText(html: string): string {
  return readPageLines(html).flat().join(' ');
}

export function readDocumentText(content: DocumentContent, images: EmbeddedImages = new Map()): string {
  return readHtmlText(renderDocument(content, images, 'us-letter', t).html);
}

/** Returns those of `phrases` that `text` contains, ordered by their first occurrence. */
export function sortByOccurrence(text: string, phrases: readonly string[]): string[] {
  return phrases
    .filter((phrase) => text.includes(phrase))
    .sort((left, right) => text.indexOf(left) - text.indexOf(right));
}
