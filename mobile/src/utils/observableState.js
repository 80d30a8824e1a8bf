/** Holds an immutable snapshot in the shape that `useSyncExternalStore` reads. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
