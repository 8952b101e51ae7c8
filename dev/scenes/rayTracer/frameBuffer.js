/** The irradiance filter averages a square of this many pixels a side. */
export const DENOISE_WINDOW_PIXELS = 9;

const RADIUS = (DENOISE_WINDOW_PIXELS - 1) / 2;
const MIN_NORMAL_COSINE = 0.9;
const EMPTY = -1;

export function createFrameBuffer(width, height) {
  const createVectors = () => new Float32Array(3 * width * height);
  return {
    width,
    height,
    partIndices: new Int32Array(width * height).fill(EMPTY),
    lambdas: new Float32Array(width * height).fill(Infinity),
    normals: createVectors(),
    albedo: createVectors(),
    irradiance: createVectors(),
    specular: createVectors(),
  };
}

function writeVector(vectors, pixel, vector) {
  for (let axis = 0; axis < 3; axis += 1) vectors[3 * pixel + axis] = vector[axis];
}

export function writePixel(frame, pixel, surface, lambda, { albedo, irradiance, specular }) {
  frame.partIndices[pixel] = surface.partIndex;
  frame.lambdas[pixel] = lambda;
  writeVector(frame.normals, pixel, surface.normal);
  writeVector(frame.albedo, pixel, albedo);
  writeVector(frame.irradiance, pixel, irradiance);
  writeVector(frame.specular, pixel, specular);
}

/** Averages `values` over neighbours `stride` pixels apart that lie on the same smooth surface. */
function filterAlongSurfaces({ partIndices, normals }, values, stride) {
  const filtered = new Float32Array(values.length);
  for (let pixel = 0; pixel < partIndices.length; pixel += 1) {
    if (partIndices[pixel] === EMPTY) continue;
    const center = 3 * pixel;
    let count = 0;
    for (let step = -RADIUS; step <= RADIUS; step += 1) {
      const neighbor = pixel + step * stride;
      if (neighbor < 0 || neighbor >= partIndices.length) continue;
      if (partIndices[neighbor] !== partIndices[pixel]) continue;
      const offset = 3 * neighbor;
      const cosine =
        normals[center] * normals[offset] +
        normals[center + 1] * normals[offset + 1] +
        normals[center + 2] * normals[offset + 2];
      if (step !== 0 && cosine < MIN_NORMAL_COSINE) continue;
      for (let axis = 0; axis < 3; axis += 1) filtered[center + axis] += values[offset + axis];
      count += 1;
    }
    for (let axis = 0; axis < 3; axis += 1) filtered[center + axis] /= count;
  }
  return filtered;
}

/** Returns the denoised radiance of `frame` as premultiplied RGBA. */
export function resolveColors(frame) {
  const { width, partIndices, albedo, specular } = frame;
  const rowFiltered = filterAlongSurfaces(frame, frame.irradiance, 1);
  const irradiance = filterAlongSurfaces(frame, rowFiltered, width);
  const colors = new Float32Array(4 * partIndices.length);
  for (let pixel = 0; pixel < partIndices.length; pixel += 1) {
    if (partIndices[pixel] === EMPTY) continue;
    for (let channel = 0; channel < 3; channel += 1) {
      const index = 3 * pixel + channel;
      colors[4 * pixel + channel] = albedo[index] * irradiance[index] + specular[index];
    }
    colors[4 * pixel + 3] = 1;
  }
  return colors;
}
