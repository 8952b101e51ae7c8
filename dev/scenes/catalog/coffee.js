import { createModels, createPart, transformModel } from '../modeling/parts';
import { createBlock, createBulb, createLightString, pickPoint } from '../modeling/props';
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
const GLAZE = [0.03, 0.36, 0.38];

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
  const getCupColor = ({ v }) => mix(GLAZE, PORCELAIN, smoothstep(0.62, 0.67, v));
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
    createPart(bowl, { color: getCupColor, roughness: 0.015 }),
    createPart(saucer, { color: GLAZE, roughness: 0.015 }),
    createPart(
      createTube(getHandleCenter, () => 0.42, { columnCount: 16 }),
      { color: GLAZE, roughness: 0.015 },
    ),
    transformModel(latte, { rotation: [0, -8, 0] }),
  ];
}

function createMacaron(color, position, rotation) {
  const crumble = ([x, y, z]) => {
    const spread = 1 + 0.12 * smoothstep(0.65, 0.5, y) * (getNoise(x * 5, y * 7, z * 5) - 0.5);
    return [x * spread, y, z * spread];
  };
  const getShellColor = ({ local: [x, y, z] }) =>
    scale(color, 1 - 0.55 * smoothstep(0.68, 0.5, y) * getNoise(x * 9, y * 9, z * 9));
  const shape = deformShape(
    createLathe('0,0.2 2.1,0.2 2.2,0.45 2,0.62 2.25,0.7 1.9,1.2 0,1.3', 72),
    crumble,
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
  const roast = mix([0.035, 0.012, 0.005], [0.11, 0.04, 0.014], random());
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
  const position = pickPoint(random, [7, 0.27, -5.5], [13, 0, 6]);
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
  const color = ({ u, v }) =>
    mix([0.9, 0.7, 0.45], [0.85, 0.09, 0.16], Math.min(1, 1.3 * v + 0.3 * getNoise(u * 40, 0, 0)));
  const cutPetals = ([x, y, z], u) => [x, y * (0.8 + 0.2 * Math.abs(Math.sin(5 * Math.PI * u))), z];
  const flower = createPart(deformShape(createLathe('0,0 1.5,0.2 1.6,2.2 0.8,3.9'), cutPetals), {
    color,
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
  const color = ({ local: [x, y], u }) =>
    sampleGradient(
      glow,
      Math.exp(-0.42 * Math.hypot(x, 0.8 * (y - 3))) * (1 + 0.16 * Math.sin(150 * u)),
    );
  const holder = createPart(createLathe('0,0 2.2,0 2.8,2.5 2.5,5.4 2.3,5.4 2.3,1'), {
    color,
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
  const lampColors = [
    [7, 3, 0.6],
    [6, 0.7, 0.3],
    [0.8, 3.4, 4.4],
    [6, 4.6, 2.4],
  ];
  const color = ({ local: [x, y] }) =>
    sampleGradient(night, 1.5 * getFractalNoise(x * 0.06, y * 0.015, 0) - 0.25);
  const frame = { color: [0.09, 0.04, 0.02], roughness: 0.4 };
  const lights = { sag: 9, count: 15, radius: 0.5, color: [7, 3.4, 0.9] };
  return [
    createPart(createWall(600, 600, 330), { color, isEmissive: true }),
    [-42, 18].map((x) => createBlock([3, 160, 3], [x, 0, 150], frame)),
    createLightString({ ...lights, start: [-70, -5, 130], end: [70, 0, 140] }, random),
    createLightString({ ...lights, start: [-70, -14, 140], end: [70, -22, 130] }, random),
    createModels(26, (index) =>
      createBulb(
        pickPoint(random, [0, -70, 300], [270, 90, 20]),
        0.6 + 0.6 * random(),
        lampColors[index % lampColors.length],
      ),
    ),
  ];
}

function createModel() {
  const random = createRandom(11);
  const color = createPlankTexture([0.04, 0.014, 0.006], [0.24, 0.1, 0.035], 15);
  const table = createBlock([150, 4, 90], [0, -2, 0], { color, roughness: 0.09 });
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
    transformModel(createCup(), { position: [-2.6, 0, 0], rotation: [0, 20, 0] }),
    createModels(17, () => createBean(random)),
    transformModel(dessert, { position: [10, 0, 19] }),
    transformModel(createVase(random), { position: [-15, 0, 34], scale: 0.85 }),
    createCandle([1, 0, 36]),
    createCandle([26, 0, 38]),
    createWindow(random),
  ];
}

export const COFFEE = {
  name: 'coffee',
  capture: { capturedAt: '2026-09-20T19:26:55.000Z', iso: 320, shutterSeconds: 1 / 50 },
  camera: {
    position: [0, 21, -35],
    target: [0, 6.4, 0],
    fieldOfViewDegrees: 31,
    nearDepth: 33.5,
    subjectDepth: 37,
  },
  lights: [
    { position: [-46, 50, -16], target: [0, 0, 4], size: [26, 34], color: [1.15, 0.98, 0.76] },
    { position: [40, 34, 44], target: [0, 0, 5], size: [16, 16], color: [0.36, 0.2, 0.08] },
  ],
  ambient: [0.14, 0.12, 0.1],
  getEnvironment: ([, , z]) => mix([0.2, 0.16, 0.13], [0.02, 0.04, 0.07], smoothstep(-0.4, 0.7, z)),
  createModel,
};
