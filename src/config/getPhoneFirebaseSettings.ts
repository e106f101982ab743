import { getReactNativePersistence } from 'firebase/auth';

import type { FirebaseClientSettings } from '@/data/firebase/createFirebaseClient';
import type { TextStore } from '@/device';

/** The SDK settings that the release and debug entry points share. */
export function getPhoneFirebaseSettings(
  keychain: TextStore,
): Pick<FirebaseClientSettings, 'authDependencies' | 'firestoreSettings'> {
  return {
    authDependencies: { persistence: getReactNativePersistence(keychain) },
    // React Native's networking does not stream responses.
    firestoreSettings: { experimentalForceLongPolling: true },
  };
}
