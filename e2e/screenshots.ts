import type { Page } from '@playwright/test';

import { addParameter, test } from './support/preview';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_FULL_HEIGHT = 3200;
const SIZES = (process.env.SCREEN_SIZES ?? '390x844').split(',');
const COLOR_SCHEMES = (process.env.COLOR_SCHEMES ?? 'light,dark').split(',') as ('light' | 'dark')[];
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

/** The browser has no system font scale, so this enlarges each text as React Native would, up to its own maximum. */
function applyFontScale(page: Page) {
  return page.evaluate((fontScale) => {
    interface Fiber {
      memoizedProps?: { maxFontSizeMultiplier?: number };
      return: Fiber | null;
    }
    const findMaximum = (fiber: Fiber | null | undefined): number =>
      fiber ? (fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaximum(fiber.return)) : Infinity;
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea')].map(
      (element) => {
        const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, scale: Math.min(fontScale, findMaximum(fiber)), fontSize, lineHeight };
      },
    );
    for (const { element, scale, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, FONT_SCALE);
}

/** Returns how far the screen's visible scroll view can scroll. */
function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
}

for (const size of SIZES) {
  const [width = 0, height = 0] = size.split('x').map(Number);
  for (const colorScheme of COLOR_SCHEMES) {
    const variant = [size, colorScheme, ...(FONT_SCALE === 1 ? [] : [`text${FONT_SCALE}`])].join('-');
    test.describe(variant, () => {
      test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 });
      for (const state of SCREEN_STATES) {
        test(state.name, async ({ page }) => {
          await openScreenState(page, { ...state, url: addParameter(state.url, `fontScale=${FONT_SCALE}`) });
          if (FONT_SCALE !== 1) await applyFontScale(page);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${state.name}.png` });

          const overflow = await measureOverflow(page);
          if (overflow === 0) return;
          await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_HEIGHT) });
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/full/${state.name}.png` });
        });
      }
    });
  }
}
