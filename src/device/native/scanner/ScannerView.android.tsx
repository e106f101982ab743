import type { ReactElement } from 'react';
import type { TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { ScannerViewProps } from '../../types';

import { CameraPreview } from './CameraPreview';

// A new array would recreate the output and reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Decodes with ML Kit, whose model is bundled and works offline. */
export function ScannerView({ onCodeScanned, ...previewProps }: ScannerViewProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.find((barcode) => barcode.rawValue)?.rawValue;
      if (text) {
        onCodeScanned(text);
      }
    },
    onError: previewProps.onError,
  });
  return <CameraPreview {...previewProps} output={output} />;
}
