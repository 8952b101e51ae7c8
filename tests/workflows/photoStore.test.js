import { listPhotos } from '../../database/photos';
import { deletePhotos } from '../../workflows/deletePhotos';
import { developPhoto } from '../../workflows/developPhoto';
import { importPhoto } from '../../workflows/importPhoto';
import { createPhotoStore } from '../../workflows/photoStore';
import { createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';
import { connectAndSync, createTinyPhoto, importBytes } from '../support/library';

let services;
let store;
let stopObserving;
let thumbSpy;

beforeEach(async () => {
  services = await createTestServices();
  thumbSpy = jest.spyOn(services.camera, 'getThumb');
  store = createPhotoStore(services);
  stopObserving = store.startObserving();
});

const configureCamera = (settings) => services.camera.controls.configure(settings);

async function getSettledPhotos() {
  await flushPromises();
  return store.getState().photos;
}

async function connectAndSettle() {
  await connectAndSync(services);
  return getSettledPhotos();
}

test('is loading until the first query has finished', async () => {
  store = createPhotoStore(services);
  store.startObserving();
  const wasLoading = store.getState().isLoading;

  await flushPromises();

  expect([wasLoading, store.getState().isLoading]).toEqual([true, false]);
});

test('equals the database after insertions, updates and removals', async () => {
  const photos = await connectAndSettle();
  await importPhoto(services, photos[0]);
  await importBytes(services, createTinyPhoto({ index: 2 }).containerBytes);
  await services.camera.controls.deletePhoto(photos[1].cameraFileId);

  expect(await connectAndSettle()).toEqual(await listPhotos(services.database));
});

test('keeps the identity of unchanged records', async () => {
  const previousPhotos = await connectAndSettle();

  await importPhoto(services, previousPhotos[1]);

  const indices = (await getSettledPhotos()).map((photo) => previousPhotos.indexOf(photo));
  expect(indices).toEqual([0, -1, 2, 3, 4]);
});

test('exposes a failed query as its error', async () => {
  const error = new Error('disk I/O error');
  jest.spyOn(services.database, 'select').mockRejectedValue(error);

  await connectAndSettle();

  expect(store.getState().error).toBe(error);
});

describe('camera thumbnails', () => {
  test('are stored for the whole roll', async () => {
    const photos = await connectAndSettle();

    expect(photos.map((photo) => photo.thumbPath)).toEqual(services.files.listAllPaths());
  });

  test('load for visible tiles first, then newest first', async () => {
    configureCamera({ heldCalls: ['getThumb'] });
    const photos = await connectAndSettle();

    store.requestThumbnails([photos[3].id, photos[4].id]);
    configureCamera({ heldCalls: [] });
    await flushPromises();

    const expectedIds = [0, 3, 4, 1, 2].map((index) => photos[index].cameraFileId);
    expect(thumbSpy.mock.calls.flat()).toEqual(expectedIds);
  });

  test('cause a query for their own rows only: singly if visible, otherwise in batches', async () => {
    const entries = Array.from({ length: 70 }, (_, index) => ({ id: `${index}`, name: 'IMG' }));
    jest.spyOn(services.camera, 'listRoll').mockResolvedValue(entries);
    thumbSpy.mockResolvedValue({ bytes: Uint8Array.of(1), extension: 'png' });
    store.subscribe(({ photos }) =>
      store.requestThumbnails(photos.slice(0, 2).map(({ id }) => id)),
    );
    const selectSpy = jest.spyOn(services.database, 'select');

    await connectAndSettle();

    const results = await Promise.all(selectSpy.mock.results.map(({ value }) => value));
    expect(results.map((rows) => rows.length)).toEqual([70, 1, 1, 32, 32, 4]);
  });

  test('that are downloaded appear once visible, although the next download is waiting', async () => {
    thumbSpy.mockResolvedValueOnce({ bytes: Uint8Array.of(1), extension: 'png' });
    configureCamera({ heldCalls: ['getThumb'] });
    const [photo] = await connectAndSettle();

    store.requestThumbnails([photo.id]);

    expect((await getSettledPhotos())[0].thumbPath).toMatch(/\.png$/);
  });

  test('that fail are marked and not requested again', async () => {
    configureCamera({ failsThumbnails: true });

    await connectAndSettle();

    expect(store.getState().failedThumbnailIds.size).toBe(5);
    expect(thumbSpy).toHaveBeenCalledTimes(5);
  });

  test('that failed load after the next sync', async () => {
    configureCamera({ failsThumbnails: true });
    await connectAndSettle();
    configureCamera({ failsThumbnails: false });

    await connectAndSettle();

    expect(store.getState().failedThumbnailIds.size).toBe(0);
  });

  test('of a swapped card are not requested between the connection and its sync', async () => {
    configureCamera({ failsThumbnails: true });
    await connectAndSettle();
    services.camera.disconnect();
    thumbSpy.mockClear();

    await services.camera.connect();
    await flushPromises();

    expect(thumbSpy).not.toHaveBeenCalled();
  });

  test('stop without a failure when the list becomes unreadable', async () => {
    thumbSpy.mockRejectedValue({ code: 'incompleteRoll' });

    await connectAndSettle();

    expect(thumbSpy).toHaveBeenCalledTimes(1);
    expect(store.getState().failedThumbnailIds.size).toBe(0);
  });

  test('are not marked as failed when the link is lost', async () => {
    configureCamera({ heldCalls: ['getThumb'] });
    await connectAndSettle();

    services.camera.controls.dropConnection();
    configureCamera({ heldCalls: [] });
    await flushPromises();

    expect(store.getState().failedThumbnailIds.size).toBe(0);
  });

  test('are removed with a photo that leaves the roll', async () => {
    const [photo] = await connectAndSettle();
    await services.camera.controls.deletePhoto(photo.cameraFileId);

    await connectAndSettle();

    expect(await services.files.getSize(photo.thumbPath)).toBeNull();
  });

  test('replace the edited tile again when the photo is deleted from the phone', async () => {
    const [cameraPhoto] = await connectAndSettle();
    const { photo } = await importPhoto(services, cameraPhoto);
    await developPhoto(services, { photoId: photo.id, revision: 0 });

    await deletePhotos(services, [photo]);

    expect((await getSettledPhotos())[0].thumbPath).toBe(cameraPhoto.thumbPath);
  });

  test('do not load after the store has stopped observing', async () => {
    stopObserving();

    await connectAndSettle();

    expect(thumbSpy).not.toHaveBeenCalled();
  });
});
