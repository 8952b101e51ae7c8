import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { workerData } from 'node:worker_threads';
import { gunzipSync, gzipSync } from 'node:zlib';

import { SCENES } from '../scenes/catalog';
import { renderLayeredImage } from '../scenes/layeredImage';
import { exposeLayeredImage, renderThumbnail } from '../scenes/photograph';
import { createSensor } from '../scenes/sensor';
import { writeLytroFile } from '../scenes/writeLytroFile';

/** An interrupted worker must not leave a partial file in the cache. */
function writeFileAtomically(path, bytes) {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, bytes);
  renameSync(temporaryPath, path);
}

function renderScene({ sceneIndex, thumbnailPaths }) {
  const scene = SCENES[sceneIndex];
  const image = renderLayeredImage(scene);
  for (const [model, path] of Object.entries(thumbnailPaths)) {
    writeFileAtomically(path, renderThumbnail(image, createSensor(model), scene));
  }
  return gzipSync(image, { level: 1 });
}

function exposePhoto({ imagePath, model, noiseSeed, capture }) {
  const image = new Int16Array(gunzipSync(readFileSync(imagePath)).buffer);
  const sensor = createSensor(model);
  const values = exposeLayeredImage(image, sensor, noiseSeed);
  return writeLytroFile(sensor, values, capture).containerBytes;
}

const JOBS = { renderScene, exposePhoto };
const { jobName, outputPath, parameters } = workerData;
writeFileAtomically(outputPath, JOBS[jobName](parameters));
