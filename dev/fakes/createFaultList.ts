export interface FaultList<Fault> {
  /** Returns the function that removes `fault` and releases the operations that it holds. */
  addFault(fault: Fault): () => void;
  /** Returns the oldest matching fault, and counts one use against its `times`. */
  takeFault(isMatch: (fault: Fault) => boolean): ActiveFault<Fault> | undefined;
}

export interface ActiveFault<Fault> {
  fault: Fault;
  removed: Promise<void>;
}

export function createFaultList<Fault extends { times?: number }>(): FaultList<Fault> {
  const entries = new Set<ActiveFault<Fault> & { remainingCount: number }>();

  return {
    addFault(fault) {
      let resolveRemoved: () => void;
      const removed = new Promise<void>((resolve) => {
        resolveRemoved = resolve;
      });
      const entry = { fault, remainingCount: fault.times ?? Infinity, removed };
      entries.add(entry);
      return () => {
        entries.delete(entry);
        resolveRemoved();
      };
    },
    takeFault(isMatch) {
      const entry = [...entries].find(
        ({ fault, remainingCount }) => remainingCount > 0 && isMatch(fault),
      );
      if (entry) {
        entry.remainingCount -= 1;
      }
      return entry;
    },
  };
}
