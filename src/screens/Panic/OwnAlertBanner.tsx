import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { getStatusAppearance, PanicBanner } from '@/components/organisms/panic';
import { useRuntime, useStoreSelector } from '@/hooks/app';
import {
  selectIsPanicScreenOpen,
  selectOwnAlert,
  selectOwnAlertStatus,
} from '@/store/selectors/panic';

/** Links to the Panic screen until the user has seen that the alert is resolved. */
export function OwnAlertBanner(): ReactElement | null {
  const { t } = useTranslation('panic');
  const { panic } = useRuntime();
  const alert = useStoreSelector(selectOwnAlert);
  const status = useStoreSelector(selectOwnAlertStatus);
  const isPanicScreenOpen = useStoreSelector(selectIsPanicScreenOpen);

  if (!alert || !status || isPanicScreenOpen) {
    return null;
  }
  const isUnreached = status === 'sent' && alert.reachedCount === 0;
  return (
    <PanicBanner
      {...getStatusAppearance(status, alert)}
      detail={isUnreached ? t('banner.unreached') : t(`status.${status}`)}
      onPress={panic.openScreen}
      title={t('banner.own')}
    />
  );
}
