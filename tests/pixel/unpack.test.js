import { hashIntegers } from '../../dev/scenes/random';
import { createSensor } from '../../dev/scenes/sensor';
import { writeLytroFile } from '../../dev/scenes/writeLytroFile';
import { readRawPicture } from '../support/development/rawPictures';
import { setUpScenarios } from '../support/glHost';

const runScenario = setUpScenarios(require.resolve('../support/development/scenarios'));

test.each([
  { model: 'gen1', width: 100, height: 64, layout: 'rows that end inside a word' },
  { model: 'gen2', width: 100, height: 64, layout: 'rows that end inside a word' },
  { model: 'gen1', width: 3284, height: 440, layout: 'several strips' },
  { model: 'gen2', width: 7732, height: 224, layout: 'several strips' },
])('unpacks every $model value exactly from $layout', async ({ model, width, height }) => {
  const sensor = createSensor(model, { width, height });
  const expected = new Uint16Array(width * height).map(
    (_, index) => hashIntegers(index, 0, 0) * (sensor.whiteLevel + 1),
  );
  const raw = await readRawPicture(writeLytroFile(sensor, expected).containerBytes);

  const values = await runScenario('unpackSensorValues', raw);

  expect(expected.findIndex((value, index) => value !== values[index])).toBe(-1);
});
