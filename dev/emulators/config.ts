import firebaseConfig from '../../firebase.dev.json';

/** The ports that a client connects to: those of the emulators, or of a proxy in front of them. */
export interface ServicePorts {
  auth: number;
  firestore: number;
  functions: number;
}

const { auth, functions } = firebaseConfig.emulators;

// Clients reach the Firestore emulator through dev/firestoreProxy.
const FIRESTORE_PROXY_PORT = 8080;

/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-gatelight';
export const EMULATOR_HOST = auth.host;
export const EMULATOR_PORTS: ServicePorts = {
  auth: auth.port,
  firestore: FIRESTORE_PROXY_PORT,
  functions: functions.port,
};
export const FUNCTIONS_BASE_URL = `http://${EMULATOR_HOST}:${functions.port}/${EMULATOR_PROJECT_ID}/us-central1`;

/** The variables that direct the Admin SDK and the rules test library to the emulators. */
export const EMULATOR_CLIENT_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${FIRESTORE_PROXY_PORT}`,
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
