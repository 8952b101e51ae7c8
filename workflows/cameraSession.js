import { Mutex } from 'async-mutex';

import { combineSubscriptions } from '../utils/combineSubscriptions';
import { getErrorCode } from '../utils/errorCodes';
import { connectCamera } from './connectCamera';
import { syncRoll } from './syncRoll';

const BATTERY_REFRESH_INTERVAL_MS = 60_000;

/** The CameraSession before any connection. `lastError` is an error code. */
export const INITIAL_SESSION = {
  state: 'disconnected',
  serial: null,
  model: null,
  lastError: null,
  batteryLevel: null,
  isSyncing: false,
};

/** Keeps a CameraSession and the library in step with the camera, and reports each new session. */
export function createCameraSession(services, onChange) {
  const { camera, appState } = services;
  const syncMutex = new Mutex();
  let session = INITIAL_SESSION;
  let queuedSync = null;
  let batteryTimer = null;

  function updateSession(changes) {
    session = { ...session, ...changes };
    onChange(session);
  }

  async function runSync() {
    if (session.state !== 'connected') return false;
    updateSession({ isSyncing: true });
    const lastError = await syncRoll(services, session).then(() => null, getErrorCode);
    if (session.state !== 'connected') return false;
    updateSession({ isSyncing: false, lastError });
    return lastError === null;
  }

  /** Requests that arrive before a queued sync starts share it. Resolves to true on success. */
  function requestSync() {
    queuedSync ??= syncMutex.runExclusive(() => {
      queuedSync = null;
      return runSync();
    });
    return queuedSync;
  }

  async function refreshBatteryLevel() {
    if (!appState.isActive()) return;
    // A failed query closes the connection, which handleDisconnect reports.
    const batteryLevel = await camera.getBatteryLevel().catch(() => null);
    if (session.state === 'connected') updateSession({ batteryLevel });
  }

  // An import also reconnects, so the session follows the client's events.
  function handleConnect(identity) {
    const isReconnect = session.state !== 'connecting';
    updateSession({ ...identity, state: 'connected', lastError: null, isSyncing: true });
    batteryTimer = setInterval(refreshBatteryLevel, BATTERY_REFRESH_INTERVAL_MS);
    refreshBatteryLevel();
    if (isReconnect) requestSync();
  }

  function handleDisconnect(error) {
    clearInterval(batteryTimer);
    const isFailure = Boolean(error) && error.code !== 'cancelled';
    const failure = isFailure ? { state: 'error', lastError: getErrorCode(error) } : {};
    updateSession({ ...INITIAL_SESSION, ...failure });
  }

  /** Subscribes to the camera's events and returns the function that unsubscribes. */
  function observeCamera() {
    if (camera.getIdentity()) handleConnect(camera.getIdentity());
    return combineSubscriptions([
      camera.onConnect(handleConnect),
      camera.onDisconnect(handleDisconnect),
      camera.onNewPhoto(requestSync),
      camera.onPhotoDeleted(requestSync),
      () => clearInterval(batteryTimer),
    ]);
  }

  const actions = {
    /** Connects if necessary, then syncs the roll. Resolves to true if both succeed. */
    async connect() {
      if (session.state !== 'connected') {
        updateSession({ state: 'connecting', lastError: null });
        try {
          await connectCamera(services);
        } catch (error) {
          handleDisconnect(error);
        }
      }
      return requestSync();
    },

    disconnect: () => camera.disconnect(),

    /**
     * Resolves to the new photo's `cameraFileId` after the sync that its event starts. A failure of
     * that sync sets `lastError` and does not reject, because the photo was taken.
     */
    async takePhoto() {
      const { id } = await camera.fireShutter();
      await syncMutex.waitForUnlock();
      return id;
    },
  };

  return { actions, observeCamera };
}
