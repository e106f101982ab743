import type { ReactElement } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { AppText, ListSkeleton, StateView } from '@/components';

export type HistoryListStatus = 'complete' | 'failed' | 'has_more' | 'loading' | 'offline';

interface EmptyHistoryProps {
  hasFilters: boolean;
  onClearFilters: () => void;
  onRetry: () => void;
  status: HistoryListStatus;
}

export function EmptyHistory({
  hasFilters,
  onClearFilters,
  onRetry,
  status,
}: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  if (status === 'loading' || status === 'has_more') {
    return <ListSkeleton rowCount={6} />;
  }
  if (status === 'failed') {
    return (
      <StateView
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
        hint={t('list.failedHint')}
        icon={CircleAlert}
        title={t('list.failedTitle')}
        tone="danger"
      />
    );
  }
  const onlineHint = t(hasFilters ? 'list.noMatchesHint' : 'list.emptyHint');
  return (
    <StateView
      action={hasFilters ? { label: t('filters.clear'), onPress: onClearFilters } : undefined}
      hint={status === 'offline' ? t('list.offlineEmptyHint') : onlineHint}
      icon={hasFilters ? SearchX : History}
      title={t(status === 'offline' && !hasFilters ? 'list.offlineEmptyTitle' : 'list.noMatches')}
    />
  );
}

export function HistoryFooter({ status }: { status: HistoryListStatus }): ReactElement {
  const { t } = useTranslation('history');
  if (status === 'loading' || status === 'has_more') {
    return <ListSkeleton rowCount={1} />;
  }
  const textKeys = {
    complete: 'list.end',
    failed: 'list.failedPartial',
    offline: 'list.offlineEnd',
  } as const;
  return (
    <AppText isCentered tone="secondary" variant="caption">
      {t(textKeys[status])}
    </AppText>
  );
}
