import type { ReactElement } from 'react';

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeForm } from '@/hooks/gate';

import { BottomSheet, StackScreen } from '@/components';
import {
  CodeActions,
  CodeField,
  PausedCamera,
  ScannerControls,
  Viewfinder,
} from '@/components/organisms/gate';
import { usePassCacheAge } from '@/hooks/gate';

import { CameraBackdrop } from './CameraBackdrop';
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
  const cacheAge = usePassCacheAge();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const pauseCamera = useCallback(() => setIsPaused(true), []);

  return (
    <StackScreen
      backdrop={
        hasPermission &&
        !isPaused && (
          <CameraBackdrop
            isCovered={codeForm.isSheetVisible}
            isTorchOn={isTorchOn}
            onCodeScanned={onCodeScanned}
            onError={onError}
            onPause={pauseCamera}
            onTorchAvailabilityChange={setHasTorch}
          />
        )
      }
      footer={
        <ScannerControls
          hasTorch={hasTorch && !isPaused}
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
      {isPaused ? (
        <PausedCamera onResume={() => setIsPaused(false)} />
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
