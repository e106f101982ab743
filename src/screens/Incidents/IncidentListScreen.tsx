import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TabRouteProps } from '@/navigation/routes';
import type { Incident } from '@domain';

import { maxFontScales, spacing } from '@/assets/theme';
import {
  AppText,
  Button,
  FLOATING_BUTTON_CLEARANCE,
  IconDisc,
  IconLine,
  ListRow,
  TabScreen,
  VirtualList,
} from '@/components';
import {
  IncidentFilterChips,
  IncidentListEmptyState,
  IncidentRow,
} from '@/components/organisms/incidents';
import { useNowMs, useTimeFormatter } from '@/hooks/app';
import { useHasIncidentDraft, useIncidentList } from '@/hooks/incidents';

export function IncidentListScreen({ navigation }: TabRouteProps<'Incidents'>): ReactElement {
  const { t } = useTranslation('incidents');
  const list = useIncidentList();
  const hasDraft = useHasIncidentDraft();
  const timeFormatter = useTimeFormatter();
  const nowMs = useNowMs();

  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', { incidentId }),
    [navigation],
  );

  function openForm(): void {
    // A filter could hide the new incident on return.
    list.setStatusFilter(null);
    navigation.navigate('IncidentForm');
  }

  const renderIncident: ListRenderItem<Incident> = ({ index, item: incident }) => (
    <IncidentRow
      incident={incident}
      isFirst={index === 0}
      isLast={index === list.incidents.length - 1}
      onPress={openIncident}
      timeText={timeFormatter.formatTimestamp(incident.createdAt, nowMs)}
      uploadState={list.uploadStates.get(incident.id)}
    />
  );

  return (
    <TabScreen
      headerAction={
        <Button
          icon={Plus}
          label={t('list.new')}
          maxFontScale={maxFontScales.header}
          onPress={openForm}
          size="compact"
        />
      }
      isScrollable={false}
      title={t('list.title')}
    >
      <IncidentFilterChips onChange={list.setStatusFilter} value={list.statusFilter} />
      {list.isOffline && (list.isLoaded || list.incidents.length > 0) && (
        <IconLine icon={CloudOff} text={t('list.offline')} tone="warning" />
      )}
      {hasDraft && (
        <ListRow
          hasChevron
          leading={<IconDisc icon={FilePen} tone="accent" />}
          onPress={openForm}
          subtitle={t('draft.unsent')}
          title={t('draft.continue')}
        />
      )}
      <VirtualList
        contentContainerStyle={styles.list}
        data={list.incidents}
        // Each filter starts at the top.
        key={list.statusFilter}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <IncidentListEmptyState
            isLoaded={list.isLoaded}
            isOffline={list.isOffline}
            onClearFilter={() => list.setStatusFilter(null)}
            statusFilter={list.hasIncidents ? list.statusFilter : null}
          />
        }
        ListFooterComponent={
          list.closedLimit ? (
            <AppText isCentered style={styles.footer} tone="secondary" variant="caption">
              {t('list.closedLimit', { total: list.closedLimit })}
            </AppText>
          ) : null
        }
        renderItem={renderIncident}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
  list: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
