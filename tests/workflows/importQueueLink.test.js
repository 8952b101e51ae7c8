import { createImportQueue } from '../../workflows/importQueue';
import { createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';
import { connectAndSync } from '../support/library';

let services;
let controls;
let queue;
let connectSpy;

// Each test starts with the first of two photos downloaded to 20 %.
beforeEach(async () => {
  services = await createTestServices();
  controls = services.camera.controls;
  controls.configure({ holdAtFraction: 0.2 });
  queue = createImportQueue(services);
  queue.startObserving();
  queue.actions.enqueuePhotos((await connectAndSync(services)).slice(0, 2));
  connectSpy = jest.spyOn(services.camera, 'connect');
  await flushPromises();
});

const continueDownload = (settings) => controls.configure({ holdAtFraction: null, ...settings });

async function describeQueue() {
  await flushPromises();
  const { status, jobs } = queue.getState();
  return `${status}: ${jobs.map((job) => job.status).join(', ')}`;
}

describe('after a job fails with a lost link', () => {
  test('the queue reconnects and imports the remaining photos', async () => {
    continueDownload({ dropAtFraction: 0.5, dropCount: 2 });

    expect(await describeQueue()).toBe('finished: failed, imported');
  });

  test("the queue pauses after the job's retry and one reconnection of its own", async () => {
    continueDownload({ dropAtFraction: 0.5, connectErrorCode: 'cameraTimeout' });

    expect(await describeQueue()).toBe('paused: failed, queued');
    expect(connectSpy).toHaveBeenCalledTimes(2);
  });

  test('the queue does not reconnect after its last job', async () => {
    continueDownload({ dropAtFraction: 0.5 });

    expect(await describeQueue()).toBe('finished: failed, failed');
    expect(services.camera.getIdentity()).toBeNull();
  });
});

test('reconnects when the link closes during a suspension between two jobs', async () => {
  services.appState.setActive(false);
  continueDownload();
  await flushPromises();
  controls.dropConnection();
  await flushPromises();

  services.appState.setActive(true);

  expect(await describeQueue()).toBe('finished: imported, imported');
});

test.each([
  ['the camera does not answer', { connectErrorCode: 'cameraTimeout' }],
  ['another camera answers', { serial: 'A999999999' }],
])('keeps the running job for later when %s after a suspension', async (_, settings) => {
  services.appState.setActive(false);
  controls.dropConnection();
  await flushPromises();
  continueDownload(settings);

  services.appState.setActive(true);
  expect(await describeQueue()).toBe('paused: queued, queued');
  expect(connectSpy).toHaveBeenCalledTimes(1);

  controls.configure({ connectErrorCode: null, serial: null });
  await services.camera.connect();
  expect(await describeQueue()).toBe('finished: imported, imported');
});

test('an unreadable picture list pauses the queue until a sync succeeds', async () => {
  jest.spyOn(services.camera, 'download').mockRejectedValueOnce({ code: 'ambiguousRoll' });
  continueDownload();
  expect(await describeQueue()).toBe('paused: imported, queued');

  await connectAndSync(services);

  expect(await describeQueue()).toBe('finished: imported, imported');
});
