import { createWebCodecsVideoEncoder } from '../../dev/webCodecsVideoEncoder';
import { createDefaultEdit } from '../../models/edit';
import {
  createDefaultAnimationOptions,
  createMotion,
  getCrop,
} from '../../modules/light-field/animation';
import { createMemoryStorage } from '../../scripts/headless/memoryStorage';
import { openPhoto } from './rendering/scenarios';

/** Opens and refines a photo. Its `renderClip` takes only the options and `edit` values that differ from the defaults. */
export async function openAnimatedPhoto({ gl, adapters }, containerBytes, createVideoEncoder) {
  const environment = { gl, adapters: { ...adapters, createVideoEncoder } };
  const photo = await openPhoto(environment, createMemoryStorage(containerBytes));
  const { renderer } = photo;
  await renderer.refine();

  async function renderClip({ edit: editOverrides, ...optionOverrides }) {
    const edit = {
      ...createDefaultEdit(renderer.getDepthSummary().defaultFocus),
      ...editOverrides,
    };
    const options = { ...createDefaultAnimationOptions(renderer.info.model), ...optionOverrides };
    const chunks = [];
    const output = { appendBytes: async (bytes) => chunks.push(bytes) };
    await renderer.renderAnimation({ edit, options, output });
    return { edit, options, chunks };
  }

  return { ...photo, renderClip };
}

/**
 * Renders the named `clips`. Each result has the file's `chunks` and, for comparison, its
 * `firstFrame` exported as a photo. Videos need Chromium.
 */
export async function renderClips(environment, { containerBytes, clips }) {
  const { renderer, renderClip, exportImage } = await openAnimatedPhoto(
    environment,
    containerBytes,
    createWebCodecsVideoEncoder,
  );
  const results = {};
  for (const [name, overrides] of Object.entries(clips)) {
    const { edit, options, chunks } = await renderClip(overrides);
    const getFrame = createMotion({ renderer, edit, options });
    const firstFrame = await exportImage({ ...getFrame(0), crop: getCrop(renderer.info, options) });
    results[name] = { chunks, firstFrame };
  }
  await renderer.dispose();
  return results;
}
