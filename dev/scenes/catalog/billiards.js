import { createModels, createPart, transformModel } from '../modeling/parts';
import { createBlock, createLightString } from '../modeling/props';
import { createLathe, createSheet, createSphere, createWall } from '../modeling/shapes';
import { getWoodGrain } from '../modeling/textures';
import { createRandom, hashIntegers } from '../random';
import { getFractalNoise, getNoise, smoothstep } from '../rayTracer/noise';
import { mix, scale } from '../rayTracer/vector';

const BALL_RADIUS = 2.86;
const IVORY = [0.86, 0.79, 0.6];
const INK = [0.004, 0.004, 0.005];
const YELLOW = [0.95, 0.5, 0.005];
const BALL_COLORS = {
  1: YELLOW,
  3: [0.72, 0.012, 0.008],
  4: [0.1, 0.015, 0.22],
  5: [0.95, 0.17, 0.005],
  6: [0.005, 0.2, 0.04],
  7: [0.2, 0.012, 0.012],
  8: INK,
  9: YELLOW,
};

// A stroke is a line between two points, or an arc: centre, radius, middle angle and half sweep.
const DIGIT_STROKES = {
  1: [createLine(0.05, -0.75, 0.05, 0.75), createLine(0.05, 0.75, -0.3, 0.5)],
  3: [createArc(0, 0.38, 0.36, 0.5, 2.1), createArc(0, -0.36, 0.4, -0.5, 2.1)],
  4: [
    createLine(0.2, -0.75, 0.2, 0.75),
    createLine(0.2, 0.75, -0.5, -0.3),
    createLine(-0.5, -0.3, 0.5, -0.3),
  ],
  5: [
    createArc(0, -0.28, 0.46, -0.2, 2.5),
    createLine(-0.33, 0.1, -0.25, 0.75),
    createLine(-0.25, 0.75, 0.35, 0.75),
  ],
  6: [createArc(0, -0.32, 0.43, 0, 4), createLine(-0.37, -0.1, 0.15, 0.75)],
  7: [createLine(-0.4, 0.72, 0.42, 0.72), createLine(0.42, 0.72, -0.15, -0.75)],
  8: [createArc(0, 0.41, 0.35, 0, 4), createArc(0, -0.35, 0.42, 0, 4)],
  9: [createArc(0, 0.32, 0.43, 0, 4), createLine(0.37, 0.1, -0.15, -0.75)],
};

function createLine(startX, startY, endX, endY) {
  const [spanX, spanY] = [endX - startX, endY - startY];
  return function getDistance(x, y) {
    const projection = ((x - startX) * spanX + (y - startY) * spanY) / (spanX ** 2 + spanY ** 2);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(x - startX - fraction * spanX, y - startY - fraction * spanY);
  };
}

function createArc(centerX, centerY, radius, middleAngle, halfSweep) {
  return function getDistance(x, y) {
    const angle = Math.atan2(y - centerY, x - centerX);
    if (Math.abs(angle - middleAngle) > halfSweep) return Infinity;
    return Math.abs(Math.hypot(x - centerX, y - centerY) - radius);
  };
}

/** Ball 0 is the cue ball, and ball 9 is striped. */
function createBall(number, x, z, rotation) {
  function getColor({ local }) {
    if (number === 0 || (number === 9 && Math.abs(local[1]) > 1.65)) return IVORY;
    if (Math.hypot(local[0], local[1]) > 1.3) return BALL_COLORS[number];
    const distances = DIGIT_STROKES[number].map((getDistance) => getDistance(local[0], local[1]));
    return mix(INK, IVORY, smoothstep(0.09, 0.12, Math.min(...distances)));
  }
  const material = { color: getColor, roughness: 0.01, reflectance: 0.055 };
  const ball = createPart(createSphere(BALL_RADIUS, 72), material);
  return transformModel(ball, { position: [x, BALL_RADIUS, z], rotation });
}

function getClothColor({ position: [x, y, z] }) {
  const nap = 0.72 + 0.4 * getNoise(x * 11, y * 11, z * 4) + 0.2 * getFractalNoise(x, 0, z * 0.6);
  return scale(
    [0.005, 0.13, 0.3],
    nap * (0.5 + 0.5 * smoothstep(34, 5, Math.hypot(x, 0.5 * z - 6))),
  );
}

function createTable() {
  const cloth = { color: getClothColor, reflectance: 0 };
  const getRailColor = ({ local }) =>
    mix([0.05, 0.008, 0.004], [0.25, 0.06, 0.015], getWoodGrain(...local));
  return [
    createPart(createSheet(240, 150), cloth),
    createBlock([240, 2, 6], [0, 3, 69], cloth, 0.5),
    createBlock([240, 5.6, 14], [0, 2.4, 78], { color: getRailColor, roughness: 0.04 }, 1),
  ];
}

