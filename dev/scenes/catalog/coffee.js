import { createModels, createPart, transformModel } from '../modeling/parts';
import {
  createBlock,
  createBulb,
  createLightString,
  pickPoint,
  STREET_LAMPS,
} from '../modeling/props';
import {
  createLathe,
  createLeaf,
  createSphere,
  createTube,
  createWall,
  deformShape,
} from '../modeling/shapes';
import { createPlankTexture, sampleGradient } from '../modeling/textures';
import { createRandom } from '../random';
import { getFractalNoise, getNoise, smoothstep } from '../rayTracer/noise';
import { mix, scale } from '../rayTracer/vector';

const PORCELAIN = [0.85, 0.82, 0.76];
const BRASS = { color: [0.95, 0.66, 0.3], roughness: 0.04, isMetal: true };

/** A speckled glaze that thins to the porcelain within `rimWidth` of `rimV` along the profile. */
function createGlaze(rimV, rimWidth) {
  function getColor({ local: [x, y, z], v }) {
    const glaze = mix(
      [0.015, 0.17, 0.19],
      [0.09, 0.38, 0.36],
      getFractalNoise(x * 0.6, y * 1.5, z * 0.6),
    );
    const speckled = scale(glaze, 1 - 0.7 * smoothstep(0.82, 0.9, getNoise(x * 7, y * 7, z * 7)));
    return mix(speckled, PORCELAIN, smoothstep(rimWidth + 0.04, rimWidth, Math.abs(v - rimV)));
  }
  return { color: getColor, roughness: 0.015, reflectance: 0.08 };
}

/** Milk poured into crema as nested hearts. */
function getLatteColor({ local: [x, , z] }) {
  const swirl = getFractalNoise(x * 0.9, 0, z * 0.9);
  const heartRadius =
    Math.hypot(0.95 * x, 1.08 * z + 0.85 - 1.05 * Math.sqrt(Math.abs(x))) + 0.25 * swirl;
  const rings = smoothstep(0.55, 1, Math.sin(11 * heartRadius)) * smoothstep(1, 1.6, heartRadius);
  const milk = smoothstep(2.75, 2.55, heartRadius) * (1 - 0.85 * rings);
  const crema = mix(
    [0.5, 0.22, 0.055],
    [0.17, 0.05, 0.012],
    smoothstep(2.6, 5, Math.hypot(x, z) + swirl),
  );
  return scale(mix(crema, [0.88, 0.78, 0.62], milk), 0.88 + 0.16 * getNoise(x * 12, 0, z * 12));
}

function createCup() {
  const bowl = createLathe('0,0.6 2.1,0.6 2.1,1.1 4.3,2.6 4.9,6.3 4.9,6.7 4.45,6.7 4.35,5', 72);
  const saucer = createLathe('0,0 4,0 7.2,1.1 7.5,1.6 7,1.55 4,0.6 0,0.6', 72);
  const getHandleCenter = (v) => [
    5 + 1.75 * Math.sin(5.2 * v - 1) + 0.7 * (v - 0.5),
    4.2 - 1.45 * Math.cos(5.2 * v - 1),
    0,
  ];
  const latte = createPart(createLathe('4.45,6.1 3.8,6.2 0,6.25', 56), {
    color: getLatteColor,
    roughness: 0.5,
    reflectance: 0.01,
  });
  return [
    createPart(bowl, createGlaze(1, 0.33)),
    createPart(saucer, createGlaze(0.53, 0)),
    createPart(
      createTube(getHandleCenter, () => 0.42, { columnCount: 16 }),
      createGlaze(0, 0),
    ),
    transformModel(latte, { rotation: [0, -8, 0] }),
  ];
}

function createSpoon() {
  const bowl = createPart(createLathe('0,0 0.8,0.05 1.1,0.45 0.95,0.45 0.7,0.15 0,0.1'), BRASS);
  const handle = createTube(
    (v) => [1.5 + 8 * v, 0.4 + 0.5 * Math.sin(3.5 * v), 0],
    (v) => (0.1 + 0.16 * v) * smoothstep(1.01, 0.96, v),
  );
  return [
    transformModel(bowl, { scale: [1.6, 1, 1.1] }),
    transformModel(createPart(handle, BRASS), { scale: [1, 1, 1.9] }),
  ];
}

