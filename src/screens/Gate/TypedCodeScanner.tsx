import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import type { CameraProblem } from '@/components/organisms/gate';

import { ActionBar, Button, IconButton, StackScreen } from '@/components';
import { CameraProblemView } from '@/components/organisms/gate';

import type { ScannerLayoutProps } from './CameraScanner';

import { CodeEntry } from './CodeEntry';

interface TypedCodeScannerProps extends ScannerLayoutProps {
  onFixProblem: () => unknown;
  problem: CameraProblem;
}

/** The Scanner without a camera: the cause, its remedy, and the code field. */
export function TypedCodeScanner({
  codeForm,
  onBack,
  onFixProblem,
  onOpenExpected,
  problem,
  title,
}: TypedCodeScannerProps): ReactElement {
  const { t } = useTranslation('gate');
  return (
    <StackScreen
      footer={
        <ActionBar>
          <Button label={t('code.check')} onPress={codeForm.submit} />
        </ActionBar>
      }
      headerAccessory={
        onOpenExpected && (
          <IconButton icon={CalendarCheck} label={t('actions.expected')} onPress={onOpenExpected} />
        )
      }
      onBack={onBack}
      title={title}
    >
      <CameraProblemView onAction={onFixProblem} problem={problem} />
      <CodeEntry codeForm={codeForm} onOpenExpected={onOpenExpected} />
    </StackScreen>
  );
}
