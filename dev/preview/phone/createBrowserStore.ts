import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { Device } from '@/device';

/** IndexedDB persists across a reload and, unlike localStorage, has a quota that fits photos. */
export function createBrowserStore(databaseName: string): Device['storage'] {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    removeMany: (removedKeys) => delMany(removedKeys, store),
    setMany: (entries) => setMany(Object.entries(entries), store),
  };
}
