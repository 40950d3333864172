import type { LetterType } from '../../../documents/letters/letterInput';

export function getLetterDetailsRoute(citationId: string, type: LetterType): string {
  return `/export/details?citationId=${citationId}&type=${type}`;
}
