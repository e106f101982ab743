import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeForm } from '@/hooks/gate';

import { BottomSheet, PanicSlotContext, StackScreen } from '@/components';
import {
  CodeActions,
  CodeField,
  HeaderScrim,
  PausedCamera,
  ScannerControls,
  Viewfinder,
} from '@/components/organisms/gate';
import { useRuntime } from '@/hooks/app';
import { useCameraActivity, usePassCacheAge } from '@/hooks/gate';

import { OfflineCodeNotice } from './OfflineCodeNotice';

export interface ScannerLayoutProps {
  codeForm: CodeForm;
  isEntry: boolean;
  onBack: () => void;
  /** Absent when scanning to exit. */
  onOpenExpected?: () => void;
  title: string;
}

interface CameraScannerProps extends ScannerLayoutProps {
  /** False until the permission has been checked. */
  hasPermission: boolean;
  onCodeScanned: (code: string) => void;
  onError: () => void;
}

export function CameraScanner({
  codeForm,
  hasPermission,
  isEntry,
  onBack,
  onCodeScanned,
  onError,
  onOpenExpected,
  title,
}: CameraScannerProps): ReactElement {
  const { t } = useTranslation('gate');
  const { ScannerView } = useRuntime().device.camera;
  const isFocused = useIsFocused();
  const isCovered = useContext(PanicSlotContext).areSheetsHidden || codeForm.isSheetVisible;
  const camera = useCameraActivity(hasPermission && isFocused && !isCovered);
  const cacheAge = usePassCacheAge();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <StackScreen
      backdrop={
        hasPermission &&
        !camera.isPaused && (
          <>
            <ScannerView
              isActive={camera.isActive}
              isTorchOn={isTorchOn}
              onCodeScanned={onCodeScanned}
              onError={onError}
              onTorchAvailabilityChange={setHasTorch}
            />
            <HeaderScrim />
          </>
        )
      }
      footer={
        <ScannerControls
          hasTorch={hasTorch && !camera.isPaused}
          isTorchOn={isTorchOn}
          onOpenExpected={onOpenExpected}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onTypeCode={() => codeForm.openSheet()}
        />
      }
      isScrollable={false}
      onBack={onBack}
      title={title}
    >
      {camera.isPaused ? (
        <PausedCamera onResume={camera.resumeCamera} />
      ) : (
        <Viewfinder
          detail={isEntry ? cacheAge : undefined}
          instruction={t('scanner.instruction')}
        />
      )}
      <BottomSheet
        footer={<CodeActions onOpenExpected={onOpenExpected} onSubmit={codeForm.submitForm} />}
        isVisible={codeForm.isSheetVisible}
        onClose={codeForm.closeSheet}
        title={t('scanner.typeCode')}
      >
        <CodeField autoFocus control={codeForm.control} onSubmit={codeForm.submitForm} />
        <OfflineCodeNotice isEntry={isEntry} />
      </BottomSheet>
    </StackScreen>
  );
}
