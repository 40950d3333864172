import { lightPalette } from '../../theme/tokens';

export interface TextStyle {
  /** In points, as is every length in the layout. */
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
  color: string;
}

export const COLORS = {
  text: lightPalette.text,
  secondary: lightPalette.tones.neutral.foreground,
  rule: lightPalette.inputBorder,
  shade: lightPalette.background,
  accent: lightPalette.primary,
  marker: lightPalette.tones.danger.foreground,
  paper: lightPalette.surface,
};

export const TEXT_STYLES = {
  title: { fontSize: 20, lineHeight: 25, isBold: true, color: COLORS.text },
  heading: { fontSize: 12.5, lineHeight: 17, isBold: true, color: COLORS.text },
  strong: { fontSize: 11, lineHeight: 15, isBold: true, color: COLORS.text },
  body: { fontSize: 11, lineHeight: 15, isBold: false, color: COLORS.text },
  compactStrong: { fontSize: 10, lineHeight: 13, isBold: true, color: COLORS.text },
  compact: { fontSize: 10, lineHeight: 13, isBold: false, color: COLORS.text },
  secondary: { fontSize: 10, lineHeight: 15, isBold: false, color: COLORS.secondary },
  label: { fontSize: 8.5, lineHeight: 12, isBold: true, color: COLORS.secondary },
  small: { fontSize: 8.5, lineHeight: 12, isBold: false, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

/** A horizontal extent on the page. */
export interface Column {
  x: number;
  width: number;
}

interface Box extends Column {
  y: number;
  height: number;
}

export interface TextShape {
  type: 'text';
  /** The left edge, or the right edge when `isRightAligned`. */
  x: number;
  /** The top of the line. */
  y: number;
  text: string;
  style: TextStyle;
  isRightAligned: boolean;
}

export type Shape =
  TextShape | ({ type: 'rectangle'; color: string } & Box) | ({ type: 'image'; dataUri: string } & Box);

/** A horizontal strip that is never split across pages. Its shapes' `y` is relative to its top. */
export interface Row {
  height: number;
  shapes: Shape[];
  /** Omitted at the top of a page. */
  marginTop?: number;
  isKeptWithNext?: boolean;
  isKeptWithPrevious?: boolean;
  isPageStart?: boolean;
  /** A vertical rule along this row. It is continuous across consecutive rows that share the object. */
  sideRule?: Column;
  /** Drawn above this row when it is the first of a page, such as the header of its table. */
  continuationHeader?: Row;
}

export function createRectangle(column: Column, y: number, height: number, color: string): Shape {
  return { type: 'rectangle', x: column.x, width: column.width, y, height, color };
}

export function moveShapes(shapes: readonly Shape[], offsetY: number): Shape[] {
  return shapes.map((shape) => ({ ...shape, y: shape.y + offsetY }));
}

export function insetColumn({ x, width }: Column, left: number, right = 0): Column {
  return { x: x + left, width: width - left - right };
}

export function addMarginTop(rows: readonly Row[], marginTop: number): Row[] {
  return rows.map((row, index) => (index === 0 ? { ...row, marginTop } : row));
}

export function keepWithNext(rows: readonly Row[]): Row[] {
  return rows.map((row) => ({ ...row, isKeptWithNext: true }));
}

/** Returns one row that holds `rows` from top to bottom. */
export function stackRows(rows: readonly Row[]): Row {
  const stack: Row = { height: 0, shapes: [] };
  for (const { marginTop = 0, height, shapes } of rows) {
    stack.shapes.push(...moveShapes(shapes, stack.height + marginTop));
    stack.height += marginTop + height;
  }
  return stack;
}

/** Returns one row that holds `rows` side by side, with `padding` above and below. */
export function overlayRows(rows: readonly Row[], padding = 0): Row {
  return {
    height: Math.max(...rows.map(({ height }) => height)) + 2 * padding,
    shapes: rows.flatMap(({ shapes }) => moveShapes(shapes, padding)),
  };
}
