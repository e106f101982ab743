import { useTranslation } from 'react-i18next';

import { useFloatingMessage } from '@/components';

import { useRuntime } from './useRuntime';

/** Returns the action that opens the app's page in the phone's settings. It never rejects. */
export function useOpenSettings(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { links } = useRuntime().device;
  const showMessage = useFloatingMessage();

  return () =>
    links
      .openSettings()
      .catch(() => showMessage({ title: t('permissions.openFailed'), tone: 'danger' }));
}
