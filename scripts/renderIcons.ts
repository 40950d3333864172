import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getChromiumOptions } from '../e2e/support/chromium';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../assets/images');

/** The edge length in pixels of the PNG that is rendered from each SVG. */
const IMAGE_SIZES = {
  icon: 1024,
  'adaptive-background': 432,
  'adaptive-foreground': 1024,
  'adaptive-monochrome': 1024,
  'notification-icon': 96,
  'splash-icon': 1024,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const [name, size] of Object.entries(IMAGE_SIZES)) {
    const svg = readFileSync(path.join(IMAGE_DIRECTORY, `${name}.svg`), 'utf8');
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
