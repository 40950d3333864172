import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseCurrency } from '../currency';
import { isInHolidayRange, MAX_YEAR, MIN_YEAR } from '../holidays';
import type { IsoDate } from '../isoDate';
import { normalizeLine, normalizeParagraphs } from '../text';

/*
 * These schemas accept any value of the right type and report problems as refinements. zod skips an object's
 * refinements after a type error, which would hide a date-order error while another field is empty.
 */

interface TextRule {
  maxLength: number;
  /** The message for an empty value. Without it the field is optional. */
  requiredMessage?: string;
}

interface DateRule {
  /** The message for a missing date. Without it the field is optional. */
  requiredMessage?: string;
  /** Today, for a date that cannot be in the future. */
  latestDate?: IsoDate;
}

function addLengthRules(
  schema: z.ZodString,
  { maxLength, requiredMessage }: TextRule,
  t: TFunction,
): z.ZodString {
  const limited = schema.max(maxLength, t('common.validation.tooLong', { maxLength }));
  return requiredMessage === undefined ? limited : limited.min(1, requiredMessage);
}

/** A single-line text, parsed to its normalized form. */
export function createLineSchema(rule: TextRule, t: TFunction): z.ZodString {
  return addLengthRules(z.string().overwrite(normalizeLine), rule, t);
}

/** A multi-line text, parsed to its normalized form. */
export function createParagraphSchema(rule: TextRule, t: TFunction): z.ZodString {
  return addLengthRules(z.string().overwrite(normalizeParagraphs), rule, t);
}

function findDateError(date: IsoDate | null, rule: DateRule, t: TFunction): string | undefined {
  if (date === null) return rule.requiredMessage;
  if (rule.latestDate !== undefined && date > rule.latestDate) return t('common.validation.futureDate');
  if (!isInHolidayRange(date))
    return t('common.validation.dateRange', { minYear: MIN_YEAR, maxYear: MAX_YEAR });
  return undefined;
}

export function createDateSchema(rule: DateRule, t: TFunction): z.ZodNullable<z.ZodString> {
  return z
    .string()
    .nullable()
    .superRefine((date, context) => {
      const message = findDateError(date, rule, t);
      if (message !== undefined) context.addIssue({ code: 'custom', message });
    });
}

export function findCurrencyError(text: string, t: TFunction): string | undefined {
  const result = parseCurrency(text);
  return 'error' in result ? t(`common.validation.currency.${result.error}`) : undefined;
}

/** Adds an issue to `context` for each field of `messages` that has a message. */
export function addFieldIssues(
  context: z.RefinementCtx,
  messages: Record<string, string | undefined | false>,
): void {
  for (const [fieldName, message] of Object.entries(messages)) {
    if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}

/** Returns `value`, which validation has shown to be present. */
export function requireValue<Value>(value: Value | null, fieldName: string): Value {
  if (value === null) throw new TypeError(`${fieldName} must not be null after validation`);
  return value;
}