function createMacaron(color, position, rotation) {
  const displacePoint = ([x, y, z]) => {
    const spread = 1 + 0.12 * smoothstep(0.65, 0.5, y) * (getNoise(x * 5, y * 7, z * 5) - 0.5);
    return [x * spread, y, z * spread];
  };
  const getShellColor = ({ local: [x, y, z] }) =>
    scale(color, 1 - 0.55 * smoothstep(0.68, 0.5, y) * getNoise(x * 9, y * 9, z * 9));
  const shape = deformShape(
    createLathe('0,0.2 2.1,0.2 2.2,0.45 2,0.62 2.25,0.7 1.9,1.2 0,1.3', 72),
    displacePoint,
  );
  const shell = createPart(shape, { color: getShellColor, roughness: 0.55 });
  const filling = createPart(createLathe('1.7,-0.25 2.1,0 1.7,0.25'), {
    color: [0.85, 0.72, 0.52],
  });
  return transformModel([shell, filling, transformModel(shell, { rotation: [180, 0, 0] })], {
    position,
    rotation,
  });
}

function createBean(random) {
  const roast = mix([0.05, 0.017, 0.007], [0.15, 0.055, 0.02], random());
  const getCrease = ([x, y, z]) =>
    y > 0 ? smoothstep(0.2, 0.03, Math.abs(z + 0.08 * Math.sin(4 * x))) : 0;
  const shape = deformShape(createSphere(1, 24), (point) => [
    point[0],
    point[1] - 0.3 * getCrease(point),
    point[2],
  ]);
  const bean = createPart(shape, {
    color: ({ local }) => scale(roast, 1 - 0.9 * getCrease(local)),
    roughness: 0.4,
  });
  const position = pickPoint(random, [-13, 0.27, 7], [9, 0, 17]);
  return transformModel(bean, {
    position,
    rotation: [40 * random() - 20, 360 * random(), 0],
    scale: [0.6, 0.3, 0.43],
  });
}

function createTulip(random, index) {
  const [lean, height] = [3 + 5 * random(), 11 + 4 * random()];
  const getCenter = (v) => [lean * v ** 2.5, height * v, 0];
  const green = { color: [0.1, 0.24, 0.04], roughness: 0.45, translucency: 0.6 };
  const getColor = ({ u, v }) =>
    mix([0.9, 0.7, 0.45], [0.85, 0.09, 0.16], Math.min(1, 1.3 * v + 0.3 * getNoise(u * 40, 0, 0)));
  const cutPetals = ([x, y, z], u) => [x, y * (0.8 + 0.2 * Math.abs(Math.sin(5 * Math.PI * u))), z];
  const flower = createPart(deformShape(createLathe('0,0 1.5,0.2 1.6,2.2 0.8,3.9'), cutPetals), {
    color: getColor,
    translucency: 0.7,
  });
  const tulip = [
    createPart(
      createTube(getCenter, () => 0.17),
      green,
    ),
    transformModel(flower, { position: getCenter(1), rotation: [0, 0, -5.5 * lean] }),
    transformModel(createPart(createLeaf({ length: 9, width: 1.7, bend: 1.2 }), green), {
      position: [0, 6, 0],
    }),
  ];
  return transformModel(tulip, { rotation: [0, 137 * index, 0] });
}

function createVase(random) {
  const vase = createLathe('0,0 2.6,0 4,3 3,6 1.6,7.4 2.1,8.6 1.4,8');
  return [
    createPart(vase, { color: PORCELAIN, roughness: 0.03 }),
    createModels(8, (index) => createTulip(random, index)),
  ];
}

