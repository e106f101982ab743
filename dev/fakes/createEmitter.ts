export interface Emitter<Value> {
  removeAllListeners(): void;
  emit(value: Value): void;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    removeAllListeners: () => listeners.clear(),
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
