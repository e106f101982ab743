import { useTranslation } from 'react-i18next';

import type { FloatingMessage } from '@/components';

import { useFloatingMessage } from '@/components';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { cacheRecords, selectSessionUser } from '@/store';

/** Each action shows its outcome, never rejects, and resolves to true when the server answered. */
export interface AlertActions {
  acknowledgePanic(alertId: string): Promise<boolean>;
  resolvePanic(alertId: string): Promise<boolean>;
  resolveSupervisorAlert(alertId: string): Promise<boolean>;
}

/** These requests are never queued: a late acknowledgement would mislead the guard. */
export function useAlertActions(): AlertActions {
  const { t } = useTranslation('alerts');
  const { server, store } = useRuntime();
  const showMessage = useFloatingMessage();
  const userId = useStoreSelector((state) => selectSessionUser(state)?.userId);

  async function showOutcome(request: Promise<FloatingMessage>): Promise<boolean> {
    try {
      showMessage(await request);
      return true;
    } catch {
      showMessage({
        description: t('messages.failedHint'),
        title: t('messages.failed'),
        tone: 'danger',
      });
      return false;
    }
  }

  function getResolvedMessage(resolvedBy: string | undefined): FloatingMessage {
    return resolvedBy === userId
      ? { title: t('messages.resolved') }
      : { title: t('messages.alreadyResolved'), tone: 'info' };
  }

  async function acknowledgePanic(alertId: string): Promise<FloatingMessage> {
    const { alert } = await server.callFunction('acknowledgePanic', { alertId });
    store.dispatch(cacheRecords({ panicAlerts: [alert] }));
    if (alert.state === 'resolved') {
      return getResolvedMessage(alert.resolvedBy);
    }
    return alert.ackBy === userId || !alert.ackByName
      ? { title: t('messages.acknowledged') }
      : { title: t('messages.alreadyAcknowledged', { name: alert.ackByName }), tone: 'info' };
  }

  async function resolvePanic(alertId: string): Promise<FloatingMessage> {
    const { alert } = await server.callFunction('resolvePanic', { alertId });
    store.dispatch(cacheRecords({ panicAlerts: [alert] }));
    return getResolvedMessage(alert.resolvedBy);
  }

  async function resolveSupervisorAlert(alertId: string): Promise<FloatingMessage> {
    const { alert } = await server.callFunction('resolveSupervisorAlert', { alertId });
    store.dispatch(cacheRecords({ supervisorAlerts: [alert] }));
    return getResolvedMessage(alert.resolvedBy);
  }

  return {
    acknowledgePanic: (alertId) => showOutcome(acknowledgePanic(alertId)),
    resolvePanic: (alertId) => showOutcome(resolvePanic(alertId)),
    resolveSupervisorAlert: (alertId) => showOutcome(resolveSupervisorAlert(alertId)),
  };
}
