import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CAMERA_DISCOVERY_TIMEOUT_MS } from '../scanner/CameraPreview';
import { ScannerView as AndroidScannerView } from '../scanner/ScannerView.android';
import { ScannerView as IosScannerView } from '../scanner/ScannerView.ios';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: (object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderScanner(ScannerView = IosScannerView) {
  const props = {
    isActive: true,
    isTorchOn: true,
    onCodeScanned: jest.fn(),
    onError: jest.fn(),
    onTorchAvailabilityChange: jest.fn(),
  };
  return { ...props, ...render(<ScannerView {...props} />), props };
}

const getCameraProps = () => Camera.mock.lastCall[0];

beforeEach(() => useCameraDevice.mockReturnValue({ hasTorch: true }));
afterEach(() => jest.useRealTimers());

it('reports the first decoded code of an iOS frame', () => {
  const { onCodeScanned } = renderScanner(IosScannerView);

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { value: undefined },
    { value: 'a' },
    { value: 'b' },
  ]);

  expect(onCodeScanned.mock.calls).toEqual([['a']]);
});

it('reports the first decoded code of an Android frame', () => {
  const { onCodeScanned } = renderScanner(AndroidScannerView);

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    {},
    { rawValue: 'a' },
    { rawValue: 'b' },
  ]);

  expect(onCodeScanned.mock.calls).toEqual([['a']]);
});

it('ignores an Android frame without a code', () => {
  const { onCodeScanned } = renderScanner(AndroidScannerView);

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([]);

  expect(onCodeScanned).not.toHaveBeenCalled();
});

it('sets the torch mode only after the session has started', () => {
  renderScanner();
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

it('sets no torch mode on a camera without a torch', () => {
  useCameraDevice.mockReturnValue({ hasTorch: false });
  renderScanner();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});

it('reports that a camera has no torch', () => {
  useCameraDevice.mockReturnValue({ hasTorch: false });

  expect(renderScanner().onTorchAvailabilityChange).toHaveBeenCalledWith(false);
});

it('reports a failed camera session', () => {
  const { onError } = renderScanner();

  getCameraProps().onError(new Error('camera in use'));

  expect(onError).toHaveBeenCalledTimes(1);
});

describe('without a camera device', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    useCameraDevice.mockReturnValue(undefined);
  });

  it('reports an error after the discovery timeout', () => {
    const { onError } = renderScanner();

    jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports no error when discovery finds one in time', () => {
    const { onError, props, rerender } = renderScanner();

    useCameraDevice.mockReturnValue({ hasTorch: true });
    rerender(<IosScannerView {...props} />);
    jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);

    expect(onError).not.toHaveBeenCalled();
  });
});
