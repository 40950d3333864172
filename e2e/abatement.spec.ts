import { expect } from '@playwright/test';

import { dragLeft } from './support/drag';
import { openPreview, tap, test } from './support/preview';

test('dragging an abatement left reveals the button that marks it done', async ({ page }) => {
  await openPreview(page, '/abatement?scenario=sample');
  await expect(page.getByRole('button', { name: 'Mark done' })).toHaveCount(0);

  await dragLeft(page, page.getByRole('button', { name: /^Write hazard program/ }));
  await tap(page, 'Mark done');

  await expect(page.getByRole('button', { name: /^Write hazard program, Completed Jul 9/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Overdue' })).toHaveCount(0);
});

test('the tab renders a bounded number of 3,000 abatements', async ({ page }) => {
  await openPreview(page, '/abatement?scenario=large');
  await expect(page.getByText(/of 3000 corrected/)).toBeVisible();

  expect(await page.getByRole('button').count()).toBeLessThan(100);
});
