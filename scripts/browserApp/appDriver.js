import { readFile } from 'node:fs/promises';

import { createTranslator } from '../../locales/createTranslator';
import { findLanguage } from '../../locales/languages';

// On SwiftShader, Chromium logs this hint for any synchronous readback; expo-gl offers no other kind.
const READBACK_HINT = 'GPU stall due to ReadPixels';

/**
 * Wraps a Playwright `page` of the app. Elements are found by translation key, so the same steps
 * run in every language. `problems` collects uncaught errors and console errors and warnings.
 */
export function createAppDriver(page, language) {
  const t = createTranslator(findLanguage(language));
  const getControl = (role, key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true }).last();
  const getText = (key, values) =>
    page.getByText(t(key, values), { exact: true }).filter({ visible: true }).last();

  /** Runs `action` and returns the file that it saves to the photo library or shares. */
  async function captureSavedFile(action) {
    const [download] = await Promise.all([page.waitForEvent('download'), action()]);
    return readFile(await download.path());
  }

  /** Calls a method of a fake's `controls` in the page. */
  function callControl(serviceName, methodName, value) {
    return page.evaluate(
      (call) => window.refocal.services[call.serviceName].controls[call.methodName](call.value),
      { serviceName, methodName, value },
    );
  }

  async function deleteOnCamera(photoName) {
    const roll = await callControl('camera', 'getRoll');
    await callControl('camera', 'deletePhoto', roll.find(({ name }) => name === photoName).id);
  }

  return {
    page,
    t,
    ...recordPageEvents(page),
    getControl,
    waitForText: (key, values) => getText(key, values).waitFor(),
    pressText: (key, values) => getText(key, values).click(),
    captureSavedFile,
    pressButton: (key, values) => getControl('button', key, values).click(),
    selectOption: (key, values) => getControl('radio', key, values).click(),
    controlCamera: (methodName, value) => callControl('camera', methodName, value),
    controlStore: (methodName, value) => callControl('entitlements', methodName, value),
    deleteOnCamera,
    configureCamera: (settings) => callControl('camera', 'configure', settings),
    configureDevice: (settings) =>
      page.evaluate((changes) => Object.assign(window.refocal.device, changes), settings),
  };
}

function recordPageEvents(page) {
  const problems = [];
  const requestedHosts = new Set();
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes(READBACK_HINT)) return;
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  page.on('request', (request) => {
    const { host } = new URL(request.url());
    if (host) requestedHosts.add(host);
  });
  return { problems, requestedHosts };
}
