import { execFileSync } from 'node:child_process';

import { convertFocusToLambda } from '../../modules/light-field/cameraModels';
import { summarizeDepth } from '../../modules/light-field/depth';
import {
  createRectangleFilter,
  getSpread,
  getTapLambda,
  listLambdas,
} from '../support/depth/measureDepth';
import { setUpScenarios } from '../support/glHost';
import { getSamplePath, readSample } from '../support/samples';

const runScenario = setUpScenarios(require.resolve('../support/depth/scenarios'));

const FILE_NAMES = {
  tea: 'gen1-tea.lfr',
  road: 'gen1-road.lfr',
  dinosaurs: 'gen2-dinosaurs.lfr.gz',
};
// The expected lambdas are measurements by another method, not ground truth.
const TOLERANCES = { coarse: 2, final: 1.5 };

const results = {};
beforeAll(async () => {
  for (const [name, fileName] of Object.entries(FILE_NAMES)) {
    const containerBytes = readSample(`camera/raw/${fileName}`);
    results[name] = await runScenario('estimatePictureDepth', { containerBytes });
  }
});

function listRectangleLambdas(name, topLeft, bottomRight) {
  return listLambdas(results[name].final, createRectangleFilter(topLeft, bottomRight));
}

describe.each(['coarse', 'final'])('the %s map', (quality) => {
  test.each([
    ['tea', 'timer', -8.5, [0.33, 0.22]],
    ['tea', 'pot', -4.5, [0.65, 0.3]],
    ['tea', 'bottles', 6.5, [0.88, 0.33]],
    ['road', 'sign', 4.5, [0.62, 0.26]],
    ['dinosaurs', 'left figure', -4.5, [0.25, 0.42]],
    ['dinosaurs', 'right head', 0.75, [0.62, 0.58]],
    ['dinosaurs', 'plates', 4, [0.75, 0.3]],
  ])('of %s has the %s at lambda %d', (name, _, expectedLambda, point) => {
    const lambda = getTapLambda(results[name][quality], results[name].frame, point);

    expect(Math.abs(lambda - expectedLambda)).toBeLessThan(TOLERANCES[quality]);
  });

  test.each([
    ['tea', 'timer', -8.5],
    ['dinosaurs', 'left figure', -4.5],
  ])('of %s has its default focus on the %s', (name, _, expectedLambda) => {
    const { frame } = results[name];

    const { defaultFocus } = summarizeDepth(results[name][quality], frame);

    const lambda = convertFocusToLambda(defaultFocus, frame.model);
    expect(Math.abs(lambda - expectedLambda)).toBeLessThan(TOLERANCES[quality]);
  });

  test.each([
    ['tea', [-11.5, 7.5]],
    ['road', [-15.5, 4.5]],
  ])('of %s has a focus range just wider than %j', (name, [nearLambda, farLambda]) => {
    const { frame } = results[name];

    const { focusRange } = summarizeDepth(results[name][quality], frame);

    const margins = [
      nearLambda - convertFocusToLambda(focusRange.min, frame.model),
      convertFocusToLambda(focusRange.max, frame.model) - farLambda,
    ];
    expect(Math.min(...margins)).toBeGreaterThan(0);
    expect(Math.max(...margins)).toBeLessThan(3);
  });
});

test('the lower half of the hedge has a median lambda of about -10', () => {
  const lambdas = listRectangleLambdas('road', [0, 0.65], [1, 1]).sort((a, b) => a - b);

  const medianLambda = lambdas[Math.floor(lambdas.length / 2)];

  expect(Math.abs(medianLambda + 10)).toBeLessThan(TOLERANCES.final);
});

describe('the textureless wall behind the dinosaurs', () => {
  test('is behind the left figure and no farther than the back of the floor', () => {
    const lambdas = listRectangleLambdas('dinosaurs', [0.02, 0.03], [0.98, 0.17]);

    expect(Math.min(...lambdas)).toBeGreaterThan(-3);
    expect(Math.max(...lambdas)).toBeLessThan(13);
  });

  test('is smooth', () => {
    const lambdas = listRectangleLambdas('dinosaurs', [0.45, 0.05], [0.55, 0.2]);

    expect(getSpread(lambdas)).toBeLessThan(2);
  });
});

test.each([
  ['street sign', [0.5, 0.2], [0.77, 0.25]],
  ['clipped window frame', [0.88, 0.02], [0.91, 0.35]],
])('the %s is flat, without outliers', (_, topLeft, bottomRight) => {
  expect(getSpread(listRectangleLambdas('road', topLeft, bottomRight))).toBeLessThan(1.5);
});

test.each([
  ['hci-boxes', 13],
  ['hci-sideboard', 6],
])('bench:depth reports a BadPix(0.07) on %s of at most %d %%', (scene, maxPercent) => {
  const sceneDirectory = getSamplePath(`light-fields/${scene}`);

  const output = execFileSync('npm', ['run', '--silent', 'bench:depth', '--', sceneDirectory]);

  expect(JSON.parse(output).badPix007).toBeLessThanOrEqual(maxPercent);
});
