import { Mutex } from 'async-mutex';

import { readPictureInfo } from '../../modules/light-field/formats';
import { LightFieldError } from '../../modules/light-field/LightFieldError';

const HISTOGRAM_BIN_COUNT = 48;
const FOCUS_RANGE = { min: 0.3, max: 0.7 };
const DEPTH_FILE_NAME = 'depth';

export const FAKE_DEFAULT_FOCUS = 0.4;

/** The fake's scene recedes from the picture's left edge to its right edge. */
export function getFakeFocusAt({ x }) {
  return FOCUS_RANGE.min + x * (FOCUS_RANGE.max - FOCUS_RANGE.min);
}

/** In place of pixels, every file that the fake renders holds the request as JSON. */
export function decodeFakeOutput(bytes) {
  return JSON.parse(Buffer.from(bytes).toString());
}

function encodeFakeOutput(request) {
  return Uint8Array.from(Buffer.from(JSON.stringify(request)));
}

function createRenderer({ info, storage, runStep, release }) {
  const renderer = {
    info,
    previews: [],
    isDisposed: false,
    getDepthSummary: () => ({
      focusRange: FOCUS_RANGE,
      histogram: Array.from({ length: HISTOGRAM_BIN_COUNT }, (_, index) => (index % 8) / 7),
      defaultFocus: FAKE_DEFAULT_FOCUS,
    }),
    getFocusAt: getFakeFocusAt,
    getSharpFocusRange: ({ focus, aperture }) => ({
      min: Math.max(0, focus - 0.02 / aperture),
      max: Math.min(1, focus + 0.02 / aperture),
    }),
    getFNumber: (aperture) => 16 / 8 ** aperture,
    async refine() {
      await runStep('refine');
      if (await storage.readDerived(DEPTH_FILE_NAME)) return;
      await storage.writeDerived(DEPTH_FILE_NAME, encodeFakeOutput(FOCUS_RANGE));
    },
    requestPreview(frame, options) {
      renderer.previews.push({ frame, ...options });
    },
    async renderJpeg(frame, { shortEdgePixels = Math.min(info.width, info.height) } = {}) {
      await renderer.refine();
      await runStep('renderJpeg');
      const scale = shortEdgePixels / Math.min(info.width, info.height);
      const size = {
        width: Math.round(info.width * scale),
        height: Math.round(info.height * scale),
      };
      return { bytes: encodeFakeOutput({ frame, ...size }), ...size };
    },
    async renderAnimation({ edit, options, output, signal, onProgress }) {
      await renderer.refine();
      const bytes = encodeFakeOutput({ edit, options });
      await output.appendBytes(bytes.subarray(0, 1));
      onProgress?.(0.5);
      await runStep('renderAnimation', signal);
      await output.appendBytes(bytes.subarray(1));
      onProgress?.(1);
      return { width: info.width, height: info.height };
    },
    async dispose() {
      renderer.isDisposed = true;
      release();
    },
  };
  return renderer;
}

/**
 * Creates `lightField.openRenderer` for Jest, which has no GL, and its `controls`:
 *
 * - `renderers`: all that were opened, each with its requested `previews` and `isDisposed`
 * - `failStep(name, code)`: openRenderer, refine, renderJpeg or renderAnimation rejects with `code`,
 *   until it is null
 * - `holdStep(name)`: that step waits until the returned function is called or it is cancelled
 */
export function createFakeRendererFactory() {
  const mutex = new Mutex();
  const errorCodes = new Map();
  const heldSteps = new Map();
  const renderers = [];
  let backgroundController = null;

  async function runStep(name, optionalSignals) {
    const signals = optionalSignals.filter(Boolean);
    const isAborted = () => signals.some((signal) => signal.aborted);
    if (heldSteps.has(name) && !isAborted()) {
      await new Promise((resolve) => {
        heldSteps.get(name).then(resolve);
        signals.forEach((signal) => signal.addEventListener('abort', resolve));
      });
    }
    const code = isAborted() ? 'cancelled' : errorCodes.get(name);
    if (code) throw new LightFieldError(code, `The fake renderer's ${name} failed with ${code}`);
  }

  async function openRenderer({ storage, signal, isBackground = false }) {
    const controller = new AbortController();
    if (isBackground) backgroundController = controller;
    else backgroundController?.abort();
    const runOwnStep = (name, stepSignal) => runStep(name, [controller.signal, signal, stepSignal]);

    const release = await mutex.acquire();
    try {
      await runOwnStep('openRenderer');
      const info = await readPictureInfo(storage.original);
      const renderer = createRenderer({ info, storage, runStep: runOwnStep, release });
      renderers.push(Object.assign(renderer, { isBackground }));
      return renderer;
    } catch (error) {
      release();
      throw error;
    }
  }

  const controls = {
    renderers,
    failStep: (name, code) => errorCodes.set(name, code),
    holdStep(name) {
      let releaseStep;
      heldSteps.set(name, new Promise((resolve) => (releaseStep = resolve)));
      return () => releaseStep();
    },
  };
  return { openRenderer, controls };
}
