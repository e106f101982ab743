import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignOutOutcome } from '@/sync/session/signOut';

import { useFloatingMessage } from '@/components';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectUnsyncedActionCount } from '@/store';
import { signOut, syncAndSignOut } from '@/sync/session/signOut';

export interface SignOutFlow {
  cancel(): void;
  /** Signs out and loses the `unsyncedCount` actions that the user was shown. */
  confirm(): Promise<void>;
  /** True while unsynced actions have stopped the sign-out and the user has not decided. */
  isBlocked: boolean;
  start(): Promise<void>;
  unsyncedCount: number;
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

  return {
    cancel: () => setIsBlocked(false),
    confirm: () => signOut(runtime, unsyncedCount).then(showOutcome),
    isBlocked,
    start: () => syncAndSignOut(runtime).then(showOutcome),
    unsyncedCount,
  };
}
