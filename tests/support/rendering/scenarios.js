import { createDefaultEdit } from '../../../models/edit';
import { createLightField } from '../../../modules/light-field';
import { createMemoryStorage } from '../../../scripts/headless/memoryStorage';
import { drawPreview } from '../../../scripts/headless/preview';

function flipRows(pixels, { width, height }) {
  const flipped = new Uint8Array(pixels.length);
  const rowLength = width * 4;
  for (let row = 0; row < height; row += 1) {
    const start = (height - 1 - row) * rowLength;
    flipped.set(pixels.subarray(start, start + rowLength), row * rowLength);
  }
  return flipped;
}

/**
 * Opens a photo through the public interface. Its functions take a partial Frame, in which `tap`
 * may replace `focus`, and resolve to an RGBA image `{ width, height, data, focus }`.
 */
export async function openPhoto({ gl, adapters }, storage) {
  let exportedPixels;
  async function encodeJpeg(gpu, texture, quality) {
    exportedPixels = await gpu.download(texture);
    return adapters.encodeJpeg(gpu, texture, quality);
  }
  const renderer = await createLightField({ ...adapters, encodeJpeg }).openRenderer({
    gl,
    storage,
  });

  function completeFrame({ tap, ...frame } = {}) {
    const focus = tap ? renderer.getFocusAt(tap) : renderer.getDepthSummary().defaultFocus;
    return { ...createDefaultEdit(focus), ...frame };
  }

  /** `data` is the picture before compression, and `bytes` the JPEG. */
  async function exportImage(partialFrame, options) {
    await renderer.refine();
    const frame = completeFrame(partialFrame);
    const jpeg = await renderer.renderJpeg(frame, options);
    return { ...jpeg, data: exportedPixels, focus: frame.focus };
  }

  /** `cost` is the change of each GPU statistic. */
  async function previewImage(partialFrame, view) {
    const frame = completeFrame(partialFrame);
    const before = renderer.getStatistics();
    const data = flipRows(await drawPreview(gl, renderer, frame, view, view), view);
    const cost = Object.fromEntries(
      Object.entries(renderer.getStatistics()).map(([name, value]) => [name, value - before[name]]),
    );
    return { width: view.width, height: view.height, data, focus: frame.focus, cost };
  }

  return { renderer, exportImage, previewImage };
}

/** Renders `frames`, named lists of partial Frames, in order. One that has a `view` is a preview. */
export async function renderImages(environment, { containerBytes, frames }) {
  const photo = await openPhoto(environment, createMemoryStorage(containerBytes));
  const images = {};
  for (const [name, list] of Object.entries(frames)) {
    images[name] = [];
    for (const { view, ...frame } of list) {
      images[name].push(await (view ? photo.previewImage(frame, view) : photo.exportImage(frame)));
    }
  }
  await photo.renderer.dispose();
  return images;
}
