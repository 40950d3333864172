import { MAX_LENGTHS } from './model';

export const GENERAL_DUTY_SECTION = '5(a)(1)';

/** `1926.501`, also with another separator, and the zero-padded form of OSHA's website, `19260501`. */
const CFR_PATTERN = /(?:^|[^\d.]|\D\.)(19[0-2]\d)(?:(?:\s*[.,-]\s*|\s+)(\d{1,4})|(\d{4}))(?!\d)/;

/** `5(a)(1)`, `(5)(a)(1)`, `5a1`, `5A0001` as on OSHA's website, and the US Code's `654(a)(1)`. */
const GENERAL_DUTY_NUMBER_PATTERN = /(?:^|[^\d.-]|\D[.-])(?:5|654)[\s()]*a[\s()]*0*1(?!\d)/i;

/** The clause's name or wording. Any number but the Act's year indicates a state's own clause. */
const GENERAL_DUTY_NAME_PATTERN =
  /^(?:\D|1970)*(?:general\s+duty|free\s+from\s+recognized\s+hazards)(?:\D|1970)*$/i;

/**
 * Returns the part of `text` that identifies a standard, such as `1926.501` or `5(a)(1)`, or null if there
 * is none. When `text` names several standards, the first one is returned.
 */
export function parseSectionNumber(text: string): string | null {
  const cfrMatch = CFR_PATTERN.exec(text);
  const textBeforeCfrMatch = text.slice(0, cfrMatch?.index);
  if (GENERAL_DUTY_NUMBER_PATTERN.test(textBeforeCfrMatch)) return GENERAL_DUTY_SECTION;
  if (cfrMatch !== null) return `${cfrMatch[1]}.${Number(cfrMatch[2] ?? cfrMatch[3])}`;
  return GENERAL_DUTY_NAME_PATTERN.test(text) ? GENERAL_DUTY_SECTION : null;
}

/**
 * Shortens a General Duty Clause sentence that exceeds the field's maximum length to `Section 5(a)(1)`.
 * Other text is returned unchanged, so the function can run on every keystroke.
 */
export function normalizeStandardSection(text: string): string {
  const isTooLong = text.length > MAX_LENGTHS.standardSection;
  const isGeneralDuty = parseSectionNumber(text) === GENERAL_DUTY_SECTION;
  return isTooLong && isGeneralDuty ? `Section ${GENERAL_DUTY_SECTION}` : text;
}

/** Returns the address of the text of `section`, a result of `parseSectionNumber`, on OSHA's website. */
export function getOfficialTextUrl(section: string): string {
  return section === GENERAL_DUTY_SECTION
    ? 'https://www.osha.gov/laws-regs/oshact/section5-duties'
    : `https://www.osha.gov/laws-regs/regulations/standardnumber/${section.slice(0, 4)}/${section}`;
}
