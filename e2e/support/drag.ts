import type { Locator, Page } from '@playwright/test';

const DRAG_DISTANCE = 160;

/** Drags from the centre of `target` to the left. */
export async function dragLeft(page: Page, target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - DRAG_DISTANCE, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
