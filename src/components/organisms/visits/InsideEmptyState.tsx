import type { ReactElement } from 'react';

import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { NotDownloadedView } from '@/components';

import { StateView } from '../../molecules';

interface InsideEmptyStateProps {
  hasVisits: boolean;
  isLoaded: boolean;
  isOffline: boolean;
  onClearFilters: () => void;
}

/** The empty states of the Inside list. */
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
  return (
    <NotDownloadedView
      hint={t('inside.notDownloadedHint')}
      isOffline={isOffline}
      title={t('inside.notDownloadedTitle')}
    />
  );
}
