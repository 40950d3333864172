import { expect, type Locator, type Page } from '@playwright/test';

import { openPreview, pickDate, tap, test, typeText } from './support/preview';

async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a new user adds, edits, abates, reloads and deletes a citation', async ({ page }) => {
  await openPreview(page, '/?today=2026-03-25');

  await tap(page, 'Add citation');
  await typeText(page, 'Site', 'Rear building');
  await pickDate(page, 'Issue date', '2026-03-23');
  await typeText(page, 'Citation number', '1');
  await typeText(page, 'Item number', '2a');
  await typeText(page, 'Standard section', '29 CFR 1926.1053(b)(1)');
  await tap(page, 'Serious');
  await typeText(page, 'Proposed penalty', '$4,965.00');
  await pickDate(page, 'Abatement date', '2026-04-20');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Citation 1, Item 2a' })).toBeVisible();

  await tap(page, 'Edit citation');
  await pickDate(page, 'Received date', '2026-03-24');
  await tap(page, 'Save');
  await tap(page, /^Correct the cited condition/);
  await pickDate(page, 'Completion date', '2026-03-25');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: /^Correction completed/ })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Tue, Apr 14').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Correction completed/ })).toBeVisible();

  await tap(page, 'Delete citation');
  await tap(page, 'Delete');
  await expect(page.getByText('No citations yet')).toBeVisible();
});

test('swiping a card reveals Edit without opening the citation', async ({ page }) => {
  await openPreview(page, '/?scenario=sample');

  await swipeLeft(page, page.getByRole('button', { name: /^1926\.501/ }));
  await tap(page, 'Edit');

  await expect(page.getByRole('heading', { name: 'Edit citation' })).toBeVisible();
});

test('Save scrolls to the first error', async ({ page }) => {
  await openPreview(page, '/citation/new');

  await tap(page, 'Save citation');

  await expect(page.getByText('Enter the site.')).toBeInViewport();
});

test('the return key moves to the next field', async ({ page }) => {
  await openPreview(page, '/citation/new');

  await page.getByRole('textbox', { name: 'Citation number' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Item number' })).toBeFocused();
});

test('the focused field stays visible when the keyboard shrinks the screen', async ({ page }) => {
  await openPreview(page, '/citation/new');
  const field = page.getByRole('textbox', { name: 'Inspector' });
  await field.focus();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(field).toBeInViewport({ ratio: 1 });
});
