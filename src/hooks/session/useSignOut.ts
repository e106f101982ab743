import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmSheetProps } from '@/components';
import type { SignOutOutcome } from '@/sync/session/signOut';

import { useFloatingMessage } from '@/components';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectUnsyncedActionCount } from '@/store';
import { signOut, syncAndSignOut } from '@/sync/session/signOut';

export interface SignOutFlow {
  /** Visible while unsynced actions have stopped the sign-out and the user has not decided. */
  blockedSheet: ConfirmSheetProps;
  startSignOut(): Promise<void>;
}

export function useSignOut(): SignOutFlow {
  const { t } = useTranslation('session');
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();
  const unsyncedCount = useStoreSelector(selectUnsyncedActionCount);
  const [isBlocked, setIsBlocked] = useState(false);

  function showOutcome(outcome: SignOutOutcome): void {
    setIsBlocked(outcome === 'blocked');
    if (outcome === 'signed_out') {
      showMessage({ title: t('signOut.success'), tone: 'success' });
    } else if (outcome === 'erase_failed') {
      showMessage({
        description: t('signOut.eraseFailedHint'),
        title: t('signOut.eraseFailed'),
        tone: 'danger',
      });
    }
  }

  // The count can fall to 0 while the sheet is open, because the outbox keeps retrying.
  const hasLoss = unsyncedCount > 0;

  return {
    blockedSheet: {
      cancelLabel: t('signOut.stay'),
      confirmLabel: t(hasLoss ? 'signOut.force' : 'signOut.action'),
      isDestructive: hasLoss,
      isVisible: isBlocked,
      message: t(hasLoss ? 'signOut.blockedWarning' : 'signOut.allSyncedMessage'),
      onClose: () => setIsBlocked(false),
      // Loses no more than the `unsyncedCount` actions that the user was shown.
      onConfirm: () => signOut(runtime, unsyncedCount).then(showOutcome),
      title: hasLoss
        ? t('signOut.blockedTitle', { count: unsyncedCount })
        : t('signOut.allSyncedTitle'),
    },
    startSignOut: () => syncAndSignOut(runtime).then(showOutcome),
  };
}
