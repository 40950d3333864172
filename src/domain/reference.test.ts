import { z } from 'zod';

import { parseArticleBody } from './articleBody';
import { CLASSIFICATIONS } from './model';
import {
  findArticle,
  findStandardArticle,
  getClassificationArticleId,
  getStatePlanArticleId,
  MOST_CITED_SECTIONS,
  REFERENCE_ARTICLES,
  REFERENCE_CATEGORIES,
  type ReferenceArticle,
} from './reference';
import { findStatePlan, STATE_PLANS, US_STATES } from './statePlans';

const asciiText = z.string().regex(/^[ -~\n]+$/);
/** Official headings keep their em dash. */
const heading = z.string().regex(/^[ -~\u2014]+$/);

const articleSchema = z.strictObject({
  id: z.string().regex(/^[a-z\d.-]+$/),
  category: z.enum(REFERENCE_CATEGORIES),
  title: heading,
  body: asciiText.min(150),
  stateCode: z.enum(STATE_PLANS.map(({ stateCode }) => stateCode)).nullable(),
  section: asciiText.nullable(),
  subtitle: heading.nullable(),
  keywords: z.array(asciiText).min(1),
  keyFacts: z.array(z.strictObject({ label: asciiText, value: asciiText })).min(2),
  relatedIds: z.array(asciiText).min(1),
  source: asciiText,
  asOf: z.iso.date(),
});

const LINK_PATTERN = /^(https:\/\/www\.(osha|oshrc|sba)\.gov(\/[a-z-]+)*|tel:1-\d{3}-\d{3}-\d{4})$/;

function getIds(predicate: (article: ReferenceArticle) => boolean): string[] {
  return REFERENCE_ARTICLES.filter(predicate).map(({ id }) => id);
}

function findKeyFact(articleId: string, label: string): string | undefined {
  return findArticle(articleId)?.keyFacts.find((fact) => fact.label === label)?.value;
}

describe('bundled articles', () => {
  test.each([
    ['standards', 157],
    ['classifications', 6],
    ['procedure', 11],
    ['state-plans', 30],
    ['alternatives', 5],
  ])('%s has %i articles', (category, articleCount) => {
    expect(getIds((article) => article.category === category)).toHaveLength(articleCount);
  });

  test('every entry matches the schema', () => {
    expect(getIds((article) => !articleSchema.safeParse(article).success)).toEqual([]);
  });

  test('ids are unique', () => {
    expect(getIds((article) => findArticle(article.id) !== article)).toEqual([]);
  });

  test('bodies are unique', () => {
    expect(new Set(REFERENCE_ARTICLES.map(({ body }) => body)).size).toBe(REFERENCE_ARTICLES.length);
  });

  test('every related id names another article', () => {
    const invalidIds = REFERENCE_ARTICLES.flatMap(({ id, relatedIds }) =>
      relatedIds.filter((relatedId) => relatedId === id || findArticle(relatedId) === undefined),
    );

    expect(invalidIds).toEqual([]);
  });

  test('every link is a federal agency page or a phone number', () => {
    const invalidLinks = REFERENCE_ARTICLES.flatMap(({ body }) => parseArticleBody(body))
      .flatMap((block) => (block.kind === 'links' ? block.links : []))
      .filter(({ url }) => !LINK_PATTERN.test(url));

    expect(invalidLinks).toEqual([]);
  });

  test('no markup is left unparsed', () => {
    expect(getIds(({ body }) => /\*|#|\]\(/.test(JSON.stringify(parseArticleBody(body))))).toEqual([]);
  });

  test('every bold marker is closed on its line', () => {
    const hasOpenMarker = (line: string) => line.split('**').length % 2 === 0;

    expect(getIds(({ body }) => body.split('\n').some(hasOpenMarker))).toEqual([]);
  });
});

describe('findStandardArticle', () => {
  test('finds every standard by its own section', () => {
    const unmatchedIds = getIds(
      (article) => article.category === 'standards' && findStandardArticle(article.section ?? '') !== article,
    );

    expect(unmatchedIds).toEqual([]);
  });

  test('finds every most cited section', () => {
    expect(MOST_CITED_SECTIONS.filter((section) => !findStandardArticle(section))).toEqual([]);
  });

  test('ignores the paragraph of a cited section', () => {
    expect(findStandardArticle('29 CFR 1926.501(b)(13)')?.title).toBe('Duty to have fall protection');
  });

  test.each(['1910.230', 'ladders', ''])('returns undefined for %j', (sectionText) => {
    expect(findStandardArticle(sectionText)).toBeUndefined();
  });
});

describe('classification articles', () => {
  test.each(CLASSIFICATIONS)('%s states the maximum that the penalties article states', (classification) => {
    const label = ['willful', 'repeat'].includes(classification)
      ? 'Willful or repeat'
      : 'Serious or other-than-serious';
    const maximum = findKeyFact(getClassificationArticleId(classification), 'Maximum penalty');

    expect(findKeyFact('procedure-penalties', label)).toBe(`Up to ${maximum}`);
  });

  test('all penalty amounts have the same effective date', () => {
    const articleIds = [
      ...CLASSIFICATIONS.map(getClassificationArticleId),
      'classification-failure-to-abate',
    ];
    const effectiveDates = new Set(articleIds.map((id) => findKeyFact(id, 'Amounts apply to')));

    expect([...effectiveDates]).toEqual([expect.stringMatching(/\d{4}$/)]);
    expect(effectiveDates).toContain(findKeyFact('procedure-penalties', 'Amounts apply to'));
  });
});

describe.each(STATE_PLANS)('the $name article', ({ stateCode, name, agency, coverage, contestRule }) => {
  const articleId = getStatePlanArticleId(stateCode);

  test('describes that plan', () => {
    expect(findArticle(articleId)).toMatchObject({
      title: name,
      stateCode,
      keyFacts: expect.arrayContaining([
        { label: 'Agency', value: agency },
        {
          label: 'Covers',
          value: coverage === 'public_only' ? 'Public employers only' : 'Private and public employers',
        },
      ]),
    });
  });

  test('states the period of contestRule', () => {
    const unit = contestRule.unit === 'calendar_days' ? 'calendar days' : 'working days';
    const start = contestRule.startEvent === 'receipt' ? 'receipt' : 'the issue date';
    const period = `${contestRule.dayCount} ${unit} from ${start}`;

    expect(findKeyFact(articleId, 'Time to contest')).toContain(period);
    expect(findArticle(articleId)?.body).toContain(period);
  });

  test('says that the app shows the earliest possible date', () => {
    expect(findArticle(articleId)?.body).toContain('earliest possible date');
  });
});

test('the state plan overview names every state without a plan', () => {
  const body = findArticle('state-plan-overview')?.body ?? '';

  expect(
    US_STATES.filter(({ stateCode, name }) => !findStatePlan(stateCode) && !body.includes(name)),
  ).toEqual([]);
});
