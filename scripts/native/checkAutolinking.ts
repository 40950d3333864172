import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readTextFile, runCommand } from './project';
import { runCheck } from './runCheck';

type Platform = 'apple' | 'android';

/** An entry of `expo-modules-autolinking resolve`. Apple entries have `modules`; Android entries have `projects`. */
interface ResolvedPackage {
  packageName: string;
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
}

function resolvePackages(sourceDirectory: string, platform: Platform): ResolvedPackage[] {
  const args = ['--no', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  return (JSON.parse(runCommand(sourceDirectory, 'npx', args)) as { modules: ResolvedPackage[] }).modules;
}

/** Returns the source file that must define each linked class, relative to the module's directory. */
function listClassFiles({ modules = [], projects = [] }: ResolvedPackage): string[] {
  const kotlinClasses = projects.flatMap((project) => project.modules);
  return [
    ...modules.map((swiftClass) => `ios/${swiftClass.class}.swift`),
    ...kotlinClasses.map(({ classifier }) => `android/src/main/java/${classifier.replaceAll('.', '/')}.kt`),
  ];
}

export function checkAutolinking(sourceDirectory: string): void {
  const modulesDirectory = path.join(sourceDirectory, 'modules');
  const moduleNames = readdirSync(modulesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

  for (const platform of ['apple', 'android'] as const) {
    const resolvedPackages = resolvePackages(sourceDirectory, platform);
    for (const moduleName of moduleNames) {
      runCheck(`Autolinking: ${moduleName} links on ${platform}`, () => {
        const classFiles = resolvedPackages
          .filter(({ packageName }) => packageName === moduleName)
          .flatMap(listClassFiles);
        assert.notEqual(classFiles.length, 0, `${moduleName} resolves to no module class`);
        for (const classFile of classFiles) {
          const declaration = new RegExp(`class ${path.parse(classFile).name}\\s*: Module\\b`);
          assert.match(readTextFile(modulesDirectory, moduleName, classFile), declaration);
        }
      });
    }
  }
}
