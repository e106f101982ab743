import type { AccessEvent } from '@domain';

export type HistoryListItem =
  | { at: number; key: string; kind: 'day' }
  | { event: AccessEvent; isFirst: boolean; isLast: boolean; key: string; kind: 'event' };

/** Puts a heading before each day of the sorted `events`. */
export function groupEventsByDay(
  events: AccessEvent[],
  getDayIndex: (instantMs: number) => number,
): HistoryListItem[] {
  const dayIndexes = events.map(({ at }) => getDayIndex(at));
  return events.flatMap((event, index): HistoryListItem[] => {
    const dayIndex = dayIndexes[index];
    const isFirst = dayIndex !== dayIndexes[index - 1];
    const isLast = dayIndex !== dayIndexes[index + 1];
    const row = { event, isFirst, isLast, key: event.id, kind: 'event' } as const;
    return isFirst ? [{ at: event.at, key: `day-${dayIndex}`, kind: 'day' }, row] : [row];
  });
}
