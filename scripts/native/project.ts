import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

/** Returns the standard output of `command`. Throws when its exit status is not 0. */
export function runCommand(workingDirectory: string, command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the relative paths of the tracked files and of the new files that Git does not ignore. */
export function listSourceFiles(sourceDirectory: string): string[] {
  return runCommand(sourceDirectory, 'git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'])
    .split('\0')
    .filter((file) => file !== '' && existsSync(path.join(sourceDirectory, file)));
}

export function readTextFile(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Copies the sources to `projectDirectory` and generates ios/ and android/ there. */
export function generateNativeProjects(sourceDirectory: string, projectDirectory: string): void {
  for (const file of listSourceFiles(sourceDirectory)) {
    cpSync(path.join(sourceDirectory, file), path.join(projectDirectory, file));
  }
  symlinkSync(path.join(sourceDirectory, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand(projectDirectory, 'npx', ['--no', 'expo', 'prebuild', '--no-install']);
}
