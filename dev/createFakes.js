import { createFakeCamera } from './fakeCamera';
import { createFakeEntitlements } from './fakeEntitlements';
import { createRollLoader } from './roll/rollClient';

// Slow enough to show each progress state, and about ten times faster than a real camera.
const CAMERA_TIMING = { latencyMs: 200, bytesPerSecond: 8_000_000 };

/** Creates the two services that are fakes on every platform. `serverUrl` serves the roll. */
export function createFakes(serverUrl) {
  const loadRoll = createRollLoader(serverUrl);
  const camera = createFakeCamera({ loadRoll, ...CAMERA_TIMING });
  selectModelWithPhotos(camera, loadRoll);
  return { camera, entitlements: createFakeEntitlements() };
}

/** CAMERA_ROLL_DIRECTORY may hold only Illum files. */
async function selectModelWithPhotos(camera, loadRoll) {
  const gen1Roll = await loadRoll('gen1');
  if (gen1Roll.length === 0) camera.controls.configure({ model: 'gen2' });
}
