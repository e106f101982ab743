import type { ReactElement } from 'react';

import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PanicAlert } from '@domain';

import { ConfirmSheet } from '@/components';
import { PanicAlertCard } from '@/components/organisms/alerts';
import { useAlertActions } from '@/hooks/alerts';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { selectHasSupervisorRights, selectSessionUser } from '@/store';

export const ActivePanicAlert = memo(function ActivePanicAlert({
  alert,
}: {
  alert: PanicAlert;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const { acknowledgePanic, resolvePanic } = useAlertActions();
  const nowMs = useNowMs();
  const timeFormatter = useTimeFormatter();
  const hasSupervisorRights = useStoreSelector(selectHasSupervisorRights);
  const isOwn = useStoreSelector((state) => selectSessionUser(state)?.userId === alert.guardId);
  const isPending = useStoreSelector((state) => !state.cache.panicAlerts[alert.id]);
  const [isConfirming, setIsConfirming] = useState(false);

  const canResolve = hasSupervisorRights && !isPending;
  // Acknowledging one's own alert would stop its re-send and the other phones' banners.
  const needsAnswer = alert.state === 'sent' && !isOwn;

  async function confirmResolve(): Promise<void> {
    await resolvePanic(alert.id);
    setIsConfirming(false);
  }

  function requestResolve(): Promise<boolean> | undefined {
    setIsConfirming(needsAnswer);
    return needsAnswer ? undefined : resolvePanic(alert.id);
  }

  return (
    <>
      <PanicAlertCard
        alert={alert}
        isPending={isPending}
        isReadOnly={!hasSupervisorRights}
        nowMs={nowMs}
        onAcknowledge={canResolve && needsAnswer ? () => acknowledgePanic(alert.id) : undefined}
        onResolve={canResolve ? requestResolve : undefined}
        timeFormatter={timeFormatter}
      />
      <ConfirmSheet
        confirmLabel={t('confirmResolve.confirm')}
        isDestructive
        isVisible={isConfirming}
        message={t('confirmResolve.message', { name: alert.guardName })}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmResolve}
        title={t('confirmResolve.title')}
      />
    </>
  );
});
