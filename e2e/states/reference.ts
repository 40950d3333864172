import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const ARTICLE_IDS = {
  standard: 'standard-1926.501',
  'long-heading': 'standard-1915.12',
  'general-duty': 'standard-general-duty',
  classification: 'classification-willful',
  procedure: 'procedure-review-commission',
  penalties: 'procedure-penalties',
  'state-overview': 'state-plan-overview',
  'state-plan': 'state-plan-mn',
  'public-only-plan': 'state-plan-vi',
  alternative: 'alternative-informal-conference',
};

function searchFor(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

export const states: ScreenState[] = [
  { name: 'reference', url: '/reference' },
  { name: 'reference-results', url: '/reference', prepare: (page) => searchFor(page, 'fall protection') },
  {
    name: 'reference-all-results',
    url: '/reference',
    async prepare(page) {
      await searchFor(page, 'fall protection');
      await tap(page, /^Show all/);
    },
  },
  { name: 'reference-no-results', url: '/reference', prepare: (page) => searchFor(page, 'xylophone') },
  { name: 'reference-unlisted-section', url: '/reference', prepare: (page) => searchFor(page, '1910.234') },
  { name: 'reference-category-standards', url: '/category/standards' },
  {
    name: 'reference-category-most-cited',
    url: '/category/standards',
    prepare: (page) => tap(page, 'Most cited'),
  },
  { name: 'reference-category-classifications', url: '/category/classifications' },
  { name: 'reference-category-procedure', url: '/category/procedure' },
  { name: 'reference-category-state-plans', url: '/category/state-plans?scenario=state' },
  { name: 'reference-site-plans-none', url: '/article/alternative-state-plan' },
  { name: 'reference-site-plans-several', url: '/article/alternative-state-plan?scenario=state' },
  { name: 'reference-site-plans-long', url: '/article/alternative-state-plan?scenario=long' },
  ...Object.entries(ARTICLE_IDS).map(([name, id]) => ({
    name: `reference-article-${name}`,
    url: `/article/${id}`,
  })),
];
