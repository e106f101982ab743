// Checks that the release entry bundles and compiles for both platforms. The output is never
// shipped: Gradle and Xcode build their own bundles with the values in .env.
import { statSync } from 'node:fs';
import path from 'node:path';

import { bundleJavaScript, runCommand } from './bundleJavaScript';

const PLATFORMS = ['android', 'ios'];

function getHermesCompilerPath(): string {
  const binaries: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const binary = binaries[process.platform] ?? 'linux64-bin/hermesc';
  // A dependency of react-native, which fixes the compiler's version.
  const entryFile = require.resolve('hermes-compiler', {
    paths: [path.dirname(require.resolve('react-native/package.json'))],
  });
  return path.join(path.dirname(entryFile), 'hermesc', binary);
}

function formatFileSize(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(2)} MB`;
}

/** Returns a line with the sizes. `metroArguments` are passed to `react-native bundle`. */
function bundlePlatform(platform: string, metroArguments: string[]): string {
  const bundleFile = bundleJavaScript(platform, metroArguments);
  const bytecodeFile = path.join(path.dirname(bundleFile), 'index.hbc');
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
