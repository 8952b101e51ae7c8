import { createModels, createPart, transformModel } from '../modeling/parts';
import { createBulb, createFoliage, pickPoint } from '../modeling/props';
import {
  createLathe,
  createLeaf,
  createSheet,
  createSphere,
  createTube,
  createWall,
  deformShape,
  FULL_TURN,
} from '../modeling/shapes';
import { sampleGradient } from '../modeling/textures';
import { createRandom } from '../random';
import { getFractalNoise, getNoise, smoothstep } from '../rayTracer/noise';
import { mix, scale } from '../rayTracer/vector';

const MOSS_COLORS = [
  [0.03, 0.06, 0.008],
  [0.1, 0.2, 0.012],
  [0.3, 0.38, 0.03],
];
const OPEN_CAP = '4.5,-0.2 4.7,0.2 3.9,1.6 2,2.7 0,2.8';
const YOUNG_CAP = '2.8,-1 3.4,-0.3 3.2,1.8 1.6,3.1 0,3.2';

function getGroundHeight(x, z) {
  return 2.6 * getNoise(x * 0.13, 0, z * 0.13) + 0.9 * getNoise(x * 0.45, 4, z * 0.45) - 2;
}

function standOnGround(model, x, z, transform) {
  return transformModel(model, { ...transform, position: [x, getGroundHeight(x, z), z] });
}

function createMushroom(capProfile, random) {
  const displacePoint = ([x, y, z]) => [x, y + 0.5 * getNoise(x * 0.4, 1, z * 0.4), z];
  const cap = deformShape(createLathe(capProfile), displacePoint);
  const getCapColor = ({ local: [x, y, z], v }) =>
    sampleGradient(
      [
        [0.9, 0.25, 0.02],
        [0.72, 0.035, 0.005],
        [0.42, 0.006, 0.003],
      ],
      1.1 * v + 0.5 * getFractalNoise(x, y, z) - 0.2,
    );
  const getGillColor = ({ u }) =>
    scale([0.8, 0.68, 0.45], 0.8 + 0.2 * Math.sin(70 * FULL_TURN * u));
  const getStemColor = ({ local: [x, y, z] }) =>
    mix(
      [0.42, 0.3, 0.15],
      [0.88, 0.8, 0.64],
      smoothstep(0.15, 0.7, getFractalNoise(x * 4, y * 0.9, z * 4) + y / 40),
    );
  const warts = createModels(170, () => {
    const phase = 30 * random();
    const shape = deformShape(createSphere(0.08 + 0.17 * random() ** 2, 8), (point) =>
      scale(point, 0.5 + 1.1 * getNoise(point[0] * 8 + phase, point[1] * 8, point[2] * 8)),
    );
    const position = cap.getPoint(random(), 0.22 + 0.7 * random() ** 1.3);
    return transformModel(createPart(shape, { color: [0.88, 0.78, 0.56] }), {
      position,
      scale: [1.1, 0.75, 1.1],
    });
  });
  const head = [
    createPart(cap, {
      color: getCapColor,
      roughness: 0.36,
      bump: { frequency: 4.5, strength: 0.45 },
    }),
    createPart(
      deformShape(cap, ([x, y, z]) => [0.98 * x, y - 0.22, 0.98 * z]),
      { color: getGillColor },
    ),
    warts,
  ];
  const stem = createLathe('1.2,-1 1.6,0.8 0.95,2.2 0.8,5.8 1.45,4.9 1.3,5.4 0.75,6.3 0.8,10');
  const bendStem = ([x, y, z]) => [
    x + 0.4 * Math.sin(y * 0.36),
    y + 0.6 * getNoise(x * 2, 0, z * 2),
    z,
  ];
  return [
    createPart(deformShape(stem, bendStem), { color: getStemColor }),
    transformModel(head, { position: [0, 8.2, 0], rotation: [-7, 0, 5] }),
  ];
}

