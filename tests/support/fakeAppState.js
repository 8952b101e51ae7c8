/** The `appState` service, which a test suspends and resumes with `setActive(isActive)`. */
export function createFakeAppState() {
  const listeners = new Set();
  const activationCallbacks = [];
  let isActive = true;

  return {
    isActive: () => isActive,
    async waitUntilActive() {
      if (!isActive) await new Promise((resolve) => activationCallbacks.push(resolve));
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(isNowActive) {
      isActive = isNowActive;
      [...listeners].forEach((listener) => listener(isActive));
      if (isActive) activationCallbacks.splice(0).forEach((resolve) => resolve());
    },
    getListenerCount: () => listeners.size,
  };
}
