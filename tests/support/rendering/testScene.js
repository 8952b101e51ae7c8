import {
  createDiscMask,
  createFlatPattern,
  createTexturePattern,
  generateLightField,
} from '../lightFields';

const SENSOR_SIZE_PIXELS = 800;

/** Patches of the scene: a textured disc before a textured wall with a plain and a dark area. */
export const SUBJECT = { x: 0.28, y: 0.28, radius: 0.07, lambda: -4 };
export const WALL = { x: 0.75, y: 0.25, radius: 0.07, lambda: 2 };
export const PLAIN_AREA = { x: 0.22, y: 0.78, radius: 0.08 };
export const HIGHLIGHT = { x: 0.75, y: 0.75 };

function maskDisc({ x, y }, radiusPixels) {
  return createDiscMask({
    x: x * SENSOR_SIZE_PIXELS,
    y: y * SENSOR_SIZE_PIXELS,
    radius: radiusPixels,
  });
}

function createWallDisc(center, radiusPixels, level) {
  const pattern = createFlatPattern([level, level, level]);
  return { lambda: WALL.lambda, pattern, mask: maskDisc(center, radiusPixels) };
}

export function generateTestScene() {
  return generateLightField({
    width: SENSOR_SIZE_PIXELS,
    height: SENSOR_SIZE_PIXELS,
    noiseLevel: 0.02,
    planes: [
      {
        lambda: SUBJECT.lambda,
        pattern: createTexturePattern({ color: [0.1, 0.25, 0.4], seed: 2, featurePixels: 24 }),
        mask: maskDisc(SUBJECT, 130),
      },
      createWallDisc(HIGHLIGHT, 14, 1),
      createWallDisc(HIGHLIGHT, 215, 0.012),
      createWallDisc(PLAIN_AREA, 130, 0.2),
      { lambda: WALL.lambda, pattern: createTexturePattern({ contrast: 0.7, featurePixels: 24 }) },
    ],
  }).containerBytes;
}
