import type { ComponentType, ReactNode } from 'react';

import { createElement, useEffect } from 'react';

import type { ScannerViewProps } from '@/device/types';

export interface ScannerControls {
  /** Reports one frame with a QR code. Like a camera, an inactive scanner reports nothing. */
  emitCode(text: string): void;
  emitError(): void;
  /** Read when a scanner mounts. */
  hasTorch: boolean;
  isActive(): boolean;
  isTorchOn(): boolean;
}

export interface FakeScanner {
  controls: ScannerControls;
  ScannerView: ComponentType<ScannerViewProps>;
}

/** `CameraPicture` is drawn in place of the camera image. */
export function createFakeScanner(CameraPicture?: ComponentType<ScannerViewProps>): FakeScanner {
  const activeViews = new Set<ScannerViewProps>();

  const controls: ScannerControls = {
    emitCode: (text) => [...activeViews].forEach((view) => view.onCodeScanned(text)),
    emitError: () => [...activeViews].forEach((view) => view.onError()),
    hasTorch: true,
    isActive: () => activeViews.size > 0,
    isTorchOn: () => [...activeViews].some((view) => view.isTorchOn),
  };

  function ScannerView(props: ScannerViewProps): ReactNode {
    const { onTorchAvailabilityChange } = props;

    useEffect(() => {
      onTorchAvailabilityChange(controls.hasTorch);
    }, [onTorchAvailabilityChange]);

    useEffect(() => {
      if (props.isActive) {
        activeViews.add(props);
      }
      return () => {
        activeViews.delete(props);
      };
    }, [props]);

    return CameraPicture ? createElement(CameraPicture, props) : null;
  }

  return { controls, ScannerView };
}
