import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_SIGNING_KEY } from '../../dev/functions/signingKey';
import manifest from '../../functions/package.json';
import { buildFunctions } from '../../scripts/buildFunctions';

const INSTALL_TIMEOUT_MS = 240_000;
const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '../../functions');
const TRIGGER_NAMES = ['pushHighSeverityIncident', 'pushPanicAlert', 'resendPanicAlert'];

const cleanDirectory = mkdtempSync(path.join(tmpdir(), 'gatelight-functions-'));
const bundlePath = path.join(cleanDirectory, manifest.main);

beforeAll(async () => {
  await buildFunctions('release', bundlePath);
  for (const fileName of ['package.json', 'package-lock.json']) {
    copyFileSync(path.join(FUNCTIONS_DIRECTORY, fileName), path.join(cleanDirectory, fileName));
  }
  execFileSync('npm', ['ci', '--ignore-scripts', '--no-audit', '--no-fund', '--prefer-offline'], {
    cwd: cleanDirectory,
    stdio: 'pipe',
    timeout: INSTALL_TIMEOUT_MS,
  });
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(cleanDirectory, { recursive: true }));

/** Loads the module without calling a function, so no production adapter runs. */
function loadFunctionNames() {
  const script = 'JSON.stringify(Object.keys(require("./")))';
  const output = execFileSync(process.execPath, ['--print', script], {
    cwd: cleanDirectory,
    encoding: 'utf8',
    env: { ...process.env, NODE_PATH: '' },
  });
  return JSON.parse(output);
}

test('a clean copy exports every callable and trigger', () => {
  const callableNames = readdirSync(path.join(FUNCTIONS_DIRECTORY, 'src/callables'))
    .filter((fileName) => fileName.endsWith('.ts') && fileName !== 'index.ts')
    .map((fileName) => path.parse(fileName).name);

  expect(loadFunctionNames().sort()).toEqual([...callableNames, ...TRIGGER_NAMES].sort());
});

test('the bundle contains no dev or test module', () => {
  const bundle = readFileSync(bundlePath, 'utf8');

  // esbuild starts each module with a comment that contains its path.
  expect(bundle).toMatch(/^\/\/ domain\//m);
  expect(bundle).not.toMatch(/^\/\/ (dev|test)\//m);
});

test('the bundle does not contain the dev signing key', () => {
  expect(readFileSync(bundlePath, 'utf8')).not.toContain(DEV_SIGNING_KEY);
});
