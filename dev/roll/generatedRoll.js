import { readFile } from 'node:fs/promises';

import { SCENES } from '../scenes/catalog';
import { computeSha1 } from '../scenes/container';
import { describeCapture } from '../scenes/photograph';
import { createSensor } from '../scenes/sensor';
import { getContainerSize, SERIALS } from '../scenes/writeLytroFile';
import { getPhotoName } from './photoName';
import { ensureCachedFile, getCachePath } from './sceneCache';

function getThumbnailPaths({ name }) {
  return { gen1: getCachePath(`${name}-gen1.jpg`), gen2: getCachePath(`${name}-gen2.jpg`) };
}

function ensureLayeredImage(scene) {
  return ensureCachedFile(`${scene.name}.layers.gz`, 'renderScene', {
    sceneIndex: SCENES.indexOf(scene),
    thumbnailPaths: getThumbnailPaths(scene),
  });
}

/** Renders the scenes that are not cached, in the order in which the Gallery shows them. */
export function renderAllScenes() {
  return Promise.all(SCENES.toReversed().map(ensureLayeredImage));
}

function createRollEntry(model, index) {
  const scene = SCENES[index % SCENES.length];
  const name = getPhotoName(index);
  const capture = { ...describeCapture(scene), pictureId: `sha1-${computeSha1(model + name)}` };
  // The fake camera dates a shot when it is taken, so the cached file carries no date.
  if (index >= SCENES.length) capture.capturedAt = undefined;

  async function readBytes() {
    const imagePath = await ensureLayeredImage(scene);
    const parameters = { imagePath, model, noiseSeed: index, capture };
    return readFile(await ensureCachedFile(`${model}-${name}.lfr`, 'exposePhoto', parameters));
  }

  async function readThumb() {
    await ensureLayeredImage(scene);
    return { bytes: await readFile(getThumbnailPaths(scene)[model]), extension: 'jpg' };
  }

  return {
    id: capture.pictureId,
    name,
    serial: SERIALS[model],
    capturedAt: capture.capturedAt,
    sizeBytes: getContainerSize(createSensor(model), capture),
    readSha1: async () => computeSha1(await readBytes()),
    readBytes,
    readThumb,
  };
}

/** Returns the photos of `shotCount` shutter presses: the scenes again, with other sensor noise. */
export function listShots(model, shotCount) {
  return Array.from({ length: shotCount }, (_, index) =>
    createRollEntry(model, SCENES.length + index),
  );
}

/** A `loadRoll` of full-size photos of the scenes. Each file is generated when it is first read. */
export async function loadGeneratedRoll(model, { shotCount = 0 } = {}) {
  const photos = SCENES.map((_, index) => createRollEntry(model, index));
  return [...photos, ...listShots(model, shotCount)];
}
