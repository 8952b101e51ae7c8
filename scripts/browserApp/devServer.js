import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as waitMs } from 'node:timers/promises';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 180_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isResponding(url) {
  return fetch(url, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Makes Metro build the bundle of the page at `serverUrl`, ahead of the first page load. */
export async function requestBundle(serverUrl) {
  const html = await (await fetch(serverUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, serverUrl))).arrayBuffer();
}

/** Starts the development server on a free loopback port, unless APP_URL names a running one. */
export async function startDevServer() {
  if (process.env.APP_URL) return { url: process.env.APP_URL, stop: async () => {} };

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const cliArguments = ['start', 'dev', '--dev-client', '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop() {
    child.kill();
    await exit;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`The development server did not start at ${url}: ${errorOutput}`);
    }
    await waitMs(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
