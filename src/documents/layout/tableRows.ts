import type { Field, TableBlock, TableCell } from '../content';
import {
  COLORS,
  type Column,
  createRectangle,
  insetColumn,
  overlayRows,
  type Row,
  stackRows,
  TEXT_STYLES,
  type TextStyle,
} from './shapes';
import { layOutText } from './textRows';

const CELL_PADDING = 5;
const CELL_GAP = 8;
const SUMMARY_COLUMN_COUNT = 3;
const SUMMARY_PADDING = 12;
/** PDF viewers draw a hairline between rectangles that only touch. */
const SHADE_OVERLAP = 1;
const FIELD_LABEL_WIDTH = 112;

function addBottomRule(row: Row, column: Column, thickness: number, color: string): Row {
  return { ...row, shapes: [...row.shapes, createRectangle(column, row.height, thickness, color)] };
}

function layOutCells(table: TableBlock, cells: TableCell[], column: Column, style: TextStyle): Row {
  let { x } = column;
  const cellRows = table.columns.map(({ widthRatio, isRightAligned }, index) => {
    const width = column.width * widthRatio;
    const cellColumn = { x, width: isRightAligned ? width : width - CELL_GAP };
    x += width;
    return stackRows([
      ...layOutText(cells[index]?.text ?? '', cellColumn, style, isRightAligned),
      ...layOutText(cells[index]?.detail ?? '', cellColumn, TEXT_STYLES.small, isRightAligned),
    ]);
  });
  return overlayRows(cellRows, CELL_PADDING);
}

export function layOutTable(table: TableBlock, column: Column): Row[] {
  const headings = table.columns.map(({ heading }) => ({ text: heading }));
  const header = addBottomRule(
    layOutCells(table, headings, column, TEXT_STYLES.label),
    column,
    0.75,
    COLORS.text,
  );
  const bodyRows = table.rows.map((cells, index) => ({
    ...addBottomRule(layOutCells(table, cells, column, TEXT_STYLES.compact), column, 0.25, COLORS.rule),
    continuationHeader: header,
    isKeptWithNext: index === table.rows.length - 1 && table.totals.length > 0,
  }));
  const totalRows = table.totals.map(({ label, value }) => ({
    ...overlayRows([
      ...layOutText(label, column, TEXT_STYLES.compactStrong),
      ...layOutText(value, column, TEXT_STYLES.compactStrong, true),
    ]),
    marginTop: CELL_PADDING,
  }));
  return [{ ...header, isKeptWithNext: true }, ...bodyRows, ...totalRows];
}

/** Returns a shaded grid with each label above its value. */
export function layOutSummary(fields: readonly Field[], column: Column): Row[] {
  const grid = insetColumn(column, SUMMARY_PADDING);
  const cellWidth = grid.width / SUMMARY_COLUMN_COUNT;
  const cells = fields.map(({ label, value }, index) => {
    const x = grid.x + (index % SUMMARY_COLUMN_COUNT) * cellWidth;
    const cellColumn = { x, width: cellWidth - CELL_GAP };
    return stackRows([
      ...layOutText(label, cellColumn, TEXT_STYLES.label),
      ...layOutText(value, cellColumn, TEXT_STYLES.compact),
    ]);
  });
  const gridRows: Row[] = [];
  for (let index = 0; index < cells.length; index += SUMMARY_COLUMN_COUNT) {
    gridRows.push(overlayRows(cells.slice(index, index + SUMMARY_COLUMN_COUNT), CELL_PADDING));
  }
  const paddingRow: Row = { height: CELL_PADDING, shapes: [] };
  return [paddingRow, ...gridRows, paddingRow].map(({ height, shapes }) => ({
    height,
    shapes: [createRectangle(column, 0, height + SHADE_OVERLAP, COLORS.shade), ...shapes],
  }));
}

/** Returns each label beside its value. A value may be long and continue on the next page. */
export function layOutFields(fields: readonly Field[], column: Column): Row[] {
  return fields.flatMap(({ label, value }) => {
    const labelRow = stackRows(
      layOutText(label, { ...column, width: FIELD_LABEL_WIDTH }, TEXT_STYLES.secondary),
    );
    const valueRows = layOutText(value, insetColumn(column, FIELD_LABEL_WIDTH), TEXT_STYLES.body);
    return valueRows.map((row, index) => (index === 0 ? { ...row, ...overlayRows([labelRow, row]) } : row));
  });
}
