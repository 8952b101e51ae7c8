import { createModels, createPart, transformModel } from '../modeling/parts';
import { createBlock, createBulb, createFoliage, pickPoint } from '../modeling/props';
import {
  createLathe,
  createLeaf,
  createSheet,
  createSphere,
  createWall,
  deformShape,
  FULL_TURN,
} from '../modeling/shapes';
import { createPlankTexture, sampleGradient } from '../modeling/textures';
import { createRandom } from '../random';
import { getFractalNoise, getNoise, smoothstep } from '../rayTracer/noise';
import { mix, scale } from '../rayTracer/vector';

const RADIUS = 4;
const SEGMENT_COUNT = 11;
const PITH = [0.8, 0.62, 0.32];

function createPeel(darkColor, lightColor) {
  return {
    color: ({ local: [x, y, z] }) =>
      scale(
        mix(darkColor, lightColor, getFractalNoise(x * 0.4, y * 0.4, z * 0.4)),
        0.84 + 0.16 * smoothstep(0.1, 0.45, getNoise(x * 7, y * 7, z * 7)),
      ),
    roughness: 0.33,
    reflectance: 0.03,
    bump: { frequency: 6, strength: 0.4 },
  };
}

const ORANGE_PEEL = createPeel([0.85, 0.16, 0.004], [0.95, 0.33, 0.008]);

function getPulpColor({ local: [x, , z] }) {
  const radius = Math.hypot(x, z) / RADIUS;
  const turns = Math.atan2(z, x) / FULL_TURN;
  const segment =
    SEGMENT_COUNT * turns + 0.16 * Math.sin(3 * FULL_TURN * turns) + 0.12 * getNoise(x, 0, z);
  const fromMiddle = Math.abs(segment - Math.round(segment));
  const membrane = smoothstep(0.04, 0.008, (0.5 - fromMiddle) * radius);
  const rim = smoothstep(0.85, 0.89, radius + 1.1 * fromMiddle ** 4);
  const core = smoothstep(0.13, 0.07, radius);
  const vesicles = getFractalNoise(turns * 80, radius * 5, 0);
  const pulp = mix([0.62, 0.11, 0.002], [0.85, 0.31, 0.012], smoothstep(0.25, 0.8, vesicles));
  const flesh = mix(pulp, PITH, Math.max(0.8 * membrane, rim, core));
  return mix(flesh, [0.95, 0.36, 0.01], smoothstep(0.9, 0.97, radius));
}

function createHalfOrange() {
  const sphere = createSphere(RADIUS);
  const hemisphere = { ...sphere, getPoint: (u, v) => sphere.getPoint(u, v / 2) };
  const pulp = {
    color: getPulpColor,
    roughness: 0.22,
    reflectance: 0.009,
    bump: { frequency: 5, strength: 0.7 },
  };
  return [createPart(hemisphere, ORANGE_PEEL), createPart(createLathe('4,0 2,0.05 0,0', 56), pulp)];
}

function createOrange() {
  const shape = deformShape(createSphere(RADIUS), ([x, y, z], u, v) => {
    const dimple = 0.35 * smoothstep(0.88, 1, v);
    return scale([x, 0.95 * y - dimple, z], 0.97 + 0.06 * getNoise(x * 0.35, y * 0.35, z * 0.35));
  });
  const stalk = createLathe('0.5,3.4 0.4,3.7 0.15,3.7 0.14,4.4 0,4.4', 8);
  return [createPart(shape, ORANGE_PEEL), createPart(stalk, { color: [0.14, 0.17, 0.03] })];
}

function createLemon() {
  const shape = createLathe('0,-4.2 0.6,-4 1,-3.5 2.9,-2.2 3.2,0.8 2,3.1 0.7,3.7 0.5,4.4 0,4.5');
  return createPart(shape, createPeel([0.85, 0.55, 0.01], [0.92, 0.72, 0.04]));
}

function createCitrusLeaf(position, rotation) {
  function getColor({ u, v }) {
    const across = Math.abs(u - 0.5);
    const sideVeins = smoothstep(0.85, 1, Math.sin(50 * (v - 0.4 * across)));
    const veins = Math.max(smoothstep(0.035, 0.01, across), 0.18 * sideVeins);
    const blade = mix([0.012, 0.05, 0.008], [0.06, 0.15, 0.014], getFractalNoise(5 * u, 9 * v, 0));
    return mix(blade, [0.17, 0.27, 0.04], veins);
  }
  const shape = createLeaf({ length: 6, width: 2.6, bend: 0.8, rowCount: 20 });
  const material = { color: getColor, roughness: 0.4, reflectance: 0.04, translucency: 0.8 };
  return transformModel(createPart(shape, material), { position, rotation });
}

