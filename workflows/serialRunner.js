/**
 * Returns a function that requests a run of the async `task`, which must handle its own errors.
 * Runs never overlap, and all requests made during one run cause a single further run.
 */
export function createSerialRunner(task) {
  let isRunning = false;
  let isRequested = false;
  return async function requestRun() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  };
}
