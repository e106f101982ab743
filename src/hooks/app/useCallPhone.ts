import { useTranslation } from 'react-i18next';

import { useFloatingMessage } from '@/components';

import { useRuntime } from './useRuntime';

/** Returns the action that opens the dialer, or shows the number on a failure. It never rejects. */
export function useCallPhone(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { links } = useRuntime().device;
  const showMessage = useFloatingMessage();

  return (phoneNumber) =>
    links.callPhone(phoneNumber).catch(() =>
      showMessage({
        description: t('call.failedHint', { phoneNumber }),
        title: t('call.failed'),
        tone: 'danger',
      }),
    );
}
