import { getPhotoName } from '../../dev/roll/photoName';
import { computeSha1 } from '../../dev/scenes/container';
import { exposeSensor } from '../../dev/scenes/exposeSensor';
import { encodePreview } from '../../dev/scenes/previews';
import { createSensor } from '../../dev/scenes/sensor';
import { createSrgbImage } from '../../dev/scenes/srgb';
import { SERIALS, writeLytroFile } from '../../dev/scenes/writeLytroFile';

const { sin } = Math;

const ROLL_LENGTH = 5;
const SENSOR_SIZES = { gen1: [240, 240], gen2: [400, 280] };
const PREVIEW_STEP_PIXELS = 8;
const FIRST_CAPTURE_MS = Date.parse('2027-01-03T12:00:00.000Z');
const CAPTURE_INTERVAL_MS = 60_000;

/** Every small photo shows an orange disc before a blue wall. Points are fractions of the size. */
export const SMALL_SCENE = {
  subject: { lambda: -4, point: { x: 0.32, y: 0.55 }, color: [0.7, 0.3, 0.08] },
  background: { lambda: 4, point: { x: 0.8, y: 0.3 }, color: [0.1, 0.3, 0.6] },
};
const SUBJECT_RADIUS_FRACTION = 0.28;

/** Returns a smooth pattern in (0, 1) whose periods, of 4 to 9 lenslets, do not alias. */
function getTexture(column, row, phase) {
  const waves =
    sin(1.31 * column + 0.43 * row + phase) +
    sin(1.19 * row - 0.52 * column + 2 * phase) +
    sin(0.47 * column + 0.58 * row + 3 * phase);
  return 0.55 + 0.15 * waves;
}

function createSampler({ width, height, pitchPixels }, phase) {
  const { subject, background } = SMALL_SCENE;
  return function sampleRadiance(x, y, u, v) {
    const offsetX = x - subject.lambda * u - subject.point.x * width;
    const offsetY = y - subject.lambda * v - subject.point.y * height;
    const isOnSubject = offsetX ** 2 + offsetY ** 2 < (SUBJECT_RADIUS_FRACTION * height) ** 2;
    const { lambda, color } = isOnSubject ? subject : background;
    const level = getTexture((x - lambda * u) / pitchPixels, (y - lambda * v) / pitchPixels, phase);
    return [color[0] * level, color[1] * level, color[2] * level];
  };
}

/**
 * Generates a small developable photo; each `index` has different sensor data. `scale` multiplies
 * the sensor size, `sensor` holds overrides for `createSensor`, and other options go to
 * `writeLytroFile`, whose result is returned with `name`, `capturedAt` and `preview` added.
 */
export function createSmallPhoto(
  model,
  { index = 0, scale = 1, sensor: overrides, ...options } = {},
) {
  const [width, height] = SENSOR_SIZES[model].map((size) => size * scale);
  const sensor = createSensor(model, { width, height, ...overrides });
  const sampleRadiance = createSampler(sensor, index);
  const preview = encodePreview(
    createSrgbImage(
      Math.floor(sensor.width / PREVIEW_STEP_PIXELS),
      Math.floor(sensor.height / PREVIEW_STEP_PIXELS),
      (x, y) => sampleRadiance(x * PREVIEW_STEP_PIXELS, y * PREVIEW_STEP_PIXELS, 0, 0),
    ),
  );
  const capturedAt = new Date(FIRST_CAPTURE_MS + index * CAPTURE_INTERVAL_MS).toISOString();
  const capture = { capturedAt, preview: model === 'gen2' ? preview : undefined, ...options };
  const files = writeLytroFile(sensor, exposeSensor(sensor, sampleRadiance), capture);
  return { ...files, name: getPhotoName(index), capturedAt: capture.capturedAt, preview };
}

function createRollEntry(model, index, scale) {
  const photo = createSmallPhoto(model, { index, scale });
  return {
    id: photo.pictureId,
    name: photo.name,
    serial: SERIALS[model],
    capturedAt: photo.capturedAt,
    sizeBytes: photo.containerBytes.length,
    sha1: computeSha1(photo.containerBytes),
    readBytes: async () => photo.containerBytes.slice(),
    readThumb: async () => ({ bytes: photo.preview.bytes.slice(), extension: 'jpg' }),
  };
}

const rollEntries = {};

/** A `loadRoll` for the fake camera: five small photos, then one for each of `shotCount` shots. */
export async function loadSmallRoll(model, { shotCount = 0, scale = 1 } = {}) {
  return Array.from({ length: ROLL_LENGTH + shotCount }, (_, index) => {
    const key = [model, index, scale].join();
    rollEntries[key] ??= createRollEntry(model, index, scale);
    return rollEntries[key];
  });
}
