/** Records whether the app becomes inactive, from now until `unsubscribe()`. */
export function observeSuspension(appState) {
  let wasSuspended = false;
  const unsubscribe = appState.onChange((isActive) => {
    wasSuspended ||= !isActive;
  });
  return { wasSuspended: () => wasSuspended, unsubscribe };
}
