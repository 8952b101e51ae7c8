import { convertLambdaToFocus } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import { createDiscMask, createTexturePattern, generateLightField } from '../support/lightFields';
import { getPixel } from '../support/rendering/imageMetrics';

const runScenario = setUpScenarios(require.resolve('../support/rendering/scenarios'));

const DISC_LAMBDA = -7;
const RAY_COUNT = 90;
/** From inside the disc to beyond the background that it uncovers, in output pixels. */
const RADII_IN_PIXELS = Array.from({ length: 30 }, (_, index) => 30 + index);
/** In 8-bit levels a pixel: more than either texture rises. */
const MAX_TEXTURE_STEP = 12;

function generateBrightDisc() {
  const createPattern = (level, seed) =>
    createTexturePattern({ color: [level, level, level], contrast: 0.4, seed });
  const mask = createDiscMask({ x: 200, y: 200, radius: 100 });
  return generateLightField({
    rayCount: 8,
    planes: [
      { lambda: DISC_LAMBDA, pattern: createPattern(0.35, 1), mask },
      { lambda: 3, pattern: createPattern(0.04, 2) },
    ],
  }).containerBytes;
}

/** The changes in green along each ray outwards from the centre of the disc. */
function listRadialSteps(image) {
  return Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
    const angle = (2 * Math.PI * rayIndex) / RAY_COUNT;
    const levels = RADII_IN_PIXELS.map((radius) => {
      const x = 0.5 + (radius * Math.cos(angle)) / image.width;
      const y = 0.5 + (radius * Math.sin(angle)) / image.height;
      return getPixel(image, { x, y })[1];
    });
    return levels.slice(1).map((level, index) => level - levels[index]);
  });
}

function measureEdgeSteepness(image) {
  return listRadialSteps(image).reduce((sum, steps) => sum - Math.min(...steps) / RAY_COUNT, 0);
}

let images;

beforeAll(async () => {
  const still = { focus: convertLambdaToFocus(DISC_LAMBDA, 'gen1') };
  const moved = { ...still, viewpoint: { x: 0.8, y: 0.6 } };
  const listFrames = (aperture) =>
    [still, moved].map((frame) => ({ ...frame, aperture, strength: 'boosted' }));
  images = await runScenario('renderImages', {
    containerBytes: generateBrightDisc(),
    frames: { sharp: listFrames(0), blurred: listFrames(1) },
  });
});

describe.each(['sharp', 'blurred'])('before a %s background, Boosted', (name) => {
  test('leaves no specks of an object beside it', () => {
    const [, moved] = images[name];

    expect(Math.max(...listRadialSteps(moved).flat())).toBeLessThan(MAX_TEXTURE_STEP);
  });

  test('keeps the edge of an object in focus as steep as in the photo, within 15 %', () => {
    const [still, moved] = images[name].map(measureEdgeSteepness);

    expect(moved / still).toBeGreaterThan(0.85);
  });
});
