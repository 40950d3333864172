import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Uses `CHROMIUM_PATH`, or else the first Chromium on `PATH`. The arguments stop its background requests. */
export function getChromiumOptions(): LaunchOptions {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
