import { listVideoSettings } from '../../../modules/light-field/encoding/videoSettings';

function listLayouts(size) {
  return listVideoSettings(size).map(({ width, height, rotationDegrees }) => [
    width,
    height,
    rotationDegrees,
  ]);
}

test('a vertical video falls back to rotated frames before it loses resolution', () => {
  expect(listLayouts({ width: 1080, height: 1920 })).toEqual([
    [1080, 1920, 0],
    [1920, 1080, 90],
    [720, 1280, 0],
    [1280, 720, 90],
  ]);
});

test('a landscape video falls back to whole macroblocks at 720p', () => {
  expect(listLayouts({ width: 1552, height: 1080 })).toEqual([
    [1552, 1080, 0],
    [1040, 720, 0],
  ]);
});

test('every setting is an integer, as the native records declare', () => {
  const values = listVideoSettings({ width: 1552, height: 1080 }).flatMap(Object.values);

  expect(values.filter((value) => !Number.isInteger(value))).toEqual([]);
});
