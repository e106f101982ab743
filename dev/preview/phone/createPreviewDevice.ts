import type { PhotoCapture } from '@/device';

import type { FakeDevice } from '../../fakes/createFakeDevice';

import { createFakeDevice } from '../../fakes/createFakeDevice';
import { CameraView } from './CameraView';
import { createBrowserStore } from './createBrowserStore';
import { DateInput } from './DateInput';
import { drawPhoto } from './drawPhoto';
import { webCrypto } from './webCrypto';

/** The fake device of the tests, with the browser's storage, cryptography and languages. */
export function createPreviewDevice(
  installationId: string,
): Pick<FakeDevice, 'controls' | 'device'> {
  const { controls, device } = createFakeDevice({
    CameraPicture: CameraView,
    crypto: webCrypto,
    DatePicker: DateInput,
    stores: {
      files: createBrowserStore(`${installationId}-files`),
      keychain: createBrowserStore(`${installationId}-keychain`),
      storage: createBrowserStore(`${installationId}-storage`),
    },
  });
  controls.locale.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);

  async function takePhoto(): Promise<PhotoCapture> {
    const capture = await device.camera.takePhoto();
    return capture.outcome === 'captured'
      ? { ...capture, jpegBase64: await drawPhoto(controls.camera.captureCount) }
      : capture;
  }

  return { controls, device: { ...device, camera: { ...device.camera, takePhoto } } };
}
