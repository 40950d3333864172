import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { exportRelease, PLATFORMS } from './releaseExport';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e|benchmarks)\/|\.(fake|test)\.tsx?$/;

// The Hermes compiler has no Arm Linux build, and the list of sources does not depend on it.
const bundlePaths = exportRelease(['--source-maps', ...(process.arch === 'x64' ? [] : ['--no-bytecode'])]);

for (const platform of PLATFORMS) {
  const { sources } = JSON.parse(readFileSync(`${bundlePaths[platform]}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(
    sources.includes('/src/services/createDeviceServices.ts'),
    `The ${platform} source map lacks the device services`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development sources`);
  console.log(`ok: the ${platform} release bundle has ${sources.length} sources and none from dev/`);
}
