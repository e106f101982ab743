import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { HostAnswer } from '@/sync/walkIn';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';
import { observeHostAnswers } from '@/sync/walkIn';

/** Vibrates when a host answers, and shows a message unless that walk-in is on screen. */
export function useHostAnswerMessages(): void {
  const { t } = useTranslation('walkIn');
  const { device, store } = useRuntime();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const showMessage = useFloatingMessage();

  useEffect(() => {
    function reportAnswer({ request, walkInId }: HostAnswer): void {
      const decision = request.state === 'approved' ? 'approved' : 'declined';
      device.haptics.playVibration(decision === 'approved' ? 'success' : 'error');
      if (!shallowEqual(rootNavigation?.getCurrentRoute()?.params, { walkInId })) {
        showMessage({
          description: t(walkInId ? `answers.${decision}Hint` : 'answers.declinedAfterEntry'),
          title: t(`answers.${decision}`, { name: request.visitorName }),
          tone: decision === 'approved' ? 'info' : 'danger',
        });
      }
    }

    return observeHostAnswers(store, reportAnswer);
  }, [device, rootNavigation, showMessage, store, t]);
}
