import { getPhoto, listPhotos } from '../../database/photos';
import { importPhoto } from '../../workflows/importPhoto';
import {
  createTestServices,
  createUnopenedServices,
  relaunchApp,
} from '../support/createTestServices';
import {
  connectAndSync,
  createCameraWithPhotos,
  createTinyPhoto,
  importBytes,
  importRollPhotos,
  readCameraFile,
} from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function syncEntries(entries) {
  jest.spyOn(services.camera, 'listRoll').mockResolvedValueOnce(entries);
  return connectAndSync(services);
}

const getState = async (photo) => (await getPhoto(services.database, photo.id))?.state;

test('inserts new photos as onCamera, newest first', async () => {
  const photos = await connectAndSync(services);

  expect(photos.map(({ name, state }) => `${name} ${state}`)).toEqual(
    [5, 4, 3, 2, 1].map((number) => `IMG_000${number} onCamera`),
  );
});

test('writes nothing when the roll is unchanged', async () => {
  await importRollPhotos(services, 1);
  const listener = jest.fn();
  services.database.subscribe('photos', listener);

  await connectAndSync(services);

  expect(listener).not.toHaveBeenCalled();
});

test('removes a camera-only photo that left the roll', async () => {
  await connectAndSync(services);

  await syncEntries([]);

  expect(await listPhotos(services.database)).toEqual([]);
});

test('marks an imported photo that left the roll as deletedFromCamera', async () => {
  const [photo] = await importRollPhotos(services, 1);

  await syncEntries([]);

  expect(await getState(photo)).toBe('deletedFromCamera');
});

test('marks a deletedFromCamera photo that reappears as onPhone', async () => {
  const [photo] = await importRollPhotos(services, 1);
  await syncEntries([]);

  await connectAndSync(services);

  expect(await getState(photo)).toBe('onPhone');
});

test('leaves a photo from Files that was never on a roll as onPhone', async () => {
  const { serial } = await services.camera.connect();
  const { photo } = await importBytes(services, createTinyPhoto({ serial }).containerBytes);

  await connectAndSync(services);

  expect(await getState(photo)).toBe('onPhone');
});

test('recognises a photo from Files on the roll', async () => {
  const [entry] = await services.camera.controls.getRoll();
  const { photo } = await importBytes(services, await entry.readBytes());

  const photos = await connectAndSync(services);

  expect(photos).toHaveLength(5);
  expect(photos.at(-1)).toMatchObject({ id: photo.id, state: 'onPhone' });
});

test('inserts a picture that is listed twice once', async () => {
  const entry = { id: 'sha1-1', name: 'IMG_0001', capturedAt: null };

  expect(await syncEntries([entry, entry])).toHaveLength(1);
});

test('stores an ID and a name with quotes and path separators as text', async () => {
  const text = `../"'); DROP TABLE photos; -- 📷`;

  const [photo] = await syncEntries([{ id: text, name: text, capturedAt: null }]);

  expect(photo).toMatchObject({ cameraFileId: text, name: text });
});

test.each(['incompleteRoll', 'ambiguousRoll'])('changes no record on %s', async (code) => {
  const [photo] = await importRollPhotos(services, 1);
  const photos = await listPhotos(services.database);
  await services.camera.controls.deletePhoto(photo.cameraFileId);
  services.camera.controls.configure({ listErrorCode: code });

  await expect(connectAndSync(services)).rejects.toMatchObject({ code });

  expect(await listPhotos(services.database)).toEqual(photos);
});

test('stores a roll of 4,000 with one statement', async () => {
  services = await createUnopenedServices();
  const openSpy = jest.spyOn(services.sqlite, 'openDatabase');
  services = await relaunchApp(services);
  const runSpy = jest.spyOn(await openSpy.mock.results[0].value, 'runAsync');
  const entries = Array.from({ length: 4000 }, (_, index) => ({ id: `${index}`, name: 'IMG' }));

  expect(await syncEntries(entries)).toHaveLength(4000);
  expect(runSpy).toHaveBeenCalledTimes(1);
});

describe('IMG_0001 from two cameras and again after a card swap', () => {
  async function importFromCamera(serial, index) {
    const tinyPhoto = { ...createTinyPhoto({ index, serial }), name: 'IMG_0001' };
    const camera = createCameraWithPhotos([tinyPhoto], { serial });
    const [photo] = await importRollPhotos({ ...services, camera }, 1);
    return photo;
  }

  test('are three photos with three intact originals', async () => {
    await importFromCamera('A1', 0);
    await importFromCamera('A2', 1);
    await importFromCamera('A1', 2);

    const photos = await expectConsistentLibrary(services);

    expect(photos.filter((photo) => photo.lfPath && photo.name === 'IMG_0001')).toHaveLength(3);
  });

  test("keep their records when the other camera's roll is synced", async () => {
    const photo = await importFromCamera('A1', 0);

    await importFromCamera('A2', 1);

    expect(await getPhoto(services.database, photo.id)).toEqual(photo);
  });
});

describe('one photo by Wi-Fi and from Files', () => {
  test('is one photo when Files comes second', async () => {
    const [photo] = await importRollPhotos(services, 1);

    const result = await importBytes(services, await readCameraFile(services, photo));

    expect(result).toEqual({ photo, isDuplicate: true });
  });

  test('takes over its camera-only record when Files comes first', async () => {
    const [{ id, cameraFileId }] = await connectAndSync(services);

    const { photo } = await importBytes(services, await readCameraFile(services, { cameraFileId }));

    expect(photo).toMatchObject({ id, state: 'onPhone', isOnRoll: true });
  });

  test('is merged after the download if the file has no picture ID', async () => {
    const { photo } = await importBytes(
      services,
      createTinyPhoto({ pictureId: '' }).containerBytes,
    );
    services.camera = createCameraWithPhotos([createTinyPhoto()]);
    const [cameraPhoto] = await connectAndSync(services);

    await importPhoto(services, cameraPhoto);

    expect(await connectAndSync(services)).toMatchObject([{ id: photo.id, state: 'onPhone' }]);
  });
});
