import { createImportQueue } from '../../workflows/importQueue';
import { createTestServices } from '../support/createTestServices';
import { expectQueue } from '../support/expectQueue';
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

describe('after a job fails with a lost link', () => {
  test('the queue reconnects and imports the remaining photos', async () => {
    continueDownload({ dropAtFraction: 0.5, dropCount: 2 });

    await expectQueue(queue, 'finished', ['failed', 'imported']);
  });

  test("the queue pauses after the job's retry and one reconnection of its own", async () => {
    continueDownload({ dropAtFraction: 0.5, connectErrorCode: 'cameraTimeout' });

    await expectQueue(queue, 'paused', ['failed', 'queued']);
    expect(connectSpy).toHaveBeenCalledTimes(2);
  });

  test('the queue does not reconnect after its last job', async () => {
    continueDownload({ dropAtFraction: 0.5 });

    await expectQueue(queue, 'finished', ['failed', 'failed']);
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

  await expectQueue(queue, 'finished', ['imported', 'imported']);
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
  await expectQueue(queue, 'paused', ['queued', 'queued']);
  expect(connectSpy).toHaveBeenCalledTimes(1);

  controls.configure({ connectErrorCode: null, serial: null });
  await services.camera.connect();
  await expectQueue(queue, 'finished', ['imported', 'imported']);
});

test('an unreadable picture list pauses the queue until a sync succeeds', async () => {
  jest.spyOn(services.camera, 'download').mockRejectedValueOnce({ code: 'ambiguousRoll' });
  continueDownload();
  await expectQueue(queue, 'paused', ['imported', 'queued']);

  await connectAndSync(services);

  await expectQueue(queue, 'finished', ['imported', 'imported']);
});
