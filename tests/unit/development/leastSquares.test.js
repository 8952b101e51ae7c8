import { fitLeastSquares } from '../../../modules/light-field/development/leastSquares';

const NEGLIGIBLE_PENALTY = 1e-9;

test('recovers the coefficients of a polynomial', () => {
  const observations = [-2, -1, 0, 1, 3].map((x) => ({
    terms: [1, x, x * x],
    value: 4 - 3 * x + 0.5 * x * x,
    weight: 1,
  }));

  const coefficients = fitLeastSquares(observations, Array(3).fill(NEGLIGIBLE_PENALTY));

  expect(coefficients).toEqual([4, -3, 0.5].map((value) => expect.closeTo(value, 6)));
});

test('weights each observation', () => {
  const observations = [
    { terms: [1], value: 0, weight: 3 },
    { terms: [1], value: 8, weight: 1 },
  ];

  expect(fitLeastSquares(observations, [NEGLIGIBLE_PENALTY])[0]).toBeCloseTo(2);
});

test('counts a penalty as an observation of 0 with that weight', () => {
  expect(fitLeastSquares([{ terms: [1], value: 6, weight: 1 }], [2])[0]).toBeCloseTo(2);
});

test('returns the priors without observations', () => {
  expect(fitLeastSquares([], [2, 1], [3])).toEqual([3, 0]);
});
