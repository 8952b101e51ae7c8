import { once } from 'node:events';
import { createServer } from 'node:net';

import { SERIALS } from '../scenes/writeLytroFile';
import { loadCard } from './card';
import { serveCommands } from './commandSocket';
import { encodeEvent } from './contents';

const HOST = '127.0.0.1';
const HEARTBEAT_INTERVAL_MS = 100;
const DISCONNECT_ERROR_CODES = ['ECONNRESET', 'EPIPE', 'ABORT_ERR', 'ERR_STREAM_PREMATURE_CLOSE'];

const DEFAULT_SETTINGS = {
  manufacturer: 'Lytro, Inc.',
  batteryLevel: 64,
  loadsById: true,
  sendsEvents: true,
  segmentBytes: 16 * 1024, // Replies are written in segments of this size.
  maxReadBytes: Infinity, // A read returns no more than this.
  bytesPerSecond: null, // null: unthrottled
  isStalled: false, // Both sockets stay open and silent.
  corruptsFrames: false,
  reportedSize: null, // Replaces the value of every size reply.
  listFault: null, // 'truncated' or 'empty'
  dropAtFraction: null,
  dropCount: Infinity, // Number of download attempts that dropAtFraction affects
  corruptsDownload: false,
  shutterRefusal: null, // Sent as the reply's payload; no real refusal format is known.
  shutterTimesOut: false,
};

async function startServer(port, handleSocket) {
  const sockets = new Set();
  const server = createServer({ noDelay: true, allowHalfOpen: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', ignoreDisconnect);
    handleSocket(socket);
  });
  await once(server.listen(port, HOST), 'listening');
  return { server, sockets, port: server.address().port };
}

function ignoreDisconnect(error) {
  if (!DISCONNECT_ERROR_CODES.includes(error.code)) throw error;
}

/**
 * Starts a camera on the loopback interface: commands on `port`, events on `port` - 1, or both on
 * free ports if `port` is omitted. As gen2 it applies gen1's protocol, which is an assumption.
 * `loadRoll` is the fake camera's. Other options, and `controls.configure`, set DEFAULT_SETTINGS
 * and `serial`. `onViolation(message)` reports a request that must never reach a camera.
 */
export async function startSimulator(options) {
  const { port, model = 'gen1', loadRoll, onRequest, onViolation, ...overrides } = options;
  const settings = { ...DEFAULT_SETTINGS, serial: SERIALS[model], ...overrides };
  const card = await loadCard({ model, loadRoll, sendEvent });
  const camera = { settings, card, onRequest, onViolation };

  const commands = await startServer(port ?? 0, (socket) =>
    serveCommands(socket, camera).catch(ignoreDisconnect),
  );
  const events = await startServer(port ? port - 1 : 0, (socket) => socket.resume());
  const heartbeat = setInterval(() => sendEvent('HeartbeatTick', 'tick'), HEARTBEAT_INTERVAL_MS);

  function sendEvent(name, argument) {
    if (settings.isStalled || !settings.sendsEvents) return;
    events.sockets.forEach((socket) => socket.write(encodeEvent(name, argument)));
  }

  function dropConnection() {
    [...commands.sockets, ...events.sockets].forEach((socket) => socket.destroy());
  }

  function close() {
    clearInterval(heartbeat);
    dropConnection();
    commands.server.close();
    events.server.close();
  }

  return {
    address: { host: HOST, commandPort: commands.port, eventPort: events.port },
    close,
    controls: {
      configure: (changes) => Object.assign(settings, changes),
      getRoll: card.getRoll,
      pressShutter: card.pressShutter,
      deletePhoto: card.deletePhoto,
      eraseRoll: card.eraseRoll,
      dropConnection,
      dropEventConnection: () => events.sockets.forEach((socket) => socket.destroy()),
    },
  };
}
