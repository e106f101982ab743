// Checks that the release entry bundles and compiles for both platforms. The output is never
// shipped: Gradle and Xcode build their own bundles with the values in .env.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { VARIABLE_NAMES } from '../src/config/parseFirebaseOptions';
import { findForbiddenModules } from './findForbiddenModules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const PLACEHOLDER_ENVIRONMENT = Object.fromEntries(
  VARIABLE_NAMES.map((name) => [name, 'bundle-check']),
);

function getHermesCompilerPath(): string {
  const binaries: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const binary = binaries[process.platform] ?? 'linux64-bin/hermesc';
  return path.join(path.dirname(require.resolve('hermes-compiler')), 'hermesc', binary);
}

function formatFileSize(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(2)} MB`;
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...PLACEHOLDER_ENVIRONMENT },
    stdio: 'inherit',
  });
}

/** Returns a line with the sizes. `metroArguments` are passed to `react-native bundle`. */
function bundlePlatform(platform: string, metroArguments: string[]): string {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(outputDirectory, 'index.hbc');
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

  runCommand(getHermesCompilerPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return `${platform}: JavaScript ${formatFileSize(bundleFile)}, Hermes bytecode ${formatFileSize(bytecodeFile)}`;
}

const sizeLines = PLATFORMS.map((platform) => bundlePlatform(platform, process.argv.slice(2)));
console.log(sizeLines.join('\n'));
