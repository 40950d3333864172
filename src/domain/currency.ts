import { MAX_PENALTY_CENTS } from './model';

export type CurrencyError = 'empty' | 'negative' | 'ambiguous' | 'too_precise' | 'too_large' | 'not_a_number';
export type CurrencyResult = { cents: number } | { error: CurrencyError };

/** Dollars are ungrouped, or grouped in threes by commas or spaces. */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/;
const CURRENCY_PREFIX_PATTERN = /^(?:usd ?\$?|(?:us)?\$) ?/i;
const CURRENCY_SUFFIX_PATTERN = / ?(?:\$|usd|dollars?)$/i;
const NEGATIVE_PATTERN = /^[-\u2212\u2013(].*\d|\d[-\u2212]$/;

/** Parses a US dollar amount, or names the reason why `text` is not one. */
export function parseCurrency(text: string): CurrencyResult {
  const normalized = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (normalized === '') return { error: 'empty' };

  const amount = normalized.replace(CURRENCY_PREFIX_PATTERN, '').replace(CURRENCY_SUFFIX_PATTERN, '');
  if (NEGATIVE_PATTERN.test(amount)) return { error: 'negative' };
  if (!/\d/.test(amount) || /[^\d., ]/.test(amount)) return { error: 'not_a_number' };

  const match = AMOUNT_PATTERN.exec(amount);
  if (match === null) return { error: 'ambiguous' };
  const [, dollars = '', fraction = ''] = match;
  if (fraction.length > 2) return { error: 'too_precise' };

  const cents = Number(dollars.replace(/[, ]/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return cents > MAX_PENALTY_CENTS ? { error: 'too_large' } : { cents };
}

export function parseCurrencyCents(text: string): number | null {
  const result = parseCurrency(text);
  return 'cents' in result ? result.cents : null;
}

function formatDollars(cents: number): string {
  return `$${String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ',')}`;
}

/** Returns "$6,620.00". */
export function formatExactCurrency(cents: number): string {
  return `${formatDollars(cents)}.${String(cents % 100).padStart(2, '0')}`;
}

/** Returns "$6,620", with the cents only when they are not zero. */
export function formatCurrency(cents: number): string {
  return cents % 100 === 0 ? formatDollars(cents) : formatExactCurrency(cents);
}
