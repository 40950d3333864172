import { expect, type Page } from '@playwright/test';

import { SAMPLE_IDS } from '../dev/sampleIds';
import { openPreview, tap, test } from './support/preview';

const CENTER = { x: 195, y: 360 };

test.use({ hasTouch: true });

type TouchPoints = { x: number; y: number }[];

/** Touches `getPoints(0)`, moves in steps to `getPoints(1)` and lifts. Playwright's touchscreen can only tap. */
async function performTouchGesture(page: Page, getPoints: (progress: number) => TouchPoints) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  for (let step = 1; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getPoints(step / stepCount),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function swipeLeft(page: Page) {
  return performTouchGesture(page, (progress) => [{ x: 340 - 280 * progress, y: CENTER.y }]);
}

function pinchOut(page: Page) {
  return performTouchGesture(page, (progress) =>
    [-1, 1].map((direction) => ({ x: CENTER.x + direction * (40 + 100 * progress), y: CENTER.y })),
  );
}

/** Returns the bounds of the widest image, which is the zoomed one when there is one. */
function measureWidestImage(page: Page) {
  return page.locator('img').evaluateAll((images) => {
    const [widest] = images
      .map((image) => image.getBoundingClientRect())
      .sort((left, right) => right.width - left.width);
    return { left: Math.round(widest?.left ?? 0), width: Math.round(widest?.width ?? 0) };
  });
}

async function openViewer(page: Page, photoNumber: number) {
  await openPreview(page, `/citation/${SAMPLE_IDS.fallCitation}?scenario=sample`);
  await tap(page, new RegExp(`^Photo ${photoNumber} of 2`));
  await expect.poll(() => measureWidestImage(page)).toMatchObject({ width: 390 });
}

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await openViewer(page, 1);

  await swipeLeft(page);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a double tap zooms the photo', async ({ page }) => {
  await openViewer(page, 2);

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => measureWidestImage(page)).toMatchObject({ width: 975 });
});

test('after a pinch, a swipe pans the photo instead of changing it', async ({ page }) => {
  await openViewer(page, 1);
  await pinchOut(page);
  const zoomed = await measureWidestImage(page);

  await swipeLeft(page);

  await expect.poll(async () => (await measureWidestImage(page)).left).toBeLessThan(zoomed.left - 100);
  await expect(page.getByRole('heading', { name: 'Photo 1 of 2' })).toBeVisible();
});
