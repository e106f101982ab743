import { createSelector } from '@reduxjs/toolkit';

import type { OutboxError, OutboxItem, OutboxItemKind } from '../outboxItems';

import { getActionId, hasItemFailed } from '../outboxItems';
import { selectOutboxItems } from './sync';

/** The outbox items of one action of the guard: a record, its photos, or both. */
export interface PendingAction {
  actionId: string;
  attemptCount: number;
  createdAt: number;
  hasFailed: boolean;
  /** `photo` when the server already holds the record. */
  kind: OutboxItemKind;
  lastError?: OutboxError;
  photoCount: number;
  /** The visitor's name or the incident's title. */
  subject?: string;
}

function getSubject(item: OutboxItem): string | undefined {
  switch (item.kind) {
    case 'denial':
      return item.payload.visitorName;
    case 'entry':
      return item.payload.entry.visitorName;
    case 'exit':
      return item.payload.visit.visitorName;
    case 'incident':
      return item.payload.title;
    default:
      return undefined;
  }
}

/** `firstItem` is the record when there is one, because a record is enqueued before its photos. */
function createPendingAction(firstItem: OutboxItem, items: OutboxItem[]): PendingAction {
  const reportedItem =
    items.find(hasItemFailed) ?? items.find(({ lastError }) => lastError) ?? firstItem;
  return {
    actionId: getActionId(firstItem),
    attemptCount: reportedItem.attempts,
    createdAt: firstItem.createdAt,
    hasFailed: hasItemFailed(reportedItem),
    kind: firstItem.kind,
    lastError: reportedItem.lastError,
    photoCount: items.filter(({ kind }) => kind === 'photo').length,
    subject: getSubject(firstItem),
  };
}

/** Failed actions first, then the others in the order in which they were made. */
export const selectPendingActions = createSelector([selectOutboxItems], (items) => {
  const itemsByActionId = new Map<string, [OutboxItem, ...OutboxItem[]]>();
  for (const item of items) {
    const actionItems = itemsByActionId.get(getActionId(item));
    itemsByActionId.set(getActionId(item), actionItems ? [...actionItems, item] : [item]);
  }
  const actions = [...itemsByActionId.values()].map((actionItems) =>
    createPendingAction(actionItems[0], actionItems),
  );
  return [
    ...actions.filter(({ hasFailed }) => hasFailed),
    ...actions.filter(({ hasFailed }) => !hasFailed),
  ];
});
