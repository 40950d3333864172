import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { TOUCH_TARGET_SIZE } from '../src/theme/tokens';
import { test } from './support/preview';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]';

async function listAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  return page.evaluate(async (tags) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: tags,
      iframes: false,
    });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  }, WCAG_TAGS);
}

function listSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minimumSize) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minimumSize;
        })
        .map((element) => element.getAttribute('aria-label') ?? element.outerHTML.slice(0, 240)),
    TOUCH_TARGET_SIZE,
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no axe violation and no control under ${TOUCH_TARGET_SIZE} points`, async ({
    page,
  }) => {
    await openScreenState(page, state);

    expect([...(await listAxeViolations(page)), ...(await listSmallControls(page))]).toEqual([]);
  });
}
