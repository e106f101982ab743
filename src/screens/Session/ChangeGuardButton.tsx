import type { ReactElement } from 'react';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components';
import { UnsyncedSignOutSheet } from '@/components/organisms/session';
import { useSignOut } from '@/hooks/session';

/** Signs out from the lock screen, so it shows counts only and no site data. */
export function ChangeGuardButton({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('session');
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheets(): void {
    setIsConfirming(false);
    signOut.cancel();
  }

  return (
    <>
      <Button
        icon={ArrowLeftRight}
        label={t('lock.changeGuard')}
        onPress={() => setIsConfirming(true)}
        size="medium"
        variant="outline"
      />
      <ConfirmSheet
        confirmLabel={t('signOut.action')}
        isVisible={isConfirming && !signOut.isBlocked}
        message={t('signOut.changeMessage', { name: displayName })}
        onClose={closeSheets}
        onConfirm={signOut.start}
        title={t('signOut.changeTitle')}
      />
      <UnsyncedSignOutSheet
        isVisible={signOut.isBlocked}
        onClose={closeSheets}
        onConfirm={signOut.confirm}
        unsyncedCount={signOut.unsyncedCount}
      />
    </>
  );
}
