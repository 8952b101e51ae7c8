import { once } from 'node:events';
import { createConnection } from 'node:net';

import { startSimulator } from '../../dev/simulator';
import { createFrame } from '../support/cameraFrames';

/** Sends `frame` to a new simulator, and resolves once it has replied or closed the socket. */
async function exchangeFrame(frame) {
  const onViolation = jest.fn();
  const { address, close } = await startSimulator({
    loadRoll: async () => [],
    batteryLevel: 43,
    onViolation,
  });
  const socket = createConnection(address.commandPort, address.host);
  socket.write(frame);
  const [reply] = await Promise.race([once(socket, 'data'), once(socket, 'end')]);
  socket.destroy();
  close();
  return { reply, onViolation };
}

test.each([
  ['a battery query', createFrame(4, 1, 'c60006'), createFrame(4, 3, 'c60006', '00002c42')],
  ['a size query before a load', createFrame(4, 1, 'c60000'), createFrame(0, 3, 'c60000')],
  ['a missing file', createFrame(2, 0, 'c20001', '4100'), createFrame(0, 2, 'c20001')],
])('answers %s with the documented bytes', async (_, request, expectedReply) => {
  expect((await exchangeFrame(request)).reply).toEqual(expectedReply);
});

test.each([
  ['command outside the allowlist', createFrame(0, 1, 'c00001')],
  ['non-zero unused parameter', createFrame(2, 0, 'c2000101', '4100')],
  ['invalid flags', createFrame(2, 1, 'c20001')],
  ['invalid length', createFrame(2 * 1024 * 1024 + 1, 1, 'c40000')],
  ['payload must end with its only NUL', createFrame(2, 0, 'c20001', '4141')],
  ['read at offset 0 of 0 loaded bytes', createFrame(1, 1, 'c40000')],
])('reports the violation "%s"', async (expectedMessage, request) => {
  const { onViolation } = await exchangeFrame(request);

  expect(onViolation).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
});
