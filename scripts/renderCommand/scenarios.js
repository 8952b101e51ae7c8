import { createWebCodecsVideoEncoder } from '../../dev/webCodecsVideoEncoder';
import { createDefaultEdit } from '../../models/edit';
import { createLightField } from '../../modules/light-field';
import { createDefaultAnimationOptions } from '../../modules/light-field/animation';
import { createByteSource } from '../../modules/light-field/formats';
import { createMemoryStorage } from '../headless/memoryStorage';
import { drawPreview } from '../headless/preview';

const PREVIEW_LONG_EDGE_PIXELS = 1080;

async function concatenateChunks(chunks) {
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

async function readOriginal(readFile, lightField, { inputPath, metadataPath }) {
  const bytes = await readFile(inputPath);
  const metadataBytes = metadataPath && (await readFile(metadataPath));
  const source = createByteSource(bytes);
  const { containerChunks } = await lightField.verifyOriginal(source, { metadataBytes });
  return containerChunks ? concatenateChunks(containerChunks) : bytes;
}

function createEdit(renderer, { taps: [tap], edit }) {
  const focus = tap ? renderer.getFocusAt(tap) : renderer.getDepthSummary().defaultFocus;
  return { ...createDefaultEdit(focus), ...edit };
}

function getPreviewSize({ width, height }) {
  const scale = PREVIEW_LONG_EDGE_PIXELS / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

async function renderAnimationFile(renderer, edit, { format, options }) {
  const chunks = [];
  const size = await renderer.renderAnimation({
    edit,
    options: { ...createDefaultAnimationOptions(renderer.info.model), ...options, format },
    output: { appendBytes: async (bytes) => chunks.push(bytes.slice()) },
  });
  return { ...size, bytes: await concatenateChunks(chunks) };
}

/** Takes one file through the steps of the app: import, first preview, refinement and export. */
export async function renderFile({ gl, adapters, readFile, readCpuSeconds }, request) {
  const lightField = createLightField({
    ...adapters,
    createVideoEncoder: createWebCodecsVideoEncoder,
  });
  const startCpuSeconds = await readCpuSeconds();
  const storage = createMemoryStorage(await readOriginal(readFile, lightField, request));
  // As a background renderer it caches no views, which nothing would read.
  const renderer = await lightField.openRenderer({ gl, storage, isBackground: true });
  await drawPreview(gl, renderer, createEdit(renderer, request), getPreviewSize(renderer.info));
  const firstFrameCpuSeconds = Number(((await readCpuSeconds()) - startCpuSeconds).toFixed(2));

  await renderer.refine();
  const edit = createEdit(renderer, request);
  const options = { ...request.options, rackPoints: request.taps };
  const { bytes, width, height } =
    request.format === 'photo'
      ? await renderer.renderJpeg(edit)
      : await renderAnimationFile(renderer, edit, { ...request, options });
  await renderer.dispose();
  const { model } = renderer.info;
  return { bytes, summary: { model, width, height, focus: edit.focus, firstFrameCpuSeconds } };
}
