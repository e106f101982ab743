import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useStoreSelector } from '@/hooks/app';
import { selectIsOffline } from '@/store';

/** Shows the alternative to a short code. Null while online. */
export function OfflineCodeNotice({ isEntry }: { isEntry: boolean }): ReactElement | null {
  const { t } = useTranslation('gate');
  const isOffline = useStoreSelector(selectIsOffline);
  return isOffline ? (
    <Notice
      icon={CloudOff}
      message={t(isEntry ? 'code.offlineEntry' : 'code.offlineExit')}
      title={t('code.offline')}
      tone="warning"
    />
  ) : null;
}
