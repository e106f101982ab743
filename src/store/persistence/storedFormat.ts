import type { AppState } from '../createStore';
import type { PassShard } from '../slices/passes';

import { INITIAL_STATE } from '../createStore';

/** Values by storage key. */
export type StoredValues = Record<string, unknown>;

const FORMAT_VERSION = 1;

/** `MIGRATIONS[n]` converts the value of one storage key from version n to version n + 1. */
const MIGRATIONS: Record<number, (storageKey: string, value: unknown) => unknown> = {};

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function deserializeValue(storageKey: string, text: string): unknown {
  const stored = JSON.parse(text) as { formatVersion: number; value: unknown };
  let { value } = stored;
  for (let version = stored.formatVersion; version !== FORMAT_VERSION; version += 1) {
    const migrateValue = MIGRATIONS[version];
    if (!migrateValue) {
      throw new Error(
        `${storageKey} has formatVersion ${version}, expected at most ${FORMAT_VERSION}`,
      );
    }
    value = migrateValue(storageKey, value);
  }
  return value;
}

/** Everything but the passes. The changed values are written together, so they stay consistent. */
export function getRecordValues({ cache, clock, drafts, outbox, session }: AppState): StoredValues {
  const cacheEntries = Object.entries(cache).map(([name, value]): [string, unknown] => [
    `cache.${name}`,
    value,
  ]);
  return { ...Object.fromEntries(cacheEntries), clock, drafts, outbox, session };
}

/** The shards and their cursor. Written separately, so that a download never delays Admit. */
export function getPassValues({ passes }: AppState): StoredValues {
  const shardEntries = passes.shards.map((shard, index) => [`passes.${index}`, shard] as const);
  return { ...Object.fromEntries(shardEntries), 'passes.download': passes.download };
}

export function restoreState(values: StoredValues): AppState {
  function getValue<Value>(storageKey: string, initialValue: Value): Value {
    return (values[storageKey] as Value | undefined) ?? initialValue;
  }

  const { cache, clock, drafts, outbox, passes, session } = INITIAL_STATE;
  const cacheEntries = Object.entries(cache).map(([name, value]) => [
    name,
    getValue<unknown>(`cache.${name}`, value),
  ]);
  return {
    ...INITIAL_STATE,
    cache: Object.fromEntries(cacheEntries) as AppState['cache'],
    clock: getValue('clock', clock),
    drafts: getValue('drafts', drafts),
    outbox: getValue('outbox', outbox),
    passes: {
      download: getValue('passes.download', passes.download),
      // Immer skips a frozen object; it would otherwise freeze every pass at the first change.
      shards: passes.shards.map((shard, index) =>
        Object.freeze(getValue<PassShard>(`passes.${index}`, shard)),
      ),
    },
    session: getValue('session', session),
  };
}
