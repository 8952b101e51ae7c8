import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { exportPhoto } from '../../workflows/exportPhoto';
import { importFile } from '../../workflows/importFile';
import { saveToLibrary } from '../../workflows/saveToLibrary';
import { shareOriginal } from '../../workflows/shareOriginal';
import { shareOutput } from '../../workflows/shareOutput';
import { createPickedFile, createTestServices } from '../support/createTestServices';
import { decodeFakeOutput } from '../support/fakeRenderer';
import { cachePro, createTinyPhoto, importRollPhotos, SAMPLE_EDIT } from '../support/library';

let services;
let freePhoto;
let proPhoto;
let renderer;

// A subscriber whose Pro has lapsed.
beforeEach(async () => {
  services = await createTestServices();
  await importRollPhotos(services, 1);
  await cachePro(services);
  [freePhoto, proPhoto] = await importRollPhotos(services, 2);
  await cachePro(services, Date.now() - 1);
  const storage = await createPhotoStorage(services, freePhoto);
  renderer = await services.lightField.openRenderer({ storage });
});

const runExport = (photo) => exportPhoto(services, { photo, edit: SAMPLE_EDIT, renderer });

test('a free photo is saved to the library with its edit, without Pro', async () => {
  await saveToLibrary(services, await runExport(freePhoto));

  const [{ bytes, mimeType }] = services.mediaLibrary.savedFiles;
  expect([mimeType, decodeFakeOutput(bytes).frame]).toEqual(['image/jpeg', SAMPLE_EDIT]);
});

test('any other photo is blocked before it is rendered', async () => {
  const renderSpy = jest.spyOn(renderer, 'renderJpeg');

  await expect(runExport(proPhoto)).rejects.toMatchObject({ code: 'proRequired' });
  expect(renderSpy).not.toHaveBeenCalled();
});

test('any photo is exported with Pro', async () => {
  await cachePro(services);

  await expect(runExport(proPhoto)).resolves.toMatchObject({ mimeType: 'image/jpeg' });
});

test('each export has a new ASCII name with the capture time', async () => {
  await runExport(freePhoto);
  await runExport(freePhoto);

  const expectedName = expect.stringMatching(/^Refocal-20270103-120400-[0-9a-f]{8}\.jpg$/);
  expect(await services.files.list('cache/exports')).toEqual([expectedName, expectedName]);
});

describe('when the photo library permission is denied', () => {
  beforeEach(() => {
    services.mediaLibrary.isPermissionGranted = false;
  });

  test('saving fails with permissionDenied', async () => {
    await expect(saveToLibrary(services, await runExport(freePhoto))).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  test('sharing works', async () => {
    await shareOutput(services, await runExport(freePhoto));

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

test.each([saveToLibrary, shareOutput])(
  '%p reports a file that the system evicted',
  async (run) => {
    const output = await runExport(freePhoto);
    await services.files.remove('cache');

    await expect(run(services, output)).rejects.toMatchObject({ code: 'fileMissing' });
  },
);

test('sharing an original needs no Pro', async () => {
  await shareOriginal(services, proPhoto);

  expect(services.sharing.sharedFiles[0].uri).toMatch(/\/Refocal-20270103-120300-\w{8}\.lfp$/);
});

test('the shared original of a raw imports on another phone as the same photo', async () => {
  const { rawBytes, metadataBytes } = createTinyPhoto();
  const pair = [createPickedFile('a.raw', rawBytes), createPickedFile('a.txt', metadataBytes)];
  const { photo } = await importFile(services, pair);

  await shareOriginal(services, photo);

  const sharedFile = createPickedFile('a.lfp', services.sharing.sharedFiles[0].bytes);
  const result = await importFile(await createTestServices(), [sharedFile]);
  expect(result.photo).toMatchObject({ sensorSha1: photo.sensorSha1, info: photo.info });
});
