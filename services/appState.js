import { AppState } from 'react-native';

/**
 * Reports whether the app is in the foreground and receives events. On iOS a system alert, the
 * purchase sheet and Control Centre also make it inactive.
 */
export function createAppState() {
  // currentState is null or 'unknown' until the first report, which counts as active.
  const isActive = () => !['background', 'inactive'].includes(AppState.currentState);

  function onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  }

  async function waitUntilActive() {
    if (isActive()) return;
    await new Promise((resolve) => {
      const unsubscribe = onChange((isNowActive) => {
        if (!isNowActive) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return { isActive, onChange, waitUntilActive };
}
