import type { Site } from './model';
import { REFERENCE_ARTICLES, type ReferenceArticle, type ReferenceCategory } from './reference';

export const STANDARD_GROUPS = [
  'generalIndustry',
  'construction',
  'recordkeeping',
  'shipyards',
  'agriculture',
  'allIndustries',
] as const;

export type StandardGroup = (typeof STANDARD_GROUPS)[number];

export interface SitePlan {
  article: ReferenceArticle;
  siteNames: string[];
}

const GROUPS_BY_CFR_PART: Record<string, StandardGroup> = {
  1904: 'recordkeeping',
  1910: 'generalIndustry',
  1915: 'shipyards',
  1926: 'construction',
  1928: 'agriculture',
};

export function listArticles(category: ReferenceCategory): ReferenceArticle[] {
  return REFERENCE_ARTICLES.filter((article) => article.category === category);
}

export function getStandardGroup(section: string): StandardGroup {
  return GROUPS_BY_CFR_PART[section.slice(0, 4)] ?? 'allIndustries';
}

/** Returns the plan of each state that has both a plan and one of `sites`, by state name. */
export function listSitePlans(sites: readonly Site[]): SitePlan[] {
  return REFERENCE_ARTICLES.filter(({ stateCode }) => stateCode !== null)
    .map((article) => ({
      article,
      siteNames: sites.filter(({ stateCode }) => stateCode === article.stateCode).map(({ name }) => name),
    }))
    .filter(({ siteNames }) => siteNames.length > 0);
}
