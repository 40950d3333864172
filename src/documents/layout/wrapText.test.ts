import fc from 'fast-check';

import { TEXT_STYLES } from './shapes';
import { wrapText } from './wrapText';

const { body, strong } = TEXT_STYLES;

test('breaks lines between words', () => {
  expect(wrapText('one two three four', 60, body)).toEqual(['one two', 'three four']);
});

test('keeps line breaks and merges blank lines', () => {
  expect(wrapText('one\r\ntwo\n\n \n\nthree', 200, body)).toEqual(['one', 'two', '', 'three']);
});

test('splits a word that is wider than a line', () => {
  expect(wrapText('W'.repeat(25), 110, body)).toEqual(['W'.repeat(10), 'W'.repeat(10), 'W'.repeat(5)]);
});

test('fits less bold text on a line', () => {
  expect(wrapText('W'.repeat(10), 110, strong)).toHaveLength(2);
});

test('never splits a surrogate pair or separates an accent from its letter', () => {
  expect(wrapText('🪜🪜e\u0301e\u0301', 23, body)).toEqual(['🪜', '🪜e\u0301', 'e\u0301']);
});

test('keeps the fill-in marker on one line', () => {
  expect(wrapText('Phone: [fill in]', 60, body)).toEqual(['Phone:', '[fill in]']);
});

test('replaces control characters with spaces', () => {
  expect(wrapText('one\ttwo\u0000three', 200, body)).toEqual(['one two three']);
});

test('loses no visible character', () => {
  const removeInvisible = (text: string) => text.replace(/[\s\p{Cc}]/gu, '');

  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      fc.integer({ min: 40, max: 500 }),
      (text, width) => {
        expect(removeInvisible(wrapText(text, width, body).join(''))).toBe(removeInvisible(text));
      },
    ),
    { seed: 1 },
  );
});
