import { AppError } from '../utils/AppError';
import { createDataView, readString } from './bytes';
import { fetchContent } from './transfer';

const MANUFACTURER_BYTES = 256;
const SERIAL_BYTES = 128;
const HARDWARE_INFO = {
  request: { command: 'loadHardwareInfo' },
  maxBytes: 64 * 1024,
  errorCode: 'unsupportedCamera',
};

/** Hardware info has no model field. gen1 serial numbers start with A, and no other does. */
export async function fetchIdentity(channel) {
  const bytes = await fetchContent(channel, HARDWARE_INFO);
  const manufacturer = readString(bytes, 0, MANUFACTURER_BYTES);
  const serial = readString(bytes, MANUFACTURER_BYTES, SERIAL_BYTES);
  if (!manufacturer.startsWith('Lytro') || serial === '') {
    throw new AppError(
      'unsupportedCamera',
      `Unsupported hardware info ${JSON.stringify({ manufacturer, serial })}`,
    );
  }
  return { serial, model: serial.startsWith('A') ? 'gen1' : 'gen2' };
}

/** Resolves to a whole percentage, or to null if the reply does not hold one. */
export async function fetchBatteryLevel(channel) {
  const reply = await channel.runExclusive((sendRequest) =>
    sendRequest({ command: 'queryBattery' }),
  );
  if (reply.length < 4) return null;
  const level = Math.round(createDataView(reply).getFloat32(0, true));
  return level >= 0 && level <= 100 ? level : null;
}
