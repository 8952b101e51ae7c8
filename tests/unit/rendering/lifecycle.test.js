import { getEventListeners } from 'node:events';

import { createDefaultEdit } from '../../../models/edit';
import { flushPromises } from '../../support/flushPromises';
import {
  createFakePhone,
  runToCompletion,
  setUpPhoneTimers,
} from '../../support/rendering/fakePhone';

// The fake context draws nothing, so it would fail the check.
jest.mock('../../../modules/light-field/rendering/gpuCheck');

const EDIT = createDefaultEdit(0.5);
const VIEW = { width: 300, height: 200 };

setUpPhoneTimers();

async function openOnPhone(phoneOptions, rendererOptions) {
  const phone = createFakePhone(phoneOptions);
  return { ...phone, renderer: await runToCompletion(phone.openRenderer(rendererOptions)) };
}

describe('after the context is destroyed behind another screen', () => {
  test('refine rejects with contextLost', async () => {
    const { renderer, gl } = await openOnPhone();
    const refinement = renderer.refine();
    await jest.advanceTimersByTimeAsync(3);

    gl.state.isDestroyed = true;

    await expect(runToCompletion(refinement)).rejects.toMatchObject({ code: 'contextLost' });
  });

  test('a preview reports contextLost instead of throwing', async () => {
    const onPreviewError = jest.fn();
    const { renderer, gl } = await openOnPhone({}, { onPreviewError });
    gl.state.isDestroyed = true;

    await runToCompletion(renderer.requestPreview(EDIT, VIEW));

    expect(onPreviewError).toHaveBeenCalledWith(expect.objectContaining({ code: 'contextLost' }));
  });

  test('the photo opens again on the next context', async () => {
    const { renderer, gl, createGl, openRenderer } = await openOnPhone();
    gl.state.isDestroyed = true;
    await renderer.dispose();
    const nextGl = createGl();

    const nextRenderer = await runToCompletion(openRenderer({ gl: nextGl }));
    await runToCompletion(nextRenderer.requestPreview(EDIT, VIEW));

    expect(nextGl.state.screenViewports).toHaveLength(1);
  });

  test('dispose cancels an export whose snapshot never settles', async () => {
    const { renderer } = await openOnPhone({ encodeJpeg: () => new Promise(() => {}) });
    const jpeg = renderer.renderJpeg(EDIT);
    await jest.runAllTimersAsync();

    renderer.dispose();

    await expect(jpeg).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('while the app is inactive', () => {
  test('no step of opening, previewing, exporting or disposing makes a blocking call', async () => {
    const { appState, gl, openRenderer } = createFakePhone();
    let isFinished = false;
    appState.setActive(false);
    async function visitPhoto() {
      const renderer = await openRenderer();
      renderer.requestPreview(EDIT, VIEW);
      await renderer.renderJpeg(EDIT);
      appState.setActive(false);
      await renderer.dispose();
    }
    const visit = visitPhoto();
    Promise.allSettled([visit]).then(() => (isFinished = true));

    // Every timer fires while the app is inactive, and the app is active between two timers.
    while (!isFinished) {
      await jest.runAllTimersAsync();
      appState.setActive(true);
      await flushPromises();
      appState.setActive(false);
    }
    await visit;

    expect(gl.state.violations).toEqual([]);
  });

  test('no headless context is created', async () => {
    const { appState, headlessGls, openRenderer } = createFakePhone();
    appState.setActive(false);

    openRenderer({ gl: undefined });
    await jest.runAllTimersAsync();

    expect(headlessGls.size).toBe(0);
  });

  test('a preview waits until the app is active', async () => {
    const { renderer, appState, gl } = await openOnPhone();
    appState.setActive(false);
    await runToCompletion(renderer.requestPreview(EDIT, VIEW));
    expect(gl.state.screenViewports).toHaveLength(0);

    await runToCompletion(appState.setActive(true));

    expect(gl.state.screenViewports).toHaveLength(1);
  });

  test('dispose cancels a suspended job', async () => {
    const { renderer, appState } = await openOnPhone();
    appState.setActive(false);
    const refinement = renderer.refine();
    await jest.runAllTimersAsync();

    renderer.dispose();

    await expect(refinement).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('previews', () => {
  test('follow a resize of the view', async () => {
    const { renderer, gl } = await openOnPhone();

    await runToCompletion(renderer.requestPreview(EDIT, VIEW));
    await runToCompletion(renderer.requestPreview(EDIT, { width: 120, height: 90 }));

    expect(gl.state.screenViewports.at(-1)).toEqual([120, 90]);
  });

  test('draw only the last request of an animation frame', async () => {
    const { renderer, gl } = await openOnPhone();

    [10, 20, 30].forEach((width) => renderer.requestPreview(EDIT, { width, height: 5 }));
    await jest.runAllTimersAsync();

    expect(gl.state.screenViewports).toEqual([[30, 5]]);
  });

  test('pause refine until they are drawn', async () => {
    const { renderer, gl } = await openOnPhone();
    const { drawCount } = gl.state;

    renderer.refine();
    renderer.requestPreview(EDIT, VIEW);
    await jest.advanceTimersByTimeAsync(15);

    expect(gl.state.drawCount).toBe(drawCount);
  });

  test('do not hide a driver error from refine', async () => {
    const { renderer, gl } = await openOnPhone();
    gl.state.errorCode = gl.OUT_OF_MEMORY;
    await runToCompletion(renderer.requestPreview(EDIT, VIEW));
    gl.state.errorCode = gl.NO_ERROR;

    await expect(runToCompletion(renderer.refine())).rejects.toMatchObject({ code: 'outOfMemory' });
  });

  test('are drawn again with the detail layer, and with the blur compensation', async () => {
    const { renderer, gl } = await openOnPhone();
    await runToCompletion(renderer.requestPreview(EDIT, VIEW));

    await runToCompletion(renderer.refine());

    expect(gl.state.screenViewports).toHaveLength(3);
  });
});

describe('opening', () => {
  test.each([
    ['OpenGL ES 2.0', { supportsWebGL2: false }],
    ['textures of at most 2048 pixels', { maxTextureSize: 2048 }],
  ])('rejects a GPU with %s', async (_, glOptions) => {
    const opening = createFakePhone({ glOptions }).openRenderer();

    await expect(runToCompletion(opening)).rejects.toMatchObject({ code: 'unsupportedGpu' });
  });

  test('reports a driver that is out of memory', async () => {
    const { gl, openRenderer } = createFakePhone();
    gl.state.errorCode = gl.OUT_OF_MEMORY;

    await expect(runToCompletion(openRenderer())).rejects.toMatchObject({ code: 'outOfMemory' });
  });

  test('waits until the previous renderer is disposed', async () => {
    const { renderer, openRenderer } = await openOnPhone();
    const handleOpen = jest.fn();
    openRenderer().then(handleOpen);
    await jest.runAllTimersAsync();
    expect(handleOpen).not.toHaveBeenCalled();

    await runToCompletion(renderer.dispose());

    expect(handleOpen).toHaveBeenCalled();
  });

  test('is not blocked by an earlier request that was aborted while it waited', async () => {
    const { renderer, openRenderer } = await openOnPhone();
    const controller = new AbortController();
    const abortedOpening = openRenderer({ signal: controller.signal });
    controller.abort();
    await expect(abortedOpening).rejects.toMatchObject({ code: 'cancelled' });
    await renderer.dispose();

    await expect(runToCompletion(openRenderer())).resolves.toHaveProperty('info.model', 'gen1');
  });

  test('in the foreground cancels the work of a background renderer', async () => {
    const { renderer, openRenderer } = await openOnPhone({}, { gl: undefined, isBackground: true });
    const outcome = renderer.refine().catch((error) => error.code);

    await runToCompletion(openRenderer());

    expect(await outcome).toBe('cancelled');
  });

  test.each([0, 3, 8])('leaves no GL object when aborted after %i steps', async (stepCount) => {
    const { gl, openRenderer } = createFakePhone();
    const controller = new AbortController();
    const opening = openRenderer({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(stepCount);

    controller.abort();

    await expect(runToCompletion(opening)).rejects.toMatchObject({ code: 'cancelled' });
    expect(gl.state.liveObjects.size).toBe(0);
  });
});

test('dispose makes no blocking call, which would deadlock behind the teardown of the view', async () => {
  const { renderer, gl } = await openOnPhone();
  const refinement = Promise.allSettled([renderer.refine()]);
  await jest.advanceTimersByTimeAsync(3);
  renderer.requestPreview(EDIT, VIEW);
  gl.state.isTeardownQueued = true;

  await runToCompletion(Promise.all([renderer.dispose(), refinement]));

  expect(gl.state.violations).toEqual([]);
});

test('dispose destroys a headless context', async () => {
  const { renderer, headlessGls } = await openOnPhone({}, { gl: undefined });
  expect(headlessGls.size).toBe(1);

  await renderer.dispose();

  expect(headlessGls.size).toBe(0);
});

test('opening and leaving a photo 50 times leaks no GL object, listener or timer', async () => {
  const { appState, gl, openRenderer } = createFakePhone();
  const { signal } = new AbortController();
  const frame = { ...EDIT, viewpoint: { x: 1, y: 0 }, strength: 'boosted' };

  for (let visitIndex = 0; visitIndex < 50; visitIndex += 1) {
    const renderer = await runToCompletion(openRenderer({ signal }));
    await runToCompletion(renderer.requestPreview(frame, VIEW));
    const refinement = Promise.allSettled([renderer.refine()]);
    // Each visit ends at a different step of the refinement, with a preview pending.
    await jest.advanceTimersByTimeAsync(3 * visitIndex);
    renderer.requestPreview(frame, VIEW);
    await Promise.all([refinement, renderer.dispose(), jest.advanceTimersByTimeAsync(1)]);
  }

  expect({
    glObjects: [...gl.state.liveObjects],
    violations: gl.state.violations,
    listenerCount: appState.getListenerCount() + getEventListeners(signal, 'abort').length,
    timerCount: jest.getTimerCount(),
  }).toEqual({ glObjects: [], violations: [], listenerCount: 0, timerCount: 0 });
});
