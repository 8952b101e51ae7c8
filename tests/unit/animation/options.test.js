import english from '../../../locales/en.json';
import {
  ANIMATION_CHOICES,
  canRenderAnimation,
  createDefaultAnimationOptions,
  validateAnimationOptions,
} from '../../../modules/light-field/animation/options';

const DEFAULTS = createDefaultAnimationOptions('gen1');

test.each([
  ['gen1', 'boosted'],
  ['gen2', 'real'],
])('the default strength of %s is %s', (model, strength) => {
  expect(createDefaultAnimationOptions(model)).toMatchObject({ strength });
});

test('the defaults can be rendered', () => {
  expect(canRenderAnimation(DEFAULTS)).toBe(true);
});

test.each([
  [{ path: 'none', focusMode: 'fixed' }, 'path none with focusMode fixed has no motion'],
  [{ focusMode: 'rack' }, 'focusMode rack needs 2 rackPoints; received 0'],
  [{ durationS: 600 }, 'durationS must be one of 2, 4, 6; received 600'],
  [{ format: 'toString' }, 'format must be one of video, gif; received toString'],
])('refuses %j and names the cause', (overrides, message) => {
  expect(() => validateAnimationOptions({ ...DEFAULTS, ...overrides })).toThrow(
    expect.objectContaining({ code: 'invalidAnimation', message }),
  );
});

test.each(['strength', 'focusMode', 'orientation', 'format'])('every %s has a label', (name) => {
  expect(Object.keys(english.animate[name]).sort()).toEqual([...ANIMATION_CHOICES[name]].sort());
});
