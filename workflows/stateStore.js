/** Holds an immutable state object, with the two functions that useSyncExternalStore takes. */
export function createStateStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
