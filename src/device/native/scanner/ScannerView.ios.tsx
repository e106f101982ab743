import type { ReactElement } from 'react';
import type { ScannedObjectType } from 'react-native-vision-camera';

import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

import type { ScannerViewProps } from '../../types';

import { CameraPreview } from './CameraPreview';

// A new array would recreate the output and reconfigure the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes with AVFoundation. */
export function ScannerView({ onCodeScanned, ...previewProps }: ScannerViewProps): ReactElement {
  const output = useObjectOutput({
    onObjectsScanned(objects) {
      const text = objects.filter(isScannedCode).find((code) => code.value)?.value;
      if (text) {
        onCodeScanned(text);
      }
    },
    types: OBJECT_TYPES,
  });
  return <CameraPreview {...previewProps} output={output} />;
}
