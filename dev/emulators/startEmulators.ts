import { mkdir, open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { ProcessGroup } from './startProcessGroup';

import firebaseConfig from '../../firebase.dev.json';
import { buildFunctions } from '../../scripts/buildFunctions';
import { forkFirestoreProxy } from '../firestoreProxy/forkFirestoreProxy';
import { EMULATOR_PROJECT_ID } from './config';
import { startProcessGroup } from './startProcessGroup';
import { verifyPrerequisites } from './verifyPrerequisites';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const EMULATOR_LOG_FILE = path.join(PROJECT_DIRECTORY, 'build/emulators.log');

// The first start downloads the Firestore emulator.
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;
const READY_TEXT = 'All emulators ready';
// The CLI reports this and then continues without any function.
const FUNCTIONS_FAILURE_TEXT = 'Failed to load function definition';

const CLI_ARGUMENTS = [
  'emulators:start',
  '--config=firebase.dev.json',
  '--only=auth,firestore,functions',
  `--project=${EMULATOR_PROJECT_ID}`,
];

const CLI_ENVIRONMENT = {
  // Otherwise function discovery listens on every network interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // Seconds. The default of 10 is too short on a busy computer.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Otherwise a burst of calls starts one process for each call.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  METADATA_SERVER_DETECTION: 'none',
};

export type Emulators = Pick<ProcessGroup, 'exited' | 'stopProcesses'>;

/** Resolves when the emulators accept requests. The functions inherit `environment`. */
export async function startEmulators({
  environment = {},
}: { environment?: Record<string, string> } = {}): Promise<Emulators> {
  await verifyPrerequisites();
  await buildFunctions('dev');

  await mkdir(path.dirname(EMULATOR_LOG_FILE), { recursive: true });
  const logFile = await open(EMULATOR_LOG_FILE, 'w');
  const group = startProcessGroup('firebase', CLI_ARGUMENTS, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...CLI_ENVIRONMENT, ...environment },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  await logFile.close();

  try {
    await waitUntilReady(group);
    const firestorePid = await getFirestorePid();
    // The CLI waits for running functions. If it is killed first, it leaves that emulator running.
    void group.exited.then((exitCode) => exitCode === null && stopProcess(firestorePid));
    return await addFirestoreProxy(group);
  } catch (error) {
    await group.stopProcesses();
    throw error;
  }
}

/** Starts the Firestore proxy. It stops after the emulators, and its failure stops them. */
async function addFirestoreProxy(group: ProcessGroup): Promise<Emulators> {
  const proxy = await forkFirestoreProxy();
  void proxy.exited.then(group.stopProcesses);
  const exited = group.exited.finally(proxy.stopProcess);
  return {
    exited,
    async stopProcesses() {
      await group.stopProcesses();
      await exited;
    },
  };
}

async function getFirestorePid(): Promise<number> {
  const { host, port } = firebaseConfig.emulators.hub;
  const response = await fetch(`http://${host}:${port}/emulators`);
  const emulators = (await response.json()) as { firestore: { pid: number } };
  return emulators.firestore.pid;
}

function stopProcess(pid: number): void {
  try {
    process.kill(pid);
  } catch {
    // The process has already exited.
  }
}

async function waitUntilReady({ child }: ProcessGroup): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    const log = await readFile(EMULATOR_LOG_FILE, 'utf8');
    if (hasExited || log.includes(FUNCTIONS_FAILURE_TEXT)) {
      throw new Error(`The emulators failed to start:\n${log}`);
    }
    if (log.includes(READY_TEXT)) {
      return;
    }
    if (Date.now() > deadlineMs) {
      throw new Error(`The emulators were not ready after ${START_TIMEOUT_MS} ms:\n${log}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
