import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'lib', 'plugins'];

/**
 * Copies the project to `outputDirectory` and generates android/ and ios/ there. The template ships
 * in the expo package, so this needs neither a network nor a native SDK.
 */
export function prebuildProject(outputDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, join(outputDirectory, inputPath), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
