import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { connectCamera } from '../connectCamera';
import { onRollSynced } from '../syncRoll';

/**
 * Tracks which camera can serve import jobs, and calls `onChange` when that may have changed. A
 * link that closed with an error allows one reconnection.
 */
export function createCameraLink(services, onChange) {
  const { camera, database } = services;
  let lastSerial = null;
  let canReconnect = false;
  let isRollReadable = true;

  function handleConnect({ serial }) {
    lastSerial = serial;
    isRollReadable = true;
    canReconnect = false;
    onChange();
  }

  function handleDisconnect(error) {
    canReconnect = Boolean(error);
    onChange();
  }

  function handleRollSynced() {
    if (isRollReadable) return;
    isRollReadable = true;
    onChange();
  }

  return {
    /** Whether camera `serial` is ready, or may be after `reconnectCamera()`. */
    isAvailable(serial) {
      if (serial !== lastSerial) return false;
      return camera.getIdentity() ? isRollReadable : canReconnect;
    },
    async reconnectCamera() {
      await Promise.allSettled([connectCamera(services)]);
      canReconnect = false;
      onChange();
    },
    skipReconnection() {
      canReconnect = false;
    },
    /** Makes the camera unavailable until the next connection or successful sync. */
    markRollUnreadable() {
      isRollReadable = false;
    },
    startObserving() {
      lastSerial = camera.getIdentity()?.serial;
      return combineSubscriptions([
        camera.onConnect(handleConnect),
        camera.onDisconnect(handleDisconnect),
        onRollSynced(database, handleRollSynced),
      ]);
    },
  };
}
