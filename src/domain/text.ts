/** Trims `text`, removes zero-width spaces and direction marks, and collapses each run of whitespace to one space. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Trims `text` and converts its line breaks to `\n`. */
export function normalizeParagraphs(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

const NUMBER_LABEL_PATTERN =
  /^(?:inspection|insp\.?|citation|item)? ?(?:number|no\.?|nr\.?)? ?[#:]? ?(?=\d)/i;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}(?:[ ,]\d{3})+$/;
const ITEM_NUMBER_PATTERN = /^0*(\d{1,3}) ?\(?([a-z]?)[).]?$/i;

/** Returns the number in "#1760606", "1 760 606", "No. 2", "Item 02 A", "2(a)" and the like. */
export function normalizePrintedNumber(text: string): string {
  return normalizeLine(text)
    .replace(NUMBER_LABEL_PATTERN, '')
    .replace(GROUPED_DIGITS_PATTERN, (digits) => digits.replace(/\D/g, ''))
    .replace(ITEM_NUMBER_PATTERN, (_match, digits: string, suffix: string) => digits + suffix.toLowerCase());
}

/** Returns a key that is equal for texts that differ only in case, spacing or the style of an apostrophe. */
export function toMatchKey(text: string): string {
  return normalizeLine(text)
    .toLowerCase()
    .replace(/[\u2018\u2019]/g, "'");
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
