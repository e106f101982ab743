import type { ReactElement } from 'react';

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Pill, RowGroup, SettingsRow } from '@/components';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useManualSync } from '@/hooks/settings';
import {
  selectFailedActionCount,
  selectPassCount,
  selectPassesSyncedAt,
  selectUnsyncedActionCount,
} from '@/store';
import { formatNumber } from '@/utils';

export function SyncRows({ onOpenPending }: { onOpenPending: () => void }): ReactElement {
  const { i18n, t } = useTranslation('settings');
  const { formatAge } = useTimeFormatter();
  const nowMs = useNowMs();
  const runSync = useManualSync();
  const unsyncedCount = useStoreSelector(selectUnsyncedActionCount);
  const failedCount = useStoreSelector(selectFailedActionCount);
  const passCount = useStoreSelector(selectPassCount);
  const syncedAt = useStoreSelector(selectPassesSyncedAt);

  const pendingTone = failedCount > 0 ? 'danger' : 'warning';
  const passSummary =
    syncedAt === null
      ? t('sync.notDownloaded')
      : t('sync.passes', {
          age: formatAge(syncedAt, nowMs),
          count: passCount,
          total: formatNumber(passCount, i18n.language),
        });

  return (
    <RowGroup>
      <SettingsRow
        hasChevron
        icon={CloudUpload}
        onPress={onOpenPending}
        subtitle={failedCount > 0 && t('pending.failedCount', { count: failedCount })}
        title={t('pending.title')}
        tone={unsyncedCount > 0 ? pendingTone : 'accent'}
        trailing={
          unsyncedCount > 0 ? (
            <Pill label={formatNumber(unsyncedCount, i18n.language)} tone={pendingTone} />
          ) : (
            t('pending.none')
          )
        }
      />
      <SettingsRow
        icon={RefreshCw}
        onPress={runSync}
        subtitle={passSummary}
        title={t('sync.title')}
      />
    </RowGroup>
  );
}
