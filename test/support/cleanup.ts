type Cleanup = () => unknown;

const testCleanups: Cleanup[] = [];
const fileCleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function addTestCleanup(cleanup: Cleanup) {
  testCleanups.push(cleanup);
}

/** Runs `cleanup` after the last test of the current file. */
export function addFileCleanup(cleanup: Cleanup) {
  fileCleanups.push(cleanup);
}

export function runTestCleanups() {
  return runCleanups(testCleanups);
}

export function runFileCleanups() {
  return runCleanups(fileCleanups);
}

async function runCleanups(cleanups: Cleanup[]) {
  const cleanup = cleanups.pop();
  if (!cleanup) {
    return;
  }
  try {
    await cleanup();
  } finally {
    await runCleanups(cleanups);
  }
}
