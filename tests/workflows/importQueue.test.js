import { deletePhotos } from '../../workflows/deletePhotos';
import { createImportQueue } from '../../workflows/importQueue';
import { createPhotoStore } from '../../workflows/photoStore';
import { createTestServices } from '../support/createTestServices';
import { expectQueue } from '../support/expectQueue';
import { flushPromises } from '../support/flushPromises';
import { cachePro, connectAndSync, importRollPhotos } from '../support/library';

let services;
let queue;
let stopObserving;
let roll;

beforeEach(async () => {
  services = await createTestServices();
  queue = createImportQueue(services);
  stopObserving = queue.startObserving();
  roll = await connectAndSync(services);
});

afterEach(() => {
  stopObserving();
  jest.useRealTimers();
});

const configureCamera = (settings) => services.camera.controls.configure(settings);

function enqueuePhotos(photoCount) {
  queue.actions.enqueuePhotos(roll.slice(0, photoCount));
  return flushPromises();
}

test('imports one photo at a time', async () => {
  configureCamera({ holdAtFraction: 0.5 });

  await enqueuePhotos(2);

  await expectQueue(queue, 'running', ['downloading', 'queued']);
});

test('takes a job through download, retry and verification', async () => {
  const states = new Set();
  queue.subscribe(({ status, jobs }) => states.add(`${status} ${jobs[0].status}`));
  configureCamera({ dropAtFraction: 0.5, dropCount: 1 });

  await enqueuePhotos(1);

  expect([...states]).toEqual([
    'running queued',
    'running downloading',
    'running retrying',
    'running verifying',
    'finished imported',
  ]);
});

test('finishes a job only after the photo store shows the photo on the phone', async () => {
  const photoStore = createPhotoStore(services);
  photoStore.startObserving();
  const photoStates = [];
  queue.subscribe(({ status }) => {
    if (status === 'finished') photoStates.push(photoStore.getState().photos[0].state);
  });

  await enqueuePhotos(1);

  expect(photoStates[0]).toBe('onPhone');
});

