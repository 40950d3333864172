import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkAutolinking } from './native/checkAutolinking';
import { checkIosProject } from './native/checkIosProject';
import { checkSyntax } from './native/checkSyntax';
import { checkWidget } from './native/checkWidget';
import { generateNativeProjects } from './native/project';

const sourceDirectory = path.resolve(__dirname, '..');
// Prebuild replaces ios/ and android/, so it runs on a temporary copy of the project.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'citeclock-native-'));

try {
  checkSyntax(sourceDirectory);
  checkAutolinking(sourceDirectory);
  generateNativeProjects(sourceDirectory, projectDirectory);
  checkIosProject(projectDirectory);
  checkAndroidProject(projectDirectory);
  checkWidget(projectDirectory);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
