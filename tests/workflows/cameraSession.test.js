import { listPhotos } from '../../database/photos';
import { createCameraSession, INITIAL_SESSION } from '../../workflows/cameraSession';
import { createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';

let services;
let controls;
let sessions;
let actions;
let stopObserving;

function startSession() {
  sessions = [INITIAL_SESSION];
  const controller = createCameraSession(services, (session) => sessions.push(session));
  actions = controller.actions;
  stopObserving = controller.observeCamera();
}

async function waitUntilSynced() {
  do await flushPromises();
  while (sessions.at(-1).isSyncing);
}

beforeEach(async () => {
  services = await createTestServices();
  controls = services.camera.controls;
  startSession();
});

afterEach(() => stopObserving());

test('passes through connecting and ends connected with the roll synced', async () => {
  expect(await actions.connect()).toBe(true);

  expect(sessions[1].state).toBe('connecting');
  expect(sessions.at(-1)).toMatchObject({ state: 'connected', model: 'gen1', batteryLevel: 64 });
  expect(await listPhotos(services.database)).toHaveLength(5);
});

test('does not contact the camera when the phone is not on Wi-Fi', async () => {
  services.network.isOnWifi = async () => false;

  expect(await actions.connect()).toBe(false);

  expect(sessions.at(-1)).toMatchObject({ state: 'error', lastError: 'notOnWifi' });
  expect(services.camera.getIdentity()).toBeNull();
});

test('stays connected and reports the error when the list is incomplete', async () => {
  controls.configure({ listErrorCode: 'incompleteRoll' });

  expect(await actions.connect()).toBe(false);

  expect(sessions.at(-1)).toMatchObject({ state: 'connected', lastError: 'incompleteRoll' });
});

test('reports a lost link as an error', async () => {
  await actions.connect();

  controls.dropConnection();

  expect(sessions.at(-1)).toMatchObject({ state: 'error', lastError: 'connectionLost' });
});

test('returns to the initial session after disconnect', async () => {
  await actions.connect();

  actions.disconnect();

  expect(sessions.at(-1)).toEqual(INITIAL_SESSION);
});

test('adopts a client that is already connected', async () => {
  stopObserving();
  await services.camera.connect();

  startSession();
  await waitUntilSynced();

  expect(sessions.at(-1).state).toBe('connected');
});

test('syncs a photo taken with the shutter button of the camera', async () => {
  await actions.connect();

  await controls.pressShutter();
  await waitUntilSynced();

  expect(await listPhotos(services.database)).toHaveLength(6);
});

test('syncs a burst of deletions on the camera with two listings', async () => {
  await actions.connect();
  const listRoll = jest.spyOn(services.camera, 'listRoll');

  controls.configure({ heldCalls: ['listRoll'] });
  for (const { id } of await controls.getRoll()) await controls.deletePhoto(id);
  controls.configure({ heldCalls: [] });
  await waitUntilSynced();

  expect(await listPhotos(services.database)).toEqual([]);
  expect(listRoll).toHaveBeenCalledTimes(2);
});

test('takePhoto adds the photo with one listing', async () => {
  await actions.connect();
  const listRoll = jest.spyOn(services.camera, 'listRoll');

  await actions.takePhoto();

  expect(await listPhotos(services.database)).toHaveLength(6);
  expect(listRoll).toHaveBeenCalledTimes(1);
});

test('takePhoto succeeds although its sync fails', async () => {
  await actions.connect();
  controls.configure({ listErrorCode: 'incompleteRoll' });

  expect(await actions.takePhoto()).toBe((await controls.getRoll()).at(-1).id);

  expect(sessions.at(-1).lastError).toBe('incompleteRoll');
});
