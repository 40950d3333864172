import alternativeData from '../../assets/data/reference/alternatives.json';
import classificationData from '../../assets/data/reference/classifications.json';
import procedureData from '../../assets/data/reference/procedure.json';
import standardData from '../../assets/data/reference/standards.json';
import statePlanData from '../../assets/data/reference/state-plans.json';
import type { IsoDate } from './isoDate';
import type { Classification } from './model';
import { parseSectionNumber } from './standardSection';

export const REFERENCE_CATEGORIES = [
  'standards',
  'classifications',
  'procedure',
  'state-plans',
  'alternatives',
] as const;

export type ReferenceCategory = (typeof REFERENCE_CATEGORIES)[number];

export interface KeyFact {
  label: string;
  value: string;
}

export interface ReferenceArticle {
  id: string;
  category: ReferenceCategory;
  /** For a standard, its official heading. */
  title: string;
  /** Text in the markup that `parseArticleBody` reads. */
  body: string;
  stateCode: string | null;
  /** For a standard, its number as `parseSectionNumber` returns it. */
  section: string | null;
  /** For a standard, the title of its subpart. Otherwise a one-line summary. */
  subtitle: string | null;
  keywords: string[];
  keyFacts: KeyFact[];
  relatedIds: string[];
  source: string;
  asOf: IsoDate;
}

/** Every article, in reading order within its category. */
export const REFERENCE_ARTICLES = [
  ...standardData,
  ...classificationData,
  ...procedureData,
  ...statePlanData,
  ...alternativeData,
] as readonly ReferenceArticle[];

/** OSHA's ten most cited standards in fiscal year 2025 (preliminary figures), most cited first. */
export const MOST_CITED_SECTIONS: readonly string[] = [
  '1926.501',
  '1910.1200',
  '1926.1053',
  '1910.147',
  '1910.134',
  '1926.503',
  '1926.451',
  '1910.178',
  '1926.102',
  '1910.212',
];

/** The free alternative that leads to the plans of the user's sites. */
export const SITE_PLANS_ARTICLE_ID = 'alternative-state-plan';

const articlesById = new Map(REFERENCE_ARTICLES.map((article) => [article.id, article]));
const articlesBySection = new Map(REFERENCE_ARTICLES.map((article) => [article.section, article]));

export function findArticle(id: string): ReferenceArticle | undefined {
  return articlesById.get(id);
}

/** Returns the article for the standard that the free text `sectionText` names. */
export function findStandardArticle(sectionText: string): ReferenceArticle | undefined {
  const section = parseSectionNumber(sectionText);
  return section === null ? undefined : articlesBySection.get(section);
}

export function getClassificationArticleId(classification: Classification): string {
  return `classification-${classification}`;
}

/** `stateCode` must be the code of a state that has a plan. */
export function getStatePlanArticleId(stateCode: string): string {
  return `state-plan-${stateCode.toLowerCase()}`;
}
