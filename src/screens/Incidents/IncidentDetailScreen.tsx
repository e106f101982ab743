import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { StackScreen } from '@/components';
import { MissingIncidentView } from '@/components/organisms/incidents';
import { useStoreSelector } from '@/hooks/app';
import { selectIncident, selectMissingIncidentReason } from '@/store/selectors/incidents';

import { IncidentDetail } from './IncidentDetail';

export function IncidentDetailScreen({
  navigation,
  route,
}: StackRouteProps<'IncidentDetail'>): ReactElement {
  const { t } = useTranslation('incidents');
  const incident = useStoreSelector((state) => selectIncident(state, route.params.incidentId));
  const missingReason = useStoreSelector(selectMissingIncidentReason);

  if (incident) {
    // An opened push can replace the route's incident; the key keeps the typed note from following.
    return <IncidentDetail incident={incident} key={incident.id} />;
  }
  return (
    <StackScreen onBack={navigation.goBack} title={t('detail.title')}>
      <MissingIncidentView
        onSeeAll={() => navigation.popTo('Tabs', { screen: 'Incidents' })}
        reason={missingReason}
      />
    </StackScreen>
  );
}
