import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/sampleIds';
import { MILLISECONDS_PER_DAY } from '../../src/domain/isoDate';
import { tap, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const HARBOR_SITE_URL = `/settings/sites/${SAMPLE_IDS.harborSite}`;
const SHOP_CITATION_URL = `/citation/${SAMPLE_IDS.hazardCitation}?scenario=sample`;

async function pickState(page: Page, stateName: string) {
  await tap(page, /^State,/);
  await page.getByRole('searchbox').fill(stateName);
  await tap(page, new RegExp(`^${stateName},`), 'radio');
}

async function openUnusedSite(page: Page) {
  await tap(page, 'Delete citation');
  await tap(page, 'Delete');
  await tap(page, /^Settings/, 'tab');
  await tap(page, /^Sites,/);
  await tap(page, /^Main shop,/);
  await page.getByRole('button', { name: 'Delete site' }).waitFor();
  await page.getByText('Citation deleted').waitFor({ state: 'hidden' });
}

async function expireProCache(page: Page) {
  await page.getByText('CiteClock Pro').waitFor();
  await page.evaluate((elapsedMs) => {
    const { billing, lifecycle } = window.fakeServices;
    billing.mode = 'unreachable';
    billing.advanceClock(elapsedMs);
    lifecycle.setStatus('active');
  }, 8 * MILLISECONDS_PER_DAY);
  await page.getByText("We couldn't confirm your Pro plan").waitFor();
}

async function startPendingPurchase(page: Page) {
  await tap(page, 'See Pro');
  await tap(page, 'Start 7-day free trial');
  await tap(page, 'Close');
  await page.getByText('Your purchase is waiting').waitFor();
}

export const states: ScreenState[] = [
  { name: 'settings-free', url: '/settings?scenario=sample' },
  { name: 'settings-empty', url: '/settings?scenario=empty' },
  { name: 'settings-full', url: '/settings?scenario=full' },
  { name: 'settings-over-limit', url: '/settings?scenario=medium' },
  { name: 'settings-pro', url: '/settings?scenario=long&entitlement=pro' },
  { name: 'settings-pro-expired', url: '/settings?scenario=sample&entitlement=pro', prepare: expireProCache },
  { name: 'settings-purchase-pending', url: '/settings?store=pending', prepare: startPendingPurchase },
  { name: 'settings-no-biometrics', url: '/settings?authentication=no-biometrics' },
  { name: 'settings-lock-on', url: '/settings', prepare: (page) => tap(page, 'App lock', 'switch') },
  {
    name: 'settings-restoring',
    url: '/settings?store=slow',
    prepare: (page) => tap(page, 'Restore purchases'),
  },
  {
    name: 'settings-restore-unreachable',
    url: '/settings?store=unreachable',
    prepare: (page) => tap(page, 'Restore purchases'),
  },
  {
    name: 'reminders-denied',
    url: '/?scenario=sample&notifications=denied',
    prepare: (page) => page.getByText('Reminders are off').waitFor(),
  },
  {
    name: 'reminders-failed',
    url: '/?scenario=sample&notifications=failing',
    prepare: (page) => page.getByText("Some reminders couldn't be set").waitFor(),
  },
  {
    name: 'settings-leads-contest',
    url: '/settings/contest-reminders?scenario=sample',
    prepare: (page) => page.getByText('Next reminder').waitFor(),
  },
  {
    name: 'settings-leads-none',
    url: '/settings/abatement-reminders?scenario=sample',
    async prepare(page) {
      await tap(page, '3 days before', 'checkbox');
      await tap(page, '1 day before', 'checkbox');
    },
  },
  {
    name: 'settings-leads-denied',
    url: '/settings/contest-reminders?notifications=denied',
    prepare: (page) => page.getByText('Reminders are off').last().waitFor(),
  },
  { name: 'settings-sites', url: '/settings/sites?scenario=sample' },
  { name: 'settings-sites-empty', url: '/settings/sites?scenario=empty' },
  { name: 'settings-sites-long', url: '/settings/sites?scenario=long' },
  { name: 'settings-site-editor', url: `${HARBOR_SITE_URL}?scenario=sample` },
  {
    name: 'settings-site-editor-long',
    url: '/settings/sites?scenario=long',
    prepare: (page) => tap(page, /^Northwest/),
  },
  {
    name: 'settings-site-errors',
    url: `${HARBOR_SITE_URL}?scenario=sample`,
    async prepare(page) {
      await typeText(page, 'Site name', 'main shop');
      await pickState(page, 'Minnesota');
      await tap(page, 'Save');
    },
  },
  {
    name: 'settings-site-issuer',
    url: `${HARBOR_SITE_URL}?scenario=sample`,
    async prepare(page) {
      await pickState(page, 'Minnesota');
      await tap(page, 'Minnesota state plan');
    },
  },
  {
    name: 'settings-site-becomes-federal',
    url: `/settings/sites/${SAMPLE_IDS.plantSite}?scenario=state`,
    prepare: (page) => pickState(page, 'Texas'),
  },
  { name: 'settings-site-unused', url: SHOP_CITATION_URL, prepare: openUnusedSite },
  { name: 'settings-delete-data', url: '/settings/delete-data?scenario=sample' },
  {
    name: 'settings-delete-data-confirmed',
    url: '/settings/delete-data?scenario=sample',
    prepare: (page) => typeText(page, 'Type DELETE to confirm', 'DELETE'),
  },
  { name: 'legal-disclaimers', url: '/legal/disclaimers' },
  { name: 'legal-terms', url: '/legal/terms' },
  { name: 'legal-privacy', url: '/legal/privacy' },
];
