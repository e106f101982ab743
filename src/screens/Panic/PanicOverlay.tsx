import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenMessageHost, useFloatingMessage } from '@/components';
import { PanicCountdown } from '@/components/organisms/panic';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import { useOverlayFocus } from '@/hooks/panic';
import { selectOwnAlert, selectOwnAlertStatus } from '@/store/selectors/panic';

import { PanicStatusScreen } from './PanicStatusScreen';

/** The Panic screen: the countdown, then the status of the alert. */
export function PanicOverlay(): ReactElement {
  const { t } = useTranslation('panic');
  const { panic } = useRuntime();
  const showMessage = useFloatingMessage();
  const alert = useStoreSelector(selectOwnAlert);
  const status = useStoreSelector(selectOwnAlertStatus);
  const countdownSeconds = useStoreSelector((state) => state.panic.countdownSeconds);
  useOverlayFocus(panic.closeScreen);

  function cancelAlert(): void {
    if (panic.cancelAlert()) {
      showMessage({ title: t('countdown.cancelled') });
    }
  }

  return (
    <View onAccessibilityEscape={panic.closeScreen} style={StyleSheet.absoluteFill}>
      {countdownSeconds === null ? (
        alert && status && <PanicStatusScreen alert={alert} status={status} />
      ) : (
        <PanicCountdown
          hasLocation={alert?.lat !== undefined}
          onCancel={cancelAlert}
          onSendNow={panic.sendAlertNow}
          seconds={countdownSeconds}
        />
      )}
      <ScreenMessageHost />
    </View>
  );
}
