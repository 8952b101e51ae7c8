import { hashIntegers } from './random';
import { createLensletFinder } from './sensor';

// Reading a global is slow in Jest's sandbox, and these run for every pixel.
const { floor, max, min, sqrt } = Math;

const CHANNEL_INDEX = { r: 0, gr: 1, gb: 1, b: 2 };

function invertMatrix([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
  return adjugate.map((row) => row.map((value) => value / determinant));
}

/** For each Bayer site, the weights of linear sRGB that give its level as a fraction of white. */
function getSiteResponses({ bayerTile, colorMatrix, wbGains }) {
  const srgbToCamera = invertMatrix(colorMatrix);
  return bayerTile.map((site) => {
    const channel = CHANNEL_INDEX[site];
    return Float64Array.from(srgbToCamera[channel], (weight) => weight / wbGains[channel]);
  });
}

/** Interpolates `vignetting`, which holds the transmission at each whole radius in pixels. */
function getTransmission(vignetting, radiusPixels) {
  const index = floor(radiusPixels);
  if (index >= vignetting.length - 1) return vignetting[vignetting.length - 1];
  return vignetting[index] + (vignetting[index + 1] - vignetting[index]) * (radiusPixels - index);
}

/**
 * Computes the values that `sensor` records of a light field.
 *
 * `sampleRadiance(x, y, u, v)` returns linear sRGB for the pixel at offset (`u`, `v`) from the
 * lenslet centred at (`x`, `y`), all in sensor pixels. That pixel sees a plane of depth `lambda`
 * at (`x - lambda * u`, `y - lambda * v`).
 *
 * `gain` scales the radiance, of which 1 reaches the white level.
 * `noiseLevel` is the standard deviation of shot noise at the white level, as a fraction of it.
 */
export function exposeSensor(sensor, sampleRadiance, options = {}) {
  const { gain = 1, noiseLevel = 0, noiseSeed = 1 } = options;
  const { width, height, blackLevel, whiteLevel, vignetting } = sensor;
  const findLensletCenter = createLensletFinder(sensor);
  const siteResponses = getSiteResponses(sensor);
  // A uniform distribution of this width has the standard deviation noiseLevel.
  const noiseWidth = noiseLevel * sqrt(12);
  const values = new Uint16Array(width * height);
  const center = new Float64Array(2);

  function exposeRow(y) {
    for (let x = 0; x < width; x += 1) {
      findLensletCenter(x, y, center);
      const u = x - center[0];
      const v = y - center[1];
      const color = sampleRadiance(center[0], center[1], u, v);
      const response = siteResponses[(y & 1) * 2 + (x & 1)];
      const signal = response[0] * color[0] + response[1] * color[1] + response[2] * color[2];
      const level = max(0, gain * signal) * getTransmission(vignetting, sqrt(u * u + v * v));
      const noise = (hashIntegers(x, y, noiseSeed) - 0.5) * noiseWidth * sqrt(level);
      const value = blackLevel + (level + noise) * (whiteLevel - blackLevel);
      values[y * width + x] = min(whiteLevel, max(0, value + 0.5));
    }
  }

  for (let y = 0; y < height; y += 1) exposeRow(y);
  return values;
}
