import { CAMERA_MODELS } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import { measureMaxChroma } from '../support/rendering/imageMetrics';

const runScenario = setUpScenarios(require.resolve('./color.scenarios'));

const developRamp = (exposureStops) =>
  runScenario('developGreyRamp', { ...CAMERA_MODELS.gen1.developParams, exposureStops });

/** The displayed level of each linear percentage. */
async function developLevels(exposureStops) {
  return [...(await developRamp(exposureStops)).data].filter((_, index) => index % 4 === 1);
}

test('keeps greys neutral', async () => {
  expect(measureMaxChroma(await developRamp(0.3))).toBeLessThanOrEqual(1);
});

test.each([-1, -0.3, 0.3, 1.3])('spans black to white at %d stops', async (exposureStops) => {
  const levels = await developLevels(exposureStops);

  expect([levels[0], levels[100]]).toEqual([0, 255]);
});

test.each([-8, -1, 1, 8])('never darkens a brighter grey at %d stops', async (exposureStops) => {
  const levels = await developLevels(exposureStops);

  expect(levels).toEqual(levels.toSorted((a, b) => a - b));
});

test('doubles the midtones with one stop', async () => {
  const difference = (await developLevels(1))[9] - (await developLevels(0))[18];

  expect(Math.abs(difference)).toBeLessThanOrEqual(1);
});
