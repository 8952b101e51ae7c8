import { createConnection } from 'node:net';
import { DeviceEventEmitter } from 'react-native';

import { startSimulator } from '../../../dev/simulator';
import { loadSmallRoll } from '../smallRoll';

const EVENT_PORT = 5677;

/**
 * Mocks the native module of react-native-tcp-socket. It records each requested host and port in
 * `destinations`, and connects to a simulator on the loopback interface instead.
 */
export function createTcpSockets() {
  const sockets = new Map();
  const destinations = [];
  let simulator = null;

  async function connect(id, host, port) {
    destinations.push(`${host}:${port}`);
    simulator ??= await startSimulator({ loadRoll: loadSmallRoll });
    const { address } = simulator;
    const simulatorPort = port === EVENT_PORT ? address.eventPort : address.commandPort;
    const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
    const socket = createConnection(simulatorPort, address.host)
      .on('connect', () => emitEvent('connect', { connection: {} }))
      .on('data', (segment) => emitEvent('data', { data: segment.toString('base64') }))
      .on('error', ({ message }) => emitEvent('error', { error: message }))
      .on('close', () => emitEvent('close'));
    sockets.set(id, socket);
  }

  function reset() {
    for (const [id, socket] of sockets) {
      socket.removeAllListeners('close').destroy();
      DeviceEventEmitter.emit('close', { id });
    }
    sockets.clear();
    destinations.length = 0;
    simulator?.close();
    simulator = null;
  }

  return {
    connect,
    write: (id, base64Data) => sockets.get(id).write(base64Data, 'base64'),
    destroy: (id) => sockets.get(id).destroy(),
    addListener() {},
    removeListeners() {},
    destinations,
    reset,
  };
}
