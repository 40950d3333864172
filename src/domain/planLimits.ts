import type { Entitlement } from './model';
import type { Records } from './records';
import { findUnusedSite } from './sites';

export const FREE_CITATION_LIMIT = 10;

export const PRO_FEATURES = ['citations', 'sites', 'photos', 'evidence', 'letter', 'widgets'] as const;

/** `citations`, `sites` and `photos` mean adding one more. Existing records are never gated. */
export type ProFeature = (typeof PRO_FEATURES)[number];

export interface PlanContext {
  entitlement: Entitlement;
  records: Records;
  /** The citations that a new site would receive. They no longer occupy their current site. */
  movedCitationIds?: readonly string[];
}

export function isFeatureAllowed(feature: ProFeature, context: PlanContext): boolean {
  const { entitlement, records, movedCitationIds = [] } = context;
  if (entitlement === 'pro') return true;
  if (feature === 'citations') return records.citationRecords.size < FREE_CITATION_LIMIT;
  // On the free tier a new site replaces an unused one, so the number of sites does not grow.
  if (feature === 'sites')
    return records.sites.length === 0 || findUnusedSite(records, movedCitationIds) !== undefined;
  return false;
}

export class ProRequiredError extends Error {
  constructor(readonly feature: ProFeature) {
    super(`feature ${feature} requires the pro entitlement`);
  }
}

export function assertFeatureAllowed(feature: ProFeature, context: PlanContext): void {
  if (!isFeatureAllowed(feature, context)) throw new ProRequiredError(feature);
}
