export const PAPER_SIZES = ['us-letter', 'a4'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

/** In points. The print engines take integers. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  'us-letter': { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** The regions for which Unicode CLDR lists US Letter, and the US territories that it omits. */
const US_LETTER_REGIONS = 'US PR GU VI AS MP UM CA MX BZ CL CO CR GT NI PA PH SV VE'.split(' ');

/** An unknown region gets US Letter, because the citations are American. */
export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return regionCode === null || US_LETTER_REGIONS.includes(regionCode) ? 'us-letter' : 'a4';
}
