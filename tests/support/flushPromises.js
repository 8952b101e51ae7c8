import { setImmediate } from 'node:timers/promises';

/** Lets the in-memory services finish all work that is not held. Fake timers do not affect it. */
export function flushPromises() {
  return setImmediate();
}
