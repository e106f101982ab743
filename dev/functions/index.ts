import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PANIC_RESEND_DELAY_MS } from '@domain';

import firebaseConfig from '../../firebase.dev.json';
import { createFunctions } from '../../functions/src/createFunctions';
import { COMMIT_RETRY_SETTINGS } from '../emulators/commitRetrySettings';
import { createFakePhotoStorage } from './createFakePhotoStorage';
import { createFakePushSender } from './createFakePushSender';
import { servePhoto } from './servePhoto';
import { DEV_SIGNING_KEY } from './signingKey';

const { projectId } = initializeApp().options;
const { host, port } = firebaseConfig.emulators.functions;
getFirestore().settings(COMMIT_RETRY_SETTINGS);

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
