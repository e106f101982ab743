import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useNavigationState } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { TabRouteProps } from '@/navigation/routes';
import type { Visit } from '@domain';

import { maxFontScales } from '@/assets/theme';
import {
  Button,
  Chip,
  ChipRow,
  FLOATING_BUTTON_CLEARANCE,
  Notice,
  SearchField,
  TabScreen,
  VirtualList,
} from '@/components';
import { InsideEmptyState, VisitRow } from '@/components/organisms/visits';
import { useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useInsideList } from '@/hooks/visits';
import { selectEventSendStates, selectIsOffline } from '@/store';
import { getEntryEventId, isOverstay } from '@domain';

export function InsideScreen({ navigation }: TabRouteProps<'Inside'>): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const list = useInsideList();
  const { clearFilters, insideCount, isLoaded, isOverstayOnly, listedVisits, nowMs, query, site } =
    list;
  const isOffline = useStoreSelector(selectIsOffline);
  const sendStates = useStoreSelector(selectEventSendStates);
  const timeFormatter = useTimeFormatter();
  const listRef = useRef<FlashListRef<Visit>>(null);
  const isSelectedTab = useNavigationState(
    ({ index, routeNames }) => routeNames[index] === 'Inside',
  );

  // The search for one visitor must not hide the next one, but it persists after Back from Exit.
  useEffect(() => clearFilters(), [clearFilters, isSelectedTab]);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [isOverstayOnly, query]);

  const openExit = useCallback(
    (visitId: string) => navigation.navigate('Exit', { visitId }),
    [navigation],
  );

  const renderVisit: ListRenderItem<Visit> = ({ index, item: visit }) => (
    <VisitRow
      durationText={timeFormatter.formatDuration(Math.max(0, nowMs - visit.entryAt))}
      isFirst={index === 0}
      isLast={index === listedVisits.length - 1}
      isOverstay={isOverstay(visit, site, nowMs)}
      onPress={openExit}
      sendState={sendStates.get(getEntryEventId(visit.id))}
      visit={visit}
    />
  );

  return (
    <TabScreen
      count={isLoaded ? insideCount : undefined}
      headerAction={
        <Button
          icon={ScanLine}
          label={t('inside.scanToExit')}
          maxFontScale={maxFontScales.header}
          onPress={() => navigation.navigate('Scanner', { purpose: 'exit' })}
          size="compact"
          variant="outline"
        />
      }
      isScrollable={false}
      title={t('common:tabs.inside')}
    >
      <SearchField onChangeText={list.setQuery} placeholder={t('inside.search')} value={query} />
      {list.overstayCount > 0 && (
        <ChipRow>
          <Chip
            isSelected={!isOverstayOnly}
            label={t('inside.all')}
            onPress={() => list.setIsOverstayOnly(false)}
            role="radio"
          />
          <Chip
            icon={ClockAlert}
            isSelected={isOverstayOnly}
            label={t('inside.overstayFilter', { total: list.overstayCount })}
            onPress={() => list.setIsOverstayOnly(true)}
            role="radio"
          />
        </ChipRow>
      )}
      {!isLoaded && insideCount > 0 && <Notice message={t('inside.partialList')} tone="warning" />}
      <VirtualList
        contentContainerStyle={styles.list}
        data={listedVisits}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <InsideEmptyState
            hasVisits={insideCount > 0}
            isLoaded={isLoaded}
            isOffline={isOffline}
            onClearFilters={clearFilters}
          />
        }
        onScrollBeginDrag={Keyboard.dismiss}
        ref={listRef}
        renderItem={renderVisit}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
