import { useTranslation } from 'react-i18next';

import { useFloatingMessage } from '@/components';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectSite } from '@/store';

/** Returns the function that calls the site's emergency number, or undefined without a number. */
export function useEmergencyCall(): (() => Promise<void>) | undefined {
  const { t } = useTranslation('panic');
  const { links } = useRuntime().device;
  const showMessage = useFloatingMessage();
  const phoneNumber = useStoreSelector((state) => selectSite(state)?.emergencyPhone);

  if (!phoneNumber) {
    return undefined;
  }
  return () =>
    links.callPhone(phoneNumber).catch(() =>
      showMessage({
        description: t('call.failedHint', { phoneNumber }),
        title: t('call.failed'),
        tone: 'danger',
      }),
    );
}
