import { createDefaultEdit } from '../../../models/edit';
import { convertLambdaToFocus, getExportSize } from '../../../modules/light-field/cameraModels';
import { DEPTH_GLSL, estimateDepth, getLambdaRange } from '../../../modules/light-field/depth';
import { buildDetailLayer, developViews } from '../../../modules/light-field/development';
import { createByteSource } from '../../../modules/light-field/formats';
import { getMosaicSize } from '../../../modules/light-field/passes/unpack/mosaic';
import {
  drawFromPackedStrips,
  PACKED_STRIP_GLSL,
} from '../../../modules/light-field/passes/unpack/packedStrips';
import { renderFrame } from '../../../modules/light-field/rendering/renderFrame';
import { createScene } from '../../../modules/light-field/rendering/scene';

const SENSOR_VALUES_PASS = {
  name: 'sensorValues',
  fragmentShader: /* glsl */ `
${PACKED_STRIP_GLSL}
uniform int rowInCell;
out vec4 littleEndianPair;

void main() {
  ivec2 cell = ivec2(gl_FragCoord.xy);
  uvec2 pair = uvec2(unpackPair(cell.x, 2 * cell.y + rowInCell));
  littleEndianPair = vec4((pair.xxyy >> uvec4(0, 8, 0, 8)) & 255u) / 255.0;
}
`,
};

const COPY_PASS = {
  name: 'copy',
  fragmentShader: /* glsl */ `
uniform sampler2D source;
out vec4 color;

void main() {
  color = texelFetch(source, ivec2(gl_FragCoord.xy), 0);
}
`,
};

const CONSTANT_DEPTH_PASS = {
  name: 'constantDepth',
  fragmentShader: /* glsl */ `
${DEPTH_GLSL}
uniform float lambda;
out vec4 depth;

void main() {
  depth = encodeDepth(lambda, 1.0);
}
`,
};

export const createPicture = ({ frame, rawBytes }) => ({
  frame,
  sensor: createByteSource(rawBytes),
});

/** Only RGBA8 can be read back, so this copies the texture first. */
export function downloadDetailImage(gpu, { texture: source }) {
  const target = gpu.createTexture({ width: source.width, height: source.height });
  gpu.draw(COPY_PASS, { target, uniforms: { source } });
  return downloadImage(gpu, target);
}

async function downloadImage(gpu, texture, layer) {
  const { width, height } = texture;
  return { width, height, data: await gpu.download(texture, { layer }) };
}

export function createConstantDepth(gpu, { width, height }, lambda) {
  const texture = gpu.createTexture({ width, height, filter: 'nearest' });
  gpu.draw(CONSTANT_DEPTH_PASS, { target: texture, uniforms: { lambda } });
  return { texture, width, height };
}

/** Resolves to the row-major values that the app's shader unpacks. */
export async function unpackSensorValues({ gpu }, raw) {
  const { width, height } = raw.frame;
  const target = gpu.createTexture(getMosaicSize(raw.frame));
  const values = new Uint16Array(width * height);
  for (const rowInCell of [0, 1]) {
    const options = { target, uniforms: { rowInCell } };
    await drawFromPackedStrips(gpu, createPicture(raw), SENSOR_VALUES_PASS, options);
    const rows = new Uint16Array((await gpu.download(target)).buffer);
    for (let row = 0; row < target.height; row += 1) {
      values.set(rows.subarray(row * width, (row + 1) * width), (2 * row + rowInCell) * width);
    }
  }
  return values;
}

/** Develops each of `raws`, an object, to its views with an RGBA image of each in `images`. */
export async function developViewImages({ gpu }, raws) {
  const results = {};
  for (const [name, raw] of Object.entries(raws)) {
    const { texture, ...views } = await developViews(gpu, createPicture(raw));
    const images = [];
    for (const layer of views.offsets.keys()) images.push(await downloadImage(gpu, texture, layer));
    results[name] = { ...views, frame: raw.frame, images };
  }
  return results;
}

/** Builds the detail layer of each of `cases`, an object, as if its depth were `assumedLambda`. */
export async function buildDetailImages({ gpu }, cases) {
  const results = {};
  for (const [name, { raw, assumedLambda }] of Object.entries(cases)) {
    const picture = createPicture(raw);
    const views = await developViews(gpu, picture);
    const depth = createConstantDepth(gpu, views, assumedLambda);
    const detail = await buildDetailLayer(gpu, picture, views, depth);
    results[name] = {
      detail: await downloadDetailImage(gpu, detail),
      centralView: await downloadImage(gpu, views.texture, 0),
    };
  }
  return results;
}

/** Renders the export at full aperture, focused at `lambda`, for each of `detailOptionsList`. */
export async function renderFocusedExports({ gpu }, { raw, lambda, detailOptionsList }) {
  const picture = createPicture(raw);
  const sensorFrame = picture.frame;
  const views = await developViews(gpu, picture);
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
