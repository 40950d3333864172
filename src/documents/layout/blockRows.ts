import type { Block, TimelineEntryBlock } from '../content';
import { layOutPhotos, type PhotoSource } from './photoRows';
import {
  addMarginTop,
  COLORS,
  type Column,
  createRectangle,
  insetColumn,
  keepWithNext,
  overlayRows,
  type Row,
  stackRows,
  TEXT_STYLES,
} from './shapes';
import { layOutFields, layOutSummary, layOutTable } from './tableRows';
import { layOutText } from './textRows';

const DATE_COLUMN_WIDTH = 82;
const ENTRY_INDENT = DATE_COLUMN_WIDTH + 12;
const SIGNATURE_WIDTH = 240;
const SIGNATURE_GAP = 30;
const SIGNING_DATE_WIDTH = 130;

/** The space above a block, unless the block is the first of a page. */
const MARGINS_TOP: Record<Block['type'], number> = {
  title: 0,
  itemHeader: 11,
  heading: 18,
  subheading: 12,
  label: 7,
  paragraph: 10,
  detail: 1,
  reference: 1,
  summary: 14,
  fields: 6,
  photos: 7,
  signature: 12,
  pageBreak: 0,
  table: 4,
  timelineEntry: 13,
};

function layOutRule(column: Column, thickness: number, marginTop: number): Row {
  return { height: thickness, marginTop, shapes: [createRectangle(column, 0, thickness, COLORS.text)] };
}

function layOutItemHeader(text: string, subtitle: string, column: Column): Row[] {
  return keepWithNext([
    ...layOutText(text, column, TEXT_STYLES.strong),
    ...layOutText(subtitle, column, TEXT_STYLES.secondary),
  ]);
}

function layOutBlank(label: string, column: Column): Row {
  return stackRows([
    layOutRule(column, 0.5, 30),
    ...addMarginTop(layOutText(label, column, TEXT_STYLES.small), 1),
  ]);
}

function layOutSignature(block: Extract<Block, { type: 'signature' }>, column: Column): Row {
  const dateColumn = { x: column.x + SIGNATURE_WIDTH + SIGNATURE_GAP, width: SIGNING_DATE_WIDTH };
  return stackRows([
    ...layOutText(block.closing, column, TEXT_STYLES.body),
    overlayRows([
      layOutBlank(block.signatureLabel, { ...column, width: SIGNATURE_WIDTH }),
      layOutBlank(block.dateLabel, dateColumn),
    ]),
    ...addMarginTop(layOutText(block.signer, column, TEXT_STYLES.body), 3),
  ]);
}

/** Returns the entry's date on the left of a vertical rule and its contents on the right. */
function layOutTimelineEntry(entry: TimelineEntryBlock, column: Column, source: PhotoSource): Row[] {
  const dateColumn = { x: column.x, width: DATE_COLUMN_WIDTH };
  const ruleColumn = { x: column.x + DATE_COLUMN_WIDTH, width: 1.25 };
  const bodyColumn = insetColumn(column, ENTRY_INDENT);
  const dateRow = stackRows([
    ...layOutText(entry.date, dateColumn, { ...TEXT_STYLES.compactStrong, lineHeight: 15 }),
    ...layOutText(entry.dateDetail, dateColumn, TEXT_STYLES.small),
  ]);
  const titleRow = stackRows(layOutText(entry.title, bodyColumn, TEXT_STYLES.strong));
  const continuationHeader = overlayRows([
    ...layOutText(entry.date, dateColumn, TEXT_STYLES.secondary),
    stackRows([
      ...layOutText(entry.continuedTitle, bodyColumn, TEXT_STYLES.secondary),
      { height: 4, shapes: [] },
    ]),
  ]);
  const bodyRows = layOutBlocks(entry.blocks, bodyColumn, source);
  // The date is taller than the title, so the first row also holds the first line of the body.
  const leadingRows = stackRows([titleRow, ...bodyRows.slice(0, 1)]);
  // A title with nothing under it would read as a stranded heading at the end of a page.
  const firstRow = { ...overlayRows([dateRow, leadingRows]), isKeptWithNext: bodyRows.length !== 1 };
  const rows: Row[] = [firstRow, ...bodyRows.slice(1).map((row) => ({ ...row, continuationHeader }))];
  return rows.map((row) => ({ ...row, sideRule: ruleColumn }));
}

function layOutBlock(block: Block, column: Column, source: PhotoSource): Row[] {
  switch (block.type) {
    case 'title':
      return keepWithNext([
        ...layOutText(block.text, column, TEXT_STYLES.title),
        ...layOutText(block.subtitle, column, TEXT_STYLES.secondary),
        layOutRule(column, 1.25, 7),
      ]);
    case 'itemHeader':
      return layOutItemHeader(block.text, block.subtitle, column);
    case 'heading':
      return keepWithNext(layOutText(block.text, column, TEXT_STYLES.heading));
    case 'subheading':
      return keepWithNext(layOutText(block.text, column, TEXT_STYLES.strong));
    case 'label':
      return keepWithNext(layOutText(block.text, column, TEXT_STYLES.label));
    case 'paragraph':
    case 'detail':
      return layOutText(block.text, column, TEXT_STYLES.body);
    case 'reference':
      return layOutText(block.text, column, TEXT_STYLES.small);
    case 'summary':
      return layOutSummary(block.fields, column);
    case 'fields':
      return layOutFields(block.fields, column);
    case 'photos':
      return layOutPhotos(block.photos, column, source);
    case 'signature':
      return [{ ...layOutSignature(block, column), isKeptWithPrevious: true }];
    case 'pageBreak':
      return [{ height: 0, shapes: [], isPageStart: true, isKeptWithNext: true }];
    case 'table':
      return layOutTable(block, column);
    case 'timelineEntry':
      return layOutTimelineEntry(block, column, source);
  }
}

export function layOutBlocks(blocks: readonly Block[], column: Column, source: PhotoSource): Row[] {
  return blocks.flatMap((block) => addMarginTop(layOutBlock(block, column, source), MARGINS_TOP[block.type]));
}
