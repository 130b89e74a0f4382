export function createChangeEmitter<Change = void>() {
  const listeners = new Set<(change: Change) => void>();
  return {
    /** Returns the unsubscribe function. */
    subscribe: (listener: (change: Change) => void): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange: (change: Change) => {
      for (const listener of listeners) listener(change);
    },
  };
}
