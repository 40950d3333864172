/** Trims `text` and collapses each run of whitespace, line breaks included, to one space. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Trims `text` and converts its line breaks to `\n`. */
export function normalizeParagraphs(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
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
