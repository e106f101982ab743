import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { PressHandler } from '@/utils';

import type { SheetProps } from './BottomSheet';

import { AppText, Button } from '../atoms';
import { ButtonRow } from '../molecules';
import { BottomSheet } from './BottomSheet';

export interface ConfirmSheetProps extends SheetProps {
  cancelLabel?: string;
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  message: string;
  /** The sheet stays open, so that the caller can show a failure in it. */
  onConfirm: PressHandler;
}

export function ConfirmSheet({
  cancelLabel,
  children,
  confirmLabel,
  isDestructive,
  message,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <ButtonRow>
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        onPress={sheetProps.onClose}
        variant="outline"
      />
      <Button
        label={confirmLabel}
        onPress={onConfirm}
        variant={isDestructive ? 'dangerOutline' : 'primary'}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet {...sheetProps} footer={buttons}>
      <AppText tone="secondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
