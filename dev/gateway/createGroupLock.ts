export type LockGroup = 'commit' | 'listen';

export interface GroupLock {
  /** Operations of one group run concurrently, and never at the same time as those of the other. */
  runLocked(group: LockGroup, operation: () => Promise<unknown>): Promise<void>;
}

export function createGroupLock(): GroupLock {
  const waiters: Record<LockGroup, (() => void)[]> = { commit: [], listen: [] };
  let activeGroup: LockGroup = 'commit';
  let activeCount = 0;

  // A commit always joins other commits, because one of them may be waiting for its transaction.
  function canStart(group: LockGroup): boolean {
    const canJoin = group === activeGroup && (group === 'commit' || waiters.commit.length === 0);
    return activeCount === 0 || canJoin;
  }

  async function acquireLock(group: LockGroup): Promise<void> {
    if (canStart(group)) {
      activeGroup = group;
      activeCount += 1;
    } else {
      await new Promise<void>((resolve) => waiters[group].push(resolve));
    }
  }

  function releaseLock(): void {
    activeCount -= 1;
    if (activeCount === 0) {
      activeGroup = activeGroup === 'commit' ? 'listen' : 'commit';
      activeCount = waiters[activeGroup].length;
      waiters[activeGroup].splice(0).forEach((resolve) => resolve());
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
