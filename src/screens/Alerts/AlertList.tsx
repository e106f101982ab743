import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertListItem } from '@/store/selectors/alertList';

import { spacing } from '@/assets/theme';
import { SectionTitle, VirtualList } from '@/components';
import { AlertIncidentRow, SupervisorAlertRow } from '@/components/organisms/alerts';
import { useNowMs, useTimeFormatter } from '@/hooks/app';
import { MINUTE_MS } from '@domain';

import { ActivePanicAlert } from './ActivePanicAlert';

interface AlertListProps {
  items: AlertListItem[];
  onOpenIncident: (incidentId: string) => void;
  onOpenSupervisorAlert: (alertId: string) => void;
}

export function AlertList({
  items,
  onOpenIncident,
  onOpenSupervisorAlert,
}: AlertListProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTimestamp } = useTimeFormatter();
  const nowMs = useNowMs(MINUTE_MS);

  function renderItem({ index, item }: { index: number; item: AlertListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <SectionTitle
            style={[styles.heading, index > 0 && styles.laterHeading]}
            title={`${t(`sections.${item.key}`)} · ${item.recordCount}`}
          />
        );
      case 'incidents':
        return (
          <AlertIncidentRow
            incident={item.record}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={onOpenIncident}
            timeText={formatTimestamp(item.record.createdAt, nowMs)}
          />
        );
      case 'panic':
        return (
          <View style={!item.isLast && styles.card}>
            {/* The key keeps a recycled cell from carrying its sheet over to another alert. */}
            <ActivePanicAlert alert={item.record} key={item.key} />
          </View>
        );
      case 'review':
        return (
          <SupervisorAlertRow
            alert={item.record}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={onOpenSupervisorAlert}
            timeText={formatTimestamp(item.record.entryAt, nowMs)}
          />
        );
    }
  }

  return (
    <VirtualList
      contentContainerStyle={styles.content}
      data={items}
      getItemType={({ type }) => type}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  content: { paddingBottom: spacing.lg },
  heading: { paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.lg },
});
