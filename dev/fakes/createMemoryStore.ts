import type { Device } from '@/device/types';

export type BackingStore = Device['storage'];

export function createMemoryStore(): BackingStore {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  };
}
