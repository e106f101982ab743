import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, StateView } from '../../molecules';

interface InsideEmptyStateProps {
  hasVisits: boolean;
  isLoaded: boolean;
  isOffline: boolean;
  onClearFilters: () => void;
}

/** Says why the Inside list has no rows. */
export function InsideEmptyState({
  hasVisits,
  isLoaded,
  isOffline,
  onClearFilters,
}: InsideEmptyStateProps): ReactElement {
  const { t } = useTranslation('visits');
  if (hasVisits) {
    return (
      <StateView
        action={{ label: t('inside.showAll'), onPress: onClearFilters }}
        hint={t('inside.noMatchesHint')}
        icon={SearchX}
        title={t('inside.noMatchesTitle')}
      />
    );
  }
  if (isLoaded) {
    return <StateView hint={t('inside.emptyHint')} icon={Users} title={t('inside.emptyTitle')} />;
  }
  return isOffline ? (
    <StateView
      hint={t('inside.notDownloadedHint')}
      icon={CloudOff}
      title={t('inside.notDownloadedTitle')}
      tone="warning"
    />
  ) : (
    <ListSkeleton />
  );
}
