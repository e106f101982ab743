import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { AccessEventListRef } from '@/components/organisms/history';
import type { TabRouteProps } from '@/navigation/routes';
import type { AccessEvent } from '@domain';

import { FLOATING_BUTTON_CLEARANCE, Notice, SearchField, TabScreen } from '@/components';
import {
  AccessEventList,
  EmptyHistory,
  HistoryFilterBar,
  HistoryFooter,
} from '@/components/organisms/history';
import { useNowMs, useRuntime, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useHistoryEvents, useHistoryFilters } from '@/hooks/history';
import { selectEventSendStates } from '@/store';
import { hasActiveFilters } from '@/utils/historyFilters';

export function HistoryScreen({ navigation, route }: TabRouteProps<'History'>): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { device } = useRuntime();
  const nowMs = useNowMs();
  const timeFormatter = useTimeFormatter();
  const { clearFilters, criteria, filters, todayDate, updateFilters } = useHistoryFilters(
    route.params,
    nowMs,
  );
  const { events, loadNextPage, retryLoading, status } = useHistoryEvents(criteria);
  const sendStates = useStoreSelector(selectEventSendStates);
  const listRef = useRef<AccessEventListRef>(null);
  const openEvent = useCallback(
    (event: AccessEvent) => navigation.navigate('EventDetail', { event }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ animated: false, offset: 0 });
  }, [criteria]);

  return (
    <TabScreen isScrollable={false} title={t('title')}>
      <SearchField
        onChangeText={(searchText) => updateFilters({ searchText })}
        placeholder={t('searchPlaceholder')}
        value={filters.searchText}
      />
      <HistoryFilterBar
        DatePicker={device.DatePicker}
        filters={filters}
        formatDate={(date) => timeFormatter.formatCalendarDate(date, nowMs)}
        onChange={updateFilters}
        todayDate={todayDate}
      />
      {status === 'offline' && (
        <Notice icon={CloudOff} message={t('list.offlineMessage')} tone="warning" />
      )}
      {status === 'failed' && events.length > 0 && (
        <Notice
          action={{ label: t('common:actions.retry'), onPress: retryLoading }}
          message={t('list.failedPartial')}
          title={t('list.failedTitle')}
          tone="danger"
        />
      )}
      {events.length > 0 ? (
        <AccessEventList
          events={events}
          footer={<HistoryFooter status={status} />}
          nowMs={nowMs}
          onEndReached={loadNextPage}
          onPressEvent={openEvent}
          ref={listRef}
          sendStates={sendStates}
          timeFormatter={timeFormatter}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
          <EmptyHistory
            hasFilters={hasActiveFilters(filters)}
            onClearFilters={clearFilters}
            onRetry={retryLoading}
            status={status}
          />
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
