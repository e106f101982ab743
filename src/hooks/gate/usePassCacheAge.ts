import { useTranslation } from 'react-i18next';

import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { selectPassesSyncedAt } from '@/store';

/** The text that states the age of the pass cache. */
export function usePassCacheAge(): string {
  const { t } = useTranslation('gate');
  const { formatAge } = useTimeFormatter();
  const nowMs = useNowMs();
  const syncedAt = useStoreSelector(selectPassesSyncedAt);
  return syncedAt === null
    ? t('passesNotDownloaded')
    : t('passesUpdated', { age: formatAge(syncedAt, nowMs) });
}
