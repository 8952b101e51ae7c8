import { areFramesIdentical, decodeGif } from '../support/decodeGif';
import { setUpApp } from './setUpApp';

// A software rasteriser on a busy machine can exceed the timeout of an ordinary step.
const RENDER_TIMEOUT_MS = 240_000;

const { openImportedPhoto } = setUpApp();

async function openAnimate() {
  const app = await openImportedPhoto();
  await app.pressButton('editor.animate');
  return app;
}

async function renderAnimation(app) {
  await app.pressButton('animate.render');
  await app.getControl('button', 'animate.saveToLibrary').waitFor({ timeout: RENDER_TIMEOUT_MS });
}

test('check 10: gen1 defaults to Boosted, and Fixed + Circle + 4 s + GIF loops with matching ends', async () => {
  const app = await openAnimate();
  expect(await app.getControl('radio', 'animate.strength.boosted').isChecked()).toBe(true);

  await app.selectOption('animate.focusMode.fixed');
  await app.selectOption('animate.path.circle');
  await app.pressText('animate.tabs.output');
  await app.selectOption('animate.seconds', { seconds: 4 });
  await app.selectOption('animate.format.gif');
  await renderAnimation(app);
  const gif = decodeGif(await app.captureSavedFile(() => app.pressButton('animate.saveToLibrary')));

  expect([gif.loopsForever, gif.durationMs]).toEqual([true, 4000]);
  expect(areFramesIdentical(gif.frames[0], gif.frames.at(-1))).toBe(true);
  expect(areFramesIdentical(gif.frames[0], gif.frames[30])).toBe(false);
});

test('a 2 s gen1 video plays in a loop at 1080 x 1080', async () => {
  const app = await openAnimate();
  await app.pressText('animate.tabs.output');
  await app.selectOption('animate.seconds', { seconds: 2 });

  await renderAnimation(app);
  // Reduce Motion would start the video paused.
  await app.page.emulateMedia({ reducedMotion: 'no-preference' });

  await app.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  const playback = await app.page
    .locator('video')
    .evaluate(({ videoWidth, videoHeight, duration, loop }) => ({
      videoWidth,
      videoHeight,
      duration,
      loop,
    }));
  expect(playback).toEqual({ videoWidth: 1080, videoHeight: 1080, duration: 2, loop: true });
});
