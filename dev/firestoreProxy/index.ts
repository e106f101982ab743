import firebaseConfig from '../../firebase.dev.json';
import { EMULATOR_PORTS } from '../emulators/config';
import { startFirestoreProxy } from './startFirestoreProxy';

process.once('disconnect', () => process.exit());

void startFirestoreProxy(EMULATOR_PORTS.firestore, firebaseConfig.emulators.firestore.port).then(
  () => process.send?.('ready'),
);
