import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFloatingMessage } from '@/components';
import { useRuntime, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { updateStatus } from '@/store';

export function useAlreadyExitedMessage(): (visitorName: string, exitAt: number) => void {
  const { t } = useTranslation('visits');
  const { clock } = useRuntime();
  const timeFormatter = useTimeFormatter();
  const showMessage = useFloatingMessage();
  return useCallback(
    (visitorName, exitAt) => {
      const time = timeFormatter.formatTimestamp(exitAt, clock.getNowMs());
      showMessage({
        description: visitorName,
        title: t('exit.alreadyExited', { time }),
        tone: 'warning',
      });
    },
    [clock, showMessage, t, timeFormatter],
  );
}

/** Reports, once, that the server rejected a queued exit as a double exit. */
export function useDoubleExitMessage(): void {
  const { store } = useRuntime();
  const visit = useStoreSelector((state) => state.status.doubleExitVisit);
  const showAlreadyExited = useAlreadyExitedMessage();

  useEffect(() => {
    if (visit?.exitAt !== undefined) {
      showAlreadyExited(visit.visitorName, visit.exitAt);
      store.dispatch(updateStatus({ doubleExitVisit: null }));
    }
  }, [showAlreadyExited, store, visit]);
}
