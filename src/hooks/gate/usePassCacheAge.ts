import { useTranslation } from 'react-i18next';

import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { selectPassesSyncedAt } from '@/store';

/** The sentence that says how current the cached passes are. */
export function usePassCacheAge(): string {
  const { t } = useTranslation('gate');
  const { formatAge } = useTimeFormatter();
  const nowMs = useNowMs();
  const syncedAt = useStoreSelector(selectPassesSyncedAt);
  return syncedAt === null
    ? t('passesNotDownloaded')
    : t('passesUpdated', { age: formatAge(syncedAt, nowMs) });
}
