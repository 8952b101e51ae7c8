import {
  buildDetailLayer,
  developViews,
  loadDetailLayer,
} from '../../modules/light-field/development';
import {
  createConstantDepth,
  createPicture,
  downloadDetailImage,
} from '../support/development/scenarios';

export { buildDetailImages, renderFocusedExports } from '../support/development/scenarios';

export async function buildAndReload({ gpu }, raw) {
  const picture = createPicture(raw);
  const views = await developViews(gpu, picture);
  const built = await buildDetailLayer(gpu, picture, views, createConstantDepth(gpu, views, 4));
  const loaded = await loadDetailLayer(gpu, picture, built.bytes);
  return {
    byteCount: built.bytes.length,
    builtImage: await downloadDetailImage(gpu, built),
    loadedImage: await downloadDetailImage(gpu, loaded),
    loadedFromShortBytes: await loadDetailLayer(gpu, picture, built.bytes.subarray(4)),
  };
}

/** Interrupts development at each of its steps in turn, and lists the texture bytes that leak. */
export async function measureLeakedBytes({ gpu }, raw) {
  const picture = createPicture(raw);
  const depth = createConstantDepth(gpu, { width: 1, height: 1 }, 4);
  const initialBytes = gpu.getStatistics().textureBytes;
  const leakedBytes = [];
  const interruption = new Error('Interrupted');
  let detail;
  while (!detail) {
    let remainingStepCount = leakedBytes.length;
    const interruptedGpu = {
      ...gpu,
      drawInSteps: (...args) =>
        remainingStepCount-- > 0 ? gpu.drawInSteps(...args) : Promise.reject(interruption),
    };
    let views;
    try {
      views = await developViews(interruptedGpu, picture);
      detail = await buildDetailLayer(interruptedGpu, picture, views, depth);
    } catch (error) {
      if (error !== interruption) throw error;
    }
    gpu.deleteTextures(views?.texture, detail?.texture);
    leakedBytes.push(gpu.getStatistics().textureBytes - initialBytes);
  }
  return leakedBytes;
}
