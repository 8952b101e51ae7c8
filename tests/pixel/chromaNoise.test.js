import { convertLambdaToFocus } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import {
  createDiscMask,
  createFlatPattern,
  createTexturePattern,
  generateLightField,
} from '../support/lightFields';
import { getRedMinusGreen, measureDeviation } from '../support/rendering/imageMetrics';

const runScenario = setUpScenarios(require.resolve('../support/rendering/scenarios'));

const LAMBDA = 5;
const HIGH_ISO_NOISE_LEVEL = 0.06;
const GRAY_PATCH = { x: 0.5, y: 0.5, radius: 0.15 };

let images;

beforeAll(async () => {
  const mask = createDiscMask({ x: 200, y: 200, radius: 140 });
  const { containerBytes } = generateLightField({
    noiseLevel: HIGH_ISO_NOISE_LEVEL,
    planes: [
      { lambda: LAMBDA, pattern: createFlatPattern([0.15, 0.15, 0.15]), mask },
      { lambda: LAMBDA, pattern: createTexturePattern() },
    ],
  });
  images = await runScenario('renderImages', {
    containerBytes,
    frames: {
      sharp: [{ focus: convertLambdaToFocus(LAMBDA, 'gen1') }],
      blurred: [{ focus: convertLambdaToFocus(LAMBDA - 14, 'gen1'), aperture: 0.25 }],
    },
  });
});

test.each([
  ['in focus', 1.5, 'sharp'],
  ['blurred by a narrow aperture', 4, 'blurred'],
])('at high ISO, a grey area %s has colour noise under %d/255', (_, limit, name) => {
  expect(measureDeviation(images[name][0], GRAY_PATCH, getRedMinusGreen)).toBeLessThan(limit);
});
