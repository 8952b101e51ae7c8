import { buildPalette, sampleColors } from '../../../modules/light-field/encoding/palette';

const RED = [255, 0, 0];

/** Every colour of a dull 24 x 24 x 24 cube. */
const CUBE_COLORS = Array.from({ length: 24 ** 3 }, (_, index) =>
  [1, 24, 24 ** 2].map((stride) => 100 + (Math.floor(index / stride) % 24)),
);

test('keeps a few colours exactly, sorted from dark to light', () => {
  const palette = buildPalette([[255, 255, 255], RED, [0, 0, 0], RED]);

  expect(palette).toEqual([[0, 0, 0], RED, [255, 255, 255]]);
});

test('gives a flat picture one colour', () => {
  expect(buildPalette(Array(1000).fill(RED))).toEqual([RED]);
});

test('uses all 256 entries for a picture with more colours', () => {
  expect(new Set(buildPalette(CUBE_COLORS).map(String)).size).toBe(256);
});

test('keeps a saturated detail that covers 0.1 % of the picture', () => {
  expect(buildPalette([...CUBE_COLORS, ...Array(14).fill(RED)])).toContainEqual(RED);
});

test('samples every column of a frame', () => {
  const width = 240;
  const rgbaBytes = new Uint8Array(width * width * 4).map((_, offset) => (offset >> 2) % width);

  const columns = sampleColors(rgbaBytes, 0).map(([red]) => red);

  expect(new Set(columns).size).toBe(width);
});
