import { measureEdgeResponse } from '../../support/development/edgeResponse';

const SENSOR = { width: 320, height: 320, pitchPixels: 10 };
const EDGE = { x: 160, y: 160, normalRadians: 0.09 };

function measureProfile(getLevelAtPitches) {
  const getLevel = ({ x, y }) =>
    getLevelAtPitches(
      ((x - EDGE.x) * Math.cos(EDGE.normalRadians) + (y - EDGE.y) * Math.sin(EDGE.normalRadians)) /
        SENSOR.pitchPixels,
    );
  return measureEdgeResponse({ width: 106, height: 106, getLevel }, SENSOR, EDGE);
}

test('measures the known MTF50 of a box filter one pitch wide', () => {
  const { mtf50 } = measureProfile((distance) => Math.min(1, Math.max(0, distance + 0.5)));

  expect(mtf50).toBeCloseTo(0.603, 1.7);
});

test('measures overshoot on the dark side of the edge', () => {
  const getDarkLevel = (distance) => (distance > -1 ? -0.2 : 0);

  const { overshoot } = measureProfile((distance) => (distance > 0 ? 1 : getDarkLevel(distance)));

  expect(overshoot).toBeCloseTo(0.2);
});
