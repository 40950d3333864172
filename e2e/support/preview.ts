import { test as baseTest, expect, type Page } from '@playwright/test';

export const TODAY = '2025-07-09';

/** Playwright's `test`, which also fails on a page error, a console error or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.context().on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (!['data:', 'blob:'].includes(protocol) && origin !== baseURL)
        problems.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export function addParameter(url: string, parameter: string) {
  return `${url}${url.includes('?') ? '&' : '?'}${parameter}`;
}

/** Opens `url`, a route with preview parameters, on `TODAY` unless it sets `today`. */
export async function openPreview(page: Page, url: string) {
  await page.goto(url.includes('today=') ? url : addParameter(url, `today=${TODAY}`));
  await page.getByRole('heading').first().waitFor();
}

type Role = Parameters<Page['getByRole']>[0];

/** Clicks the last control with this role and name: the one in the topmost dialog or sheet, if there is one. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function typeText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDate(page: Page, label: string, date: string) {
  await tap(page, new RegExp(`^${label},`));
  await typeText(page, 'Date as YYYY-MM-DD', date);
  await tap(page, 'Done');
}
