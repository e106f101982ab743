import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';

import type { ScannerViewProps } from '@/device';

import { PanicSlotContext } from '@/components';
import { HeaderScrim } from '@/components/organisms/gate';
import { useRuntime } from '@/hooks/app';
import { useCameraPause } from '@/hooks/gate';

interface CameraBackdropProps extends Omit<ScannerViewProps, 'isActive'> {
  isCovered: boolean;
  /** A new function restarts the idle timeout. */
  onPause: () => void;
}

/** Reads the focus itself, so that opening a result does not render the whole scanner again. */
export function CameraBackdrop({
  isCovered,
  onPause,
  ...scannerProps
}: CameraBackdropProps): ReactElement {
  const { ScannerView } = useRuntime().device.camera;
  const isFocused = useIsFocused();
  const isUnderPanicScreen = useContext(PanicSlotContext).areSheetsHidden;
  const isActive = isFocused && !isCovered && !isUnderPanicScreen;
  useCameraPause(isActive, onPause);

  return (
    <>
      <ScannerView {...scannerProps} isActive={isActive} />
      <HeaderScrim />
    </>
  );
}