function createMoss(random) {
  const blade = createLeaf({ length: 0.8, width: 0.21, bend: 1, fold: 0, rowCount: 2 });
  return createModels(4200, () => {
    const distance = 30 + 95 * random() ** 2.2;
    const [x, z] = [(random() - 0.5) * 0.85 * distance, distance - 42];
    const color = sampleGradient(MOSS_COLORS, getNoise(x * 0.3, 8, z * 0.3) + 0.5 * random() - 0.1);
    const part = createPart(blade, { color, translucency: 1, reflectance: 0.01 });
    const tuft = createModels(5, () =>
      transformModel(part, { rotation: [50 * random(), 360 * random(), 0] }),
    );
    return standOnGround(tuft, x, z, { scale: (0.5 + 0.7 * random()) * Math.sqrt(distance / 36) });
  });
}

function createFern(random) {
  return createModels(7, (frondIndex) => {
    const material = {
      color: mix([0.04, 0.15, 0.015], [0.18, 0.33, 0.03], random()),
      translucency: 1,
    };
    const getCenter = (v) => [13 * (1 - Math.cos(1.7 * v)), 19 * Math.sin(1.7 * v), 0];
    const leaflets = createModels(44, (index) => {
      const v = 0.2 + 0.8 * (index / 44);
      const leaf = createLeaf({
        length: 6 * (1.05 - v),
        width: 1.2 - 0.7 * v,
        fold: 0,
        rowCount: 5,
      });
      const rotation = [20, 0, (index % 2 ? 72 : -72) - 90 * v];
      return transformModel(createPart(leaf, material), { position: getCenter(v), rotation });
    });
    const stalk = createPart(
      createTube(getCenter, () => 0.09, { columnCount: 3 }),
      material,
    );
    return transformModel([stalk, leaflets], {
      rotation: [0, 51 * frondIndex + 30 * random(), -30 * random()],
      scale: 0.7 + 0.4 * random(),
    });
  });
}

function createLitter(random) {
  const displacePoint = ([x, y, z]) => [x, y, z - 0.8 * getNoise(1.3 * x, 1.3 * y, 0)];
  const getDeadLeafColor = ({ position: [x, y, z] }) =>
    mix([0.1, 0.03, 0.008], [0.55, 0.24, 0.025], smoothstep(0.3, 0.75, getFractalNoise(x, y, z)));
  return createModels(230, (index) => {
    const [x, , z] = pickPoint(random, [0, 0, 62], [110, 0, 112]);
    const isGrass = index % 2 === 0;
    const shape = isGrass
      ? createLeaf({ length: 4 + 7 * random(), width: 0.25, bend: 0.4 + random(), fold: 0 })
      : deformShape(createLeaf({ length: 4.4, width: 2.8, bend: 0.5, taper: 0.7 }), displacePoint);
    const color = isGrass ? [0.25, 0.36, 0.04] : getDeadLeafColor;
    const rotation = [isGrass ? 0 : 52, 360 * random(), 0];
    return standOnGround(createPart(shape, { color, translucency: 0.8 }), x, z, { rotation });
  });
}

function createTrunk(x, z, radius) {
  const getBarkColor = ({ position }) =>
    mix(
      [0.012, 0.008, 0.005],
      [0.2, 0.12, 0.06],
      smoothstep(
        0.3,
        0.75,
        getFractalNoise(position[0] * 0.8, position[1] * 0.15, position[2] * 0.8),
      ),
    );
  const trunk = createPart(createLathe('1.9,-0.2 1.1,0.5 1,2.5 0.9,22', 16), {
    color: getBarkColor,
  });
  return standOnGround(trunk, x, z, { scale: radius, rotation: [0, 0, 3 * Math.sin(x)] });
}

