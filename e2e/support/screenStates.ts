import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openPreview } from './preview';

/** One state of one screen. Each is photographed by the screenshots and checked by the accessibility test. */
export interface ScreenState {
  name: string;
  /** A route with preview parameters. */
  url: string;
  /** Drives the screen into the state and waits until it shows. */
  prepare?: (page: Page) => Promise<unknown>;
}

const STATES_DIRECTORY = path.resolve('e2e/states');
const SETTLE_DELAY_MS = 400;

/** The `states` export of every file in e2e/states. */
export const SCREEN_STATES: ScreenState[] = readdirSync(STATES_DIRECTORY).flatMap(
  (fileName) => createRequire(`${STATES_DIRECTORY}/`)(`./${fileName}`).states,
);

export async function openScreenState(page: Page, { url, prepare }: ScreenState) {
  await openPreview(page, url);
  await prepare?.(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
