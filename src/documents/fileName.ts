import type { IsoDate } from '../domain/isoDate';
import { normalizeLine } from '../domain/text';

/** At up to 4 bytes a code point, the whole name stays below the 255 bytes that file systems allow. */
const MAX_SITE_NAME_LENGTH = 48;

/** Returns "Notice of Contest - Harbor St reroof - 2025-07-09.pdf", without characters that a path or URI reserves. */
export function formatPdfFileName(title: string, siteName: string, today: IsoDate): string {
  const safeName = normalizeLine(siteName.replace(/[^\p{L}\p{N}\u0300-\u036F.,'’&()-]/gu, ' '));
  const shortName = [...safeName].slice(0, MAX_SITE_NAME_LENGTH).join('').trim();
  return `${[title, shortName, today].filter((part) => part !== '').join(' - ')}.pdf`;
}