function createForest(random) {
  const colors = [
    [0.04, 0.12, 0.015],
    [0.36, 0.42, 0.04],
  ];
  const canopy = [
    [0.02, 0.05, 0.02],
    [0.2, 0.3, 0.06],
    [2.6, 2.2, 0.9],
  ];
  const getCanopyColor = ({ local: [x, y] }) =>
    sampleGradient(canopy, 1.4 * getFractalNoise(x * 0.09, y * 0.09, 0) - 0.35 + x / 500 + y / 400);
  const trunks = [
    [-36, 95, 9],
    [33, 170, 6],
    [-22, 240, 6],
    [72, 190, 8],
    [8, 330, 5],
    [-75, 290, 8],
    [80, 370, 6],
    [-110, 330, 7],
  ];
  const ferns = [
    [-19, 34],
    [25, 52],
    [-5, 88],
    [48, 100],
    [-52, 120],
    [14, 140],
    [-30, 170],
  ];
  return [
    createPart(createWall(600, 300, 460), { color: getCanopyColor, isEmissive: true }),
    trunks.map((trunk) => createTrunk(...trunk)),
    ferns.map(([x, z]) => standOnGround(createFern(random), x, z)),
    createModels(26, (index) => {
      const center = pickPoint(random, [0, index % 3 ? 6 : 60, 310], [300, 20, 200]);
      return createFoliage(
        { center, size: [66, 36, 40], count: 170, leafLength: 7.5, colors },
        random,
      );
    }),
    createModels(34, () =>
      createBulb(
        pickPoint(random, [15, 30, 240], [190, 46, 60]),
        0.5 + 0.55 * random(),
        [3.3, 2.6, 0.8],
      ),
    ),
  ];
}

function createModel() {
  const random = createRandom(3);
  const getSoilColor = ({ position: [x, , z] }) =>
    scale(
      sampleGradient(MOSS_COLORS, getFractalNoise(x * 0.3, 8, z * 0.3)),
      0.2 + getNoise(x * 5, 0, z * 3),
    );
  // The cells widen with distance, so that the ground is finest under the subject.
  const ground = deformShape(createSheet(2, 2, { cellCount: 110 }), ([across, , along]) => {
    const [x, z] = [40 * across + 260 * across ** 5, 50 * along + 420 * along ** 5];
    return [x, getGroundHeight(x, z), z];
  });
  return [
    createPart(ground, { color: getSoilColor, reflectance: 0 }),
    standOnGround(createMushroom(OPEN_CAP, random), -2.4, 0, { rotation: [0, 0, 3], scale: 1.08 }),
    standOnGround(createMushroom(YOUNG_CAP, random), 2.6, -2, {
      rotation: [0, 0, -13],
      scale: 0.52,
    }),
    standOnGround(createMushroom(OPEN_CAP, random), 11, 27, { rotation: [0, 0, -8], scale: 0.85 }),
    standOnGround(createMushroom(YOUNG_CAP, random), -16, 15, { rotation: [0, 0, 8], scale: 0.55 }),
    standOnGround(createMushroom(OPEN_CAP, random), 27, 42, { scale: 0.65 }),
    createMoss(random),
    createLitter(random),
    createForest(random),
  ];
}

export const MUSHROOMS = {
  name: 'mushrooms',
  capture: { capturedAt: '2026-10-16T08:12:47.000Z', iso: 160, shutterSeconds: 1 / 160 },
  camera: {
    position: [0, 10.5, -42],
    target: [0, 6.8, 0],
    fieldOfViewDegrees: 27,
    nearDepth: 34,
    subjectDepth: 39.5,
  },
  lights: [
    {
      position: [420, 340, 90],
      target: [0, 0, 0],
      size: [50, 50],
      color: [2.1, 1.65, 0.95],
      getTransmission: ([x, y, z]) =>
        Math.max(
          smoothstep(20, 9, Math.hypot(x - y + 5, z)),
          0.06 + smoothstep(0.44, 0.6, getFractalNoise((x - y) * 0.06, 0, z * 0.045)),
        ),
    },
    { position: [10, 16, -60], target: [0, 6, 0], size: [40, 30], color: [0.24, 0.21, 0.17] },
  ],
  ambient: [0.2, 0.22, 0.14],
  getEnvironment: () => [0.12, 0.18, 0.2],
  haze: { color: [0.17, 0.2, 0.09], distance: 620 },
  createModel,
};
