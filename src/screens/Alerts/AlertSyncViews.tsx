import type { ReactElement } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import type { AlertSyncState } from '@/hooks/alerts';

import { ListSkeleton, Notice, StateView } from '@/components';
import { useRuntime } from '@/hooks/app';

const OUTDATED_ICONS = { failed: CircleAlert, offline: CloudOff };

interface NoAlertsViewProps {
  /** `hint` and `title` are shown only when the cache is current. */
  hint: string;
  syncState: AlertSyncState;
  title: string;
}

/** Shown in place of alerts. The empty state requires a current snapshot. */
export function NoAlertsView({ hint, syncState, title }: NoAlertsViewProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { syncNow } = useRuntime();

  if (syncState === 'loading') {
    return <ListSkeleton rowCount={3} />;
  }
  if (syncState === 'current') {
    return <StateView hint={hint} icon={ShieldCheck} title={title} />;
  }
  return (
    <StateView
      action={{ label: t('common:actions.retry'), onPress: syncNow }}
      hint={t(`outdated.${syncState}.hint`)}
      icon={OUTDATED_ICONS[syncState]}
      title={t(`outdated.${syncState}.title`)}
      tone="warning"
    />
  );
}

/** Shown above cached alerts that may be out of date. */
export function OutdatedNotice({ syncState }: { syncState: AlertSyncState }): ReactElement | null {
  const { t } = useTranslation(['alerts', 'common']);
  const { syncNow } = useRuntime();

  if (syncState === 'current' || syncState === 'loading') {
    return null;
  }
  const retryAction = { label: t('common:actions.retry'), onPress: syncNow };
  return (
    <Notice
      action={syncState === 'failed' ? retryAction : undefined}
      icon={OUTDATED_ICONS[syncState]}
      message={t(`outdated.${syncState}.hint`)}
      title={t(`outdated.${syncState}.title`)}
      tone="warning"
    />
  );
}
