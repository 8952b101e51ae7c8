/**
 * Reports the serial of each camera that connects, and null when it disconnects. Returns the
 * function that unsubscribes.
 */
export function observeCameraSerial(camera, listener) {
  const subscriptions = [
    camera.onConnect(({ serial }) => listener(serial)),
    camera.onDisconnect(() => listener(null)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
