import type { ReactElement } from 'react';

import Siren from 'lucide-react-native/icons/siren';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { PanicBanner } from '@/components/organisms/panic';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { useAlarmVibration } from '@/hooks/panic';
import { selectIsOffline, selectSessionPhase, updateStatus } from '@/store';
import { selectUnansweredAlerts } from '@/store/selectors/panic';

/** Another user's unanswered alert. It omits `guardName` while the app is locked. */
export function UnansweredAlertBanner(): ReactElement | null {
  const { t } = useTranslation('panic');
  const { store } = useRuntime();
  const alerts = useStoreSelector(selectUnansweredAlerts);
  const isLocked = useStoreSelector(selectSessionPhase) !== 'active';
  const isOffline = useStoreSelector(selectIsOffline);
  const { isVibrating, silenceAlarm } = useAlarmVibration(alerts);
  const [newestAlert] = alerts;

  if (!newestAlert) {
    return null;
  }
  const { guardName, id: alertId } = newestAlert;

  // The navigator opens the subject of a notification as soon as the app is unlocked.
  function openAlerts(): void {
    store.dispatch(
      updateStatus({ openedPush: { alertId, guardName, isResend: false, kind: 'panic_alert' } }),
    );
  }

  const title =
    isLocked || alerts.length > 1
      ? t('banner.title', { count: alerts.length })
      : t('banner.titleWithName', { name: guardName });
  const unlockedDetail = t(isOffline ? 'banner.offline' : 'banner.open');

  return (
    <PanicBanner
      accessory={
        isVibrating && (
          <IconButton
            icon={VibrateOff}
            label={t('banner.silence')}
            onPress={silenceAlarm}
            tone="onFill"
          />
        )
      }
      detail={isLocked ? t('banner.locked') : unlockedDetail}
      fill="panic"
      icon={Siren}
      onFill="onFill"
      onPress={openAlerts}
      title={title}
    />
  );
}
