import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PANIC_RESEND_DELAY_MS } from '@domain';

import firebaseConfig from '../../firebase.dev.json';
import { createFunctions } from '../../functions/src/createFunctions';
import { EMULATOR_CLIENT_ENVIRONMENT } from '../emulators/config';
import { createFakePhotoStorage } from './createFakePhotoStorage';
import { createFakePushSender } from './createFakePushSender';
import { servePhoto } from './servePhoto';
import { DEV_SIGNING_KEY } from './signingKey';

// The Firebase CLI sets the emulator's own address, which bypasses the Firestore proxy.
process.env.FIRESTORE_EMULATOR_HOST = EMULATOR_CLIENT_ENVIRONMENT.FIRESTORE_EMULATOR_HOST;

const { projectId } = initializeApp().options;
const { host, port } = firebaseConfig.emulators.functions;

module.exports = {
  ...createFunctions({
    getSigningKey: () => DEV_SIGNING_KEY,
    photoStorage: createFakePhotoStorage(
      `http://${host}:${port}/${projectId}/us-central1/servePhoto`,
    ),
    pushGateway: createFakePushSender(getFirestore()),
    resendDelayMs: Number(process.env.GATELIGHT_RESEND_DELAY_MS ?? PANIC_RESEND_DELAY_MS),
  }),
  servePhoto,
};
