import type { TFunction } from 'i18next';

import { spacing } from '../theme/tokens';
import { type DocumentContent, type EmbeddedImages, FILL_IN_MARKER } from './content';
import { layOutPages } from './layout/layOutPages';
import { COLORS, type Shape, type TextShape } from './layout/shapes';
import { PAPER_DIMENSIONS, type PaperSize } from './paperSize';

export interface RenderedDocument {
  html: string;
  pageCount: number;
}

/** In points. An SVG as tall as the paper overflows it by rounding, which adds blank pages on A4. */
const PAGE_HEIGHT_SLACK = 18;
/** The distance from the middle of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.35;

const STYLE_SHEET = `
@page{margin:0}
html,body{margin:0}
svg{display:block;width:100%;height:auto;break-inside:avoid;font-family:Helvetica,Arial,sans-serif}
svg+svg{break-before:page;page-break-before:always}
text{white-space:pre;text-rendering:geometricPrecision}
tspan{font-weight:bold;fill:${COLORS.marker}}
@media screen{
body{padding:${spacing.xs}px ${spacing.lg}px}
svg{margin-bottom:${spacing.md}px;background:${COLORS.paper};box-shadow:0 1px 6px ${COLORS.text}33}
}`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatLength(points: number): string {
  return String(Math.round(points * 100) / 100);
}

function renderText({ x, y, text, style, isRightAligned }: TextShape): string {
  const baseline = y + style.lineHeight / 2 + style.fontSize * BASELINE_OFFSET;
  const position = `x="${formatLength(x)}" y="${formatLength(baseline)}"${isRightAligned ? ' text-anchor="end"' : ''}`;
  const font = `font-size="${style.fontSize}" fill="${style.color}"${style.isBold ? ' font-weight="bold"' : ''}`;
  const markup = escapeHtml(text).replaceAll(FILL_IN_MARKER, '<tspan>$&</tspan>');
  return `<text xml:space="preserve" ${position} ${font}>${markup}</text>`;
}

function renderShape(shape: Shape): string {
  if (shape.type === 'text') return renderText(shape);
  const position = `x="${formatLength(shape.x)}" y="${formatLength(shape.y)}"`;
  const size = `width="${formatLength(shape.width)}" height="${formatLength(shape.height)}"`;
  return shape.type === 'image'
    ? `<image ${position} ${size} preserveAspectRatio="xMinYMin meet" href="${shape.dataUri}"/>`
    : `<rect ${position} ${size} fill="${shape.color}"/>`;
}

/** Returns self-contained HTML with one SVG per page. The preview and the PDF are both made from it. */
export function renderDocument(
  content: DocumentContent,
  images: EmbeddedImages,
  paperSize: PaperSize,
  t: TFunction,
): RenderedDocument {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const pages = layOutPages(content, images, paperSize, t).map(
    (shapes) =>
      `<svg viewBox="0 0 ${width} ${height - PAGE_HEIGHT_SLACK}">\n${shapes.map(renderShape).join('\n')}\n</svg>`,
  );
  const html = [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width">',
    `<title>${escapeHtml(content.title)}</title><style>${STYLE_SHEET}</style></head><body>`,
    ...pages,
    '</body></html>',
  ].join('');
  return { html, pageCount: pages.length };
}
