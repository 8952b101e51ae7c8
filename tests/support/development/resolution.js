import { convertRgbToLrgb } from 'culori';

import { createEdgePattern } from '../lightFields';
import { getLuma } from '../rendering/imageMetrics';
import { measureEdgeResponse } from './edgeResponse';
import { createEnlargedCentralView } from './enlargedCentralView';
import { generateRawPicture } from './rawPictures';

const SENSOR_SIDE_PIXELS = { gen1: 320, gen2: 448 };
/** About the shot noise of both cameras at ISO 200. */
const NOISE_LEVEL = 0.02;
const RAY_COUNT = 64;

/**
 * Exports a generated slanted edge at `lambda`, and compares its MTF50 with that of the enlarged
 * central view. `runScenario` runs the exports of ./scenarios.js.
 */
export async function measureResolution(runScenario, { model, lambda, normalDegrees }) {
  const side = SENSOR_SIDE_PIXELS[model];
  const edge = { x: side / 2, y: side / 2, normalRadians: (normalDegrees * Math.PI) / 180 };
  const raw = generateRawPicture({
    model,
    width: side,
    height: side,
    planes: [{ lambda, pattern: createEdgePattern(edge) }],
    rayCount: RAY_COUNT,
    noiseLevel: NOISE_LEVEL,
  });
  const images = await runScenario('renderFocusedExports', {
    raw,
    lambda,
    detailOptionsList: [{}, { isSharpened: false }],
  });

  const measureResponse = (getLevel) =>
    measureEdgeResponse({ ...images[0], getLevel }, raw.sensor, edge);
  const baseline = measureResponse(createEnlargedCentralView(raw));
  const [sharpened, unsharpened] = images.map((image) =>
    measureResponse(
      ({ column, row }) => convertRgbToLrgb({ r: getLuma(image, column, row) / 255 }).r,
    ),
  );
  return {
    ...sharpened,
    gain: sharpened.mtf50 / baseline.mtf50,
    unsharpenedGain: unsharpened.mtf50 / baseline.mtf50,
  };
}
