import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readSampleImages } from '../dev/documentPhotos';
import { buildSampleDocuments } from '../dev/sampleDocuments';
import { PAPER_SIZES } from '../src/documents/paperSize';
import { renderDocument } from '../src/documents/renderDocument';
import { t } from '../src/i18n';

const [outputDirectory] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run documents:sample -- OUTPUT_DIRECTORY');
  process.exit(2);
}

mkdirSync(outputDirectory, { recursive: true });
const images = readSampleImages();
for (const [name, content] of Object.entries(buildSampleDocuments())) {
  for (const paperSize of PAPER_SIZES) {
    const { html, pageCount } = renderDocument(content, images, paperSize, t);
    const outputPath = path.join(outputDirectory, `${name}-${paperSize}.html`);
    writeFileSync(outputPath, html);
    console.log(`${outputPath} (pageCount ${pageCount})`);
  }
}
