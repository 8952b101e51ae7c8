import { getPhotoName } from '../../dev/roll/photoName';
import {
  connectCamera,
  getTile,
  getTiles,
  goBack,
  waitForFreeImports,
  waitForThumbnail,
} from '../../scripts/browserApp/steps';
import { setUpApp } from './setUpApp';

const SHUTTER_TIMEOUT_MS = 10_000;

const { openApp, openConnectedApp } = setUpApp();

test('check 1: a fresh install shows the empty message and 3 free imports', async () => {
  const app = await openApp();

  await waitForFreeImports(app, 3);
  await app.waitForText('gallery.emptyTitle');

  const text = await app.page.getByTestId('gallery').innerText();
  expect(text).toMatch(/No photos yet\.\s+Join your camera's Wi-Fi and tap Connect\./);
  expect(text).toContain('free imports left: 3/3');
});

test('check 2: Connect shows 5 Camera tiles with thumbnails', async () => {
  const app = await openApp();

  await connectCamera(app);

  for (let index = 0; index < 5; index += 1) await waitForThumbnail(app, getPhotoName(index));
  expect(await getTiles(app).allInnerTexts()).toEqual(
    Array(5).fill(expect.stringMatching(/Camera$/)),
  );
});

test('check 12: Shutter adds a Camera tile within 10 s', async () => {
  const app = await openConnectedApp();
  await app.pressButton('gallery.shutter');
  await app.waitForText('shutter.ready');

  await app.pressButton('shutter.button');
  await goBack(app);

  expect(await getTile(app, 'IMG_0006').innerText({ timeout: SHUTTER_TIMEOUT_MS })).toMatch(
    /Camera$/,
  );
});

test('in a wide window the grid fits the phone-width app beside the control panel', async () => {
  const app = await openApp({ device: 'desktop' });

  await connectCamera(app);

  const appBox = await app.page.locator('#root').boundingBox();
  const tileBox = await getTiles(app).nth(2).boundingBox();
  expect(tileBox.x + tileBox.width).toBeCloseTo(appBox.x + appBox.width, 0);
});
