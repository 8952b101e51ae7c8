import english from '../../../locales/en.json';
import { getFramePhases, PERSPECTIVE_PATHS } from '../../../modules/light-field/animation';

function listViewpoints(pathName, { format = 'video', durationS = 4 } = {}) {
  const { getViewpoint } = PERSPECTIVE_PATHS[pathName];
  return getFramePhases({ format, durationS }).map((phase) => getViewpoint(phase, durationS));
}

/** Returns `{ x, frameCount }` for each run of frames that share a viewpoint. */
function listHolds(viewpoints) {
  const holds = [];
  for (const { x } of viewpoints) {
    if (holds.at(-1)?.x !== x) holds.push({ x, frameCount: 0 });
    holds.at(-1).frameCount += 1;
  }
  return holds;
}

describe.each(Object.entries(PERSPECTIVE_PATHS))('path %s', (name, path) => {
  test.each([2, 4, 6])('returns to its first viewpoint after %i s', (durationS) => {
    const start = path.getViewpoint(0, durationS);
    const end = path.getViewpoint(1, durationS);

    expect(Math.hypot(end.x - start.x, end.y - start.y)).toBeCloseTo(0);
  });

  test('declares the length of its farthest viewpoint as its radius', () => {
    const lengths = listViewpoints(name).map(({ x, y }) => Math.hypot(x, y));

    expect(Math.max(...lengths)).toBeCloseTo(path.radius);
  });

  test('stays inside the unit disc', () => {
    expect(path.radius).toBeLessThanOrEqual(1);
  });

  test('has a label', () => {
    expect(english.animate.path).toHaveProperty(name);
  });
});

test('circle makes one turn in equal steps, the seam included', () => {
  const viewpoints = listViewpoints('circle');
  const expectedStep = 2 * Math.sin(Math.PI / viewpoints.length);

  const steps = viewpoints.map(({ x, y }, index) => {
    const previous = viewpoints.at(index - 1);
    return Math.hypot(x - previous.x, y - previous.y);
  });

  expect(steps).toEqual(steps.map(() => expect.closeTo(expectedStep, 6)));
});

test('circle starts on a diagonal, so that its seam is neither horizontal nor vertical', () => {
  const { x, y } = PERSPECTIVE_PATHS.circle.getViewpoint(0);

  expect(Math.abs(x)).toBeCloseTo(Math.abs(y));
});

test('sway goes from left to right and back without vertical movement', () => {
  const viewpoints = [0, 0.25, 0.5, 0.75].map(PERSPECTIVE_PATHS.sway.getViewpoint);

  expect(viewpoints).toEqual([-1, 0, 1, 0].map((x) => ({ x: expect.closeTo(x), y: 0 })));
});

describe.each(['video', 'gif'])('wiggle in a %s', (format) => {
  test.each([2, 4, 6])('visits viewpoints 1-2-3-2 twice a second for %i s', (durationS) => {
    const holds = listHolds(listViewpoints('wiggle', { format, durationS }));

    expect(holds.map(({ x }) => x)).toEqual(
      Array(2 * durationS)
        .fill([-1, 0, 1, 0])
        .flat(),
    );
  });

  test.each([2, 4, 6])('holds the outer viewpoints equally long throughout %i s', (durationS) => {
    const holds = listHolds(listViewpoints('wiggle', { format, durationS }));

    const outerFrameCounts = holds.filter(({ x }) => x !== 0).map(({ frameCount }) => frameCount);

    expect(new Set(outerFrameCounts).size).toBe(1);
  });
});
