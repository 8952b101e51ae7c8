import { parseArgs } from 'node:util';

import { loadGeneratedRoll } from '../dev/roll/generatedRoll';
import { startSimulator } from '../dev/simulator';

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

async function runSimulator() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const settings = parseSettings(values);

  // A photo that is generated on request would exceed a client's reply timeout.
  console.log('Preparing photos; the first start generates and caches them.');
  await Promise.all((await loadGeneratedRoll(settings.model)).map((photo) => photo.readSha1()));

  const { address } = await startSimulator({
    ...settings,
    loadRoll: loadGeneratedRoll,
    onViolation: (message) => console.error(`Refused request: ${message}`),
  });
  const { host, commandPort, eventPort } = address;
  console.log(`Listening on ${host}: commands on ${commandPort}, events on ${eventPort}`);
}

runSimulator().catch((error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
});
