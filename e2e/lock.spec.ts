import { expect } from '@playwright/test';

import { openPreview, test } from './support/preview';

const LOCKED_URL = '/?scenario=sample&lock=on&authentication=pending';

test('lock: the page shows no text but the lock screen', async ({ page }) => {
  await openPreview(page, LOCKED_URL);

  await expect(page.locator('body')).toHaveText('CiteClock Your records are locked Unlock', {
    useInnerText: true,
  });
});

test('lock: keyboard focus reaches only the Unlock button', async ({ page }) => {
  await openPreview(page, LOCKED_URL);
  const focusedLabels = new Set<string>();

  for (let pressCount = 0; pressCount < 6; pressCount += 1) {
    await page.keyboard.press('Tab');
    const label = await page.evaluate(() => document.activeElement?.getAttribute('aria-label'));
    if (label) focusedLabels.add(label);
  }

  expect([...focusedLabels]).toEqual(['Unlock']);
});

test('lock: the list that mounted below the lock shows after unlock', async ({ page }) => {
  await openPreview(page, LOCKED_URL);

  await page.evaluate(() => window.fakeServices.authentication.resolvePrompt('success'));

  await expect(page.getByText('1926.501(b)(13)').first()).toBeInViewport();
});
