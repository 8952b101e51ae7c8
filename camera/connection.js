import mitt from 'mitt';

import { AppError } from '../utils/AppError';
import { openCommandChannel } from './commandChannel';
import { fetchBatteryLevel, fetchIdentity } from './deviceInfo';
import { createEventParser } from './eventMessages';
import { createKeepAlive } from './keepAlive';
import { connectSocket } from './socket';

const EVENT_NAMES = new Map([
  ['NewPictureAvailable', 'newPhoto'],
  ['PictureDeleted', 'photoDeleted'],
  ['AllPicturesDeleted', 'rollErased'],
]);

function createConnectError(error) {
  if (error.code !== 'connectionLost') return error;
  const code = error.isProtocolError ? 'unsupportedCamera' : 'cameraTimeout';
  return new AppError(code, error.message, { cause: error.cause });
}

/**
 * Opens both sockets and identifies the camera. Aborting `signal` closes them at any time.
 * The result's `events` emits newPhoto, photoDeleted, rollErased and, once, close.
 */
export async function openConnection({ openSocket, address, appState, timing }, signal) {
  const events = mitt();
  const keepAlive = createKeepAlive(timing, sendProbe);
  let eventSocket = null;
  let closeError = null;

  const channel = openCommandChannel({
    openSocket,
    address,
    timing,
    onReply: keepAlive.recordReply,
    onClose(error) {
      closeError = error;
      keepAlive.stopTimers();
      eventSocket?.close(error);
      events.emit('close', error);
    },
  });
  signal.addEventListener('abort', () => {
    channel.close(new AppError('connectionLost', 'disconnect() closed the connection'));
  });

  function sendProbe() {
    // A failed probe closes the channel, which reports the error.
    if (appState.isActive() && !channel.isBusy()) fetchBatteryLevel(channel).catch(() => {});
  }

  async function identifyCamera() {
    const timer = setTimeout(() => {
      channel.close(new AppError('cameraTimeout', `No answer in ${timing.connectTimeoutMs} ms`));
    }, timing.connectTimeoutMs);
    try {
      await channel.opened;
      return await fetchIdentity(channel);
    } finally {
      clearTimeout(timer);
    }
  }

  // The connection works without events: the shutter then polls the picture list.
  async function openEventSocket() {
    const parseSegment = createEventParser();
    eventSocket = connectSocket(openSocket, {
      host: address.host,
      port: address.eventPort,
      onData(segment) {
        keepAlive.recordEventData();
        parseSegment(segment)
          .filter(({ name }) => EVENT_NAMES.has(name))
          .forEach(({ name, argument }) => events.emit(EVENT_NAMES.get(name), argument || null));
      },
      onClose: () => (eventSocket = null),
    });
    const timer = setTimeout(() => {
      eventSocket.close(new AppError('cameraTimeout', `Port ${address.eventPort} did not answer`));
    }, timing.connectTimeoutMs);
    await eventSocket.opened.catch(() => {});
    clearTimeout(timer);
  }

  try {
    // In sequence: on Android, concurrent connects share one selected-network field.
    const identity = await identifyCamera();
    if (!closeError) await openEventSocket();
    if (closeError) throw closeError;
    return { identity, channel, events, hasEventSocket: () => eventSocket !== null };
  } catch (error) {
    channel.close(error);
    throw createConnectError(error);
  }
}
