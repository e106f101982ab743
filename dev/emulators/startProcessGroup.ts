import type { ChildProcess, SpawnOptions } from 'node:child_process';

import { spawn } from 'node:child_process';
import { constants } from 'node:os';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'] as const;

export interface ProcessGroup {
  child: ChildProcess;
  /** Resolves to the exit code, or to null after a signal or a failed start. */
  exited: Promise<number | null>;
  stopProcesses(): Promise<void>;
}

const runningGroups = new Set<ProcessGroup>();

async function stopGroupsAndExit(signal: NodeJS.Signals): Promise<void> {
  await Promise.all([...runningGroups].map((group) => group.stopProcesses()));
  process.exit(128 + constants.signals[signal]);
}

/** Runs `command` in its own process group, which ends on `stopProcesses`, SIGINT or exit. */
export function startProcessGroup(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ProcessGroup {
  const child = spawn(command, commandArguments, { ...options, detached: true });
  let isStopping = false;

  function signalGroup(signal: NodeJS.Signals): void {
    try {
      if (child.pid) {
        process.kill(-child.pid, signal);
      }
    } catch {
      // The group has no process left.
    }
  }

  const interruptGroup = (): void => signalGroup('SIGINT');
  const exited = new Promise<number | null>((resolve) => {
    child.once('exit', resolve).once('error', () => resolve(null));
  }).finally(() => {
    signalGroup('SIGKILL');
    runningGroups.delete(group);
    process.off('exit', interruptGroup);
  });

  // One SIGINT lets the Firebase CLI stop the Firestore emulator, which is in a group of its own.
  // A second one would make it exit without doing so.
  async function stopProcesses(): Promise<void> {
    if (!isStopping && runningGroups.has(group)) {
      isStopping = true;
      process.off('exit', interruptGroup);
      interruptGroup();
      const timer = setTimeout(() => signalGroup('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      void exited.then(() => clearTimeout(timer));
    }
    await exited;
  }

  const group = { child, exited, stopProcesses };
  runningGroups.add(group);
  process.once('exit', interruptGroup);
  STOP_SIGNALS.forEach((signal) =>
    process.off(signal, stopGroupsAndExit).on(signal, stopGroupsAndExit),
  );
  return group;
}
