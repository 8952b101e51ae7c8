import {
  estimateDepth,
  getLambdaRange,
  loadDepth,
  serializeDepth,
} from '../../../modules/light-field/depth';
import { developViews } from '../../../modules/light-field/development';
import { createByteSource, readPicture } from '../../../modules/light-field/formats';

/** Resolves to the picture's `frame`, its `coarse` and `final` depth and `leakedBytes`. */
export async function estimatePictureDepth({ gpu }, { containerBytes }) {
  const picture = await readPicture(createByteSource(containerBytes));
  const views = await developViews(gpu, picture);
  const lambdaRange = getLambdaRange(picture.frame);
  const initialBytes = gpu.getStatistics().textureBytes;
  const coarse = await estimateDepth(gpu, views, { lambdaRange, quality: 'coarse' });
  const final = await estimateDepth(gpu, views, { lambdaRange, quality: 'final' });
  gpu.deleteTextures(coarse.texture, final.texture);
  const leakedBytes = gpu.getStatistics().textureBytes - initialBytes;
  return { frame: picture.frame, coarse, final, leakedBytes };
}

/** Serialises `depth`, keeps `byteCount` bytes and resolves to the loaded texture's pixels. */
export async function reloadDepth({ gpu }, { depth, byteCount }) {
  const loaded = await loadDepth(gpu, serializeDepth(depth).subarray(0, byteCount));
  return loaded && gpu.download(loaded.texture);
}
