/**
 * Reports the connected camera's serial, or null, now and after each change. Returns the function
 * that unsubscribes.
 */
export function observeCameraSerial(camera, listener) {
  const reportSerial = () => listener(camera.getIdentity()?.serial ?? null);
  const subscriptions = [camera.onConnect(reportSerial), camera.onDisconnect(reportSerial)];
  reportSerial();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
