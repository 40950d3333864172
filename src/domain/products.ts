/** The identifiers in App Store Connect and the Play Console. Either product grants Pro. */
export const PRODUCT_IDS = {
  annual: 'com.citeclock.app.pro.annual',
  lifetime: 'com.citeclock.app.pro.lifetime',
} as const;

export type ProductId = (typeof PRODUCT_IDS)[keyof typeof PRODUCT_IDS];

export interface Product {
  id: ProductId;
  /** The billed price, formatted by the store for the user's storefront. */
  displayPrice: string;
  /** The length of the free trial, or null when there is none or the user is not eligible. */
  trialDays: number | null;
}

const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7 };

/** Returns the days in an ISO 8601 `period` of days or weeks, such as `P7D` or `P1W`, and null for any other. */
export function parseTrialDays(period: string): number | null {
  const [, count, unit = ''] = /^P(\d+)([DW])$/.exec(period) ?? [];
  const daysPerUnit = DAYS_PER_UNIT[unit];
  return daysPerUnit === undefined ? null : Number(count) * daysPerUnit;
}
