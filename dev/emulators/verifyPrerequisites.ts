import { spawnSync } from 'node:child_process';

import firebaseConfig from '../../firebase.dev.json';
import { EMULATOR_PORTS } from './config';
import { findBusyPort } from './findBusyPort';

const REQUIRED_PROGRAMS = [
  { command: 'java', description: 'Java 17 or later', versionFlag: '-version' },
  { command: 'firebase', description: 'The Firebase CLI (version 14)', versionFlag: '--version' },
];

/** Rejects with a message that names the busy port or the missing program. */
export async function verifyPrerequisites(): Promise<void> {
  const { singleProjectMode, ui, ...emulators } = firebaseConfig.emulators;
  const ports = Object.values(emulators).map(({ port }) => port);
  const busyPort = await findBusyPort([
    ...ports,
    emulators.firestore.websocketPort,
    EMULATOR_PORTS.firestore,
  ]);
  if (busyPort) {
    throw new Error(
      `Port ${busyPort} is in use. Stop the process that listens on it, such as another ` +
        '`npm run dev`, or change the port in firebase.dev.json or dev/emulators/config.ts. ' +
        'To test against emulators that are already running, use `npx jest`.',
    );
  }

  for (const { command, description, versionFlag } of REQUIRED_PROGRAMS) {
    if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
      throw new Error(`${description} is required, but \`${command} ${versionFlag}\` failed.`);
    }
  }
}