function createCandle(position) {
  const glow = [
    [0.16, 0.025, 0.003],
    [0.9, 0.26, 0.025],
    [2.4, 1.3, 0.35],
  ];
  const getColor = ({ local: [x, y], u }) =>
    sampleGradient(
      glow,
      Math.exp(-0.42 * Math.hypot(x, 0.8 * (y - 3))) * (1 + 0.16 * Math.sin(150 * u)),
    );
  const holder = createPart(createLathe('0,0 2.2,0 2.8,2.5 2.5,5.4 2.3,5.4 2.3,1'), {
    color: getColor,
    isEmissive: true,
  });
  return transformModel(holder, { position });
}

function createWindow(random) {
  const night = [
    [0.004, 0.008, 0.02],
    [0.012, 0.035, 0.075],
    [0.05, 0.12, 0.2],
  ];

  const getColor = ({ local: [x, y] }) =>
    sampleGradient(night, 1.5 * getFractalNoise(x * 0.06, y * 0.015, 0) - 0.25);
  const frame = { color: [0.09, 0.04, 0.02], roughness: 0.4 };
  const lights = { sag: 9, count: 17, radius: 0.72 };
  return [
    createPart(createWall(600, 600, 330), { color: getColor, isEmissive: true }),
    [-42, 18].map((x) => createBlock([3, 160, 3], [x, 0, 150], frame)),
    createLightString({ ...lights, start: [-85, -5, 130], end: [85, 0, 140] }, random),
    createLightString({ ...lights, start: [-85, -12, 140], end: [85, -19, 130] }, random),
    createModels(26, (index) =>
      createBulb(
        pickPoint(random, [0, -70, 300], [270, 90, 20]),
        0.6 + 0.6 * random(),
        STREET_LAMPS[index % STREET_LAMPS.length],
      ),
    ),
  ];
}

function createModel() {
  const random = createRandom(11);
  const color = createPlankTexture([0.03, 0.012, 0.006], [0.19, 0.085, 0.035], 15);
  const table = createBlock([150, 4, 80], [0, -2, 0], {
    color,
    roughness: 0.045,
    reflectance: 0.03,
  });
  const plate = createPart(createLathe('0,0 5,0 7.6,1 7.2,1.1 5,0.4 0,0.4'), {
    color: PORCELAIN,
    roughness: 0.03,
  });
  const dessert = [
    plate,
    createMacaron([0.45, 0.6, 0.2], [1.8, 1.7, 0]),
    createMacaron([0.9, 0.6, 0.14], [1.6, 4.25, 0], [0, 40, 3]),
    createMacaron([0.85, 0.2, 0.27], [-2.2, 2.5, -1.4], [0, -25, 58]),
  ];
  return [
    table,
    transformModel(createCup(), { position: [-1.8, 0, 0], rotation: [0, 20, 0] }),
    transformModel(createSpoon(), { position: [7, 0, -3.6], rotation: [0, -48, 0] }),
    createModels(22, () => createBean(random)),
    transformModel(dessert, { position: [9.5, 0, 17] }),
    transformModel(createVase(random), { position: [-12.5, 0, 27], scale: 0.74 }),
    createCandle([1.5, 0, 32]),
    createCandle([25, 0, 33]),
    createWindow(random),
  ];
}

export const COFFEE = {
  name: 'coffee',
  capture: { capturedAt: '2026-09-20T19:26:55.000Z', iso: 320, shutterSeconds: 1 / 50 },
  camera: {
    position: [0, 21, -33],
    target: [0, 6.7, 0],
    fieldOfViewDegrees: 33,
    nearDepth: 31.5,
    subjectDepth: 35,
  },
  lights: [
    { position: [-44, 54, -14], target: [0, 0, 4], size: [26, 34], color: [1.15, 0.98, 0.76] },
    { position: [52, 10, -22], target: [0, 4, 0], size: [16, 18], color: [0.3, 0.21, 0.13] },
  ],
  ambient: [0.14, 0.12, 0.1],
  getEnvironment: ([x, y, z]) =>
    mix(
      [0.05, 0.05, 0.06],
      [0.6, 0.48, 0.36],
      smoothstep(0.35, 0.85, getNoise(2 * x, 2 * y, 2 * z)) * smoothstep(0.8, 0.5, z),
    ),
  createModel,
};
