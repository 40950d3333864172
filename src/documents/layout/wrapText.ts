import { FILL_IN_MARKER } from '../content';
import type { TextStyle } from './shapes';

/**
 * Upper bounds of glyph widths in Helvetica, Arial and Roboto, in em. The first match wins.
 * Text cannot be measured instead: Android prints with scripts disabled.
 */
const WIDTH_CLASSES: [RegExp, number][] = [
  [/[ ijlI.,:;'|!\u00B7]/, 0.3],
  [/[ftr()[\]-]/, 0.36],
  [/[mwMW@%]/, 1],
  [/[A-Z&#+<=>~]/, 0.75],
  [/[!-~]/, 0.57],
  // Combining accents, the zero-width joiner and variation selectors attach to the previous character.
  [/[\u0300-\u036F]|\u200D|[\uFE00-\uFE0F]/, 0],
  [/[\u00A0-\u1FFF\u2018-\u201F]/, 1.05],
];
const DEFAULT_WIDTH = 1.45;
const BOLD_WIDTH_RATIO = 1.12;

const WORD_PATTERN = new RegExp(` *(?:${FILL_IN_MARKER.replace(/[[\]]/g, '\\$&')}|[^ ])+`, 'g');

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    width = WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
    widthsByCharacter.set(character, width);
  }
  return width;
}

function getTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
}

/** `maxWidth` is in em. A word that is wider than a line is split between code points. */
function wrapParagraph(paragraph: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendText(text: string, width: number): void {
    if (lineWidth + width <= maxWidth) {
      line += text;
      lineWidth += width;
      return;
    }
    if (line.trim() !== '') lines.push(line);
    line = text.trimStart();
    lineWidth = getTextWidth(line);
  }

  for (const word of paragraph.match(WORD_PATTERN) ?? []) {
    const width = getTextWidth(word);
    if (width <= maxWidth) appendText(word, width);
    else for (const character of word) appendText(character, getCharacterWidth(character));
  }
  return [...lines, line];
}

/** Returns the lines of `text` that fit `maxWidth` points. Line breaks are kept, and blank lines merge into one. */
export function wrapText(text: string, maxWidth: number, { fontSize, isBold }: TextStyle): string[] {
  const printableText = text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  if (printableText === '') return [];
  const maxEmWidth = maxWidth / fontSize / (isBold ? BOLD_WIDTH_RATIO : 1);
  return printableText.split('\n').flatMap((paragraph) => wrapParagraph(paragraph.trimEnd(), maxEmWidth));
}
