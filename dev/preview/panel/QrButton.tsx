import type { ReactElement } from 'react';

import { toCanvas } from 'qrcode';
import { useEffect, useId, useRef } from 'react';

import type { SeededCode } from '../../seed/types';

/** Shows the code on the screen, for the camera of a real phone. */
export function QrButton({ code }: { code: SeededCode }): ReactElement {
  const popoverId = useId();
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    void toCanvas(canvasRef.current, code.qrText, { width: 320 });
  }, [code.qrText]);

  return (
    <>
      <button aria-label={`QR code: ${code.description}`} popoverTarget={popoverId}>
        QR
      </button>
      <figure id={popoverId} popover="auto">
        <canvas ref={canvasRef} />
        <figcaption>{code.description}</figcaption>
      </figure>
    </>
  );
}
