import { createEmitter } from './emitter';

/** Holds an immutable snapshot in the shape that `useSyncExternalStore` reads. */
export function createObservableState(initialState) {
  const { emit, subscribe } = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      emit();
    },
    subscribe,
  };
}
