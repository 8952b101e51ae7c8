import { createDefaultEdit } from '../../../models/edit';
import { convertLambdaToFocus, getExportSize } from '../../../modules/light-field/cameraModels';
import { estimateDepth, getLambdaRange } from '../../../modules/light-field/depth';
import { buildDetailLayer, developViews } from '../../../modules/light-field/development';
import { createByteSource, readPicture } from '../../../modules/light-field/formats';
import { renderFrame } from '../../../modules/light-field/rendering/renderFrame';
import { createScene } from '../../../modules/light-field/rendering/scene';

export async function downloadImage(gpu, texture, layer) {
  const { width, height } = texture;
  return { width, height, data: await gpu.download(texture, { layer }) };
}

export async function developPicture(gpu, containerBytes) {
  const picture = await readPicture(createByteSource(containerBytes));
  return { picture, views: await developViews(gpu, picture) };
}

/** Resolves to the views with an RGBA image of each layer, in place of the texture. */
export async function developViewImages({ gpu }, { containerBytes }) {
  const { texture, ...views } = (await developPicture(gpu, containerBytes)).views;
  const images = [];
  for (const layer of views.offsets.keys()) images.push(await downloadImage(gpu, texture, layer));
  return { ...views, images };
}

/** Renders the export at full aperture, focused at `lambda`, for each of `detailOptionsList`. */
export async function renderFocusedExports({ gpu }, { containerBytes, lambda, detailOptionsList }) {
  const { picture, views } = await developPicture(gpu, containerBytes);
  const sensorFrame = picture.frame;
  const lambdaRange = getLambdaRange(sensorFrame);
  const depth = await estimateDepth(gpu, views, { lambdaRange, quality: 'final' });
  const edit = createDefaultEdit(convertLambdaToFocus(lambda, sensorFrame.model));
  const target = gpu.createTexture(getExportSize(sensorFrame));
  const images = [];
  for (const options of detailOptionsList) {
    const detail = await buildDetailLayer(gpu, picture, views, depth, options);
    renderFrame(gpu, await createScene(gpu, { sensorFrame, views, depth, detail }), edit, target);
    images.push(await downloadImage(gpu, target));
  }
  return images;
}
