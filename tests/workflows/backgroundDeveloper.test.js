import { getPhoto } from '../../database/photos';
import { createDefaultEdit } from '../../models/edit';
import { createBackgroundDeveloper } from '../../workflows/backgroundDeveloper';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { deletePhotos } from '../../workflows/deletePhotos';
import { requestScan } from '../../workflows/library/scanSchedule';
import { createRendererSession } from '../../workflows/rendererSession';
import { saveEdit } from '../../workflows/saveEdit';
import { shareOriginal } from '../../workflows/shareOriginal';
import { createTestServices, relaunchApp } from '../support/createTestServices';
import { decodeFakeOutput, FAKE_DEFAULT_FOCUS } from '../support/fakeRenderer';
import { flushPromises } from '../support/flushPromises';
import { importRollPhotos, SAMPLE_EDIT } from '../support/library';

let services;
let controls;
let photo;
let onFailure;

beforeEach(async () => {
  services = await createTestServices();
  controls = services.lightField.controls;
  onFailure = jest.fn();
  [photo] = await importRollPhotos(services, 1);
});

/** Resolves, once no more work can proceed, to the function that stops the developer. */
async function startDeveloper() {
  const stopDeveloper = createBackgroundDeveloper(services, onFailure).startDeveloping();
  await flushPromises();
  return stopDeveloper;
}

async function readTile({ id } = photo) {
  await flushPromises();
  const { thumbPath } = await getPhoto(services.database, id);
  return thumbPath && { thumbPath, ...decodeFakeOutput(await services.files.readBytes(thumbPath)) };
}

test('renders a tile of 480 pixels with the default edit', async () => {
  await startDeveloper();

  const frame = createDefaultEdit(FAKE_DEFAULT_FOCUS);
  expect(await readTile()).toMatchObject({ frame, width: 480, height: 480 });
});

test('develops each import once, with a background renderer that it disposes', async () => {
  await startDeveloper();
  await importRollPhotos(services, 2);
  await flushPromises();
  services = await relaunchApp(services);
  await startDeveloper();

  const expectedRenderer = { isBackground: true, isDisposed: true };
  expect(controls.renderers).toMatchObject([expectedRenderer, expectedRenderer]);
});

test('replaces the tile with a file of another name after an edit', async () => {
  await startDeveloper();
  const previousTile = await readTile();

  await saveEdit(services, photo.id, SAMPLE_EDIT);

  const { thumbPath } = await readTile();
  expect(thumbPath).not.toBe(previousTile.thumbPath);
  expect(services.files.listAllPaths('thumbnails/')).toEqual([thumbPath]);
});

test('renders again when the edit changes during a render', async () => {
  const releaseRender = controls.holdStep('renderJpeg');
  await startDeveloper();

  await saveEdit(services, photo.id, SAMPLE_EDIT);
  releaseRender();

  expect(await readTile()).toMatchObject({ frame: SAMPLE_EDIT });
});

test('reports a damaged photo once and develops the others', async () => {
  const [, otherPhoto] = await importRollPhotos(services, 2);
  await services.files.writeBytes(photo.lfPath, new Uint8Array(10));

  await startDeveloper();

  expect(onFailure.mock.calls).toEqual([[photo.id]]);
  expect(await readTile(otherPhoto)).not.toBeNull();
});

describe('after the process ended during development', () => {
  async function crashAndRelaunch(crashCount) {
    const lightField = { ...services.lightField, openRenderer: () => new Promise(() => {}) };
    for (let index = 0; index < crashCount; index++) {
      createBackgroundDeveloper({ ...services, lightField }, onFailure).startDeveloping();
      await flushPromises();
      services = await relaunchApp(services);
    }
  }

  test('twice, tries again', async () => {
    await crashAndRelaunch(2);

    await startDeveloper();

    expect(await readTile()).not.toBeNull();
  });

  test('three times, does not use the GPU at launch', async () => {
    await crashAndRelaunch(3);

    await startDeveloper();

    expect(controls.renderers).toEqual([]);
  });

  test('three times, resumes once a screen has refined a photo', async () => {
    await crashAndRelaunch(3);
    const session = createRendererSession(services, photo);
    session.setContext({});
    await flushPromises();
    session.setContext(null);

    await startDeveloper();

    expect(await readTile()).not.toBeNull();
  });
});

test('releases the GPU when it is stopped', async () => {
  controls.holdStep('refine');
  const stopDeveloper = await startDeveloper();

  stopDeveloper();
  await flushPromises();

  expect(controls.renderers).toMatchObject([{ isDisposed: true }]);
});

test('develops a photo again after a foreground renderer interrupted it', async () => {
  const releaseRefine = controls.holdStep('refine');
  await startDeveloper();

  const storage = await createPhotoStorage(services, photo);
  const renderer = await services.lightField.openRenderer({ storage });
  releaseRefine();
  await renderer.dispose();

  expect(await readTile()).not.toBeNull();
});

test('leaves no file of a photo that is deleted during its development', async () => {
  const releaseRefine = controls.holdStep('refine');
  await startDeveloper();

  await deletePhotos(services, [photo]);
  releaseRefine();
  await flushPromises();

  expect(['thumbnails/', 'derived/'].flatMap(services.files.listAllPaths)).toEqual([]);
});

test.each(['derived', 'thumbnails'])(
  'rebuilds the %s directory after a scan finds it missing',
  async (directory) => {
    await startDeveloper();
    await services.files.remove(directory);
    await requestScan(services);

    services = await relaunchApp(services);
    await startDeveloper();

    expect(await services.files.list(directory)).toHaveLength(1);
  },
);

test('the tile and the original open after the document directory is renamed', async () => {
  await startDeveloper();
  const tile = await readTile();

  services.files.disk.containerUri = 'file:///after-update';
  services = await relaunchApp(services);
  await shareOriginal(services, await getPhoto(services.database, photo.id));

  expect(await readTile()).toEqual(tile);
  expect(services.sharing.sharedFiles[0].uri).toMatch(/^file:\/\/\/after-update\//);
});
