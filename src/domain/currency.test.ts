import { formatCurrency, formatExactCurrency, parseCurrency, parseCurrencyCents } from './currency';

test.each([
  '16550',
  '$16,550',
  ' 16,550.00 ',
  '$ 16,550',
  '16 550',
  '16\u00a0550',
  'USD 16550',
  '16,550 dollars',
  '16550.',
  '１６５５０',
  '\u200e$16,550\n',
])('parses %j as 1,655,000 cents', (text) => {
  expect(parseCurrencyCents(text)).toBe(1_655_000);
});

test.each([
  ['0', 0],
  ['.5', 50],
  ['19.99', 1999],
  ['1.1', 110],
  ['100,000,000', 10_000_000_000],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseCurrencyCents(text)).toBe(expectedCents);
});

test.each([
  ['', 'empty'],
  ['-5', 'negative'],
  ['-$5', 'negative'],
  ['$-5', 'negative'],
  ['($5.00)', 'negative'],
  ['1.200,50', 'ambiguous'],
  ['12,50', 'ambiguous'],
  ['1,2345', 'ambiguous'],
  ['1.200', 'too_precise'],
  ['100,000,000.01', 'too_large'],
  ['9'.repeat(400), 'too_large'],
  ['5k', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['$', 'not_a_number'],
  ['€500', 'not_a_number'],
])('rejects %j as %s', (text, error) => {
  expect(parseCurrency(text)).toEqual({ error });
});

test('omits zero cents from the short format', () => {
  expect([formatCurrency(662_000), formatCurrency(123_456_705)]).toEqual(['$6,620', '$1,234,567.05']);
});

test('keeps zero cents in the exact format', () => {
  expect(formatExactCurrency(0)).toBe('$0.00');
});
