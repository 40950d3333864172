import type { Column, Row, TextStyle } from './shapes';
import { wrapText } from './wrapText';

/** Returns one row per line of `text`. The first two and the last two lines each stay on one page. */
export function layOutText(text: string, column: Column, style: TextStyle, isRightAligned = false): Row[] {
  const lines = wrapText(text, column.width, style);
  const x = isRightAligned ? column.x + column.width : column.x;
  return lines.map((line, index) => ({
    height: line === '' ? style.lineHeight / 2 : style.lineHeight,
    shapes: line === '' ? [] : [{ type: 'text', x, y: 0, text: line, style, isRightAligned }],
    isKeptWithNext: index === lines.length - 2 || (index === 0 && lines.length > 1),
  }));
}
