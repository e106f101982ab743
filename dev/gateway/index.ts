import firebaseConfig from '../../firebase.dev.json';
import { EMULATOR_PORTS } from '../emulators/config';
import { startGateway } from './startGateway';

// The gateway has its own process, so that a busy script delays no request.
void startGateway(EMULATOR_PORTS.firestore, firebaseConfig.emulators.firestore.port).then(() =>
  process.send?.('ready'),
);