test('downloads a photo once when it is enqueued twice', async () => {
  const downloadSpy = jest.spyOn(services.camera, 'download');

  await Promise.all([enqueuePhotos(1), enqueuePhotos(1)]);

  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

test('continues after a failed job', async () => {
  await services.camera.controls.deletePhoto(roll[0].cameraFileId);

  await enqueuePhotos(2);

  expect(queue.getState().jobs).toMatchObject([
    { status: 'failed', errorCode: 'photoNotOnCamera' },
    { status: 'imported', errorCode: null },
  ]);
});

test('retryFailedJobs imports the failed photos again', async () => {
  configureCamera({ corruptsDownload: true });
  await enqueuePhotos(2);
  configureCamera({ corruptsDownload: false });

  queue.actions.retryFailedJobs();

  await expectQueue(queue, 'finished', ['imported', 'imported']);
});

test('retrying one failed photo keeps the other failures', async () => {
  configureCamera({ corruptsDownload: true });
  await enqueuePhotos(3);
  configureCamera({ corruptsDownload: false });

  await enqueuePhotos(1);

  await expectQueue(queue, 'finished', ['imported', 'failed', 'failed']);
});

test('new jobs replace the successful ones of a finished queue', async () => {
  await enqueuePhotos(2);

  queue.actions.enqueuePhotos([roll[2]]);

  await expectQueue(queue, 'finished', ['imported']);
});

test('forgets the job of an imported photo that is deleted', async () => {
  await enqueuePhotos(1);

  await deletePhotos(services, [roll[0]]);

  await expectQueue(queue, 'idle', []);
});

test('dismissJobs empties a finished queue', async () => {
  await enqueuePhotos(1);

  queue.actions.dismissJobs(queue.getState().jobs);

  await expectQueue(queue, 'idle', []);
});

describe('with a download in progress', () => {
  beforeEach(async () => {
    configureCamera({ holdAtFraction: 0.5 });
    await enqueuePhotos(2);
  });

  test('removeJob starts the next job', async () => {
    queue.actions.removeJob(roll[0].id);

    await expectQueue(queue, 'running', ['downloading']);
  });

  test('cancelUnfinishedJobs leaves no job and no file', async () => {
    queue.actions.cancelUnfinishedJobs();

    await expectQueue(queue, 'idle', []);
    expect(services.files.listAllPaths()).toEqual([]);
  });

  test('a photo that is cancelled and enqueued again at once is imported', async () => {
    queue.actions.cancelUnfinishedJobs();
    queue.actions.enqueuePhotos([roll[0]]);
    configureCamera({ holdAtFraction: null });

    await expectQueue(queue, 'finished', ['imported']);
  });

  test('disconnecting pauses the queue instead of causing a reconnection', async () => {
    services.camera.disconnect();

    await expectQueue(queue, 'paused', ['queued', 'queued']);
  });

  test('a suspension pauses the queue until the app is active', async () => {
    services.appState.setActive(false);
    services.camera.controls.dropConnection();
    await expectQueue(queue, 'paused', ['retrying', 'queued']);

    configureCamera({ holdAtFraction: null });
    services.appState.setActive(true);

    await expectQueue(queue, 'finished', ['imported', 'imported']);
  });
});

test('does not request a photo from another camera', async () => {
  configureCamera({ serial: 'A999999999' });
  await services.camera.connect();

  await enqueuePhotos(1);

  await expectQueue(queue, 'paused', ['queued']);
});

describe('at the quota', () => {
  const BLOCKED_STATUSES = ['imported', 'imported', 'imported', 'queued', 'queued'];

  test('stops and keeps the remaining jobs', async () => {
    await enqueuePhotos(5);

    await expectQueue(queue, 'blocked', BLOCKED_STATUSES);
  });

  test('stops again when a blocked photo is enqueued again', async () => {
    await enqueuePhotos(5);

    queue.actions.enqueuePhotos([roll[3]]);

    await expectQueue(queue, 'blocked', BLOCKED_STATUSES);
  });

  test('resumes by itself with Pro', async () => {
    await enqueuePhotos(5);

    await cachePro(services);

    await expectQueue(queue, 'finished', Array(5).fill('imported'));
  });

  test('imports a deleted free photo that is enqueued together with a blocked one', async () => {
    await deletePhotos(services, await importRollPhotos(services, 3));
    roll = await connectAndSync(services);

    queue.actions.enqueuePhotos([roll[4], roll[0], roll[3]]);

    await expectQueue(queue, 'blocked', ['queued', 'imported', 'queued']);
  });

  test('imports a deleted free photo that is enqueued behind blocked jobs', async () => {
    await deletePhotos(services, await importRollPhotos(services, 3));
    queue.actions.enqueuePhotos([roll[4]]);
    await flushPromises();

    await enqueuePhotos(1);

    await expectQueue(queue, 'blocked', ['queued', 'imported']);
  });
});

describe('progress', () => {
  async function downloadForSeconds({ secondsPerPhoto, elapsedSeconds }) {
    jest.useFakeTimers();
    configureCamera({ bytesPerSecond: roll[0].sizeBytes / secondsPerPhoto });
    await enqueuePhotos(3);
    await jest.advanceTimersByTimeAsync(1000 * elapsedSeconds);
  }

  test('gives the fraction and the time left of the job and of the queue', async () => {
    await downloadForSeconds({ secondsPerPhoto: 25, elapsedSeconds: 15.4 });

    expect(queue.getState()).toMatchObject({
      fraction: expect.closeTo(0.2),
      secondsLeft: 60,
      activeJob: { secondsLeft: 10 },
    });
  });

  test('does not rebuild the list of jobs', async () => {
    await downloadForSeconds({ secondsPerPhoto: 25, elapsedSeconds: 1 });
    const { jobs, fraction } = queue.getState();

    await jest.advanceTimersByTimeAsync(5000);

    expect(queue.getState().fraction).toBeGreaterThan(fraction);
    expect(queue.getState().jobs).toBe(jobs);
  });

  test('is published at most five times a second', async () => {
    await downloadForSeconds({ secondsPerPhoto: 2, elapsedSeconds: 0 });
    const listener = jest.fn();
    queue.subscribe(listener);

    await jest.advanceTimersByTimeAsync(1100);

    expect(listener.mock.calls.length).toBeLessThanOrEqual(5);
  });
});
