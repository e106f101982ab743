import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { EMULATOR_CLIENT_ENVIRONMENT, EMULATOR_PROJECT_ID } from './config';

export interface AdminConnection {
  auth: Auth;
  close(): Promise<void>;
  firestore: Firestore;
}

export function connectAdminSdk(): AdminConnection {
  // The Admin SDK reads emulator addresses from the environment only.
  Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);

  return {
    auth: getAuth(app),
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
    firestore,
  };
}
