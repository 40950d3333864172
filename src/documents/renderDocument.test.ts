import { readSampleImages } from '../../dev/documentPhotos';
import { buildSampleEvidence, buildStressInspection } from '../../dev/sampleDocuments';
import { readHtmlText } from '../../tests/support/documentText';
import { t } from '../i18n';
import { renderDocument } from './renderDocument';

const content = buildSampleEvidence(buildStressInspection());
const { html, pageCount } = renderDocument(content, readSampleImages(), 'a4', t);

test('emits one SVG per page, 18 points shorter than the paper', () => {
  expect(html.match(/<svg viewBox="0 0 595 824">/g)).toHaveLength(pageCount);
});

test('prints markup in the records as text', () => {
  expect(html).not.toContain('<script');
  expect(readHtmlText(html)).toContain('<script>&" and </svg>.');
});

test('embeds each readable photo once', () => {
  expect(html.match(/<image [^>]*href="data:image\/jpeg;base64,/g)).toHaveLength(60);
});

test('prints a notice with the number and caption of a missing photo', () => {
  expect(readHtmlText(html)).toContain(
    'This photo could not be read from the phone when this document was prepared. Photo 1 The file of this photo is gone',
  );
});
