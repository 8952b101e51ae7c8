// The steps of the flows, and functions that create them. A step is a function of the app driver.
import * as steps from '../browserApp/steps';

export const pressButton = (key, values) => (app) => app.pressButton(key, values);
export const pressText = (key) => (app) => app.pressText(key);
export const selectOption = (key, values) => (app) => app.selectOption(key, values);
export const toggleSwitch = (key) => (app) => app.getControl('switch', key).click();
export const setSlider = (name, fraction) => (app) => steps.setSlider(app, name, fraction);
export const tapImage = (key, x, y) => (app) =>
  steps.tapPoint(app.getControl('img', key), { x, y });
export const pressTile = (photoName) => (app) => steps.getTile(app, photoName).click();
export const selectPhotos =
  (...photoNames) =>
  (app) =>
    steps.selectPhotos(app, photoNames);
export const enqueuePhotos =
  (...photoNames) =>
  (app) =>
    steps.enqueuePhotos(app, photoNames);
export const pickFile = (name, text) => (app) => steps.pickFile(app, name, text);

export const waitForText = (key, values) => (app) => app.waitForText(key, values);
export const waitForError = (code) => waitForText(`errors.${code}.title`);
export const waitForProgress = (percent) => (app) => steps.waitForProgress(app, percent);
export const waitForFreeImports = (left) => (app) => steps.waitForFreeImports(app, left);
export const waitUntilHidden = (key, values) => (app) =>
  app.page.getByText(app.t(key, values)).first().waitFor({ state: 'hidden' });

export const configureCamera = (settings) => (app) => app.configureCamera(settings);
export const configureDevice = (settings) => (app) => app.configureDevice(settings);
export const controlCamera = (methodName) => (app) => app.controlCamera(methodName);
export const deleteOnCamera = (photoName) => (app) => app.deleteOnCamera(photoName);
export const controlStore = (methodName, value) => (app) => app.controlStore(methodName, value);

/** Makes a service's method, such as 'files.move', wait until `restoreMethod` runs. */
export const holdMethod = (methodPath) => (app) => app.page.evaluate(replaceMethod, { methodPath });
/** Makes a service's method throw an error with `code` until `restoreMethod` runs. */
export const failMethod = (methodPath, code) => (app) =>
  app.page.evaluate(replaceMethod, { methodPath, code });
export const restoreMethod = (app) => app.page.evaluate(() => window.restoreMethod());

function replaceMethod({ methodPath, code }) {
  window.restoreMethod?.();
  const [serviceName, methodName] = methodPath.split('.');
  const service = window.refocal.services[serviceName];
  const method = service[methodName];
  const { promise, resolve } = Promise.withResolvers();
  service[methodName] = (...parameters) => {
    if (code) throw Object.assign(new Error(`Injected fault in ${methodPath}`), { code });
    return promise.then(() => method(...parameters));
  };
  window.restoreMethod = () => {
    service[methodName] = method;
    resolve();
  };
}

export function waitForRefinement({ page }) {
  return page.evaluate(async () => (await window.rendererPromise).refine());
}

export async function waitForThumbnails(app) {
  await steps.getTiles(app).first().waitFor();
  await app.page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=photo-tile]')].every(
      (tile) => tile.querySelector('img')?.complete,
    ),
  );
}

/** Spreads two fingers on the Editor's picture. */
export async function pinchPicture(app) {
  const { x, y, width, height } = await steps.getPicture(app).boundingBox();
  const devTools = await app.page.context().newCDPSession(app.page);
  const getTouchPoints = (spread) =>
    [-1, 1].map((side, id) => ({ id, x: x + 0.42 * width + side * spread, y: y + 0.58 * height }));
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(30),
  });
  for (let spread = 35; spread <= 95; spread += 5) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(spread),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
