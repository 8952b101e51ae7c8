import { convertLambdaToFocus } from '../../modules/light-field/cameraModels';
import { decodeGif } from '../support/decodeGif';
import { setUpScenarios } from '../support/glHost';
import {
  measureHorizontalShift,
  measureMaxChroma,
  measureSharpness,
} from '../support/rendering/imageMetrics';
import { generateTestScene, SUBJECT, WALL } from '../support/rendering/testScene';

const runScenario = setUpScenarios(require.resolve('../support/animationScenarios'));

const GIF = { format: 'gif', durationS: 2 };
const SWAY = {
  ...GIF,
  path: 'sway',
  edit: { focus: convertLambdaToFocus(SUBJECT.lambda, 'gen1'), aperture: 0 },
};
const RACK = { ...GIF, path: 'none', focusMode: 'rack', rackPoints: [SUBJECT, WALL] };
const BLOCK_PIXELS = 4;
const MIDDLE_FRAME_INDEX = 15;

const frames = {};

beforeAll(async () => {
  const clips = await runScenario('renderClips', {
    containerBytes: generateTestScene(),
    clips: {
      real: { ...SWAY, strength: 'real' },
      boosted: { ...SWAY, strength: 'boosted' },
      rack: { ...RACK, edit: { saturation: -1 } },
    },
  });
  for (const [name, { chunks }] of Object.entries(clips)) {
    frames[name] = decodeGif(Buffer.concat(chunks)).frames;
  }
});

/** Averages blocks of pixels. The dither pattern stands still, and would bias a measured shift. */
function removeDithering(frame) {
  const [width, height] = [frame.width / BLOCK_PIXELS, frame.height / BLOCK_PIXELS];
  const data = new Float32Array(width * height * 4);
  for (let pixel = 0; pixel < frame.width * frame.height; pixel++) {
    const row = Math.floor(pixel / frame.width / BLOCK_PIXELS);
    const block = row * width + Math.floor((pixel % frame.width) / BLOCK_PIXELS);
    for (let channel = 0; channel < 3; channel++) {
      data[block * 4 + channel] += frame.data[pixel * 4 + channel] / BLOCK_PIXELS ** 2;
    }
  }
  return { width, height, data };
}

/** Pixels that `patch` moves from one end of the Sway to the other. */
function measureTravel(strength, patch) {
  const [start, end] = [0, MIDDLE_FRAME_INDEX].map((index) =>
    removeDithering(frames[strength][index]),
  );
  return BLOCK_PIXELS * measureHorizontalShift(start, end, patch);
}

test.each(['real', 'boosted'])('a %s GIF keeps the focal plane within 0.5 px', (strength) => {
  expect(Math.abs(measureTravel(strength, SUBJECT))).toBeLessThan(0.5);
});

test('a Boosted GIF travels 3 x as far as a Real one, within 10 %', () => {
  const ratio = measureTravel('boosted', WALL) / measureTravel('real', WALL);

  expect(Math.abs(ratio / 3 - 1)).toBeLessThan(0.1);
});

test.each([
  ['starts sharp on its first', SUBJECT, 0],
  ['ends sharp on its second', WALL, MIDDLE_FRAME_INDEX],
])('Rack %s point', (_, patch, frameIndex) => {
  const values = frames.rack.map((frame) => measureSharpness(frame, patch));

  expect(values[frameIndex]).toBeGreaterThan(0.98 * Math.max(...values));
  expect(values[frameIndex]).toBeGreaterThan(1.25 * Math.min(...values));
});

test('saturation -1 makes every frame grey', () => {
  expect(Math.max(...frames.rack.map(measureMaxChroma))).toBe(0);
});
