import type { ReactElement } from 'react';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components';
import { useSignOut } from '@/hooks/session';

/** Signs out from the lock screen, so it shows counts only and no site data. */
export function ChangeGuardButton({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('session');
  const { blockedSheet, startSignOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  const changeSheet = {
    confirmLabel: t('signOut.action'),
    isVisible: isConfirming,
    message: t('signOut.changeMessage', { name: displayName }),
    onConfirm: startSignOut,
    title: t('signOut.changeTitle'),
  };

  function closeSheet(): void {
    setIsConfirming(false);
    blockedSheet.onClose();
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
        {...(blockedSheet.isVisible ? blockedSheet : changeSheet)}
        onClose={closeSheet}
      />
    </>
  );
}
