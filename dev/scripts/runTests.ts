import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { EMULATOR_LOG_FILE, PROJECT_DIRECTORY, startEmulators } from '../emulators/startEmulators';
import { startProcessGroup } from '../emulators/startProcessGroup';
import { reportFailure } from './reportFailure';

const RESULTS_FILE = path.join(PROJECT_DIRECTORY, 'build/test-results.json');
const FIRESTORE_LOG_FILE = path.join(PROJECT_DIRECTORY, 'firestore-debug.log');
const TEST_RESEND_DELAY_MS = 3000;

// When one client closes its listener during another's commit, the Firestore emulator logs this and
// answers UNKNOWN for a write that it has stored. Test files that run in parallel can cause it.
const EMULATOR_RACE_TEXT = 'StreamTransportClosedException';

interface TestFileResult {
  assertionResults: { status: string }[];
  name: string;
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

/** Runs the failed files once more, one at a time, if the emulator reported its race. */
async function rerunAfterEmulatorRace(results: TestFileResult[]): Promise<TestFileResult[]> {
  const failedFiles = results.filter(({ status }) => status === 'failed').map(({ name }) => name);
  if (
    failedFiles.length === 0 ||
    !(await readFile(FIRESTORE_LOG_FILE, 'utf8')).includes(EMULATOR_RACE_TEXT)
  ) {
    return results;
  }
  console.log(`The emulator logged ${EMULATOR_RACE_TEXT}. Running again: ${failedFiles.join(' ')}`);
  const rerunResults = await runJest(['--runInBand', '--runTestsByPath', ...failedFiles]);
  return [...results.filter(({ status }) => status !== 'failed'), ...rerunResults];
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
    const results = await runJest(jestArguments);
    // A selection, such as the soak run, reports every failure.
    printSummary(jestArguments.length === 0 ? await rerunAfterEmulatorRace(results) : results);
  } finally {
    await emulators.stopProcesses();
  }
}

runTests(process.argv.slice(2)).catch(reportFailure);
