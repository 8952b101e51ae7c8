import { getFramePhases, getGifSchedule } from '../../../modules/light-field/animation/timing';

const DURATIONS_S = [2, 4, 6];

function listGifDelays(options) {
  return getGifSchedule({ format: 'gif', ...options }).map(({ delayMs }) => delayMs);
}

test.each(DURATIONS_S)('a video of %i s has 30 frames a second', (durationS) => {
  expect(getFramePhases({ format: 'video', durationS })).toHaveLength(30 * durationS);
});

test('a video ends one step before phase 1', () => {
  expect(getFramePhases({ format: 'video', durationS: 2 }).at(-1)).toBe(59 / 60);
});

describe.each(['fixed', 'sweep', 'rack'])('a GIF with focusMode %s', (focusMode) => {
  test.each(DURATIONS_S)('lasts exactly %i s', (durationS) => {
    const totalMs = listGifDelays({ focusMode, durationS }).reduce((sum, delay) => sum + delay);

    expect(totalMs).toBe(1000 * durationS);
  });
});

test('GIF delays repeat 70, 60 and 70 ms', () => {
  const delays = listGifDelays({ focusMode: 'sweep', durationS: 2 });

  expect(delays).toEqual(Array(10).fill([70, 60, 70]).flat());
});

test('a GIF with fixed focus splits frame 0 between its start and its end', () => {
  const schedule = getGifSchedule({ format: 'gif', focusMode: 'fixed', durationS: 2 });

  expect([schedule[0], schedule.at(-1)]).toEqual([
    { phase: 0, delayMs: 40 },
    { phase: 0, delayMs: 30 },
  ]);
});
