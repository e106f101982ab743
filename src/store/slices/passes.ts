import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice, original } from '@reduxjs/toolkit';

import type { Pass } from '@domain';

/** Part of the stored format, like `getPassShardIndex`: changing either needs a migration. */
const PASS_SHARD_COUNT = 32;

export type PassShard = Record<string, Pass>;

export interface PassDownload {
  /** Every pass changed before this server time is cached. */
  cursorMs: number;
  /** When the cache was last known to be in sync with the server. */
  syncedAt: number;
}

export interface PassesState {
  /** Null until the first download has completed. */
  download: PassDownload | null;
  /** Split by id, so that one changed pass copies and rewrites one shard. */
  shards: PassShard[];
}

const initialState: PassesState = {
  download: null,
  shards: Array.from({ length: PASS_SHARD_COUNT }, () => ({})),
};

export function getPassShardIndex(passId: string): number {
  let hash = 0;
  for (let index = 0; index < passId.length; index += 1) {
    hash = (hash * 33 + passId.charCodeAt(index)) % 65_521;
  }
  return hash % PASS_SHARD_COUNT;
}

export function findPass(shards: PassShard[], passId: string): Pass | undefined {
  const shard = shards[getPassShardIndex(passId)];
  // `passId` comes from a scanned code and may name an inherited property, such as `constructor`.
  return shard && Object.hasOwn(shard, passId) ? shard[passId] : undefined;
}

// The response of an admission carries the new status with the previous `updatedAt`.
function isNewerPass(pass: Pass, cachedPass: Pass): boolean {
  return pass.updatedAt === cachedPass.updatedAt
    ? cachedPass.status === 'active' && pass.status !== 'active'
    : pass.updatedAt > cachedPass.updatedAt;
}

export const passesSlice = createSlice({
  initialState,
  name: 'passes',
  reducers: {
    cachePasses(state, { payload: passes }: PayloadAction<Pass[]>) {
      const cachedShards = original(state.shards) ?? state.shards;
      for (const pass of passes) {
        const cachedPass = findPass(cachedShards, pass.id);
        const shard = state.shards[getPassShardIndex(pass.id)];
        if (shard && (!cachedPass || isNewerPass(pass, cachedPass))) {
          shard[pass.id] = pass;
        }
      }
    },
    evictPasses(state, { payload: passIds }: PayloadAction<string[]>) {
      for (const passId of passIds) {
        Reflect.deleteProperty(state.shards[getPassShardIndex(passId)] ?? {}, passId);
      }
    },
    setPassDownload(state, { payload }: PayloadAction<PassDownload>) {
      state.download = payload;
    },
  },
});

export const { cachePasses, evictPasses, setPassDownload } = passesSlice.actions;
