import { expect, type Page } from '@playwright/test';

import { openPreview, pickDate, tap, test, typeText } from './support/preview';

const MAX_TAP_COUNT = 65;

const ITEMS = [
  { section: '1926.501(b)(13)', penalty: '$4,965.00', dueOn: '2025-07-25' },
  { section: '1926.1053(b)(1)', penalty: '3,310', dueOn: '2025-07-25' },
  { section: '1926.503(a)(1)', penalty: '2482', dueOn: '2025-08-04' },
  { section: '1926.102(a)(1)', penalty: '1,655', dueOn: '2025-07-18' },
  {
    section: '1910.1200(e)(1)',
    penalty: '0',
    dueOn: '2025-08-04',
    citationNo: '2',
    classification: 'Other-than-serious',
  },
  { section: '1904.32(b)(6)', penalty: '$500', dueOn: '2025-07-18' },
];

/** Drives the page and counts taps: 1 for a field, chip or button, 2 for a list pick and 3 for a date. */
function createTapCounter(page: Page) {
  const counter = {
    tapCount: 0,
    async press(name: string) {
      counter.tapCount += 1;
      await tap(page, name);
    },
    async type(label: string, text: string) {
      counter.tapCount += 1;
      await typeText(page, label, text);
    },
    async pickOption(label: string, option: string) {
      counter.tapCount += 2;
      await tap(page, new RegExp(`^${label},`));
      await tap(page, new RegExp(`^${option},`), 'radio');
    },
    async pickDate(label: string, date: string) {
      counter.tapCount += 3;
      await pickDate(page, label, date);
    },
  };
  return counter;
}

async function enterInspection(page: Page) {
  const user = createTapCounter(page);
  await user.press('Add citation');
  await user.type('Site', 'Harbor St reroof');
  await user.pickOption('State', 'Colorado');
  await user.pickDate('Issue date', '2025-06-26');
  await user.pickDate('Received date', '2025-06-30');
  await user.type('Inspection number', '1760606');
  await user.type('Inspector', 'R. Alvarez');
  await user.type('Citation number', '1');
  await user.type('Item number', '1');
  await user.press('Serious');
  for (const item of ITEMS) {
    await expect(page.getByRole('textbox', { name: 'Standard section' })).toHaveValue('');
    if (item.citationNo) await user.type('Citation number', item.citationNo);
    if (item.classification) await user.press(item.classification);
    await user.type('Standard section', item.section);
    await user.type('Proposed penalty', item.penalty);
    await user.type('Description', `Seen under ${item.section}`);
    await user.pickDate('Abatement date', item.dueOn);
    await user.press(item === ITEMS.at(-1) ? 'Save' : 'Save and add another item');
  }
  return user.tapCount;
}

async function recordEvent(page: Page, type: string, fillFields?: () => Promise<void>) {
  await tap(page, 'Add event');
  await tap(page, type);
  await fillFields?.();
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: new RegExp(`^${type},`) })).toBeVisible();
}

async function selectContestedItems(page: Page) {
  await tap(page, 'Select none');
  await tap(page, /^Citation 1, Item 1 /, 'checkbox');
  await tap(page, /^Citation 1, Item 2 /, 'checkbox');
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('follows a six-item inspection from delivery to certification without a request to another origin', async ({
  page,
}) => {
  test.slow();
  await openPreview(page, '/');

  await test.step(`enters six items in at most ${MAX_TAP_COUNT} taps`, async () => {
    const tapCount = await enterInspection(page);
    console.log(`Six items took ${tapCount} taps`);
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
    await expect(page.getByRole('heading', { name: 'Citation 2, Item 2' })).toBeVisible();
    await tap(page, 'Whole inspection, 6 items');
    await expect(getVisibleText(page, '$12,912').last()).toBeVisible();
  });

  await test.step('records a conference', () =>
    recordEvent(page, 'Informal conference', () => pickDate(page, 'Date', '2025-07-15')));

  await test.step('contests two items', async () => {
    await recordEvent(page, 'Contest sent', async () => {
      await selectContestedItems(page);
      await tap(page, 'Violation');
      await typeText(page, 'Note', 'Certified mail 7020 1810 0001');
    });
    await expect(page.getByRole('button', { name: /Contest sent Jul 9/ })).toHaveCount(2);
  });

  await test.step('settles', async () => {
    await recordEvent(page, 'Settlement', () => selectContestedItems(page));
    await tap(page, /^1926\.501\(b\)\(13\),/);
    await tap(page, /^Record outcome/);
    await tap(page, 'Amended');
    await typeText(page, 'Final penalty', '2,000');
    await tap(page, 'Save');
    await expect(getVisibleText(page, '$2,000 final')).toBeVisible();
    await expect(getVisibleText(page, '$4,965 proposed')).toBeVisible();
  });

  await test.step('abates and certifies', async () => {
    await tap(page, /^Correct the cited condition/);
    await pickDate(page, 'Completion date', '2025-07-08');
    await pickDate(page, 'Certification sent', '2025-07-09');
    await tap(page, 'Save');
    await expect(page.getByRole('button', { name: /^Certification sent, Wed, Jul 9/ })).toBeVisible();
  });

  await test.step('keeps everything after a reload', async () => {
    await page.reload();
    await tap(page, 'Whole inspection, 6 items');
    await expect(getVisibleText(page, '1 of 6')).toBeVisible();
  });

  await test.step('buys Pro and shares the evidence PDF', async () => {
    await tap(page, 'Evidence PDF');
    await tap(page, /^Start 7-day free trial/);
    await tap(page, 'Share PDF');
    await page.waitForFunction(() => window.fakeServices.sharing.sharedFiles.length === 1);
  });

  await test.step('reads the reference', async () => {
    await page.goto('/reference');
    await page.getByRole('searchbox').fill('fall protection');
    await tap(page, /1926\.501/);
    await expect(page.getByRole('heading', { name: 'Duty to have fall protection' })).toBeVisible();
  });
});
