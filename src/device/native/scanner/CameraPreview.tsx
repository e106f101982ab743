import type { ReactElement } from 'react';
import type { CameraOutput, TorchMode } from 'react-native-vision-camera';

import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { ScannerViewProps } from '../../types';

export const CAMERA_DISCOVERY_TIMEOUT_MS = 5000;

interface CameraPreviewProps extends Omit<ScannerViewProps, 'onCodeScanned'> {
  /** The platform's QR decoder. */
  output: CameraOutput;
}

export function CameraPreview({
  isActive,
  isTorchOn,
  onError,
  onTorchAvailabilityChange,
  output,
}: CameraPreviewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  // A new `onError` must not restart the discovery timeout.
  const onErrorRef = useRef(onError);

  useEffect(() => {
    onErrorRef.current = onError;
  }, [onError]);

  useEffect(() => {
    if (device) {
      onTorchAvailabilityChange(device.hasTorch);
    }
  }, [device, onTorchAvailabilityChange]);

  useEffect(() => {
    if (device) {
      return;
    }
    // `device` is undefined both during discovery and on a phone without a back camera.
    const timer = setTimeout(() => onErrorRef.current(), CAMERA_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) {
    return null;
  }

  // Setting a mode, even `off`, fails without a torch or a running session.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode: TorchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device={device}
      isActive={isActive}
      onError={onError}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      outputs={[output]}
      style={StyleSheet.absoluteFill}
      torchMode={canSetTorch ? torchMode : undefined}
    />
  );
}
