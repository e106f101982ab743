import type { OutboxError, OutboxItem, Persistence } from '@/store';

import { getAuthUserId } from '@/data/services/auth';
import {
  getActionId,
  hasItemFailed,
  recordOutboxError,
  removeOutboxItems,
  resetOutboxError,
  saveOutboxItems,
  selectOutboxItems,
  selectSessionUser,
  withdrawOutboxItems,
} from '@/store';
import { getRetryDelayMs } from '@domain';

import type { SenderServices } from './sendOutboxItem';

import { createQueue } from './createQueue';
import { PhotoMissingError, sendOutboxItem } from './sendOutboxItem';

export const PANIC_RETRY_DELAY_MS = 10_000;
const STALL_TIMEOUT_MS = 2000;

export interface Outbox {
  /** Deletes the failed items of an action. */
  dismissAction(actionId: string): void;
  /** Stores `items` and lets the worker send them. On a storage failure, adds nothing and rejects. */
  enqueueItems(items: OutboxItem[]): Promise<void>;
  /** Adds `items`, or replaces those with the same ids. The worker sends none until `releaseItems`. */
  holdItems(items: OutboxItem[]): void;
  releaseItems(items: OutboxItem[]): void;
  /** Sends the failed items of an action again. */
  retryAction(actionId: string): void;
  /** Like `holdItems`, and resolves when `items` are on disk. On a failure, adds nothing and rejects. */
  saveHeldItems(items: OutboxItem[]): Promise<void>;
  /** Skips every retry delay. */
  skipRetryDelays(): void;
  stopSending(): void;
  /** Removes held `items` whose action did not happen. Ignores a storage failure. */
  withdrawItems(items: OutboxItem[]): Promise<void>;
}

function isRecordItem({ kind }: OutboxItem): boolean {
  return kind !== 'panic' && kind !== 'photo';
}

/** The first record that can be sent. Failed records, and the exits of failed entries, are skipped. */
export function getFirstRecordItem(items: OutboxItem[]): OutboxItem | undefined {
  return items.find(
    (item) =>
      isRecordItem(item) &&
      !hasItemFailed(item) &&
      !(item.kind === 'exit' && items.some(({ id }) => id === item.payload.exit.visitId)),
  );
}

export function createOutbox(services: SenderServices & { persistence: Persistence }): Outbox {
  const { firebase, persistence, photos, server, store } = services;
  const heldIds = new Set<string>();

  // An item is only ever sent with the token of its author.
  function getSendableItems(): OutboxItem[] {
    const state = store.getState();
    const isAuthor = getAuthUserId(firebase) === selectSessionUser(state)?.userId;
    return isAuthor && !state.session.accessProblem ? selectOutboxItems(state) : [];
  }

  async function attemptSend(item: OutboxItem): Promise<OutboxError | null> {
    const authUser = firebase.auth.currentUser;
    try {
      const cacheResult = await sendOutboxItem(services, item);
      // A sign-out or a duplicate attempt may have removed the item in the meantime.
      if (selectOutboxItems(store.getState()).some(({ id }) => id === item.id)) {
        cacheResult();
        store.dispatch(removeOutboxItems([item.id]));
      }
      return null;
    } catch (error) {
      if (item.kind === 'panic') {
        // A panic alert never fails: it is retried whatever the error.
        return 'transient';
      }
      if (error instanceof PhotoMissingError) {
        return 'photo_missing';
      }
      const errorClass = await server.diagnoseError(error);
      // After a renewal, the refusal may concern only the previous session's token.
      return firebase.auth.currentUser === authUser ? errorClass : 'transient';
    }
  }

  function isItemReady(item: OutboxItem, delayedIds: ReadonlySet<string>): boolean {
    return !hasItemFailed(item) && !heldIds.has(item.id) && !delayedIds.has(item.id);
  }

  const sharedOptions = {
    attemptSend,
    getRetryDelayMs,
    onError: ({ id }: OutboxItem, error: OutboxError) =>
      store.dispatch(recordOutboxError({ error, itemId: id })),
    stallTimeoutMs: STALL_TIMEOUT_MS,
  };
  const queues = [
    createQueue({
      ...sharedOptions,
      getNextItem: (delayedIds) =>
        getSendableItems().find((item) => item.kind === 'panic' && isItemReady(item, delayedIds)),
      getRetryDelayMs: () => PANIC_RETRY_DELAY_MS,
    }),
    createQueue({
      ...sharedOptions,
      getNextItem(delayedIds) {
        const item = getFirstRecordItem(getSendableItems());
        return item && isItemReady(item, delayedIds) ? item : undefined;
      },
    }),
    createQueue({
      ...sharedOptions,
      getNextItem: (delayedIds) =>
        getSendableItems().find((item) => item.kind === 'photo' && isItemReady(item, delayedIds)),
      // A slow upload is not a stalled one.
      stallTimeoutMs: Infinity,
    }),
  ];

  function getFailedItems(actionId: string): OutboxItem[] {
    return selectOutboxItems(store.getState()).filter(
      (item) => getActionId(item) === actionId && hasItemFailed(item),
    );
  }

  function holdItems(items: OutboxItem[]): void {
    items.forEach(({ id }) => heldIds.add(id));
    store.dispatch(saveOutboxItems(items));
  }

  function releaseItems(items: OutboxItem[]): void {
    items.forEach(({ id }) => heldIds.delete(id));
    queues.forEach((queue) => queue.sendNextItem());
  }

  function skipRetryDelays(): void {
    queues.forEach((queue) => queue.skipRetryDelays());
  }

  async function withdrawItems(items: OutboxItem[]): Promise<void> {
    store.dispatch(withdrawOutboxItems(items));
    releaseItems(items);
    await persistence.flushRecords().catch(() => undefined);
  }

  async function saveHeldItems(items: OutboxItem[]): Promise<void> {
    holdItems(items);
    try {
      await persistence.flushRecords();
    } catch (error) {
      await withdrawItems(items);
      throw error;
    }
  }

  return {
    dismissAction(actionId) {
      const items = getFailedItems(actionId);
      store.dispatch(removeOutboxItems(items.map(({ id }) => id)));
      items.forEach(
        (item) => item.kind === 'photo' && void photos.deletePhoto(item.payload.photoKey),
      );
      skipRetryDelays();
    },
    async enqueueItems(items) {
      await saveHeldItems(items);
      releaseItems(items);
    },
    holdItems,
    releaseItems,
    retryAction(actionId) {
      getFailedItems(actionId).forEach(({ id }) => store.dispatch(resetOutboxError(id)));
      skipRetryDelays();
    },
    saveHeldItems,
    skipRetryDelays,
    stopSending: () => queues.forEach((queue) => queue.stopSending()),
    withdrawItems,
  };
}
