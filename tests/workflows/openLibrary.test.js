import { readFileSync } from 'node:fs';

import { listAnimationJobs, saveAnimationJob } from '../../database/animationJobs';
import { getEntitlement } from '../../database/entitlement';
import { SCHEMA_VERSION } from '../../database/migrations';
import { getPhoto, listPhotos } from '../../database/photos';
import { getSetting } from '../../database/settings';
import { isOnlyCopy } from '../../models/photo';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { deletePhotos } from '../../workflows/deletePhotos';
import { loadEdit } from '../../workflows/loadEdit';
import { saveEdit } from '../../workflows/saveEdit';
import {
  createTestServices,
  createUnopenedServices,
  relaunchApp,
} from '../support/createTestServices';
import {
  cachePro,
  connectAndSync,
  getFreeImportsUsed,
  importRollPhotos,
  SAMPLE_EDIT,
} from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';

const PAGE_BYTES = 4096;
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.useRealTimers());

describe('a library with three free photos and one Pro photo', () => {
  let services;
  let photos;

  beforeEach(async () => {
    services = await createTestServices();
    await importRollPhotos(services, 3);
    await cachePro(services);
    photos = await importRollPhotos(services, 4);
  });

  function relaunchWithoutDatabase() {
    services.sqlite.file.writeBytes(new Uint8Array());
    return relaunchApp(services);
  }

  test.each([
    ['is empty', () => new Uint8Array()],
    ['is not a database', (bytes) => bytes.fill(7)],
    ['is truncated', (bytes) => bytes.subarray(0, 2 * PAGE_BYTES)],
    ['has a damaged page', (bytes) => bytes.fill(7, PAGE_BYTES, 2 * PAGE_BYTES)],
  ])('gets its photos back when the database file %s', async (description, damageFile) => {
    const { file } = services.sqlite;
    file.writeBytes(damageFile(file.readBytes()));

    const restoredPhotos = await expectConsistentLibrary(await relaunchApp(services));

    expect(restoredPhotos).toEqual(
      photos.map((photo) => ({
        ...photo,
        isOnRoll: false,
        listedSha1: null,
        listedSizeBytes: null,
      })),
    );
  });

  test.each(['database is locked', 'disk I/O error', 'unable to open database file'])(
    'keeps a healthy database after the transient error "%s"',
    async (message) => {
      await saveEdit(services, photos[0].id, SAMPLE_EDIT);
      jest.spyOn(services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error(message));

      await expect(relaunchApp(services)).rejects.toMatchObject({ code: 'databaseUnavailable' });

      expect(await loadEdit(await relaunchApp(services), photos[0].id)).toMatchObject(SAMPLE_EDIT);
    },
  );

  test('matches indexed photos to the roll at the next sync', async () => {
    const roll = await connectAndSync(await relaunchWithoutDatabase());

    expect(roll.slice(0, 4)).toEqual(photos);
  });

  test('counts indexed photos as only copies until a sync lists them', async () => {
    const { database } = await relaunchWithoutDatabase();

    expect((await listPhotos(database)).filter(isOnlyCopy)).toHaveLength(4);
  });

  test('marks an indexed photo that left the roll as deletedFromCamera at the next sync', async () => {
    await services.camera.controls.deletePhoto(photos[0].cameraFileId);
    services = await relaunchWithoutDatabase();

    await connectAndSync(services);

    expect((await getPhoto(services.database, photos[0].id)).state).toBe('deletedFromCamera');
  });

  test('does not bring back deleted photos when the database is lost', async () => {
    await deletePhotos(services, photos);

    expect(await listPhotos((await relaunchWithoutDatabase()).database)).toEqual([]);
  });

  test('still counts deleted free photos when the database is lost', async () => {
    await deletePhotos(services, photos);

    expect(await getFreeImportsUsed(await relaunchWithoutDatabase())).toBe(3);
  });

  test('indexes originals without hashing them again', async () => {
    const verifySpy = jest.spyOn(services.lightField, 'verifyOriginal');

    await relaunchWithoutDatabase();

    expect(verifySpy).not.toHaveBeenCalled();
  });

  test('indexes originals whose sidecars are lost too', async () => {
    await services.files.remove('sidecars');

    expect(await expectConsistentLibrary(await relaunchWithoutDatabase())).toHaveLength(4);
  });

  test('keeps an original that cannot be indexed, and indexes the others', async () => {
    await services.files.writeBytes(photos[0].lfPath, new Uint8Array(10));

    const { database, files } = await relaunchWithoutDatabase();

    expect(await files.getSize(photos[0].lfPath)).toBe(10);
    expect(await listPhotos(database)).toHaveLength(3);
  });

  test('offers a photo whose original has disappeared for import again', async () => {
    await services.files.remove(photos[0].lfPath);
    await Promise.allSettled([createPhotoStorage(services, photos[0])]);

    const { database } = await relaunchApp(services);

    expect(await getPhoto(database, photos[0].id)).toMatchObject({ state: 'onCamera' });
  });

  test('lists no directory that grows with the library at an ordinary launch', async () => {
    const listSpy = jest.spyOn(services.files, 'list');

    await relaunchApp(services);

    const expectedDirectories = new Set(['outputs', 'pending-deletion', 'scan-markers']);
    expect(new Set(listSpy.mock.calls.flat())).toEqual(expectedDirectories);
  });

  test('removes temporary and unreferenced files 30 days after the last scan', async () => {
    const expectedPaths = services.files.listAllPaths();
    const directories = ['cache/tmp', 'cache/exports', 'cache/DocumentPicker', 'cache/render/id'];
    for (const directory of [
      ...directories,
      'derived/id',
      'outputs/id',
      'sidecars',
      'thumbnails',
    ]) {
      await services.files.writeBytes(`${directory}/file.json`, Uint8Array.of(1));
    }
    jest.useFakeTimers({ now: Date.now() + 30 * DAY_MS });

    await relaunchApp(services);

    expect(services.files.listAllPaths()).toEqual(expectedPaths);
  });

  test('leaves the database and the files of a newer version untouched', async () => {
    const { database, files, sqlite } = services;
    await database.transact(({ execute }) =>
      execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
    );
    await files.writeBytes('thumbnails/unknown.jpg', Uint8Array.of(1));
    const expectedPaths = files.listAllPaths();
    const expectedBytes = sqlite.file.readBytes();

    await expect(relaunchApp(services)).rejects.toMatchObject({ code: 'databaseTooNew' });

    expect(Buffer.compare(sqlite.file.readBytes(), expectedBytes)).toBe(0);
    expect(files.listAllPaths()).toEqual(expectedPaths);
  });
});

