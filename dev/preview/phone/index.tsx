import { indexedDBLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { readPreferences, savePreferences } from '@/store/persistence/preferenceStorage';

import './phone.css';
import { parsePhoneParameters } from '../../browser/phoneParameters';
import { connectFirebaseClient } from '../../emulators/connectFirebaseClient';
import { createFakePushGateway } from '../../fakes/createFakePushGateway';
import { applyFontScale } from './applyFontScale';
import { createPhoneControls } from './createPhoneControls';
import { createPreviewDevice } from './createPreviewDevice';

const { appearance, fontScale = 1, installationId, ports } = parsePhoneParameters(location.search);
const { controls, device } = createPreviewDevice(installationId);
const pushGateway = createFakePushGateway();
const firebase = connectFirebaseClient({
  appName: installationId,
  persistence: indexedDBLocalPersistence,
  ports,
});
window.phone = createPhoneControls(controls, firebase.auth, pushGateway);

async function renderApp(): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));
  if (fontScale !== 1) {
    applyFontScale(fontScale);
  }
  if (appearance === 'light') {
    await savePreferences(device, { ...(await readPreferences(device)), appearance });
  }
  createRoot(document.querySelector('#root') as HTMLElement).render(
    <App device={device} firebase={firebase} pushGateway={pushGateway} />,
  );
}

void renderApp();
