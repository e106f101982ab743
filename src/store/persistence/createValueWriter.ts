import { createPersistoid } from 'redux-persist';

import type { StoredValues } from './storedFormat';

const THROTTLE_MS = 250;

export interface ValueWriter {
  /** Writes now. Rejects when the write fails; the next write then includes its values. */
  flushChanges(): Promise<void>;
  /** Writes within THROTTLE_MS. */
  scheduleWrite(): void;
  /** Declares what storage holds, once the writes in progress have ended. */
  setStoredValues(values: StoredValues): Promise<void>;
}

/** Writes the values that changed since the last successful write, one write at a time. */
export function createValueWriter(
  getValues: () => StoredValues,
  writeValues: (changedValues: StoredValues) => Promise<void>,
): ValueWriter {
  let storedValues: StoredValues = {};
  let lastWrite = Promise.resolve();

  async function writeChangedValues(): Promise<void> {
    const values = getValues();
    const changedEntries = Object.entries(values).filter(
      ([key, value]) => value !== storedValues[key],
    );
    if (changedEntries.length > 0) {
      await writeValues(Object.fromEntries(changedEntries));
      storedValues = values;
    }
  }

  function flushChanges(): Promise<void> {
    const write = lastWrite.then(writeChangedValues);
    lastWrite = write.catch(() => undefined);
    return write;
  }

  // The persistoid batches changes. Its own `flush` resolves after a failed write, so is not used.
  const persistoid = createPersistoid({
    key: 'values',
    serialize: false,
    storage: {
      getItem: () => Promise.resolve(null),
      removeItem: () => Promise.resolve(),
      setItem: () => flushChanges().catch(() => undefined),
    },
    throttle: THROTTLE_MS,
  });

  return {
    flushChanges,
    scheduleWrite: () => persistoid.update({ change: {} }),
    async setStoredValues(values) {
      await lastWrite;
      storedValues = values;
    },
  };
}