function createBowlOfFruit() {
  const shape = createLathe('0,0 5,0 5,0 5,1 9.5,3 12,8.6 12,9 11.4,9 9,3.6 4,1.8 0,1.8', 64);
  function getGlaze({ local: [x, y, z], u }) {
    const petals = Math.abs(y - 5.2) - 1.7 * Math.abs(Math.sin(11 * FULL_TURN * u));
    const line = Math.min(Math.abs(petals) * 0.5, Math.abs(y - 7.6), Math.abs(y - 9) * 0.4);
    const cobalt = scale([0.01, 0.07, 0.3], 0.6 + 0.8 * getFractalNoise(x, y, z));
    return mix([0.8, 0.8, 0.76], cobalt, smoothstep(0.08, 0.16, line));
  }
  return [
    createPart(shape, { color: getGlaze, roughness: 0.02 }),
    transformModel(createOrange(), { position: [-5, 9, -3], rotation: [-30, 0, 40] }),
    transformModel(createOrange(), { position: [5.5, 9, 2], rotation: [0, 0, -40] }),
    transformModel(createOrange(), { position: [-2, 9, 5] }),
    transformModel(createOrange(), { position: [0, 14, 1], rotation: [-20, 0, -10] }),
    transformModel(createLemon(), { position: [2.6, 9.8, -5.5], rotation: [0, -20, 105] }),
    createCitrusLeaf([0.5, 18, -0.3], [-50, -60, 0]),
  ];
}

function createNapkin() {
  const getHeight = (x, z) => 0.05 + 1.3 * getNoise(x * 0.07 + 3, 2, z * 0.3 + x * 0.1) ** 2;
  function getColor({ local: [x, , z] }) {
    const weave = 0.8 + 0.15 * (getNoise(x * 9, 0, z) + getNoise(x, 5, z * 9));
    const isStripe = [8.4, 10, 10.4, 10.8, 12.4].some((at) => Math.abs(Math.abs(x) - at) < 0.22);
    return scale(isStripe ? [0.05, 0.14, 0.36] : [0.66, 0.63, 0.57], weave);
  }
  return createPart(createSheet(30, 34, { cellCount: 60, getHeight }), { color: getColor });
}

function createGarden(random) {
  const colors = [
    [0.02, 0.07, 0.01],
    [0.2, 0.34, 0.03],
  ];
  const hedge = [
    [0.01, 0.03, 0.008],
    [0.06, 0.14, 0.02],
    [0.35, 0.45, 0.1],
    [0.9, 0.85, 0.4],
  ];
  const getHedgeColor = ({ local: [x, y] }) =>
    sampleGradient(hedge, 1.6 * getFractalNoise(x * 0.06, y * 0.06, 0) - 0.42 - x / 520 + y / 400);
  return [
    createPart(createWall(700, 500, 420), { color: getHedgeColor, isEmissive: true }),
    createModels(16, () => {
      const center = pickPoint(random, [20, -22, 250], [230, 70, 130]);
      const foliage = { center, size: [56, 44, 40], count: 330, leafLength: 7, colors };
      const position = pickPoint(random, [center[0], center[1], center[2] - 22], [30, 30, 4]);
      const fruit = transformModel(createPart(createSphere(3.2, 16), ORANGE_PEEL), { position });
      return [createFoliage(foliage, random), fruit];
    }),
    createModels(46, () => {
      const position = pickPoint(random, [0, -8, 290], [230, 70, 50]);
      return createBulb(position, 0.55 + 0.6 * random(), [3, 2.8, 1.1]);
    }),
  ];
}

function createModel() {
  const color = createPlankTexture([0.1, 0.05, 0.025], [0.38, 0.24, 0.13], 13);
  const table = createBlock([170, 4, 130], [0, -2, 0], { color, roughness: 0.5 });
  return [
    transformModel(table, { rotation: [0, -14, 0], position: [0, 0, 2] }),
    transformModel(createHalfOrange(), { position: [-3.2, 3.7, -1], rotation: [-58, 14, 0] }),
    transformModel(createOrange(), { position: [4.4, 3.85, 5], rotation: [-16, 0, -8] }),
    createCitrusLeaf([4.9, 7.8, 3.9], [-35, 30, -66]),
    createCitrusLeaf([2, 0.1, -2.5], [67, 115, 0]),
    transformModel(createLemon(), { position: [14, 3.4, 24], rotation: [0, 25, 86] }),
    transformModel(createHalfOrange(), { position: [-17, 3.9, 15], rotation: [-25, -40, 0] }),
    transformModel(createOrange(), { position: [24, 3.8, 44], rotation: [-30, 0, 50] }),
    transformModel(createNapkin(), { position: [21, 0, 21], rotation: [0, 24, 0] }),
    transformModel(createBowlOfFruit(), { position: [-7, 0, 46], scale: 0.9 }),
    createGarden(createRandom(4)),
  ];
}

export const ORANGES = {
  name: 'oranges',
  capture: { capturedAt: '2026-09-20T16:42:10.000Z', iso: 80, shutterSeconds: 1 / 800 },
  camera: {
    position: [0, 14, -40],
    target: [0, 6.6, 0],
    fieldOfViewDegrees: 27,
    nearDepth: 35,
    subjectDepth: 41,
  },
  lights: [
    {
      position: [-300, 300, -70],
      target: [0, 0, 0],
      size: [70, 70],
      color: [1.3, 1.12, 0.82],
      getTransmission: ([x, y, z]) =>
        Math.max(
          smoothstep(14, 7, Math.hypot(x + y - 4, z)),
          0.15 +
            0.85 * smoothstep(0.36, 0.54, getFractalNoise((x + y) * 0.09, 0, (z + 0.4 * y) * 0.09)),
        ),
    },
  ],
  ambient: [0.3, 0.28, 0.22],
  getEnvironment: (direction) => mix([0.22, 0.22, 0.15], [0.26, 0.3, 0.38], direction[1]),
  createModel,
};
