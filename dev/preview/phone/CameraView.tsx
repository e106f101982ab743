import type { ReactElement } from 'react';

import { toCanvas } from 'qrcode';

const PICTURED_CODE = 'v1.pictured-pass.pictured-site.only-the-panel-scans-codes-in-the-preview';

function drawQrCode(canvas: HTMLCanvasElement | null): void {
  if (canvas) {
    void toCanvas(canvas, PICTURED_CODE, { margin: 2, scale: 8 });
  }
}

/** The fake camera image: a pass on a dark background. */
export function CameraView({ isTorchOn }: { isTorchOn: boolean }): ReactElement {
  return (
    <div className="camera-view" data-torch={isTorchOn}>
      <canvas ref={drawQrCode} />
    </div>
  );
}
