import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'dist/release';

/** Exports the release bundles with `extraArguments` and returns the path of each platform's bundle. */
export function exportRelease(extraArguments: readonly string[] = []): Record<Platform, string> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--output-dir', OUTPUT_DIRECTORY, ...extraArguments],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return {
    ios: path.join(OUTPUT_DIRECTORY, fileMetadata.ios.bundle),
    android: path.join(OUTPUT_DIRECTORY, fileMetadata.android.bundle),
  };
}
