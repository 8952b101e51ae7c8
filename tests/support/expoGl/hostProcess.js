// The half of the expo-gl host that runs in a child process.

import assert from 'node:assert';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import jpeg from 'jpeg-js';

import { runScenario } from '../../../scripts/headless/runScenario';
import { parseMessage, sendMessage } from './ipc';
import { ADDON_PATH } from './paths';

const SURFACE_SIZE_PIXELS = 1280;
const FRAME_INTERVAL_MS = 16;

const addon = require(ADDON_PATH);

// React Native provides these globals; Node does not.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
globalThis.cancelAnimationFrame = clearTimeout;

const host = {
  headlessContexts: {
    async create() {
      const contextId = addon.createContext(SURFACE_SIZE_PIXELS);
      const gl = globalThis.__EXGLContexts[contextId];
      assert.match(gl.getParameter(gl.VERSION), /^OpenGL ES 3\.0 /);
      return gl;
    },
    destroy: async (gl) => addon.destroyContext(gl.contextId),
  },
  async encodeJpeg(gpu, texture, quality) {
    const { width, height } = texture;
    const image = { width, height, data: await gpu.download(texture) };
    return new Uint8Array(jpeg.encode(image, Math.round(quality * 100)).data);
  },
  computeSha1: async (bytes) => createHash('sha1').update(bytes).digest('hex'),
  readFile: async (path) => new Uint8Array(await readFile(path)),
  writeFile,
  async readCpuSeconds() {
    const { user, system } = process.cpuUsage();
    return (user + system) / 1e6;
  },
};

process.on('message', async (message) => {
  const { modulePath, exportName, args } = parseMessage(message);
  try {
    sendMessage(process, {
      result: await runScenario(require(modulePath)[exportName], host, args),
    });
  } catch (error) {
    sendMessage(process, { error: { ...error, message: error.message, stack: error.stack } });
  }
});
