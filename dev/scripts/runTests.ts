import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { EMULATOR_LOG_FILE, PROJECT_DIRECTORY, startEmulators } from '../emulators/startEmulators';
import { startProcessGroup } from '../emulators/startProcessGroup';
import { reportFailure } from './reportFailure';

const RESULTS_FILE = path.join(PROJECT_DIRECTORY, 'build/test-results.json');
const TEST_RESEND_DELAY_MS = 3000;

interface JestResults {
  numFailedTests: number;
  numPassedTests: number;
  numRuntimeErrorTestSuites: number;
}

async function runTests(jestArguments: string[]): Promise<void> {
  await rm(RESULTS_FILE, { force: true });
  console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_FILE})`);
  const emulators = await startEmulators({
    environment: { GATELIGHT_RESEND_DELAY_MS: String(TEST_RESEND_DELAY_MS) },
  });

  const jest = startProcessGroup(
    process.execPath,
    [require.resolve('jest/bin/jest'), '--json', `--outputFile=${RESULTS_FILE}`, ...jestArguments],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  process.exitCode = (await jest.exited) ?? 1;
  await emulators.stop();

  if (existsSync(RESULTS_FILE)) {
    const results = JSON.parse(await readFile(RESULTS_FILE, 'utf8')) as JestResults;
    // A test file that fails to load runs no test, and counts as one failure.
    const failedCount = results.numFailedTests + results.numRuntimeErrorTestSuites;
    console.log(`${results.numPassedTests} passed, ${failedCount} failed`);
  }
}

runTests(process.argv.slice(2)).catch(reportFailure);
