// The main module of debug builds. `npm run android` forwards the emulator ports with adb reverse.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { getPhoneFirebaseSettings } from '@/config/getPhoneFirebaseSettings';
import { createNativeDevice } from '@/device/native/createNativeDevice';

import { name as appName } from '../app.json';
import { connectFirebaseClient } from './emulators/connectFirebaseClient';
import { createFakePushGateway } from './fakes/createFakePushGateway';

const device = createNativeDevice();
const { authDependencies, firestoreSettings } = getPhoneFirebaseSettings(device.keychain);
const firebase = connectFirebaseClient({
  firestoreSettings,
  persistence: authDependencies.persistence,
});
const pushGateway = createFakePushGateway();

function Root() {
  return <App device={device} firebase={firebase} pushGateway={pushGateway} />;
}

AppRegistry.registerComponent(appName, () => Root);
