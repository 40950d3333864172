import { formatPdfFileName } from './fileName';

test.each([
  ['Harbor St reroof', 'Notice of Contest - Harbor St reroof - 2025-07-09.pdf'],
  ['Café Müller & Sons', 'Notice of Contest - Café Müller & Sons - 2025-07-09.pdf'],
  ['Bay 2/3: "North" #4 50%?', 'Notice of Contest - Bay 2 3 North 4 50 - 2025-07-09.pdf'],
  ['🪜', 'Notice of Contest - 2025-07-09.pdf'],
])('names the file of the site %s', (siteName, expected) => {
  expect(formatPdfFileName('Notice of Contest', siteName, '2025-07-09')).toBe(expected);
});

test('stays within 255 bytes for the longest title and site name', () => {
  const fileName = formatPdfFileName('Informal Conference Request', '𠮷'.repeat(80), '2025-07-09');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
