import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/sampleIds';
import { pickDate, tap, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const DETAIL = `/citation/${SAMPLE_IDS.fallCitation}`;
const EMPTY_EDITOR = '/citation/new?scenario=empty';

async function fillCitation(page: Page) {
  await typeText(page, 'Site', 'Harbor St reroof');
  await pickDate(page, 'Issue date', '2025-06-26');
  await typeText(page, 'Standard section', '1926.501(b)(13)');
  await tap(page, 'Serious');
  await typeText(page, 'Proposed penalty', '$6,620');
}

async function searchCitations(page: Page, query: string) {
  await tap(page, 'Search citations');
  await page.getByRole('searchbox').fill(query);
}

async function reloadWithDraft(page: Page) {
  await typeText(page, 'Site', 'Harbor St reroof');
  await page.waitForFunction(() =>
    [...window.fakeServices.keyValueStorage.values.keys()].some((key) => key.startsWith('draft.')),
  );
  await page.goto('/');
  await page.getByText("You have a citation that isn't saved yet.").waitFor();
}

export const states: ScreenState[] = [
  { name: 'citations-empty', url: '/' },
  { name: 'citations', url: '/?scenario=sample' },
  { name: 'citations-large', url: '/?scenario=large' },
  { name: 'citations-long', url: '/?scenario=long' },
  { name: 'citations-contested', url: '/?scenario=contested' },
  { name: 'citations-state', url: '/?scenario=state' },
  { name: 'citations-unreadable', url: '/?scenario=sample&storage=corrupt' },
  { name: 'citations-restored', url: '/?scenario=sample&storage=deleted' },
  { name: 'citations-draft', url: EMPTY_EDITOR, prepare: reloadWithDraft },
  { name: 'citations-search', url: '/?scenario=sample', prepare: (page) => searchCitations(page, 'ladder') },
  {
    name: 'citations-no-matches',
    url: '/?scenario=sample',
    prepare: (page) => searchCitations(page, 'crane'),
  },
  { name: 'citation-detail', url: `${DETAIL}?scenario=sample&entitlement=pro` },
  { name: 'citation-detail-closed', url: `/citation/${SAMPLE_IDS.hazardCitation}?scenario=sample` },
  { name: 'citation-detail-state', url: `${DETAIL}?scenario=state` },
  { name: 'citation-detail-outcome', url: `/citation/${SAMPLE_IDS.ladderCitation}?scenario=contested` },
  { name: 'citation-detail-long', url: `${DETAIL}?scenario=long` },
  {
    name: 'citation-delete',
    url: `${DETAIL}?scenario=sample`,
    prepare: (page) => tap(page, 'Delete citation'),
  },
  { name: 'citation-not-found', url: DETAIL },
  { name: 'citation-editor', url: EMPTY_EDITOR },
  { name: 'citation-editor-edit', url: `${DETAIL}/edit?scenario=sample` },
  { name: 'citation-editor-long', url: `${DETAIL}/edit?scenario=long` },
  { name: 'citation-editor-state', url: `${DETAIL}/edit?scenario=state` },
  {
    name: 'citation-editor-next-item',
    url: `/citation/new?templateId=${SAMPLE_IDS.fallCitation}&scenario=sample`,
  },
  { name: 'citation-editor-errors', url: EMPTY_EDITOR, prepare: (page) => tap(page, 'Save') },
  {
    name: 'citation-editor-suggestions',
    url: EMPTY_EDITOR,
    prepare: (page) => typeText(page, 'Standard section', '1926.50'),
  },
  { name: 'citation-editor-state-sheet', url: EMPTY_EDITOR, prepare: (page) => tap(page, /^State,/) },
  { name: 'citation-editor-date-sheet', url: EMPTY_EDITOR, prepare: (page) => tap(page, /^Issue date,/) },
  {
    name: 'citation-editor-draft',
    url: EMPTY_EDITOR,
    async prepare(page) {
      await reloadWithDraft(page);
      await tap(page, 'Continue');
    },
  },
  {
    name: 'citation-editor-received-question',
    url: EMPTY_EDITOR,
    async prepare(page) {
      await fillCitation(page);
      await tap(page, 'Save');
    },
  },
  {
    name: 'citation-editor-save-failed',
    url: `${EMPTY_EDITOR}&storage=failing`,
    async prepare(page) {
      await fillCitation(page);
      await tap(page, 'Save');
      await tap(page, 'Yes, save');
    },
  },
  {
    name: 'citation-editor-apply-to-all',
    url: `${DETAIL}/edit?scenario=sample`,
    async prepare(page) {
      await pickDate(page, 'Received date', '2025-06-27');
      await tap(page, 'Save');
    },
  },
  {
    name: 'citation-editor-discard',
    url: EMPTY_EDITOR,
    async prepare(page) {
      await typeText(page, 'Site', 'Main shop');
      await tap(page, 'Close');
    },
  },
];
