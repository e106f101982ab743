import type { FirebaseOptions } from 'firebase/app';
import type { Dependencies as AuthDependencies } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClient } from './types';

export interface FirebaseClientSettings {
  /** Required when one process creates several clients. */
  appName?: string;
  /** Without a persistence, the signed-in user is kept in memory. */
  authDependencies?: AuthDependencies;
  firestoreSettings?: FirestoreSettings;
  options: FirebaseOptions;
}

export function createFirebaseClient({
  appName,
  authDependencies,
  firestoreSettings = {},
  options,
}: FirebaseClientSettings): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, authDependencies),
    firestore: initializeFirestore(app, firestoreSettings),
    firestoreLite: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}
