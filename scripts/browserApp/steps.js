// A user's common steps, on a driver from appDriver.js. Each resolves once its result is shown.

export function getTiles(app) {
  return app.page.getByTestId('photo-tile');
}

export function getTile(app, photoName) {
  return getTiles(app).and(app.page.getByLabel(photoName));
}

/** Polls, because a tile replaces its image when the photo has been rendered again. */
export function waitForThumbnail(app, photoName) {
  return app.page.waitForFunction(
    (selector) => document.querySelector(selector)?.naturalWidth > 0,
    `[data-testid=photo-tile][aria-label*="${photoName}"] img`,
  );
}

export function waitForFreeImports(app, left) {
  return app.waitForText('gallery.freeImportsLeft', { left, limit: 3 });
}

export function goBack(app) {
  return app.page.getByLabel(/back$/i).filter({ visible: true }).click();
}

/** From Gallery, back to Gallery. */
export async function connectCamera(app) {
  await app.pressButton('gallery.connect');
  await app.waitForText('connect.heading');
  await app.pressButton('connect.connect');
  await app.getControl('button', 'gallery.shutter').waitFor();
}

export function getPicture(app) {
  return app.getControl('img', 'editor.picture');
}

export function waitForEditor(app) {
  return app.getControl('switch', 'editor.depthOverlay').waitFor();
}

/** From Gallery to Camera Photo Detail, where it presses Import. */
export async function startImport(app, photoName) {
  await getTile(app, photoName).click();
  await app.pressButton('photoDetail.import');
}

/** From Gallery to the Editor. */
export async function importPhoto(app, photoName) {
  await startImport(app, photoName);
  await waitForEditor(app);
}

/** From Gallery to the Editor, for a photo that is on the phone. */
export async function openEditor(app, photoName) {
  await getTile(app, photoName).click();
  await waitForEditor(app);
}

export async function selectPhotos(app, photoNames) {
  await app.pressButton('gallery.select');
  for (const photoName of photoNames) await getTile(app, photoName).click();
}

/** Adds photos to Gallery's import queue, without waiting for it to finish. */
export async function enqueuePhotos(app, photoNames) {
  await selectPhotos(app, photoNames);
  await app.pressButton('gallery.importSelected', { count: photoNames.length });
}

/** Taps `locator` at a point given in fractions of its size. */
export async function tapPoint(locator, { x, y }) {
  const { width, height } = await locator.boundingBox();
  await locator.click({ position: { x: x * width, y: y * height } });
}

/** Imports one file through Import from Files. */
export async function pickFile(app, name, bytes) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('gallery.importFromFiles'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

export function waitForProgress(app, minPercent) {
  return app.page.waitForFunction(
    (percent) =>
      [...document.querySelectorAll('[role=progressbar]')].some(
        (bar) => bar.ariaValueNow >= percent,
      ),
    minPercent,
  );
}

/** `name` is a field of an Edit, such as 'focus'. */
export function getSlider(app, name) {
  return app.getControl('slider', `editor.${name}`);
}

/** Drags a slider's thumb to `fraction` of its width, from the left. */
export async function setSlider(app, name, fraction) {
  const track = app.page.getByTestId(`${name}-slider`);
  const { width, height } = await track.boundingBox();
  await track.dragTo(track, { targetPosition: { x: 1 + fraction * (width - 2), y: height / 2 } });
}