function createCue() {
  const getShaftColor = ({ local: [x, y, z] }) =>
    mix([0.55, 0.3, 0.1], [0.8, 0.55, 0.27], getWoodGrain(y, x, z));
  return [
    createPart(createLathe('0,0 0.62,0.05 0.62,0.5'), { color: [0.06, 0.2, 0.5] }),
    createPart(createLathe('0.62,0.5 0.63,2.4'), { color: IVORY, roughness: 0.05 }),
    createPart(createLathe('0.63,2.4 1,60'), { color: getShaftColor, roughness: 0.08 }),
  ];
}

function createBottle(position, random) {
  const liquids = [
    [0.9, 0.3, 0.02],
    [0.5, 0.09, 0.008],
    [0.1, 0.22, 0.02],
    [0.9, 0.55, 0.2],
  ];
  const liquid = liquids[Math.floor(random() * liquids.length)];
  const labelColor = scale([0.3, 0.22, 0.13], random());
  const labelHeight = 2 + 2.5 * random();
  // Glass that is lit from behind glows in its middle and is dark at its edges.
  function getColor({ local: [x, y], normal }) {
    if (y > 26.5) return [0.03, 0.015, 0.008];
    if (Math.abs(y - 9) < labelHeight)
      return scale(labelColor, 0.3 + getNoise(x * 0.7, y * 1.3, position[0]));
    return scale(liquid, (0.04 + normal[2] ** 6) * (1.1 - y / 34));
  }
  const shape = createLathe('3.8,0 3.8,16 3.8,19 1.4,22 1.3,29 1.5,30 0,30', 12);
  const bottle = createPart(shape, { color: getColor, isEmissive: true });
  return transformModel(bottle, {
    position,
    scale: [0.8 + 0.3 * random(), 0.7 + 0.3 * random(), 1],
  });
}

function createBar(random) {
  const shelfHeights = [-14, 19];
  function getWallColor({ local: [x, y] }) {
    const row = Math.round(y / 6);
    const column = Math.round(x / 18 + row / 2);
    const isMortar = Math.abs(y / 6 - row) > 0.42 || Math.abs(x / 18 + row / 2 - column) > 0.475;
    const tone = isMortar
      ? 0.3
      : 0.3 + 0.5 * hashIntegers(row, column, 0) + getFractalNoise(x / 3, y / 3, 0);
    const glow = Math.max(
      ...shelfHeights.map((height) => (y > height ? Math.exp((height - y) / 9) : 0)),
    );
    return scale([0.36, 0.11, 0.03], tone * (0.05 + glow));
  }
  const lights = { sag: 13, count: 9, radius: 0.9 };
  return [
    createPart(createWall(700, 400, 430), { color: getWallColor, isEmissive: true }),
    shelfHeights.map((height) => [
      createBlock([500, 3, 24], [0, height - 1.5, 418], { color: [0.06, 0.02, 0.01] }),
      createModels(34, (index) =>
        random() < 0.2
          ? []
          : createBottle([10.5 * index - 175 + 2 * random(), height, 414], random),
      ),
    ]),
    createLightString({ ...lights, start: [-75, 28, 170], end: [12, 34, 220] }, random),
    createLightString({ ...lights, start: [12, 34, 220], end: [95, 26, 230] }, random),
  ];
}

function createModel() {
  return [
    transformModel(createTable(), { rotation: [0, 9, 0] }),
    createBall(8, -1.5, 0, [17, -9, 9]),
    createBall(3, 5.3, 10, [20, 24, -14]),
    createBall(9, -8.7, 19, [12, -20, 32]),
    createBall(0, 1.8, 36),
    createBall(5, 14.2, 26, [10, 40, 20]),
    createBall(6, 13, 55, [30, -20, 0]),
    createBall(4, -21, 38, [0, 20, -20]),
    createBall(7, -8, 58, [20, 30, 10]),
    createBall(1, 25, 46, [10, 0, -25]),
    transformModel(createCue(), { position: [5.2, 3.4, 38], rotation: [0, -38, -80] }),
    createBar(createRandom(2)),
  ];
}

export const BILLIARDS = {
  name: 'billiards',
  capture: { capturedAt: '2026-10-16T20:51:33.000Z', iso: 400, shutterSeconds: 1 / 60 },
  camera: {
    position: [0, 8.6, -29],
    target: [0, 4.8, 0],
    fieldOfViewDegrees: 26,
    nearDepth: 24,
    subjectDepth: 27.5,
  },
  lights: [
    { position: [-20, 52, -18], target: [0, 0, 2], size: [24, 14], color: [0.95, 0.88, 0.76] },
    { position: [12, 50, 26], target: [2, 0, 30], size: [24, 14], color: [0.5, 0.42, 0.3] },
  ],
  ambient: [0.06, 0.07, 0.07],
  getEnvironment: () => [0.1, 0.07, 0.05],
  createModel,
};
