import { createConnection } from 'node:net';

import { createCameraClient } from '../../camera';
import { startSimulator } from '../../dev/simulator';
import { createFakeAppState } from './fakeAppState';
import { loadSmallRoll } from './smallRoll';

/**
 * Returns `startCamera(settings, clientOptions)`, which starts a simulator and a production client
 * for it, and `connectCamera`, which also connects. Each test fails if its client sent a request
 * that could harm a camera.
 */
export function setUpSimulatedCameras() {
  const cleanups = [];
  const violations = [];

  afterEach(() => {
    cleanups.splice(0).forEach((cleanUp) => cleanUp());
    if (violations.length > 0) throw new Error(`Forbidden requests: ${violations.splice(0)}`);
  });

  async function startCamera(settings = {}, { timing, ...clientOptions } = {}) {
    const requests = [];
    const { address, controls, close } = await startSimulator({
      loadRoll: loadSmallRoll,
      onRequest: (request) => requests.push(request),
      onViolation: (violation) => violations.push(violation),
      ...settings,
    });
    const appState = createFakeAppState();
    const camera = createCameraClient({
      openSocket: createConnection,
      address,
      appState,
      timing: { reconnectDelayMs: 0, ...timing },
      ...clientOptions,
    });
    cleanups.push(camera.disconnect, close);
    const getRequests = (name) => requests.filter((request) => !name || request.name === name);
    return { camera, controls, address, appState, getRequests };
  }

  async function connectCamera(settings, clientOptions) {
    const setup = await startCamera(settings, clientOptions);
    await setup.camera.connect();
    // The reply proves that the simulator has also accepted the event socket.
    await setup.camera.getBatteryLevel();
    return { ...setup, photos: setup.controls.getRoll() };
  }

  return { startCamera, connectCamera };
}

/** Downloads into memory. Resolves to the result of `download`, plus the `bytes` written. */
export async function downloadBytes(
  camera,
  id,
  { offset = 0, onProgress = () => {}, signal } = {},
) {
  const chunks = [];
  const sink = { offset, write: async (chunk) => chunks.push(chunk) };
  const result = await camera.download(id, onProgress, signal, sink);
  return { ...result, bytes: new Uint8Array(Buffer.concat(chunks)) };
}

/** Resolves to the argument of the next event of a CameraClient's `on…` method. */
export function waitForEvent(subscribe) {
  return new Promise((resolve) => subscribe(resolve));
}

/** Returns a `loadRoll` whose entries are the small roll's, each merged with `getChanges(index)`. */
export function createEditedRollLoader(getChanges) {
  return async (model, options) =>
    (await loadSmallRoll(model, options)).map((entry, index) => ({
      ...entry,
      ...getChanges(index),
    }));
}
