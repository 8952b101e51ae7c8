import { createMemoryStorage } from '../../scripts/headless/memoryStorage';
import { openPhoto } from '../support/rendering/scenarios';

export { renderImages } from '../support/rendering/scenarios';

const VIEW = { width: 24, height: 16, isInteractive: true };

async function exportOnce(environment, storage) {
  const { renderer, exportImage } = await openPhoto(environment, storage);
  const image = await exportImage();
  const { drawCount } = renderer.getStatistics();
  await renderer.dispose();
  return { ...image, drawCount };
}

async function exportDuringPreviews(environment, storage) {
  const { renderer, exportImage, previewImage } = await openPhoto(environment, storage);
  let isExported = false;
  const image = exportImage().finally(() => (isExported = true));
  for (let index = 0; !isExported; index += 1) {
    await previewImage({ focus: index % 2, viewpoint: { x: 1, y: 0 }, strength: 'boosted' }, VIEW);
  }
  await renderer.dispose();
  return image;
}

export async function exportInThreeWays(environment, { containerBytes }) {
  const storage = createMemoryStorage(containerBytes);
  return {
    first: await exportOnce(environment, storage),
    reopened: await exportOnce(environment, storage),
    interleaved: await exportDuringPreviews(environment, createMemoryStorage(containerBytes)),
  };
}

export async function refineWithoutContext({ adapters }, { containerBytes }) {
  const gl = await adapters.headlessContexts.create();
  const { renderer } = await openPhoto({ gl, adapters }, createMemoryStorage(containerBytes));
  await adapters.headlessContexts.destroy(gl);
  await renderer.refine().finally(renderer.dispose);
}
