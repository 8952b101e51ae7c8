import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

import {
  getPicture,
  getSlider,
  goBack,
  openEditor,
  setSlider,
  tapPoint,
  waitForThumbnail,
} from '../../scripts/browserApp/steps';
import {
  measureDeviation,
  measureMaxChroma,
  measureSharpness,
} from '../support/rendering/imageMetrics';
import { SMALL_SCENE } from '../support/smallRoll';
import { setUpApp } from './setUpApp';

const { subject, background } = SMALL_SCENE;
// Longer than the focus animation and the fading of its ring.
const SETTLE_INTERVAL_MS = 1200;
const MAX_GREY_CHROMA = 2;

// Large enough for a difference in sharpness to be measurable on the screen.
const { openImportedPhoto } = setUpApp({ sensorScale: 2 });

/** Returns the pixels of the preview once two consecutive screenshots agree. */
async function capturePreview(app, previousScreenshot) {
  const screenshot = await getPicture(app).screenshot();
  if (previousScreenshot?.equals(screenshot)) return PNG.sync.read(screenshot);
  await app.page.waitForTimeout(SETTLE_INTERVAL_MS);
  return capturePreview(app, screenshot);
}

async function getFocusPercent(app) {
  return Number(await getSlider(app, 'focus').getAttribute('aria-valuenow'));
}

async function tapToFocus(app, point) {
  await tapPoint(getPicture(app), point);
  const preview = await capturePreview(app);
  return {
    subjectSharpness: measureSharpness(preview, { ...subject.point, radius: 0.1 }),
    focusPercent: await getFocusPercent(app),
  };
}

test('check 7: an imported photo shows and can be edited after a restart without a network', async () => {
  const app = await openImportedPhoto();
  await app.page.reload();
  await app.configureDevice({ isOnWifi: false });
  await app.controlStore('setReachable', false);
  await app.waitForText('connection.disconnected');
  await waitForThumbnail(app, 'IMG_0001');

  await openEditor(app, 'IMG_0001');
  await app.selectOption('editor.adjustTab');
  const before = await capturePreview(app);
  await setSlider(app, 'saturation', 0);

  expect(measureMaxChroma(before)).toBeGreaterThan(50);
  expect(measureMaxChroma(await capturePreview(app))).toBeLessThan(10);
});

test('check 8: a tap on the foreground makes it sharp and moves the focus slider', async () => {
  const app = await openImportedPhoto({ isMotionReduced: false });
  const farFocus = await tapToFocus(app, background.point);

  const nearFocus = await tapToFocus(app, subject.point);

  expect(nearFocus.subjectSharpness).toBeGreaterThan(1.5 * farFocus.subjectSharpness);
  expect(nearFocus.focusPercent).toBeLessThan(farFocus.focusPercent - 40);
});

test('check 8: a reopened photo keeps its focus', async () => {
  const app = await openImportedPhoto();
  const defaultPercent = await getFocusPercent(app);
  await tapPoint(getPicture(app), background.point);
  await getSlider(app, 'focus')
    .and(app.page.locator(`:not([aria-valuenow="${defaultPercent}"])`))
    .waitFor();
  const focusPercent = await getFocusPercent(app);
  expect(focusPercent).not.toBe(defaultPercent);

  await goBack(app);
  await openEditor(app, 'IMG_0001');

  expect(await getFocusPercent(app)).toBeCloseTo(focusPercent, -1);
});

test('check 9: saturation -1 exports a greyscale JPEG', async () => {
  const app = await openImportedPhoto({ model: 'gen2' });
  await app.selectOption('editor.adjustTab');
  await setSlider(app, 'saturation', 0);

  const image = jpeg.decode(
    await app.captureSavedFile(() => app.pressButton('editor.exportPhoto')),
  );

  expect(measureMaxChroma(image)).toBeLessThanOrEqual(MAX_GREY_CHROMA);
  expect(measureDeviation(image)).toBeGreaterThan(5);
});
