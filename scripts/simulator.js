import { parseArgs } from 'node:util';

import { createSensor } from '../dev/scenes/sensor';
import { startSimulator } from '../dev/simulator';
import { createSmallPhoto, loadSmallRoll } from '../tests/support/smallRoll';

const USAGE = 'Usage: npm run simulator -- [--port N] [--model gen1|gen2] [--bytes-per-second N]';
const OPTIONS = {
  port: { type: 'string', default: '5678' },
  model: { type: 'string', default: 'gen1' },
  'bytes-per-second': { type: 'string' },
  help: { type: 'boolean' },
};

function parseInteger(name, text, min, max) {
  const value = Number(text);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new Error(`--${name} must be an integer from ${min} to ${max}; received "${text}"`);
  }
  return value;
}

function parseSettings({ port, model, 'bytes-per-second': rate }) {
  if (!['gen1', 'gen2'].includes(model)) {
    throw new Error(`--model must be gen1 or gen2; received "${model}"`);
  }
  return {
    model,
    port: parseInteger('port', port, 2, 65535),
    bytesPerSecond: rate === undefined ? null : parseInteger('bytes-per-second', rate, 1, 1e10),
  };
}

/**
 * The test scene on full-size sensors, generated on first request. The preview's ray-traced scenes
 * would take longer to generate than a client waits for a reply.
 */
async function loadFullSizeRoll(model, options) {
  const { width, height } = createSensor(model);
  return (await loadSmallRoll(model, options)).map(({ id, capturedAt, readThumb }, index) => {
    let photo = null;
    async function readBytes() {
      photo ??= createSmallPhoto(model, { index, pictureId: id, sensor: { width, height } });
      return photo.containerBytes;
    }
    return { id, capturedAt, readThumb, readBytes };
  });
}

async function runSimulator() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const settings = parseSettings(values);

  const { address } = await startSimulator({
    ...settings,
    loadRoll: loadFullSizeRoll,
    onViolation: (message) => console.error(`Refused request: ${message}`),
  });
  const { host, commandPort, eventPort } = address;
  console.log(`Listening on ${host}: commands on ${commandPort}, events on ${eventPort}`);
}

runSimulator().catch((error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
});
