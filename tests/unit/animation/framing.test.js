import { getCrop, getOutputSize } from '../../../modules/light-field/animation/framing';

const PICTURES = {
  gen1: { model: 'gen1', width: 1080, height: 1080 },
  gen2: { model: 'gen2', width: 2160, height: 1500 },
  gen2Portrait: { model: 'gen2', width: 1500, height: 2160 },
};

test.each([
  ['gen1', 'landscape', 'video', 1080, 1080],
  ['gen2', 'landscape', 'video', 1552, 1080],
  ['gen2Portrait', 'landscape', 'video', 1080, 1552],
  ['gen1', 'vertical', 'video', 1080, 1920],
  ['gen2', 'vertical', 'video', 1080, 1920],
  ['gen1', 'landscape', 'gif', 480, 480],
  ['gen2', 'landscape', 'gif', 480, 334],
  ['gen2Portrait', 'landscape', 'gif', 480, 690],
  ['gen1', 'vertical', 'gif', 480, 853],
])('a %s %s %s is %i x %i', (picture, orientation, format, width, height) => {
  expect(getOutputSize(PICTURES[picture], { orientation, format })).toEqual({ width, height });
});

test('landscape shows the whole picture at any cropPan', () => {
  const crop = getCrop(PICTURES.gen2, { orientation: 'landscape', cropPan: 0.9 });

  expect(crop).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});

test.each(Object.entries(PICTURES))('the vertical crop of %s is 9:16', (_, info) => {
  const crop = getCrop(info, { orientation: 'vertical', cropPan: 0.5 });

  expect((crop.width * info.width) / (crop.height * info.height)).toBeCloseTo(9 / 16, 6);
});

test.each([
  [0, 0],
  [0.5, 7 / 32],
  [1, 7 / 16],
])('cropPan %d starts the crop of a square picture at %d', (cropPan, expectedX) => {
  expect(getCrop(PICTURES.gen1, { orientation: 'vertical', cropPan }).x).toBe(expectedX);
});
