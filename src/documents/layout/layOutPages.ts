import type { TFunction } from 'i18next';

import type { DocumentContent, EmbeddedImages } from '../content';
import { PAPER_DIMENSIONS, type PaperSize } from '../paperSize';
import { layOutBlocks } from './blockRows';
import { paginateRows, positionRows } from './paginate';
import {
  COLORS,
  type Column,
  createRectangle,
  moveShapes,
  overlayRows,
  type Shape,
  TEXT_STYLES,
} from './shapes';
import { layOutText } from './textRows';
import { wrapText } from './wrapText';

const MARGIN = 54;
const HEADER_TOP = 28;
const HEADER_SUBJECT_WIDTH_RATIO = 0.65;
/** The distances from the bottom edge of the paper. */
const CONTENT_BOTTOM = 72;
const FOOTER_BOTTOM = 60;
const FOOTER_STYLE = { ...TEXT_STYLES.small, fontSize: 8 };

function layOutMarginLine(leftText: string, rightText: string, column: Column, y: number): Shape[] {
  const { shapes } = overlayRows([
    ...layOutText(leftText, column, FOOTER_STYLE),
    ...layOutText(rightText, column, FOOTER_STYLE, true),
  ]);
  return moveShapes(shapes, y);
}

function layOutHeader({ title, subject }: DocumentContent, column: Column): Shape[] {
  const [firstLine = '', ...otherLines] = wrapText(
    subject,
    column.width * HEADER_SUBJECT_WIDTH_RATIO,
    FOOTER_STYLE,
  );
  return layOutMarginLine(title, otherLines.length === 0 ? firstLine : `${firstLine}…`, column, HEADER_TOP);
}

/** Returns the shapes of each page of `content`, with the running header and the footer. */
export function layOutPages(
  content: DocumentContent,
  images: EmbeddedImages,
  paperSize: PaperSize,
  t: TFunction,
): Shape[][] {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const column = { x: MARGIN, width: width - 2 * MARGIN };
  const rows = layOutBlocks(content.blocks, column, {
    images,
    missingPhotoText: t('documents.photo.missing'),
  });
  const pages = paginateRows(rows, height - MARGIN - CONTENT_BOTTOM);
  const header = layOutHeader(content, column);
  const footerText = t('documents.footer');
  const footerTop = height - FOOTER_BOTTOM;
  return pages.map((pageRows, index) => {
    const pageText = t('documents.pageNumber', { pageNumber: index + 1, pageCount: pages.length });
    return [
      ...(index === 0 ? [] : header),
      ...positionRows(pageRows, MARGIN),
      createRectangle(column, footerTop, 0.25, COLORS.rule),
      ...layOutMarginLine(footerText, pageText, column, footerTop + 6),
    ];
  });
}
