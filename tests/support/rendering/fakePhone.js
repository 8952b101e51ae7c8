import { computeSha1 } from '../../../dev/scenes/container';
import { createLightField } from '../../../modules/light-field';
import { createMemoryStorage } from '../../../scripts/headless/memoryStorage';
import { createFakeAppState } from '../fakeAppState';
import { createSmallPhoto } from '../smallRoll';
import { createFakePhoneGl } from './fakePhoneGl';

const FRAME_INTERVAL_MS = 16;
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const { containerBytes } = createSmallPhoto('gen1', { sensor: { width: 96, height: 96 } });

/** Switches the calling test file to fake timers and animation frames. Each GPU step yields for 1 ms. */
export function setUpPhoneTimers() {
  beforeEach(() => {
    jest.useFakeTimers();
    let elapsedMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += FRAME_INTERVAL_MS));
    const setFakeTimeout = setTimeout;
    jest
      .spyOn(global, 'setTimeout')
      .mockImplementation((callback, delayMs) => setFakeTimeout(callback, delayMs || 1));
    global.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_INTERVAL_MS);
    global.cancelAnimationFrame = (requestId) => clearTimeout(requestId);
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

/** Runs all timers, and then settles like `promise`. */
export async function runToCompletion(promise) {
  await Promise.all([Promise.allSettled([promise]), jest.runAllTimersAsync()]);
  return promise;
}

/** The real light-field service on fake GL contexts. `gl` is a view's; `openRenderer` uses it. */
export function createFakePhone({ glOptions, encodeJpeg = async () => EMPTY_JPEG } = {}) {
  const appState = createFakeAppState();
  const createGl = () => createFakePhoneGl(appState, glOptions);
  const gl = createGl();
  const storage = createMemoryStorage(containerBytes);
  const headlessGls = new Set();
  const lightField = createLightField({
    appState,
    encodeJpeg,
    computeSha1: async (bytes) => computeSha1(bytes),
    headlessContexts: {
      async create() {
        const headlessGl = createGl();
        headlessGls.add(headlessGl);
        return headlessGl;
      },
      destroy: async (headlessGl) => headlessGls.delete(headlessGl),
    },
  });
  const openRenderer = (options) => lightField.openRenderer({ gl, storage, ...options });
  return { appState, gl, createGl, storage, headlessGls, openRenderer };
}
