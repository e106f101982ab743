import type { ReactElement } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { NotDownloadedView } from '@/components';

import { StateView } from '../../molecules';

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
  return (
    <NotDownloadedView
      hint={t('notDownloadedHint')}
      isOffline={isOffline}
      rowCount={3}
      title={t('notDownloadedTitle')}
    />
  );
}
