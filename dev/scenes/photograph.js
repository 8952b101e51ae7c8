import { exposeSensor } from './exposeSensor';
import { createLayerSampler } from './layeredImage';
import { encodePreview } from './previews';
import { getLambda, INFINITY_LAMBDA } from './rayTracer/renderLayers';
import { createSrgbImage } from './srgb';

// The sensor is underexposed, like a real one, so that highlights stay bright when they blur.
const MAX_RADIANCE = 3;
const EXPOSURE_STOPS = 2.1;
const NOISE_LEVEL = 0.006;
const THUMBNAIL_HEIGHT = 384;
const VIEW_COUNT_BY_RING = [4, 11, 18];
const APERTURE_RADIUS_PITCHES = 0.36;

/** Returns the options of `writeLytroFile` that describe a photograph of `scene`. */
export function describeCapture({ camera, capture }) {
  return {
    ...capture,
    exposureStops: EXPOSURE_STOPS,
    infinityLambda: INFINITY_LAMBDA,
    captureLambda: getLambda(camera, camera.subjectDepth),
  };
}

/** Returns the values that `sensor` records of a layered `image`. */
export function exposeLayeredImage(image, sensor, noiseSeed) {
  const options = { gain: 1 / MAX_RADIANCE, noiseLevel: NOISE_LEVEL, noiseSeed };
  return exposeSensor(sensor, createLayerSampler(image, sensor), options);
}

/** Like a camera's own preview: exposed, with deeper shadows and a shoulder in the highlights. */
function applyToneCurve(radiance) {
  const exposed = (Math.max(0, radiance) / MAX_RADIANCE) * 2 ** EXPOSURE_STOPS;
  return Math.tanh(exposed ** 1.17);
}

function listViews(apertureRadius) {
  return VIEW_COUNT_BY_RING.flatMap((viewCount, ring) =>
    Array.from({ length: viewCount }, (_, index) => {
      const radius = (apertureRadius * (ring + 0.6)) / VIEW_COUNT_BY_RING.length;
      const angle = (2 * Math.PI * index) / viewCount;
      return { u: radius * Math.cos(angle), v: radius * Math.sin(angle) };
    }),
  );
}

/** Returns a JPEG of `image` as `sensor` frames it, focused on the subject of `scene`. */
export function renderThumbnail(image, sensor, scene) {
  const sampleRadiance = createLayerSampler(image, sensor);
  const { captureLambda } = describeCapture(scene);
  const step = sensor.height / THUMBNAIL_HEIGHT;
  const views = listViews(APERTURE_RADIUS_PITCHES * sensor.pitchPixels);

  function getColor(x, y) {
    const mean = [0, 0, 0];
    for (const { u, v } of views) {
      const color = sampleRadiance(
        x * step + captureLambda * u,
        y * step + captureLambda * v,
        u,
        v,
      );
      for (let channel = 0; channel < 3; channel += 1) {
        mean[channel] += Math.min(color[channel], MAX_RADIANCE) / views.length;
      }
    }
    return mean.map(applyToneCurve);
  }

  const width = Math.round(sensor.width / step);
  return encodePreview(createSrgbImage(width, THUMBNAIL_HEIGHT, getColor)).bytes;
}
