import { CAMERA_MODELS, convertLambdaToFocus } from '../../modules/light-field/cameraModels';
import { setUpScenarios } from '../support/glHost';
import {
  getPixel,
  getVariation,
  measureBrightness,
  measureDeviation,
  measureHorizontalShift,
  measureMaxChroma,
  measurePsnr,
  measureSharpness,
} from '../support/rendering/imageMetrics';
import {
  generateTestScene,
  HIGHLIGHT,
  PLAIN_AREA,
  SUBJECT,
  WALL,
} from '../support/rendering/testScene';

const runScenario = setUpScenarios(require.resolve('../support/rendering/scenarios'));

const { exportSize, sensorSize, realPathRadius, usableViewRadius } = CAMERA_MODELS.gen1;
const EXPORT_SCALE = exportSize.width / sensorSize.width;
const VIEW = { width: 264, height: 264 };
const APERTURES = [0, 0.2, 0.4, 0.6, 0.8, 1];
const VIEWPOINT_XS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];
const HIGHLIGHT_DEFOCUS_LAMBDA = 21;

const getFocus = (lambda) => convertLambdaToFocus(lambda, 'gen1');

function createMove(strength, focusLambda, aperture = 0) {
  const frame = { strength, focus: getFocus(focusLambda), aperture, pathRadius: 1 };
  return VIEWPOINT_XS.map((x) => ({ ...frame, viewpoint: { x, y: 0 } }));
}

function measureTravel(move, patch) {
  return measureHorizontalShift(move[VIEWPOINT_XS.indexOf(0)], move.at(-1), patch);
}

let images;

beforeAll(async () => {
  const adjustPicture = (name) => [-1, 0, 1].map((value) => ({ tap: WALL, [name]: value }));
  images = await runScenario('renderImages', {
    containerBytes: generateTestScene(),
    frames: {
      beforeRefinement: [SUBJECT, WALL].map((tap) => ({ tap, view: VIEW })),
      afterRefinement: [SUBJECT, WALL].map((tap) => ({ tap })),
      previews: [false, true].map((isInteractive) => ({
        tap: SUBJECT,
        view: { ...VIEW, isInteractive },
      })),
      apertures: APERTURES.map((aperture) => ({ tap: SUBJECT, aperture })),
      defocused: [{ focus: getFocus(WALL.lambda - HIGHLIGHT_DEFOCUS_LAMBDA), brightness: 1 }],
      real: createMove('real', SUBJECT.lambda),
      boosted: createMove('boosted', SUBJECT.lambda),
      realBetween: createMove('real', -1),
      boostedBetween: createMove('boosted', -1),
      boostedWideOpen: createMove('boosted', SUBJECT.lambda, 1),
      realFarOff: createMove('real', -20).slice(-1),
      boostedFarOff: createMove('boosted', -20).slice(-1),
      boostedOnWall: createMove('boosted', WALL.lambda),
      brightness: adjustPicture('brightness'),
      contrast: adjustPicture('contrast'),
      saturation: adjustPicture('saturation'),
      overlay: [{ tap: SUBJECT, showsDepthOverlay: true }],
      cropped: [{ tap: WALL, crop: { x: 0.7, y: 0.6, width: 0.2, height: 0.2 } }],
    },
  });
});

describe.each(['beforeRefinement', 'afterRefinement'])('a tap %s', (name) => {
  test.each([
    ['subject', SUBJECT, 0],
    ['wall', WALL, 1],
  ])('makes the %s sharp', (_, patch, index) => {
    const [tapped, other] = [index, 1 - index].map((imageIndex) => images[name][imageIndex]);

    expect(measureSharpness(tapped, patch)).toBeGreaterThan(1.5 * measureSharpness(other, patch));
  });
});

test.each([
  ['still', 0],
  ['interactive', 1],
])('a %s preview agrees with the export to 35 dB', (_, index) => {
  expect(measurePsnr(images.previews[index], images.afterRefinement[0])).toBeGreaterThan(35);
});

describe('the aperture', () => {
  test('changes mean brightness by under 2 %', () => {
    const levels = images.apertures.map((image) => measureBrightness(image));

    expect(getVariation(levels)).toBeLessThan(0.02);
  });

  test('blurs the background more at each step', () => {
    const values = images.apertures.map((image) => measureSharpness(image, WALL));

    expect(values).toEqual([...new Set(values)].sort((first, second) => second - first));
  });

  test('leaves the focal plane sharp', () => {
    const values = images.apertures.map((image) => measureSharpness(image, SUBJECT));

    expect(getVariation(values)).toBeLessThan(0.05);
  });

  test('at 0 makes the background as sharp as focusing on it', () => {
    const focusedSharpness = measureSharpness(images.afterRefinement[1], WALL);

    expect(measureSharpness(images.apertures[0], WALL)).toBeGreaterThan(0.95 * focusedSharpness);
  });

  test('at 0 has at most 1.5 x the noise of the focal plane at full aperture', () => {
    const fullApertureNoise = measureDeviation(images.afterRefinement[1], PLAIN_AREA);

    expect(measureDeviation(images.apertures[0], PLAIN_AREA)).toBeLessThan(1.5 * fullApertureNoise);
  });
});

