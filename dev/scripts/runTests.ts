import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { EMULATOR_LOG_FILE, PROJECT_DIRECTORY, startEmulators } from '../emulators/startEmulators';
import { startProcessGroup } from '../emulators/startProcessGroup';
import { reportFailure } from './reportFailure';

const RESULTS_FILE = path.join(PROJECT_DIRECTORY, 'build/test-results.json');
const TEST_RESEND_DELAY_MS = 3000;

interface TestFileResult {
  assertionResults: { status: string }[];
  status: string;
}

async function runJest(jestArguments: string[]): Promise<TestFileResult[]> {
  await rm(RESULTS_FILE, { force: true });
  const jest = startProcessGroup(
    process.execPath,
    [
      // The workers inherit this. Rendering allocates faster than the default size allows for.
      '--max-semi-space-size=64',
      require.resolve('jest/bin/jest'),
      '--json',
      `--outputFile=${RESULTS_FILE}`,
      ...jestArguments,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  process.exitCode = (await jest.exited) ?? 1;
  const results = JSON.parse(await readFile(RESULTS_FILE, 'utf8')) as {
    testResults: TestFileResult[];
  };
  return results.testResults;
}

function printSummary(results: TestFileResult[]): void {
  const countTests = ({ assertionResults }: TestFileResult, expectedStatus: string): number =>
    assertionResults.filter(({ status }) => status === expectedStatus).length;
  let passedCount = 0;
  let failedCount = 0;
  for (const result of results) {
    passedCount += countTests(result, 'passed');
    // A file that fails to load runs no test, and counts as one failure.
    failedCount += result.status === 'failed' ? Math.max(1, countTests(result, 'failed')) : 0;
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
}

async function runTests(jestArguments: string[]): Promise<void> {
  console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_FILE})`);
  const emulators = await startEmulators({
    environment: {
      GATELIGHT_RESEND_DELAY_MS: String(TEST_RESEND_DELAY_MS),
      // In a run of minutes, Java's optimizing compiler costs more processor time than it saves.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1',
    },
  });
  try {
    printSummary(await runJest(jestArguments));
  } finally {
    await emulators.stopProcesses();
  }
}

runTests(process.argv.slice(2)).catch(reportFailure);
