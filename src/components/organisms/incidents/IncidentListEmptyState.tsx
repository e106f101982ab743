import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import type { IncidentStatus } from '@domain';

import { ListSkeleton, StateView } from '@/components';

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
  if (!isLoaded && isOffline) {
    return (
      <StateView
        hint={t('list.notDownloadedHint')}
        icon={CloudOff}
        title={t('list.notDownloadedTitle')}
        tone="warning"
      />
    );
  }
  if (!isLoaded) {
    return <ListSkeleton rowCount={5} />;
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
