import { ROLL_PATH } from '../../dev/roll/rollClient';
import { createRollResponse } from '../../dev/roll/rollResponse';
import { launchChromium } from '../headless/launchChromium';
import { createAppDriver } from './appDriver';
import { startDevServer } from './devServer';

// The first page load waits for Metro to bundle the app.
const LOAD_TIMEOUT_MS = 280_000;
const ACTION_TIMEOUT_MS = 90_000;

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  smallPhone: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  desktop: { viewport: { width: 1280, height: 800 }, insets: {} },
};

/**
 * Starts the development server and Chromium. Each `openApp(options)` is a fresh install and
 * resolves to a driver (see appDriver.js). Its options:
 *
 * - `device`: a key of DEVICES. `language`: a file of locales/. `pixelRatio`.
 * - `isMotionReduced`: the system's Reduce Motion setting.
 * - `loadRoll`: replaces the server's roll, for instance with small photos.
 * - `prepare({ services, device })`: runs in the page before the app's first render.
 */
export async function startBrowserSession() {
  const server = await startDevServer();
  const browser = await launchChromium().catch(async (error) => {
    await server.stop();
    throw error;
  });

  async function openApp({
    device = 'phone',
    language = 'en',
    pixelRatio = 1,
    isMotionReduced = false,
    loadRoll,
    prepare,
  } = {}) {
    const { viewport, insets } = DEVICES[device];
    const page = await browser.newPage({
      viewport,
      locale: language,
      deviceScaleFactor: pixelRatio,
      reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // Without this, saving a source file would reload the page in the middle of a run.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    // React's development build would record a DevTools stack trace for every element.
    await page.addInitScript('delete console.createTask');
    if (loadRoll) await serveRoll(page, loadRoll);
    await runBeforeFirstRender(page, removeCameraDelays);
    if (prepare) await runBeforeFirstRender(page, prepare);

    const app = createAppDriver(page, language);
    await page.goto(server.url, { timeout: LOAD_TIMEOUT_MS });
    return app;
  }

  async function close() {
    await browser.close();
    await server.stop();
  }

  return { url: server.url, openApp, close };
}

function serveRoll(page, loadRoll) {
  return page.route(`**${ROLL_PATH}/**`, async (route) =>
    route.fulfill(await createRollResponse(loadRoll, new URL(route.request().url()))),
  );
}

function runBeforeFirstRender(page, pageFunction) {
  return page.addInitScript(`addEventListener('refocalready', () => (${pageFunction})(refocal))`);
}

function removeCameraDelays({ services }) {
  services.camera.controls.configure({ latencyMs: 0, bytesPerSecond: null });
}
