import { createModels, createPart, transformModel } from '../modeling/parts';
import { createBlock, createBulb, pickPoint, STREET_LAMPS } from '../modeling/props';
import {
  createLathe,
  createSphere,
  createWall,
  deformShape,
  FULL_TURN,
  getRingPoint,
} from '../modeling/shapes';
import { getWoodGrain, sampleGradient } from '../modeling/textures';
import { createRandom, hashIntegers } from '../random';
import { getFractalNoise, smoothstep } from '../rayTracer/noise';
import { addScaled, mix, scale } from '../rayTracer/vector';

const SQUARE_SIZE = 5.5;
const SKY_DISTANCE = 900;
const BASE_PROFILE =
  '0,0 1.9,0 1.9,0 2,0.35 1.75,0.45 1.75,0.45 2,0.8 1.7,1.25 1.2,1.5 1.2,1.5 1.4,1.65 1.1,1.85';

function createVarnishedWood(darkColor, lightColor) {
  const getColor = ({ local: [x, y, z], partIndex }) =>
    mix(darkColor, lightColor, getWoodGrain(2 * y + 31 * partIndex, 2 * z, 2 * x));
  return { color: getColor, roughness: 0.05, reflectance: 0.05 };
}

const BOXWOOD = createVarnishedWood([0.55, 0.3, 0.1], [0.85, 0.62, 0.32]);
const EBONY = createVarnishedWood([0.006, 0.003, 0.003], [0.045, 0.014, 0.008]);

function createCollarProfile(height) {
  const points = [
    [0.55, -0.9],
    [0.6, -0.1],
    [1.4, 0],
    [1.4, 0.25],
    [0.8, 0.3],
    [1.1, 0.5],
    [0.65, 0.65],
  ];
  return points.map(([radius, offset]) => `${radius},${height + offset}`).join(' ');
}

function createBody(profile) {
  return createLathe(`${BASE_PROFILE} ${profile}`, 24);
}

function createBall(radius, position, material) {
  return transformModel(createPart(createSphere(radius, 28), material), { position });
}

const PIECES = {
  pawn: (material) =>
    transformModel(
      [
        createPart(createBody('0.7,2.6 0.55,3.8 1.25,3.9 1.2,4.2 0,4.4'), material),
        createBall(1.08, [0, 5.2, 0], material),
      ],
      { scale: 0.8 },
    ),
  rook(material) {
    const tower = createLathe(
      `${BASE_PROFILE} 0.95,4 1.45,4.3 1.45,4.3 1.5,5.8 1.5,5.8 1,5.8 1,5.8 1,5 0,5`,
      60,
    );
    const cutCrenels = ([x, y, z], u) => [
      x,
      Math.sin(6 * FULL_TURN * u + 0.3) > 0.5 ? Math.min(y, 5.2) : y,
      z,
    ];
    return createPart(deformShape(tower, cutCrenels), material);
  },
  bishop: (material) => [
    createPart(createBody(`${createCollarProfile(4.2)} 1.2,5.5 0.8,6.5 0,7.2`), material),
    createBall(0.32, [0, 7.3, 0], material),
  ],
  queen: (material) => [
    createPart(
      createBody(`0.75,3 ${createCollarProfile(5.6)} 0.7,7.2 1.35,8 0.8,8 0.5,8.5 0,8.6`),
      material,
    ),
    createModels(9, (index) => createBall(0.19, getRingPoint(1.15, 8.08, index / 9), material)),
    createBall(0.33, [0, 8.8, 0], material),
  ],
  king: (material) => [
    createPart(
      createBody(`0.8,3 ${createCollarProfile(6)} 0.75,7.3 1.3,8.5 1.3,8.5 0.4,8.8 0.5,9 0,9.1`),
      material,
    ),
    createBlock([0.48, 1.7, 0.42], [0, 9.75, 0], material, 0.12),
    createBlock([1.35, 0.48, 0.4], [0, 9.9, 0], material, 0.12),
  ],
};

// Pieces by file and rank, counted from 0 at White's left corner.
const WHITE_PIECES = [
  ['king', 3, 1],
  ['pawn', 4, 1],
  ['pawn', 2, 3],
  ['rook', 6, 1],
  ['bishop', 6, 3],
];
const BLACK_PIECES = [
  ['queen', 5, 4],
  ['king', 4, 7],
  ['pawn', 3, 5],
  ['pawn', 7, 6],
  ['rook', 2, 7],
  ['bishop', 3, 6],
];

function createPieces(pieces, material) {
  return pieces.map(([type, file, rank]) =>
    transformModel(PIECES[type](material), {
      position: [(file - 3.5) * SQUARE_SIZE, 0, (rank - 3.5) * SQUARE_SIZE],
    }),
  );
}

