import { convertLambdaToFocus } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import { createDiscMask, createTexturePattern, generateLightField } from '../support/lightFields';
import { getVariation, measureBrightness } from '../support/rendering/imageMetrics';

const runScenario = setUpScenarios(require.resolve('../support/rendering/scenarios'));

const APERTURES = [0, 0.1, 0.3, 0.75, 1];
const SUBJECT_LAMBDA = -8;
const FOCUS_LAMBDAS = [-25, SUBJECT_LAMBDA, 1];
const VIEW = { width: 132, height: 132 };

/** Without compensation, blurring these lights raises mean brightness by over a tenth. */
function generateNightScene() {
  const sampleTexture = createTexturePattern({ seed: 3 });
  const sampleLights = (x, y) => Array(3).fill(sampleTexture(x, y)[0] > 0.42 ? 0.8 : 0.02);
  const mask = createDiscMask({ x: 200, y: 200, radius: 90 });
  return generateLightField({
    rayCount: 4,
    planes: [
      { lambda: SUBJECT_LAMBDA, pattern: createTexturePattern(), mask },
      { lambda: 6, pattern: sampleLights },
    ],
  }).containerBytes;
}

let images;

beforeAll(async () => {
  const listFrames = (lambda) =>
    APERTURES.map((aperture) => ({ aperture, focus: convertLambdaToFocus(lambda, 'gen1') }));
  images = await runScenario('renderImages', {
    containerBytes: generateNightScene(),
    frames: {
      defaultEdit: [{ view: VIEW }, {}],
      drag: [0, 1].map((aperture) => ({ aperture, view: { ...VIEW, isInteractive: true } })),
      adjusted: [0, 1].map((aperture) => ({ aperture, brightness: 1, contrast: 1 })),
      ...Object.fromEntries(
        FOCUS_LAMBDAS.map((lambda) => [`lambda ${lambda}`, listFrames(lambda)]),
      ),
    },
  });
});

function measureVariation(name) {
  return getVariation(images[name].map((image) => measureBrightness(image)));
}

test.each(FOCUS_LAMBDAS)(
  'the aperture changes the mean brightness of a night scene by under 2 percent at lambda %d',
  (lambda) => {
    expect(measureVariation(`lambda ${lambda}`)).toBeLessThan(0.02);
  },
);

test.each([
  ['during a drag', 'drag'],
  ['at the greatest brightness and contrast', 'adjusted'],
])('apertures 0 and 1 differ in mean brightness by under 2 percent %s', (_, name) => {
  expect(measureVariation(name)).toBeLessThan(0.02);
});

test('refinement changes the mean brightness of the default edit by under 2 percent', () => {
  expect(measureVariation('defaultEdit')).toBeLessThan(0.02);
});
