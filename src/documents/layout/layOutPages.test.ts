import { readSampleImages } from '../../../dev/documentPhotos';
import {
  buildSampleDocuments,
  buildSampleEvidence,
  buildSampleInspection,
  buildSampleLetter,
} from '../../../dev/sampleDocuments';
import { buildCitationRecord } from '../../../dev/builders';
import { t } from '../../i18n';
import type { DocumentContent } from '../content';
import { PAPER_DIMENSIONS, PAPER_SIZES, type PaperSize } from '../paperSize';
import { layOutPages } from './layOutPages';
import type { Shape } from './shapes';

const FOOTER = 'Self-prepared. Not legal advice. Has not been filed with any agency as of the date prepared.';
const FOOTER_SHAPE_COUNT = 3;

const images = readSampleImages();
const samples = Object.entries(buildSampleDocuments()).flatMap(([name, content]) =>
  PAPER_SIZES.map((paperSize) => ({ name, content, paperSize })),
);

function listTexts(shapes: Shape[]) {
  return shapes.flatMap((shape) => (shape.type === 'text' ? shape.text : []));
}

function layOutTexts(content: DocumentContent, paperSize: PaperSize = 'us-letter') {
  return layOutPages(content, images, paperSize, t).map(listTexts);
}

/** Returns the sample inspection with a first item of `lineCount` lines, which moves every later page break. */
function buildShiftedInspection(lineCount: number) {
  const inspection = buildSampleInspection();
  const text = 'Line\n'.repeat(lineCount);
  const item = buildCitationRecord({ description: text, objection: text });
  return { ...inspection, items: [item, ...inspection.items] };
}

const LINE_COUNTS = Array.from({ length: 50 }, (_, index) => index + 1);

test.each(samples)('ends every page of $name on $paperSize with the footer', ({ content, paperSize }) => {
  const pages = layOutTexts(content, paperSize);

  expect(pages.map((texts) => texts.slice(-2))).toEqual(
    pages.map((_, index) => [FOOTER, `Page ${index + 1} of ${pages.length}`]),
  );
});

test.each(samples)('keeps the content of $name on $paperSize above the footer', ({ content, paperSize }) => {
  const bottoms = layOutPages(content, images, paperSize, t)
    .flatMap((shapes) => shapes.slice(0, -FOOTER_SHAPE_COUNT))
    .map((shape) => shape.y + (shape.type === 'text' ? shape.style.lineHeight : shape.height));

  expect(Math.max(...bottoms)).toBeLessThanOrEqual(PAPER_DIMENSIONS[paperSize].height - 71);
});

test('continues a summary that is taller than a page', () => {
  const items = Array.from({ length: 8 }, (_, index) =>
    buildCitationRecord({ inspector: `${index}`.padEnd(80, 'W') }),
  );

  const pages = layOutTexts(buildSampleEvidence({ ...buildSampleInspection(), items }));

  expect(pages[0]).toContain('Employer');
  expect(pages[1]).toContain('Date issued');
});

test('never ends a page with a heading', () => {
  const lastShapes = LINE_COUNTS.flatMap((lineCount) =>
    layOutPages(buildSampleEvidence(buildShiftedInspection(lineCount)), images, 'us-letter', t).map(
      (shapes) => shapes.filter((shape) => shape.type === 'text').at(-3),
    ),
  );

  expect(lastShapes.filter((shape) => shape?.style.isBold)).toEqual([]);
});

test('never puts the signature on a page without the last paragraph', () => {
  const lastPages = LINE_COUNTS.map((lineCount) =>
    layOutTexts(buildSampleLetter('contest', buildShiftedInspection(lineCount), { includesObjections: true }))
      .at(-1)
      ?.join(' '),
  );

  expect(lastPages.filter((text) => !text?.includes('Nothing in this notice is an admission'))).toEqual([]);
});

test('repeats the header of a table that continues on the next page', () => {
  const items = Array.from({ length: 30 }, (_, index) => buildCitationRecord({ itemNo: String(index + 1) }));

  const pages = layOutTexts(buildSampleEvidence({ ...buildSampleInspection(), items }));

  expect(pages[1]).toContain('Proposed penalty');
});

test('names the entry that continues on the next page', () => {
  expect(layOutTexts(buildSampleEvidence(buildShiftedInspection(40)))[1]).toContain(
    'Citation issued (continued)',
  );
});

test('starts the photos of a certification on a new page', () => {
  const pages = layOutTexts(buildSampleLetter('certification', buildSampleInspection()));

  expect(pages.at(-1)).toContain('Photo 1');
  expect(pages.at(-1)).not.toContain('Sincerely,');
});
