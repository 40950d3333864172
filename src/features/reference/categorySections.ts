import type { TFunction } from 'i18next';

import type { Site } from '../../domain/model';
import { findStandardArticle, MOST_CITED_SECTIONS, type ReferenceArticle } from '../../domain/reference';
import {
  getStandardGroup,
  listArticles,
  listSitePlans,
  type StandardGroup,
} from '../../domain/referenceGroups';
import { findStatePlan } from '../../domain/statePlans';
import { joinDetails } from '../../domain/text';

export type StandardFilter = 'all' | 'mostCited' | StandardGroup;

export interface ArticleSection {
  key: string;
  title: string | null;
  data: ReferenceArticle[];
}

/** Returns the standards that `filter` selects, with one section for each subpart. */
export function buildStandardSections(filter: StandardFilter, t: TFunction): ArticleSection[] {
  if (filter === 'mostCited') {
    const data = MOST_CITED_SECTIONS.flatMap((section) => findStandardArticle(section) ?? []);
    return [{ key: filter, title: t('reference.sections.mostCited'), data }];
  }
  const articlesByTitle = new Map<string, ReferenceArticle[]>();
  for (const article of listArticles('standards')) {
    const group = getStandardGroup(article.section ?? '');
    if (filter !== 'all' && filter !== group) continue;
    const showsGroup = filter === 'all' || article.subtitle === null;
    const title = joinDetails([showsGroup && t(`reference.standardGroups.${group}`), article.subtitle]);
    articlesByTitle.set(title, [...(articlesByTitle.get(title) ?? []), article]);
  }
  return [...articlesByTitle].map(([title, data]) => ({ key: title, title, data }));
}

/** Returns the overview, the plans that apply to `sites`, and then every plan by whom it covers. */
export function buildStatePlanSections(sites: readonly Site[], t: TFunction): ArticleSection[] {
  const articles = listArticles('state-plans');
  const coverageSections = (['private_and_public', 'public_only'] as const).map((coverage) => ({
    key: coverage,
    title: t(`reference.sections.${coverage}`),
    data: articles.filter(({ stateCode }) => findStatePlan(stateCode)?.coverage === coverage),
  }));
  return [
    { key: 'overview', title: null, data: articles.filter(({ stateCode }) => stateCode === null) },
    {
      key: 'sitePlans',
      title: t('reference.sections.sitePlans'),
      data: listSitePlans(sites).map(({ article }) => article),
    },
    ...coverageSections,
  ].filter(({ data }) => data.length > 0);
}
