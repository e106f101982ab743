import type { ReactElement } from 'react';

import ListFilter from 'lucide-react-native/icons/list-filter';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import type { IncidentStatus } from '@domain';

import { NotDownloadedView, StateView } from '@/components';

interface IncidentListEmptyStateProps {
  isLoaded: boolean;
  isOffline: boolean;
  onClearFilter: () => void;
  /** The filter that hides every incident; null when the site has none. */
  statusFilter: IncidentStatus | null;
}

export function IncidentListEmptyState({
  isLoaded,
  isOffline,
  onClearFilter,
  statusFilter,
}: IncidentListEmptyStateProps): ReactElement {
  const { t } = useTranslation('incidents');
  if (!isLoaded) {
    return (
      <NotDownloadedView
        hint={t('list.notDownloadedHint')}
        isOffline={isOffline}
        title={t('list.notDownloadedTitle')}
      />
    );
  }
  if (statusFilter) {
    return (
      <StateView
        action={{ label: t('list.showAll'), onPress: onClearFilter }}
        hint={t('list.emptyFilterHint')}
        icon={ListFilter}
        title={t(`list.emptyFilters.${statusFilter}`)}
      />
    );
  }
  return <StateView hint={t('list.emptyHint')} icon={ShieldCheck} title={t('list.emptyTitle')} />;
}
