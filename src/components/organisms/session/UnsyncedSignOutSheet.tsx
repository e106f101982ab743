import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { PressHandler } from '@/utils';

import type { SheetProps } from '../BottomSheet';

import { ConfirmSheet } from '../ConfirmSheet';

interface UnsyncedSignOutSheetProps extends Omit<SheetProps, 'title'> {
  onConfirm: PressHandler;
  /** Can fall to 0 while the sheet is open, because the outbox keeps retrying. */
  unsyncedCount: number;
}

export function UnsyncedSignOutSheet({
  unsyncedCount,
  ...sheetProps
}: UnsyncedSignOutSheetProps): ReactElement {
  const { t } = useTranslation('session');
  const hasLoss = unsyncedCount > 0;
  return (
    <ConfirmSheet
      {...sheetProps}
      cancelLabel={t('signOut.stay')}
      confirmLabel={t(hasLoss ? 'signOut.force' : 'signOut.action')}
      isDestructive={hasLoss}
      message={t(hasLoss ? 'signOut.blockedWarning' : 'signOut.allSyncedMessage')}
      title={
        hasLoss ? t('signOut.blockedTitle', { count: unsyncedCount }) : t('signOut.allSyncedTitle')
      }
    />
  );
}
