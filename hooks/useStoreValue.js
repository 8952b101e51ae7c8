import { useSyncExternalStore } from 'react';

/** Re-renders only when `selectValue(state)` changes identity. */
export function useStoreValue(store, selectValue) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
