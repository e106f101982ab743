import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface FirestoreProxyProcess {
  exited: Promise<unknown>;
  stopProcess(): Promise<void>;
}

/**
 * Runs the proxy in its own process, so that a busy script delays no request. It is detached from
 * Ctrl-C, because running functions need it during the shutdown, and it exits with this process.
 */
export async function forkFirestoreProxy(): Promise<FirestoreProxyProcess> {
  const child = spawn(process.execPath, ['--import=tsx', path.join(__dirname, 'index.ts')], {
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  await Promise.race([once(child, 'message'), exited]);
  if (child.exitCode !== null) {
    throw new Error(`The Firestore proxy failed to start, with exit code ${child.exitCode}.`);
  }

  return {
    exited,
    async stopProcess() {
      child.kill();
      await exited;
    },
  };
}
