import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { VARIABLE_NAMES } from '../src/config/parseFirebaseOptions';
import { findForbiddenModules } from './findForbiddenModules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLACEHOLDER_ENVIRONMENT = Object.fromEntries(
  VARIABLE_NAMES.map((name) => [name, 'bundle-check']),
);

export function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...PLACEHOLDER_ENVIRONMENT },
    stdio: 'inherit',
  });
}

/** Returns the path of the release bundle. `metroArguments` are passed to `react-native bundle`. */
export function bundleJavaScript(platform: string, metroArguments: string[] = []): string {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
    ...metroArguments,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  const forbiddenModules = findForbiddenModules(sources, PROJECT_DIRECTORY);
  if (forbiddenModules.length > 0) {
    throw new Error(`the ${platform} bundle must not contain: ${forbiddenModules.join(', ')}`);
  }
  return bundleFile;
}
