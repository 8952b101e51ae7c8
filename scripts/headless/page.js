// The half of the Chromium host that runs in the page.

import { encodeJpegInBrowser } from '../../dev/browserJpegEncoder';
import { decodeMessage, encodeMessage } from './messages';
import { runScenario } from './runScenario';

/** Large enough for the previews that scenarios draw to the screen. */
const CANVAS_SIZE_PIXELS = 1280;

async function callNode(method, ...args) {
  const response = await fetch(method, { method: 'POST', body: new Blob(encodeMessage(args)) });
  if (!response.ok) throw new Error(await response.text());
  return decodeMessage(await response.arrayBuffer()).result;
}

const headlessContexts = {
  async create() {
    const canvas = new OffscreenCanvas(CANVAS_SIZE_PIXELS, CANVAS_SIZE_PIXELS);
    const gl = canvas.getContext('webgl2', { antialias: false, depth: false });
    if (!gl) throw new Error('Chromium could not create a WebGL 2 context');
    return gl;
  },
  async destroy(gl) {
    gl.getExtension('WEBGL_lose_context')?.loseContext();
  },
};

async function computeSha1(bytes) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-1', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const host = {
  headlessContexts,
  computeSha1,
  encodeJpeg: encodeJpegInBrowser,
  readFile: (path) => callNode('readFile', path),
  writeFile: (path, bytes) => callNode('writeFile', path, bytes),
  readCpuSeconds: () => callNode('readCpuSeconds'),
};

/** Fetches the arguments of run `runId`, calls `scenario` and reports its result or error. */
export async function executeRun(scenario, runId) {
  const args = await callNode('getArguments', runId);
  const outcome = await runScenario(scenario, host, args).then(
    (result) => ({ result }),
    (error) => ({ error: { ...error, message: error.message, stack: error.stack } }),
  );
  await callNode('setOutcome', runId, outcome);
}
