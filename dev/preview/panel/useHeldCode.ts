import { useEffect, useState } from 'react';

import type { ScannerControls } from '../../fakes/createFakeScanner';

const FRAME_INTERVAL_MS = 200;
/** Longer than the delay during which the app ignores a repeat of the previous code. */
const HOLD_DURATION_MS = 2500;

/** Returns the function that reports `text` in each frame until the scanner stops or a timeout. */
export function useHeldCode(scanner: ScannerControls): (text: string) => void {
  const [heldCode, setHeldCode] = useState<{ endMs: number; text: string }>();

  useEffect(() => {
    if (!heldCode) {
      return;
    }
    const timer = setInterval(() => {
      if (scanner.isActive() && performance.now() < heldCode.endMs) {
        scanner.emitCode(heldCode.text);
      } else {
        setHeldCode(undefined);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [heldCode, scanner]);

  return (text) => {
    scanner.emitCode(text);
    setHeldCode({ endMs: performance.now() + HOLD_DURATION_MS, text });
  };
}
