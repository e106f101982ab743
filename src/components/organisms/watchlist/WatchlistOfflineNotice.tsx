import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../molecules';

export function WatchlistOfflineNotice(): ReactElement {
  const { t } = useTranslation('watchlist');
  return (
    <Notice
      icon={CloudOff}
      message={t('offlineMessage')}
      title={t('offlineTitle')}
      tone="warning"
    />
  );
}
