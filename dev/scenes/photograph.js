import { exposeSensor } from './exposeSensor';
import { createLayerSampler } from './layeredImage';
import { encodePreview } from './previews';
import { getLambda, INFINITY_LAMBDA } from './rayTracer/renderLayers';
import { createSrgbImage } from './srgb';

// The sensor is underexposed, like a real one, so that highlights stay bright when they blur.
const EXPOSURE_STOPS = 1.5;
const MAX_RADIANCE = 2 ** EXPOSURE_STOPS;
const NOISE_LEVEL = 0.006;
const THUMBNAIL_HEIGHT = 400;
const THUMBNAIL_VIEW_COUNT = 24;
const APERTURE_RADIUS_PITCHES = 0.33;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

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

/** Returns a JPEG of `image` as `sensor` frames it, focused on the subject of `scene`. */
export function renderThumbnail(image, sensor, scene) {
  const sampleRadiance = createLayerSampler(image, sensor);
  const { captureLambda } = describeCapture(scene);
  const step = sensor.height / THUMBNAIL_HEIGHT;
  const views = Array.from({ length: THUMBNAIL_VIEW_COUNT }, (_, index) => {
    const fraction = Math.sqrt((index + 0.5) / THUMBNAIL_VIEW_COUNT);
    const radius = fraction * APERTURE_RADIUS_PITCHES * sensor.pitchPixels;
    return {
      u: radius * Math.cos(index * GOLDEN_ANGLE),
      v: radius * Math.sin(index * GOLDEN_ANGLE),
    };
  });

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
    return mean;
  }

  const width = Math.round(sensor.width / step);
  return encodePreview(createSrgbImage(width, THUMBNAIL_HEIGHT, getColor)).bytes;
}