function getBoardColor({ local: [x, , z] }) {
  const [file, rank] = [Math.floor(x / SQUARE_SIZE), Math.floor(z / SQUARE_SIZE)];
  const borderOffset = Math.max(Math.abs(x), Math.abs(z)) - 4 * SQUARE_SIZE;
  const isLight = borderOffset > 0 ? Math.abs(borderOffset - 0.6) < 0.15 : (file + rank) & 1;
  return isLight
    ? mix([0.45, 0.27, 0.12], [0.72, 0.52, 0.3], getWoodGrain(z + 40 * rank, 0, 1.5 * x))
    : mix([0.018, 0.006, 0.003], [0.11, 0.035, 0.014], getWoodGrain(x + 40 * file, 0, z));
}

/** The sky at an `elevation` above the horizon and an `azimuth` to the right, both as tangents. */
function getSkyColor(azimuth, elevation) {
  const gradient = [
    [1, 0.42, 0.1],
    [0.8, 0.22, 0.12],
    [0.3, 0.11, 0.19],
    [0.08, 0.07, 0.2],
    [0.05, 0.06, 0.18],
  ];
  const sky = sampleGradient(gradient, 4.6 * elevation + 0.4 * azimuth + 0.14);
  const clouds = smoothstep(
    0.48,
    0.75,
    getFractalNoise(azimuth * 7, elevation * 60 + azimuth * 6, 3),
  );
  const glow = Math.exp(-9 * Math.hypot(azimuth + 0.27, 2 * elevation));
  return addScaled(mix(sky, [0.7, 0.2, 0.16], 0.5 * clouds), [1.3, 0.75, 0.25], glow);
}

function createTower(random) {
  const [x, top, z] = pickPoint(random, [0, -26, 620], [640, 46, 380]);
  const wallColor = mix([0.012, 0.012, 0.035], [0.16, 0.07, 0.12], smoothstep(420, 900, z));
  function getColor({ local, normal, partIndex }) {
    const [column, row] = [local[0] / 4.2, local[1] / 4.6];
    const isWindow = column - Math.floor(column) < 0.6 && row - Math.floor(row) < 0.5;
    const brightness = hashIntegers(Math.floor(column), Math.floor(row), partIndex);
    if (normal[2] > -0.7) return scale(wallColor, 1.5);
    return addScaled(wallColor, [1, 0.52, 0.16], isWindow ? 0.6 * brightness ** 5 : 0);
  }
  const size = [13 + 16 * random(), 200 + 80 * random() ** 5, 18];
  return createBlock(size, [x, top - 100, z], { color: getColor, isEmissive: true });
}

function createCity(random) {
  const getColor = ({ local: [x, y] }) => getSkyColor(x / SKY_DISTANCE, (y + 20) / SKY_DISTANCE);
  return [
    createPart(createWall(1000, 600, SKY_DISTANCE), { color: getColor, isEmissive: true }),
    createModels(110, () => createTower(random)),
    createModels(58, (index) => {
      const position = pickPoint(random, [0, -29, 400], [330, 48, 20]);
      return createBulb(position, 0.8 + 0.9 * random(), STREET_LAMPS[index % STREET_LAMPS.length]);
    }),
  ];
}

function createModel() {
  const game = [
    createBlock([49, 2, 49], [0, -1, 0], { color: getBoardColor, roughness: 0.035 }),
    createPieces(WHITE_PIECES, BOXWOOD),
    createPieces(BLACK_PIECES, EBONY),
  ];
  return [
    transformModel(game, { position: [-5.2, 0, 14], rotation: [0, -22, 0] }),
    createCity(createRandom(7)),
  ];
}

export const CHESS = {
  name: 'chess',
  capture: { capturedAt: '2026-10-16T17:58:02.000Z', iso: 200, shutterSeconds: 1 / 100 },
  camera: {
    position: [0, 10.5, -31],
    target: [0, 5.6, 0],
    fieldOfViewDegrees: 28,
    nearDepth: 27,
    subjectDepth: 31,
  },
  lights: [
    { position: [-110, 42, -8], target: [0, 0, 5], size: [40, 34], color: [1.5, 0.88, 0.42] },
    { position: [50, 50, -70], target: [0, 0, 0], size: [50, 60], color: [0.17, 0.17, 0.26] },
  ],
  ambient: [0.14, 0.1, 0.12],
  getEnvironment: ([x, y]) =>
    mix([0.4, 0.16, 0.14], [0.08, 0.08, 0.18], smoothstep(0, 0.5, y + 0.2 * x)),
  createModel,
};
