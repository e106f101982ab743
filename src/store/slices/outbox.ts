import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice, original } from '@reduxjs/toolkit';

import type { OutboxError, OutboxItem } from '../outboxItems';

import { evictPasses } from './passes';

export interface OutboxState {
  /** When this phone admitted each single-use pass. A mark overrides every other answer. */
  consumedPassTimes: Record<string, number>;
  /** Oldest first. */
  items: OutboxItem[];
}

const initialState: OutboxState = { consumedPassTimes: {}, items: [] };

function getConsumedPassId(item: OutboxItem): string | undefined {
  return item.kind === 'entry' && item.payload.pass?.type === 'single'
    ? item.payload.entry.passId
    : undefined;
}

// Searching the draft would create a proxy for every item.
function getItems(state: OutboxState): OutboxItem[] {
  return original(state.items) ?? state.items;
}

function findItem(state: OutboxState, itemId: string): OutboxItem | undefined {
  return state.items[getItems(state).findIndex(({ id }) => id === itemId)];
}

export const outboxSlice = createSlice({
  extraReducers: (builder) => {
    // Only a pass that the server already rejects is evicted, so its mark is no longer needed.
    builder.addCase(evictPasses, (state, { payload: passIds }) => {
      for (const passId of passIds) {
        Reflect.deleteProperty(state.consumedPassTimes, passId);
      }
    });
  },
  initialState,
  name: 'outbox',
  reducers: {
    recordOutboxError(state, { payload }: PayloadAction<{ error: OutboxError; itemId: string }>) {
      const item = findItem(state, payload.itemId);
      if (item) {
        item.attempts += 1;
        item.lastError = payload.error;
      }
    },
    removeOutboxItems(state, { payload: itemIds }: PayloadAction<string[]>) {
      state.items = getItems(state).filter(({ id }) => !itemIds.includes(id));
    },
    resetOutboxError(state, { payload: itemId }: PayloadAction<string>) {
      delete findItem(state, itemId)?.lastError;
    },
    /** Appends each item, or replaces the item that has its id. */
    saveOutboxItems(state, { payload: items }: PayloadAction<OutboxItem[]>) {
      for (const item of items) {
        const index = getItems(state).findIndex(({ id }) => id === item.id);
        state.items[index === -1 ? state.items.length : index] = item;
        const passId = getConsumedPassId(item);
        if (passId) {
          state.consumedPassTimes[passId] = item.createdAt;
        }
      }
    },
    /** Undoes `saveOutboxItems` for an action that did not happen. */
    withdrawOutboxItems(state, { payload: items }: PayloadAction<OutboxItem[]>) {
      state.items = getItems(state).filter(({ id }) => !items.some((item) => item.id === id));
      for (const passId of items.flatMap((item) => getConsumedPassId(item) ?? [])) {
        Reflect.deleteProperty(state.consumedPassTimes, passId);
      }
    },
  },
});

export const {
  recordOutboxError,
  removeOutboxItems,
  resetOutboxError,
  saveOutboxItems,
  withdrawOutboxItems,
} = outboxSlice.actions;
