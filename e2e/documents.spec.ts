import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { SAMPLE_IDS } from '../dev/sampleIds';
import { PAPER_DIMENSIONS, PAPER_SIZES, type PaperSize } from '../src/documents/paperSize';
import { openPreview, tap, test } from './support/preview';

const FOOTER = 'Self-prepared. Not legal advice. Has not been filed with any agency as of the date prepared.';
const POINTS_PER_INCH = 72;

/** Shares the document on screen and prints its HTML as Android does: with scripts off and no margins. */
async function printDocument(page: Page, paperSize: PaperSize) {
  await tap(page, 'Share PDF');
  await page.getByText(/^PDF created/).waitFor();
  const html = await page.evaluate(() => window.fakeServices.printing.printJobs[0]!.html);

  const context = await page.context().browser()!.newContext({ javaScriptEnabled: false });
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const path = test.info().outputPath('document.pdf');
  await printPage.pdf({
    path,
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
  await context.close();
  return path;
}

function readPages(pdfPath: string) {
  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

function countJpegImages(pdfPath: string) {
  return execFileSync('pdfimages', ['-list', pdfPath], { encoding: 'utf8' }).match(/ jpeg /g)?.length;
}

for (const paperSize of PAPER_SIZES) {
  test(`the evidence PDF on ${paperSize} has its events in order, 3 images and a footer on every page`, async ({
    page,
  }) => {
    const parameters = `scope=inspection&scenario=sample&entitlement=pro${paperSize === 'a4' ? '&printing=a4' : ''}`;
    await openPreview(page, `/export/evidence?citationId=${SAMPLE_IDS.fallCitation}&${parameters}`);
    const pageCount = parseInt(await page.getByText(/^\d pages ·/).innerText(), 10);

    const pdfPath = await printDocument(page, paperSize);

    const pages = readPages(pdfPath);
    expect(pages).toHaveLength(pageCount);
    pages.forEach((text, index) => expect(text).toContain(`${FOOTER} Page ${index + 1} of ${pageCount}`));
    expect(pages.join('')).toMatch(
      /Citation issued.*Citation received.*Objection recorded.*Correction completed.*Re-inspection passed.*Abatement due.*Informal conference.*Contest deadline/,
    );
    expect(countJpegImages(pdfPath)).toBe(3);
  });
}

test('the notice of contest prints on one page with its markers as text', async ({ page }) => {
  await openPreview(
    page,
    `/export/letter?citationId=${SAMPLE_IDS.fallCitation}&scenario=sample&entitlement=pro`,
  );

  const pages = readPages(await printDocument(page, 'us-letter'));

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('The employer contests the Citation and Notification of Penalty');
  expect(pages[0]?.match(/\[fill in\]/g)).toHaveLength(6);
});
