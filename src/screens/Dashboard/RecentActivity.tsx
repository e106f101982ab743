import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { AppNavigation } from '@/navigation/routes';
import type { AccessEvent } from '@domain';

import { IconDisc, ListRow, ListSkeleton } from '@/components';
import { AccessEventRow } from '@/components/organisms/history';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import {
  LATEST_EVENT_COUNT,
  selectEventSendStates,
  selectIsOffline,
  selectLatestEvents,
} from '@/store';

/** A row with a one-line title at a font scale of 1. Taller rows make the parent scroll. */
const ROW_HEIGHT = 64;

/** Shows as many of the latest access events as fit in `availableHeight`, possibly none. */
export function RecentActivity({
  availableHeight,
}: {
  availableHeight: number;
}): null | ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<AppNavigation>();
  const { fontScale } = useWindowDimensions();
  const latestEvents = useStoreSelector(selectLatestEvents);
  const sendStates = useStoreSelector(selectEventSendStates);
  const isLoaded = useStoreSelector((state) => state.cache.loadedCollections.accessEvents);
  const isOffline = useStoreSelector(selectIsOffline);
  const timeFormatter = useTimeFormatter();
  const nowMs = useNowMs();
  const openEvent = useCallback(
    (event: AccessEvent) => navigation.navigate('EventDetail', { event }),
    [navigation],
  );

  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  const rowCount = Math.min(LATEST_EVENT_COUNT, Math.floor(availableHeight / rowHeight));
  if (rowCount < 1) {
    return null;
  }
  const events = latestEvents.slice(0, rowCount);
  if (events.length === 0 && !isLoaded) {
    return isOffline ? null : <ListSkeleton rowCount={rowCount} />;
  }
  if (events.length === 0) {
    return (
      <ListRow
        leading={<IconDisc icon={History} size={36} tone="secondary" />}
        subtitle={t('noActivityHint')}
        title={t('noActivityTitle')}
      />
    );
  }

  return (
    <View>
      {events.map((event, index) => (
        <AccessEventRow
          event={event}
          isCompact
          isFirst={index === 0}
          isLast={index === events.length - 1}
          key={event.id}
          onPress={openEvent}
          sendState={sendStates.get(event.id)}
          timeText={timeFormatter.formatTimestamp(event.at, nowMs)}
        />
      ))}
    </View>
  );
}
