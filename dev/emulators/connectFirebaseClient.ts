import type { Persistence } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';

import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/data/firebase/types';

import { createFirebaseClient } from '@/data/firebase/createFirebaseClient';

import type { ServicePorts } from './config';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './config';

export interface EmulatorClientOptions {
  /** Unique among the live clients of one process. Auth stores its user under this name. */
  appName?: string;
  firestoreSettings?: FirestoreSettings;
  host?: string;
  persistence?: Persistence;
  ports?: ServicePorts;
}

export function connectFirebaseClient({
  appName,
  firestoreSettings,
  host = EMULATOR_HOST,
  persistence = inMemoryPersistence,
  ports = EMULATOR_PORTS,
}: EmulatorClientOptions = {}): FirebaseClient {
  const client = createFirebaseClient({
    appName,
    authDependencies: { persistence },
    firestoreSettings,
    options: { apiKey: 'demo-api-key', projectId: EMULATOR_PROJECT_ID },
  });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectLiteEmulator(client.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
