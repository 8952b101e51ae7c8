import { hashIntegers } from '../../../dev/scenes/random';
import { fitLattice } from '../../../modules/light-field/passes/lensletGrid/fitLattice';
import {
  createLattice,
  getTileCenter,
} from '../../../modules/light-field/passes/lensletGrid/lattice';
import { measureLensletError } from '../../support/development/viewMetrics';

const GRID = { origin: { x: 1640, y: 1640 }, pitch: 10, scale: { x: 1, y: 1 }, rotation: 0 };
const FRAME = { model: 'gen1', width: 3280, height: 3280, grid: GRID };
const LATTICE = createLattice(GRID);
const EDGE_LENSLET = [160, 0];

function createMeasurements(getDisplacement) {
  return Array.from({ length: 256 }, (_, index) => {
    const position = getTileCenter(FRAME, { width: 16, height: 16 }, index);
    return { position, displacement: getDisplacement(position, index), weight: 1 };
  });
}

const getRandomDisplacement = (index) => [0, 1].map((axis) => 6 * hashIntegers(index, axis, 1) - 3);

test('corrects a translation, a rotation and a scale', () => {
  const measurements = createMeasurements(([x, y]) => [
    1 + 0.0002 * (x - 1640) - 0.0005 * (y - 1640),
    -0.5 + 0.0005 * (x - 1640) + 0.0002 * (y - 1640),
  ]);

  const lattice = fitLattice(FRAME, LATTICE, measurements);

  expect(measureLensletError(lattice, EDGE_LENSLET, [3241.32, 1640.3])).toBeLessThan(0.02);
});

test('ignores a third of the tiles that measured the scene instead of the lattice', () => {
  const measurements = createMeasurements((_, index) =>
    index % 3 === 0 ? getRandomDisplacement(index) : [1, 1],
  );

  const lattice = fitLattice(FRAME, LATTICE, measurements);

  expect(measureLensletError(lattice, EDGE_LENSLET, [3241, 1641])).toBeLessThan(0.02);
});

test('does not extrapolate the noise of a few tiles in one corner', () => {
  const measurements = createMeasurements((_, index) => [1 + 0.1 * (index % 2), 1]).filter(
    ({ position }) => Math.max(...position) < 400,
  );

  const lattice = fitLattice(FRAME, LATTICE, measurements);

  expect(measureLensletError(lattice, EDGE_LENSLET, [3241, 1641])).toBeLessThan(0.15);
});

test('keeps the lattice when the tiles disagree', () => {
  const measurements = createMeasurements((_, index) => getRandomDisplacement(index));

  expect(fitLattice(FRAME, LATTICE, measurements)).toBe(LATTICE);
});

test('keeps the lattice when only three tiles show it', () => {
  expect(fitLattice(FRAME, LATTICE, createMeasurements(() => [1, 1]).slice(0, 3))).toBe(LATTICE);
});
