// The app's workflows with the production client, over TCP.

import { getPhoto, listPhotos } from '../../database/photos';
import { computeSha1 } from '../../dev/scenes/container';
import { createByteSource } from '../../modules/light-field/formats';
import { createCameraSession } from '../../workflows/cameraSession';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { importPhoto } from '../../workflows/importPhoto';
import { createPhotoStore } from '../../workflows/photoStore';
import { createTestServices } from '../support/createTestServices';
import { connectAndSync, getFreeImportsUsed } from '../support/library';
import { setUpSimulatedCameras } from '../support/simulatedCamera';
import { createSmallPhoto } from '../support/smallRoll';

const READ_BYTES = 8192;

const { startCamera } = setUpSimulatedCameras();

async function connectLibrary(settings) {
  const { camera, appState, ...simulator } = await startCamera({
    maxReadBytes: READ_BYTES,
    ...settings,
  });
  const services = await createTestServices({ camera, appState });
  const photos = await connectAndSync(services);
  return { ...simulator, services, photos, oldestPhoto: photos.at(-1) };
}

/** Resolves to the Gallery's photos once each has a thumbnail. */
async function loadGalleryPhotos(services, photos) {
  const store = createPhotoStore(services);
  const stopObserving = store.startObserving();
  store.requestThumbnails(photos.map(({ id }) => id));
  await connectAndSync(services);
  const getLoadedPhotos = () => store.getState().photos.filter((photo) => photo.thumbPath);
  await new Promise((resolve) => {
    store.subscribe(() => getLoadedPhotos().length === photos.length && resolve());
  });
  stopObserving();
  return getLoadedPhotos();
}

describe.each(['gen1', 'gen2'])('with a simulated %s camera', (model) => {
  test('check 2: Connect shows 5 camera photos with thumbnails', async () => {
    const { services, photos } = await connectLibrary({ model });

    const galleryPhotos = await loadGalleryPhotos(services, photos);

    expect(galleryPhotos.map(({ state }) => state)).toEqual(Array(5).fill('onCamera'));
    expect(await services.files.getSize(galleryPhotos[0].thumbPath)).toBeGreaterThan(0);
  });

  test('check 3: an import stores the sensor data and uses one free import', async () => {
    const { services, oldestPhoto } = await connectLibrary({ model });

    const { photo } = await importPhoto(services, oldestPhoto);

    const original = createByteSource(await services.files.readBytes(photo.lfPath));
    expect(await services.lightField.verifyOriginal(original)).toMatchObject({
      sensorSha1: computeSha1(createSmallPhoto(model).rawBytes),
    });
    expect(await getFreeImportsUsed(services)).toBe(1);
  });

  test('check 5: a link that drops at 50 % leaves no file and no counter change', async () => {
    const { services, oldestPhoto } = await connectLibrary({ model, dropAtFraction: 0.5 });
    const initialPaths = services.files.listAllPaths();

    await expect(importPhoto(services, oldestPhoto)).rejects.toMatchObject({
      code: 'connectionLost',
    });

    expect(services.files.listAllPaths()).toEqual(initialPaths);
    expect(await getFreeImportsUsed(services)).toBe(0);
  });

  test('check 6: an imported photo that is deleted on the camera still opens', async () => {
    const { services, controls, oldestPhoto } = await connectLibrary({ model });
    await importPhoto(services, oldestPhoto);
    services.camera.disconnect();
    controls.deletePhoto(oldestPhoto.cameraFileId);

    await connectAndSync(services);

    const photo = await getPhoto(services.database, oldestPhoto.id);
    const { original } = await createPhotoStorage(services, photo);
    expect(photo.state).toBe('deletedFromCamera');
    expect(await services.lightField.readPictureInfo(original)).toMatchObject({ model });
  });

  test('check 12: the shutter adds a camera photo', async () => {
    const { services } = await connectLibrary({ model });
    const session = createCameraSession(services, jest.fn());
    const stopObserving = session.observeCamera();

    const cameraFileId = await session.actions.takePhoto();
    stopObserving();

    expect(await listPhotos(services.database)).toContainEqual(
      expect.objectContaining({ cameraFileId, state: 'onCamera' }),
    );
  });

  test('the retry resumes at the offset where the link dropped', async () => {
    const { services, oldestPhoto, getRequests } = await connectLibrary({
      model,
      dropAtFraction: 0.5,
      dropCount: 1,
    });

    const { photo } = await importPhoto(services, oldestPhoto);

    const secondChunkReads = getRequests('read').filter(
      ({ offset }) => Math.floor(offset / READ_BYTES) === 1,
    );
    expect(secondChunkReads).toHaveLength(1);
    expect(photo.sensorSha1).toBe(computeSha1(createSmallPhoto(model).rawBytes));
  });

  test.each([
    ['truncated', 'incompleteRoll'],
    ['empty', 'ambiguousRoll'],
  ])('a list that is %s changes no record', async (listFault, code) => {
    const { services, controls, photos } = await connectLibrary({ model });
    controls.configure({ listFault });

    await expect(connectAndSync(services)).rejects.toMatchObject({ code });

    expect(await listPhotos(services.database)).toEqual(photos);
  });
});

test('a container that is altered in transit fails its section hashes', async () => {
  const { services, oldestPhoto } = await connectLibrary({ model: 'gen2', corruptsDownload: true });

  await expect(importPhoto(services, oldestPhoto)).rejects.toMatchObject({ code: 'alteredFile' });
});
