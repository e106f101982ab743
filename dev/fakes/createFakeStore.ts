import type { Device } from '@/device/types';

import type { BackingStore } from './createMemoryStore';

import { createFaultList } from './createFaultList';
import { createMemoryStore } from './createMemoryStore';

type StoreOperation = 'read' | 'remove' | 'write';

/**
 * `hold` suspends the operation before it runs and `hold_result` after it has run, until the fault
 * is removed. Followed by a restart, they simulate process death before and after a write.
 */
export type StoreFault = {
  /** Limits the fault to operations on a matching key. */
  keyPattern?: RegExp;
  operation: StoreOperation;
  /** The number of operations to affect. Defaults to all. */
  times?: number;
} & ({ delayMs: number; kind: 'delay' } | { kind: 'fail' | 'full' | 'hold_result' | 'hold' });

export interface StoreControls {
  /** Returns the function that removes `fault`. */
  addFault(fault: StoreFault): () => void;
  /** Truncates the stored value of `key`. */
  corruptValue(key: string): Promise<void>;
  getEntries(): Promise<Record<string, string | null>>;
  /** Every operation that the app has started, oldest first. */
  operations: { keys: string[]; operation: StoreOperation }[];
  setEntries(entries: Record<string, string>): Promise<void>;
}

export interface FakeStore {
  controls: StoreControls;
  /** Once `isAlive` returns false, operations on the returned store neither run nor settle. */
  openStore(isAlive: () => boolean): BackingStore;
}

export function createFakeStore(backingStore = createMemoryStore()): FakeStore {
  const faults = createFaultList<StoreFault>();
  const operations: StoreControls['operations'] = [];

  function openStore(isAlive: () => boolean): BackingStore {
    async function suspendIfKilled(): Promise<void> {
      if (!isAlive()) {
        await new Promise(() => undefined);
      }
    }

    async function runOperation<Result>(
      operation: StoreOperation,
      keys: string[],
      executeOperation: () => Promise<Result>,
    ): Promise<Result> {
      await suspendIfKilled();
      operations.push({ keys, operation });
      const { fault, removed } = faults.takeFault((entry) => isMatch(entry, operation, keys)) ?? {};
      if (fault?.kind === 'fail' || fault?.kind === 'full') {
        const cause = fault.kind === 'full' ? 'database or disk is full' : 'I/O error';
        throw new Error(`${operation} of keys [${keys.join(', ')}] failed: ${cause}`);
      }
      if (fault?.kind === 'delay') {
        await new Promise((resolve) => setTimeout(() => resolve(undefined), fault.delayMs));
      }
      if (fault?.kind === 'hold') {
        await removed;
      }
      await suspendIfKilled();
      const result = await executeOperation();
      if (fault?.kind === 'hold_result') {
        await removed;
      }
      await suspendIfKilled();
      return result;
    }

    return {
      getAllKeys: () => runOperation('read', [], () => backingStore.getAllKeys()),
      getMany: (keys) => runOperation('read', keys, () => backingStore.getMany(keys)),
      removeMany: (keys) => runOperation('remove', keys, () => backingStore.removeMany(keys)),
      setMany: (entries) =>
        runOperation('write', Object.keys(entries), () => backingStore.setMany(entries)),
    };
  }

  async function corruptValue(key: string): Promise<void> {
    const value = await toFileStore(backingStore).getItem(key);
    if (value === null) {
      throw new Error(`key must exist in the store, received ${key}`);
    }
    await backingStore.setMany({ [key]: value.slice(0, Math.floor(value.length / 2)) });
  }

  return {
    controls: {
      addFault: faults.addFault,
      corruptValue,
      getEntries: async () => backingStore.getMany(await backingStore.getAllKeys()),
      operations,
      setEntries: (entries) => backingStore.setMany(entries),
    },
    openStore,
  };
}

function isMatch(fault: StoreFault, operation: StoreOperation, keys: string[]): boolean {
  const { keyPattern } = fault;
  return fault.operation === operation && (!keyPattern || keys.some((key) => keyPattern.test(key)));
}

export function toFileStore(store: BackingStore): Device['files'] {
  return {
    getAllKeys: () => store.getAllKeys(),
    getItem: async (key) => (await store.getMany([key]))[key] ?? null,
    removeItem: (key) => store.removeMany([key]),
    setItem: (key, value) => store.setMany({ [key]: value }),
  };
}
