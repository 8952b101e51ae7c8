import { getOriginalPath } from '../../models/paths';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { createTestServices, relaunchApp } from '../support/createTestServices';
import { createTinyPhoto, importBytes } from '../support/library';

const MEBIBYTE = 1024 * 1024;
const BYTES = Uint8Array.of(1, 2, 3);

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openStorage(id = 'a') {
  await services.files.writeBytes(getOriginalPath(id), BYTES);
  return createPhotoStorage(services, { id });
}

async function cachePhotos(photoIds) {
  for (const photoId of photoIds) await (await openStorage(photoId)).writeCache('views', BYTES);
}

test('rejects a photo whose original is missing', async () => {
  await expect(createPhotoStorage(services, { id: 'a' })).rejects.toMatchObject({
    code: 'fileMissing',
  });
});

describe.each([
  ['a derived file', 'readDerived', 'writeDerived'],
  ['a cached file', 'readCache', 'writeCache'],
])('%s', (description, readMethod, writeMethod) => {
  test('is read back after a relaunch', async () => {
    const { photo } = await importBytes(services, createTinyPhoto().containerBytes);
    await (await createPhotoStorage(services, photo))[writeMethod]('name', BYTES);

    const storage = await createPhotoStorage(await relaunchApp(services), photo);

    expect(await storage[readMethod]('name')).toEqual(BYTES);
  });

  test('reads as null after its write found the disk full', async () => {
    const storage = await openStorage();
    services.files.disk.capacityBytes = 0;

    await storage[writeMethod]('name', BYTES);

    expect(await storage[readMethod]('name')).toBeNull();
  });
});

describe('the render cache', () => {
  test('evicts the least recently used of seven photos', async () => {
    await cachePhotos(['a', 'b', 'c', 'd', 'e', 'f']);
    await (await openStorage('a')).readCache('views');

    await cachePhotos(['g']);

    expect(await services.files.list('cache/render')).toEqual(['a', 'c', 'd', 'e', 'f', 'g']);
  });

  test('stores at most 96 MiB of one photo', async () => {
    const storage = await openStorage();

    await storage.writeCache('first', BYTES);
    await storage.writeCache('second', new Uint8Array(96 * MEBIBYTE));

    expect(await services.files.list('cache/render/a')).toEqual(['first']);
  });

  test('stores nothing when less than 512 MiB is free', async () => {
    services.files.disk.capacityBytes = 511 * MEBIBYTE;

    await cachePhotos(['a']);

    expect(services.files.listAllPaths('cache/')).toEqual([]);
  });
});
