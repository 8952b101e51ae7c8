import {
  connectCamera,
  enqueuePhotos,
  getTile,
  goBack,
  openEditor,
  pickFile,
  startImport,
  waitForEditor,
  waitForFreeImports,
  waitForProgress,
} from '../../scripts/browserApp/steps';
import { TEMPORARY_DIRECTORY } from '../../models/paths';
import { setUpApp } from './setUpApp';

const { openConnectedApp, openImportedPhoto } = setUpApp();

function getCounterText(app) {
  return app.page.getByText('free imports left').filter({ visible: true }).innerText();
}

function listTemporaryFiles(app) {
  return app.page.evaluate((path) => window.refocal.services.files.list(path), TEMPORARY_DIRECTORY);
}

function countDownloads({ services: { camera } }) {
  const { download } = camera;
  window.downloadCount = 0;
  camera.download = (...parameters) => {
    window.downloadCount += 1;
    return download(...parameters);
  };
}

test('check 3: an import shows progress, opens the Editor and leaves 2 free imports', async () => {
  const app = await openConnectedApp();
  await app.configureCamera({ holdAtFraction: 0.5 });

  await startImport(app, 'IMG_0001');
  await waitForProgress(app, 40);
  await app.configureCamera({ holdAtFraction: null });
  await waitForEditor(app);
  await goBack(app);

  expect(await getCounterText(app)).toBe('free imports left: 2/3');
});

test('check 4: a fourth import opens the Paywall with the price and starts no download', async () => {
  const app = await openConnectedApp({ prepare: countDownloads });
  await enqueuePhotos(app, ['IMG_0001', 'IMG_0002', 'IMG_0003']);
  await waitForFreeImports(app, 0);

  await startImport(app, 'IMG_0004');

  await app.page.getByText('€19.99').waitFor();
  expect(await app.page.evaluate(() => window.downloadCount)).toBe(3);
});

test('check 5: a link dropped at 50 % fails the import, without a temporary file or a charge', async () => {
  const app = await openConnectedApp();
  await app.configureCamera({ holdAtFraction: 0.4, dropAtFraction: 0.5 });
  await startImport(app, 'IMG_0001');
  await waitForProgress(app, 30);
  expect(await listTemporaryFiles(app)).toHaveLength(1);

  await app.configureCamera({ holdAtFraction: null });
  await app.waitForText('errors.connectionLost.title');

  expect(await listTemporaryFiles(app)).toEqual([]);
  await goBack(app);
  expect(await getCounterText(app)).toBe('free imports left: 3/3');
});

test('check 6: an imported photo that is deleted on the camera gets its badge and still opens', async () => {
  const app = await openImportedPhoto();
  await goBack(app);
  await app.controlCamera('dropConnection');
  await app.deleteOnCamera('IMG_0001');

  await connectCamera(app);

  await app.waitForText('gallery.badges.deletedFromCamera');
  expect(await getTile(app, 'IMG_0001').innerText()).toContain('Deleted from camera');
  await openEditor(app, 'IMG_0001');
});

test('a shared original is recognised when it is imported from Files', async () => {
  const app = await openImportedPhoto();
  await app.pressButton('photoInfo.title');
  const original = await app.captureSavedFile(() => app.pressButton('photoInfo.shareOriginal'));
  await app.page.reload();

  await pickFile(app, 'shared.lfp', original);

  expect(await app.page.getByText('already on this phone').innerText()).toMatch(/^1 photo/);
});
