import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, StateView } from '../../molecules';

interface WatchlistEmptyStateProps {
  isLoaded: boolean;
  isOffline: boolean;
}

export function WatchlistEmptyState({
  isLoaded,
  isOffline,
}: WatchlistEmptyStateProps): ReactElement {
  const { t } = useTranslation('watchlist');
  if (isLoaded) {
    return <StateView hint={t('emptyHint')} icon={ShieldCheck} title={t('emptyTitle')} />;
  }
  return isOffline ? (
    <StateView
      hint={t('notDownloadedHint')}
      icon={CloudOff}
      title={t('notDownloadedTitle')}
      tone="warning"
    />
  ) : (
    <ListSkeleton rowCount={3} />
  );
}
