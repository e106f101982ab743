import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { SendStateProps } from '@/components';
import type { TimeFormatter } from '@/utils';
import type { AccessEvent } from '@domain';

import { spacing } from '@/assets/theme';
import { FLOATING_BUTTON_CLEARANCE, SectionTitle, VirtualList } from '@/components';

import type { HistoryListItem } from './groupEventsByDay';

import { AccessEventRow } from './AccessEventRow';
import { groupEventsByDay } from './groupEventsByDay';

export type AccessEventListRef = FlashListRef<HistoryListItem>;

interface AccessEventListProps {
  events: AccessEvent[];
  footer: ReactElement;
  nowMs: number;
  onEndReached: () => void;
  /** Must be stable, or every row renders again. */
  onPressEvent: (event: AccessEvent) => void;
  ref?: Ref<AccessEventListRef>;
  /** By event id. */
  sendStates: ReadonlyMap<string, SendStateProps['sendState']>;
  timeFormatter: TimeFormatter;
}

export function AccessEventList({
  events,
  footer,
  nowMs,
  onEndReached,
  onPressEvent,
  ref,
  sendStates,
  timeFormatter,
}: AccessEventListProps): ReactElement {
  const { formatDay, formatTime, formatWeekday, getDayIndex } = timeFormatter;
  const items = useMemo(() => groupEventsByDay(events, getDayIndex), [events, getDayIndex]);

  function formatDayHeading(at: number): string {
    const isBeforeYesterday = getDayIndex(nowMs) - getDayIndex(at) > 1;
    const day = formatDay(at, nowMs);
    return isBeforeYesterday ? `${formatWeekday(at)}, ${day}` : day;
  }

  const renderItem: ListRenderItem<HistoryListItem> = ({ index, item }) =>
    item.kind === 'day' ? (
      <SectionTitle
        style={[styles.heading, index > 0 && styles.laterHeading]}
        title={formatDayHeading(item.at)}
      />
    ) : (
      <AccessEventRow
        event={item.event}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={onPressEvent}
        sendState={sendStates.get(item.event.id)}
        timeText={formatTime(item.event.at)}
      />
    );

  return (
    <VirtualList
      contentContainerStyle={styles.content}
      data={items}
      getItemType={({ kind }) => kind}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ key }) => key}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      ref={ref}
      renderItem={renderItem}
      showsVerticalScrollIndicator={false}
      testID="history-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: { paddingTop: spacing.md },
  heading: { paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.md },
});
