import { packSensorValues } from '../../../dev/scenes/packSensorValues';
import { createLensletFinder, createSensor } from '../../../dev/scenes/sensor';
import { getContainerSize, writeLytroFile } from '../../../dev/scenes/writeLytroFile';

test.each([
  ['gen1', [211, 231, 197, 238], '0d30e70c50ee'],
  ['gen2', [327, 258, 327, 250], '5140513ebb'],
])(
  'packs %s sensor values to the bytes that a real camera writes',
  (model, values, expectedHex) => {
    const bytes = packSensorValues(createSensor(model, { width: 4, height: 1 }), values);

    expect(Buffer.from(bytes).toString('hex')).toBe(expectedHex);
  },
);

test('a positive grid rotation moves the lenslets on the right of the sensor down', () => {
  const grid = { rotation: 0.002, offsetPixels: { x: 0, y: 0 }, exitPupilMetres: Infinity };
  const center = [];

  createLensletFinder(createSensor('gen1', { grid }))(2640, 1640, center);

  expect(center).toEqual([expect.closeTo(2639.5), expect.closeTo(1641.5)]);
});

test.each(['gen1', 'gen2'])(
  'predicts the size of a %s container without sensor values',
  (model) => {
    const sensor = createSensor(model, { width: 68, height: 65 });

    const { containerBytes } = writeLytroFile(sensor, new Uint16Array(68 * 65));

    expect(getContainerSize(sensor, {})).toBe(containerBytes.length);
  },
);