describe('the database of version 1', () => {
  const PHOTO_ID = '00000000-0000-4000-8000-000000000003';
  const OUTPUT_PATH = `outputs/${PHOTO_ID}/Refocal-20270103-120200-00000001.gif`;
  let services;

  beforeEach(async () => {
    services = await createUnopenedServices();
    const fixture = readFileSync(require.resolve('../fixtures/database-v1.db'));
    services.sqlite.file.writeBytes(new Uint8Array(fixture));
    await services.files.writeBytes(`originals/${PHOTO_ID}.lfp`, Uint8Array.of(1));
    await services.files.writeBytes(OUTPUT_PATH, Uint8Array.of(1));
    services = await relaunchApp(services);
  });

  test('migrates to the schema of a new database', async () => {
    const readSchema = ({ database }) =>
      database.select('SELECT sql FROM sqlite_schema ORDER BY name');

    expect(await readSchema(services)).toEqual(await readSchema(await createTestServices()));
  });

  test('keeps its photos', async () => {
    expect(await listPhotos(services.database)).toMatchObject([
      { id: PHOTO_ID, state: 'onPhone', isFreeImport: true, info: { model: 'gen1' } },
      { name: 'IMG_0002', state: 'onCamera' },
      { name: 'IMG_0001', state: 'onCamera' },
    ]);
  });

  test('keeps its edit', async () => {
    expect(await loadEdit(services, PHOTO_ID)).toMatchObject({ focus: 0.6, saturation: -1 });
  });

  test('keeps its entitlement', async () => {
    expect(await getEntitlement(services.database)).toMatchObject({
      freeImportsUsed: 1,
      proActive: true,
      proExpiresAt: '2028-01-01T00:00:00.000Z',
    });
  });

  test('keeps its settings', async () => {
    expect(await getSetting(services.database, 'language')).toBe('de');
  });

  test('keeps its finished animation', async () => {
    expect(await listAnimationJobs(services.database)).toMatchObject([
      { status: 'done', cropPan: 0.25, rackPoints: [{ x: 0.2 }, { x: 0.8 }] },
    ]);
    expect(services.files.listAllPaths('outputs/')).toEqual([OUTPUT_PATH]);
  });

  test('fails an interrupted animation at launch and removes its file', async () => {
    const [job] = await listAnimationJobs(services.database);
    await saveAnimationJob(services.database, { ...job, status: 'rendering' });

    const { database, files } = await relaunchApp(services);

    expect(await listAnimationJobs(database)).toMatchObject([{ status: 'failed' }]);
    expect(files.listAllPaths('outputs/')).toEqual([]);
  });
});
