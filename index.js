import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { getPhoneFirebaseSettings } from '@/config/getPhoneFirebaseSettings';
import { parseFirebaseOptions } from '@/config/parseFirebaseOptions';
import { createFirebaseClient } from '@/data/firebase/createFirebaseClient';
import { createReleasePushGateway } from '@/data/push/createReleasePushGateway';
import { createNativeDevice } from '@/device/native/createNativeDevice';

import { name as appName } from './app.json';

// Babel replaces each `process.env` expression with its value from .env.
const options = parseFirebaseOptions({
  FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
  FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
});

const device = createNativeDevice();
const firebase = createFirebaseClient({ ...getPhoneFirebaseSettings(device.keychain), options });
const pushGateway = createReleasePushGateway();

function Root() {
  return <App device={device} firebase={firebase} pushGateway={pushGateway} />;
}

AppRegistry.registerComponent(appName, () => Root);
