import type { Unsubscribe } from '@/device';

export interface SyncSourceCallbacks {
  /** The source has ended, and is started again after a delay. */
  onError(error: unknown): void;
  /** Reports whether the source's part of the cache is in sync with the server. */
  setIsCurrent(isCurrent: boolean): void;
}

/** Starts keeping one part of the cache up to date. */
export type SyncSource = (callbacks: SyncSourceCallbacks) => Unsubscribe;
