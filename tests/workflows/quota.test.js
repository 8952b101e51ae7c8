import { getPhoto } from '../../database/photos';
import { assertExportAllowed } from '../../workflows/assertExportAllowed';
import { deletePhotos } from '../../workflows/deletePhotos';
import { importPhoto } from '../../workflows/importPhoto';
import { createTestServices, relaunchApp } from '../support/createTestServices';
import {
  cachePro,
  connectAndSync,
  createTinyPhoto,
  getFreeImportsUsed,
  importBytes,
  importRollPhotos,
  readCameraFile,
} from '../support/library';

const PRO_REQUIRED = { code: 'proRequired' };

let services;
let roll;

beforeEach(async () => {
  services = await createTestServices();
  roll = await connectAndSync(services);
});

test('an import without Pro uses one free import and flags the photo', async () => {
  const { photo } = await importPhoto(services, roll[0]);

  expect(photo.isFreeImport).toBe(true);
  expect(await getFreeImportsUsed(services)).toBe(1);
});

test('an import with Pro uses no free import', async () => {
  await cachePro(services);

  const photos = await importRollPhotos(services, 5);

  expect(photos.some((photo) => photo.isFreeImport)).toBe(false);
  expect(await getFreeImportsUsed(services)).toBe(0);
});

test('concurrent imports cannot exceed the limit', async () => {
  const results = await Promise.allSettled(roll.map((photo) => importPhoto(services, photo)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  expect(await services.files.list('originals')).toHaveLength(3);
});

test('two concurrent imports of one photo count once', async () => {
  await Promise.all([importPhoto(services, roll[0]), importPhoto(services, roll[0])]);

  expect(await getFreeImportsUsed(services)).toBe(1);
});

describe('with no free import left', () => {
  let freePhotos;

  beforeEach(async () => {
    freePhotos = await importRollPhotos(services, 3);
  });

  test('a fourth photo is blocked before its download starts', async () => {
    const downloadSpy = jest.spyOn(services.camera, 'download');

    await expect(importPhoto(services, roll[3])).rejects.toMatchObject(PRO_REQUIRED);
    expect(downloadSpy).not.toHaveBeenCalled();
  });

  test('a fourth photo from Files is blocked', async () => {
    const importing = importBytes(services, createTinyPhoto().containerBytes);

    await expect(importing).rejects.toMatchObject(PRO_REQUIRED);
  });

  test('an expired subscription does not unblock an import', async () => {
    await cachePro(services, Date.now() - 1);

    await expect(importPhoto(services, roll[3])).rejects.toMatchObject(PRO_REQUIRED);
  });

  test('a photo that is on the phone is a duplicate, not blocked', async () => {
    expect(await importPhoto(services, roll[0])).toMatchObject({ isDuplicate: true });
  });

  test('the counter survives the deletion of all photos and a relaunch', async () => {
    await deletePhotos(services, freePhotos);

    expect(await getFreeImportsUsed(await relaunchApp(services))).toBe(3);
  });

  test('a deleted free photo can be exported after it is imported again by Wi-Fi', async () => {
    await deletePhotos(services, freePhotos);

    const { photo } = await importPhoto(services, roll[0]);

    await expect(assertExportAllowed(services, photo)).resolves.toBeUndefined();
  });

  test('a deleted free photo imports again from Files', async () => {
    await deletePhotos(services, freePhotos);

    const { photo } = await importBytes(services, await readCameraFile(services, roll[0]));

    expect(photo).toMatchObject({ state: 'onPhone', isFreeImport: true });
  });

  test('a deleted free photo imports again after its card was out of the camera', async () => {
    await deletePhotos(services, freePhotos);
    jest.spyOn(services.camera, 'listRoll').mockResolvedValueOnce([]);
    await connectAndSync(services);
    expect(await getPhoto(services.database, roll[0].id)).toBeNull();

    const [photo] = await importRollPhotos(services, 1);

    expect(photo.isFreeImport).toBe(true);
  });

  test('a deleted free photo that is imported with Pro stays free', async () => {
    await deletePhotos(services, freePhotos);
    await cachePro(services);

    expect((await importPhoto(services, roll[0])).photo.isFreeImport).toBe(true);
  });
});
