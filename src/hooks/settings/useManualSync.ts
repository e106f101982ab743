import { useTranslation } from 'react-i18next';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';
import { runManualSync } from '@/sync/session/runManualSync';

const RESULT_TONES = {
  failed: 'danger',
  needs_password: 'warning',
  offline: 'warning',
  pending: 'warning',
  synced: 'success',
  syncing: 'info',
} as const;

/** Returns the "Sync now" action, which reports its result in a floating message. */
export function useManualSync(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const showMessage = useFloatingMessage();

  return async () => {
    const result = await runManualSync(runtime);
    showMessage({
      description: t(`sync.results.${result}.description`),
      title: t(`sync.results.${result}.title`),
      tone: RESULT_TONES[result],
    });
  };
}
