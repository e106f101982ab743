import type { Buffer } from 'react-native-quick-crypto';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import QuickCrypto from 'react-native-quick-crypto';

import type { Device } from '../types';

import { version } from '../../../app.json';
import { createCrypto } from '../createCrypto';
import { appState } from './appState';
import { biometrics } from './biometrics';
import { DatePicker } from './datePicker/DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { links } from './links';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { ScannerView } from './scanner/ScannerView';
import { takePhoto } from './takePhoto';

export function createNativeDevice(): Device {
  const permissions = createPermissions();
  return {
    appState,
    appVersion: version,
    biometrics,
    camera: { ScannerView, takePhoto: () => takePhoto(permissions) },
    clock: { getMonotonicMs: () => performance.now(), getWallClockMs: () => Date.now() },
    crypto: createCrypto<Buffer>(QuickCrypto, QuickCrypto.Buffer),
    DatePicker,
    files,
    haptics,
    keychain,
    links,
    locale: { getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode) },
    location: createLocation(permissions),
    network: createNetwork(),
    permissions,
    storage: createAsyncStorage('gatelight'),
  };
}
