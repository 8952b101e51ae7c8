import { listAnimationJobs, saveAnimationJob } from '../../database/animationJobs';
import { getPhoto, listPhotos } from '../../database/photos';
import { isOnlyCopy } from '../../models/photo';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { deletePhotos } from '../../workflows/deletePhotos';
import { developPhoto } from '../../workflows/developPhoto';
import { getStorageUsage } from '../../workflows/getStorageUsage';
import { loadEdit } from '../../workflows/loadEdit';
import { saveEdit } from '../../workflows/saveEdit';
import { createTestServices, relaunchApp } from '../support/createTestServices';
import {
  cachePro,
  connectAndSync,
  createTinyPhoto,
  importBytes,
  importRollPhotos,
  SAMPLE_EDIT,
} from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';

const { containerBytes } = createTinyPhoto();

let services;
let rollPhoto;
let filePhoto;

beforeEach(async () => {
  services = await createTestServices();
  await cachePro(services);
  [rollPhoto] = await importRollPhotos(services, 1);
  filePhoto = (await importBytes(services, containerBytes)).photo;
});

describe('saveEdit', () => {
  test('keeps the last of several concurrent edits across a relaunch', async () => {
    await Promise.all(
      [0.1, 0.2, 1 / 3].map((focus) => saveEdit(services, rollPhoto.id, { ...SAMPLE_EDIT, focus })),
    );

    expect(await loadEdit(await relaunchApp(services), rollPhoto.id)).toMatchObject({
      focus: 1 / 3,
    });
  });

  test('limits each value to its range', async () => {
    await saveEdit(services, rollPhoto.id, { ...SAMPLE_EDIT, focus: -0.5, contrast: 3 });

    expect(await loadEdit(services, rollPhoto.id)).toMatchObject({ focus: 0, contrast: 1 });
  });

  test('keeps the previous edit when a value is not a number', async () => {
    await saveEdit(services, rollPhoto.id, SAMPLE_EDIT);

    await expect(saveEdit(services, rollPhoto.id, { focus: NaN })).rejects.toThrow('NOT NULL');

    expect(await loadEdit(services, rollPhoto.id)).toMatchObject(SAMPLE_EDIT);
  });

  test('keeps an autosave made during a sync that rolls back', async () => {
    const photos = await listPhotos(services.database);
    // The sync removes the unlisted photos, then fails to insert the entry without a name.
    jest.spyOn(services.camera, 'listRoll').mockResolvedValue([{ id: 'new', name: null }]);
    jest.spyOn(services.crypto, 'createUuid').mockImplementationOnce(() => {
      saveEdit(services, rollPhoto.id, SAMPLE_EDIT);
      return 'created-inside-the-transaction';
    });

    await expect(connectAndSync(services)).rejects.toThrow('NOT NULL');

    expect(await listPhotos(services.database)).toEqual(photos);
    expect(await loadEdit(services, rollPhoto.id)).toMatchObject(SAMPLE_EDIT);
  });

  test('drops an autosave that arrives after the deletion', async () => {
    await deletePhotos(services, [rollPhoto]);

    await saveEdit(services, rollPhoto.id, SAMPLE_EDIT);

    expect(await loadEdit(services, rollPhoto.id)).toBeNull();
  });
});

describe('deletePhotos', () => {
  test('turns a photo that is still on the roll into a camera-only photo', async () => {
    await deletePhotos(services, [rollPhoto]);

    expect(await getPhoto(services.database, rollPhoto.id)).toMatchObject({
      state: 'onCamera',
      lfPath: null,
    });
  });

  test('removes the record of a photo that exists nowhere else', async () => {
    await deletePhotos(services, [filePhoto]);

    expect(await getPhoto(services.database, filePhoto.id)).toBeNull();
  });

  test("removes all of a photo's files", async () => {
    await developPhoto(services, { photoId: rollPhoto.id, revision: 0 });
    await (await createPhotoStorage(services, rollPhoto)).writeCache('views', Uint8Array.of(1));
    await services.files.writeBytes(`outputs/${rollPhoto.id}/a.gif`, Uint8Array.of(1));

    await deletePhotos(services, [rollPhoto, filePhoto]);

    expect(services.files.listAllPaths()).toEqual([]);
  });

  test("removes a photo's edit and animation jobs", async () => {
    const photoId = rollPhoto.id;
    const motion = { focusMode: 'fixed', path: 'circle', strength: 'real' };
    const output = { orientation: 'vertical', durationS: 4, format: 'gif' };
    const job = { id: 'job', photoId, status: 'failed', ...motion, ...output };
    await saveAnimationJob(services.database, job);
    await saveEdit(services, photoId, SAMPLE_EDIT);

    await deletePhotos(services, [rollPhoto]);

    expect(await loadEdit(services, photoId)).toBeNull();
    expect(await listAnimationJobs(services.database)).toEqual([]);
  });

  test('leaves unselected and camera-only photos as they are', async () => {
    const photos = await listPhotos(services.database);

    await deletePhotos(
      services,
      photos.filter(({ id }) => id !== rollPhoto.id),
    );

    expect(await expectConsistentLibrary(services)).toEqual(
      photos.filter(({ id }) => id !== filePhoto.id),
    );
  });

  test('does not remove a re-imported original when it finishes at the next launch', async () => {
    const removeSpy = jest
      .spyOn(services.files, 'remove')
      .mockRejectedValue(new Error('I/O error'));
    await deletePhotos(services, [rollPhoto]);
    removeSpy.mockRestore();
    const [photo] = await importRollPhotos(services, 1);

    expect(await expectConsistentLibrary(await relaunchApp(services))).toContainEqual(photo);
  });
});

test('only photos from Files and those deleted from the camera are the only copy', async () => {
  const [, deletedPhoto] = await importRollPhotos(services, 2);
  await services.camera.controls.deletePhoto(deletedPhoto.cameraFileId);
  await connectAndSync(services);

  const onlyCopies = (await listPhotos(services.database)).filter(isOnlyCopy);

  expect(onlyCopies.map(({ id }) => id)).toEqual([deletedPhoto.id, filePhoto.id]);
});

test('getStorageUsage adds up originals, derived files and animations', async () => {
  await services.files.writeBytes(`derived/${rollPhoto.id}/depth`, new Uint8Array(100));
  await services.files.writeBytes(`outputs/${filePhoto.id}/a.gif`, new Uint8Array(20));

  expect(await getStorageUsage(services)).toEqual({
    photoCount: 2,
    sizeBytes: rollPhoto.listedSizeBytes + containerBytes.length + 120,
  });
});
