import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { connectCamera } from '../connectCamera';

/**
 * Tracks which camera can serve import jobs, and calls `onChange` when that may have changed. A
 * link that closed with an error allows one reconnection.
 */
export function createCameraLink(services, onChange) {
  const { camera } = services;
  let lastSerial = null;
  let canReconnect = false;

  function handleConnect({ serial }) {
    lastSerial = serial;
    canReconnect = false;
    onChange();
  }

  function handleDisconnect(error) {
    canReconnect = Boolean(error);
    onChange();
  }

  return {
    /** Whether camera `serial` is ready, or may be after `reconnectCamera()`. */
    isAvailable(serial) {
      if (serial !== lastSerial) return false;
      return camera.getIdentity() ? true : canReconnect;
    },
    async reconnectCamera() {
      await Promise.allSettled([connectCamera(services)]);
      canReconnect = false;
      onChange();
    },
    skipReconnection() {
      canReconnect = false;
    },
    startObserving() {
      lastSerial = camera.getIdentity()?.serial;
      return combineSubscriptions([
        camera.onConnect(handleConnect),
        camera.onDisconnect(handleDisconnect),
      ]);
    },
  };
}
