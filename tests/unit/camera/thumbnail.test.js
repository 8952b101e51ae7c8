import { PNG } from 'pngjs';

import { convertThumbnailToPng, YUY2_THUMBNAIL_BYTES } from '../../../camera/thumbnail';

/** Converts a black thumbnail that starts with `prefixHex`, and returns `getPixel(x, y)`. */
function convertThumbnail(prefixHex, orientation) {
  const yuy2 = Buffer.alloc(YUY2_THUMBNAIL_BYTES, '0080', 'hex');
  yuy2.write(prefixHex, 'hex');
  const { data, width } = PNG.sync.read(Buffer.from(convertThumbnailToPng(yuy2, orientation)));
  return (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 3)];
}

test('converts YUY2 with full-range BT.601', () => {
  const getPixel = convertThumbnail('515a60f00080ff80', 1);

  expect([0, 1, 2, 3].map((x) => getPixel(x, 0))).toEqual([
    [238, 14, 14],
    [253, 29, 29],
    [0, 0, 0],
    [255, 255, 255],
  ]);
});

test.each([
  [1, 1, 0],
  [3, 126, 127],
  [6, 127, 1],
  [8, 0, 126],
  [99, 1, 0],
])('with orientation %i, moves pixel (1, 0) to (%i, %i)', (orientation, x, y) => {
  expect(convertThumbnail('0080ff80', orientation)(x, y)).toEqual([255, 255, 255]);
});

test('rejects content of another size', () => {
  expect(() => convertThumbnailToPng(new Uint8Array(100), 1)).toThrow('expected 32768');
});