describe('a highlight far from the focal plane', () => {
  /** Brightness at 36 points of a circle, whose radius is a fraction of the outer views'. */
  function measureCircle(radiusFraction) {
    const [image] = images.defocused;
    const radiusPixels = radiusFraction * HIGHLIGHT_DEFOCUS_LAMBDA * usableViewRadius;
    const radius = (radiusPixels * EXPORT_SCALE) / image.width;
    return Array.from({ length: 36 }, (_, index) =>
      measureBrightness(image, {
        x: HIGHLIGHT.x + radius * Math.cos((index * Math.PI) / 18),
        y: HIGHLIGHT.y + radius * Math.sin((index * Math.PI) / 18),
        radius: 1 / image.width,
      }),
    );
  }

  test('becomes an evenly lit disc instead of one copy for each view', () => {
    const background = Math.max(...measureCircle(1.45));
    const levels = [0, 0.17, 0.33, 0.5, 0.67, 0.83].flatMap(measureCircle);

    expect(Math.min(...levels) - background).toBeGreaterThan(
      0.6 * (Math.max(...levels) - background),
    );
  });
});

describe.each(['real', 'boosted'])('a %s move', (strength) => {
  test('keeps the focal plane within 0.5 px', () => {
    expect(Math.abs(measureTravel(images[strength], SUBJECT))).toBeLessThan(0.5);
  });

  test('takes near and far in opposite directions', () => {
    const move = images[`${strength}Between`];

    expect(measureTravel(move, SUBJECT)).toBeLessThan(-1);
    expect(measureTravel(move, WALL)).toBeGreaterThan(1);
  });

  test('advances in even steps', () => {
    const move = images[strength];
    const steps = move
      .slice(1)
      .map((image, index) => measureHorizontalShift(move[index], image, WALL));

    expect(getVariation(steps)).toBeLessThan(0.15);
  });

  test('does not flicker in brightness', () => {
    const levels = images[strength].map((image) => measureBrightness(image));

    expect(getVariation(levels)).toBeLessThan(0.01);
  });

  test('does not flicker in sharpness', () => {
    const values = images[strength].map((image) => measureSharpness(image, SUBJECT));

    expect(getVariation(values)).toBeLessThan(0.05);
  });

  test('shows moving picture, not a bar or a smear, along the border that it uncovers', () => {
    const [image] = images[`${strength}FarOff`];
    const readColumn = (x) => [0.05, 0.1, 0.15, 0.2, 0.25].map((y) => getPixel(image, { x, y })[1]);
    const innerColumn = readColumn(9 / image.width);
    const differences = readColumn(0).map((value, index) => Math.abs(value - innerColumn[index]));

    expect(Math.max(...differences)).toBeGreaterThan(5);
  });
});

test('Real moves the background by its recorded parallax', () => {
  const expectedPixels = (WALL.lambda - SUBJECT.lambda) * realPathRadius * EXPORT_SCALE;

  expect(measureTravel(images.real, WALL) / expectedPixels).toBeCloseTo(1, 1);
});

test.each([
  ['near', SUBJECT],
  ['far', WALL],
])('Boosted takes a %s surface 3 x as far as Real, within a tenth', (_, patch) => {
  const ratio =
    measureTravel(images.boostedBetween, patch) / measureTravel(images.realBetween, patch);

  expect(Math.abs(ratio / 3 - 1)).toBeLessThan(0.1);
});

test('Boosted keeps lines of the background straight, within 1 px in 12, all around a nearer object', () => {
  const patchesAroundSubject = [
    { x: SUBJECT.x, y: SUBJECT.y - 0.235 },
    { x: SUBJECT.x + 0.205, y: SUBJECT.y },
    { x: SUBJECT.x, y: SUBJECT.y + 0.205 },
    { x: SUBJECT.x - 0.22, y: SUBJECT.y + 0.14 },
  ];
  const wallTravel = measureTravel(images.boosted, WALL);

  const errors = patchesAroundSubject.map((center) =>
    Math.abs(measureTravel(images.boosted, { ...center, radius: 0.03 }) - wallTravel),
  );

  expect(Math.max(...errors)).toBeLessThan(1);
});

test('Boosted fills what an object uncovers with the background, not with the object', () => {
  const uncoveredPoint = { x: SUBJECT.x + 0.185, y: SUBJECT.y };

  const [red, , blue] = getPixel(images.boosted.at(-1), uncoveredPoint);

  expect(Math.abs(blue - red)).toBeLessThan(15);
});

test('Boosted keeps a background in focus still, even beside a nearer object', () => {
  const besideSubject = { x: SUBJECT.x + 0.205, y: SUBJECT.y, radius: 0.035 };

  expect(Math.abs(measureTravel(images.boostedOnWall, besideSubject))).toBeLessThan(0.5);
});

test('Boosted keeps the depth of field of the edit', () => {
  const [moved, still] = [images.boostedWideOpen.at(-1), images.apertures.at(-1)];

  expect(getVariation([moved, still].map((image) => measureSharpness(image, WALL)))).toBeLessThan(
    0.25,
  );
});

test.each([
  ['brightness', (image) => measureBrightness(image)],
  ['contrast', (image) => measureDeviation(image, WALL)],
  ['saturation', measureMaxChroma],
])('%s rises from -1 through 0 to 1', (name, measureImage) => {
  const [low, neutral, high] = images[name].map(measureImage);

  expect(low).toBeLessThan(0.85 * neutral);
  expect(high).toBeGreaterThan(1.15 * neutral);
});

test('saturation -1 is exactly grey', () => {
  expect(measureMaxChroma(images.saturation[0])).toBe(0);
});

test('the depth overlay turns only what is sharp amber', () => {
  const [subjectWarmth, wallWarmth] = [SUBJECT, WALL].map((point) => {
    const [red, , blue] = getPixel(images.overlay[0], point);
    return red - blue;
  });

  expect(subjectWarmth).toBeGreaterThan(60);
  expect(wallWarmth).toBeLessThan(10);
});

test('a crop fills the output', () => {
  expect(Math.min(...getPixel(images.cropped[0], { x: 0.25, y: 0.75 }))).toBeGreaterThan(180);
});
