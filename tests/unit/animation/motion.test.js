import {
  createDefaultAnimationOptions,
  createMotion,
  findMotionProblem,
  getFramePhases,
} from '../../../modules/light-field/animation';

const EDIT = { focus: 0.45, aperture: 0.8, brightness: 0.1, contrast: -0.2, saturation: 0.3 };
const NEAR_POINT = { x: 0.3, y: 0.5 };
const FAR_POINT = { x: 0.7, y: 0.5 };

/** A scene whose depth equals x, with a depth of field that grows as the aperture closes. */
const renderer = {
  getDepthSummary: () => ({ focusRange: { min: 0.2, max: 0.6 } }),
  getFocusAt: ({ x }) => x,
  getSharpFocusRange: ({ focus, aperture }) => ({
    min: focus - 0.02 / aperture,
    max: focus + 0.02 / aperture,
  }),
};

function createAnimation(optionOverrides, edit = EDIT) {
  const options = { ...createDefaultAnimationOptions('gen1'), ...optionOverrides };
  return { renderer, edit, options };
}

function listFrames(optionOverrides) {
  const animation = createAnimation(optionOverrides);
  return getFramePhases(animation.options).map(createMotion(animation));
}

const listFocusValues = (optionOverrides) => listFrames(optionOverrides).map(({ focus }) => focus);

describe('createMotion', () => {
  test('carries the whole edit into every frame with fixed focus', () => {
    const frames = listFrames({ focusMode: 'fixed' });

    expect(frames).toEqual(frames.map(() => expect.objectContaining(EDIT)));
  });

  test('sweeps a video from the nearest to the farthest depth', () => {
    const values = listFocusValues({ focusMode: 'sweep' });

    expect([values[0], values.at(-1)]).toEqual([0.2, 0.6]);
  });

  test('never reverses a sweep in a video', () => {
    const values = listFocusValues({ focusMode: 'sweep' });

    expect(values).toEqual([...values].sort((a, b) => a - b));
  });

  test('eases a sweep, which is fastest in the middle', () => {
    const values = listFocusValues({ focusMode: 'sweep' });

    expect(values[16] - values[15]).toBeLessThan((values[61] - values[60]) / 4);
  });

  test('sweeps a GIF out and back', () => {
    const values = listFocusValues({ focusMode: 'sweep', format: 'gif' });

    expect([values[0], values[30], values.at(-1)]).toEqual([0.2, 0.6, 0.2]);
  });

  test('racks from the first point to the second', () => {
    const values = listFocusValues({ focusMode: 'rack', rackPoints: [FAR_POINT, NEAR_POINT] });

    expect([values[0], values.at(-1)]).toEqual([0.7, 0.3]);
  });

  test('combines a focus move with a path', () => {
    const getFrame = createMotion(createAnimation({ focusMode: 'sweep', path: 'sway' }));

    expect(getFrame(0.5)).toMatchObject({
      focus: expect.closeTo(0.4),
      viewpoint: { x: 1, y: 0 },
      pathRadius: 1,
      strength: 'boosted',
    });
  });

  test('ignores Boosted without a path', () => {
    const [frame] = listFrames({ path: 'none', focusMode: 'sweep', strength: 'boosted' });

    expect(frame).toMatchObject({ pathRadius: 0, strength: 'real' });
  });
});

describe('findMotionProblem', () => {
  test.each([
    ['noMotion', { path: 'none', focusMode: 'fixed' }, 1],
    ['missingRackPoints', { focusMode: 'rack', rackPoints: [NEAR_POINT] }, 1],
    ['equalDepths', { focusMode: 'rack', rackPoints: [NEAR_POINT, { x: 0.31, y: 0 }] }, 1],
    ['narrowAperture', { focusMode: 'sweep' }, 0],
    ['narrowAperture', { focusMode: 'sweep' }, 0.04],
    [null, { focusMode: 'rack', rackPoints: [FAR_POINT, NEAR_POINT] }, 1],
    [null, { focusMode: 'fixed' }, 0],
  ])('returns %s for %j at aperture %d', (expected, optionOverrides, aperture) => {
    const animation = createAnimation(optionOverrides, { ...EDIT, aperture });

    expect(findMotionProblem(animation)).toBe(expected);
  });

  test('makes no claim about depth before the picture is open', () => {
    const animation = { ...createAnimation({ focusMode: 'sweep' }), renderer: null };

    expect(findMotionProblem(animation)).toBeNull();
  });
});
