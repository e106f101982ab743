import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { AdminServices } from './operations/types';
import type { ProcessContext } from './ProcessContext';

const EMULATOR_VARIABLES = ['FIREBASE_AUTH_EMULATOR_HOST', 'FIRESTORE_EMULATOR_HOST'];

/** Connects the Admin SDK to `projectId` for the duration of `action`. */
export async function withServices(
  context: ProcessContext,
  projectId: string,
  action: (services: AdminServices) => Promise<void>,
): Promise<void> {
  verifyTarget(context, projectId);
  const app = initializeApp({ projectId }, randomUUID());
  const services = { auth: getAuth(app), firestore: getFirestore(app) };
  try {
    // Auth reports a bad credential, project or address immediately; Firestore retries for minutes.
    await services.auth.listUsers(1);
    await action(services);
  } finally {
    await services.firestore.terminate();
    await deleteApp(app);
  }
}

/** With only one variable set, a command would write to an emulator and to a real project. */
function verifyTarget({ environment }: ProcessContext, projectId: string): void {
  if (projectId.trim() === '') {
    throw new Error('--project must not be empty');
  }
  const missingVariables = EMULATOR_VARIABLES.filter((name) => !environment[name]);
  const usesEmulators =
    projectId.startsWith('demo-') || missingVariables.length < EMULATOR_VARIABLES.length;
  if (usesEmulators && missingVariables.length > 0) {
    throw new Error(
      `to use the emulators for project "${projectId}", set ${missingVariables.join(' and ')}`,
    );
  }
}
