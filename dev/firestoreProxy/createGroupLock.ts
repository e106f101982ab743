export type LockGroup = 'commit' | 'listen';

export interface GroupLock {
  /** Operations of one group run concurrently, and never at the same time as those of the other. */
  runLocked(group: LockGroup, operation: () => Promise<unknown>): Promise<void>;
}

interface Waiter {
  queuedAt: number;
  resolve(): void;
}

const OTHER_GROUP = { commit: 'listen', listen: 'commit' } as const;

// How long a group accepts more operations while the other group waits. A running commit may be
// blocked by the transaction of a later one; after the window, the emulator's lock timeout ends that.
const JOIN_WINDOW_MS = { commit: 1000, listen: 0 };

export function createGroupLock(): GroupLock {
  const waiters: Record<LockGroup, Waiter[]> = { commit: [], listen: [] };
  let activeGroup: LockGroup = 'commit';
  let activeCount = 0;

  function canStart(group: LockGroup): boolean {
    const [otherWaiter] = waiters[OTHER_GROUP[group]];
    const canJoin = !otherWaiter || Date.now() - otherWaiter.queuedAt < JOIN_WINDOW_MS[group];
    return activeCount === 0 || (group === activeGroup && canJoin);
  }

  async function acquireLock(group: LockGroup): Promise<void> {
    if (canStart(group)) {
      activeGroup = group;
      activeCount += 1;
    } else {
      await new Promise<void>((resolve) => waiters[group].push({ queuedAt: Date.now(), resolve }));
    }
  }

  function releaseLock(): void {
    activeCount -= 1;
    if (activeCount === 0) {
      activeGroup = OTHER_GROUP[activeGroup];
      activeCount = waiters[activeGroup].length;
      waiters[activeGroup].splice(0).forEach(({ resolve }) => resolve());
    }
  }

  return {
    async runLocked(group, operation) {
      await acquireLock(group);
      try {
        await operation();
      } finally {
        releaseLock();
      }
    },
  };
}
