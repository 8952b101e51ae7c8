import { setImmediate, setTimeout } from 'node:timers/promises';

import { createRequestHandler } from './commands';
import { encodeReply, parseRequest } from './requests';

/** Writes `reply` in segments. Each reply is paced on its own, so idle time earns no credit. */
async function sendReply(socket, reply, { segmentBytes, bytesPerSecond }) {
  const startMs = performance.now();
  for (let offset = 0; offset < reply.length && !socket.destroyed; offset += segmentBytes) {
    const segment = reply.subarray(offset, offset + segmentBytes);
    const dueMs = startMs + (1000 * (offset + segment.length)) / (bytesPerSecond ?? Infinity);
    const delayMs = dueMs - performance.now();
    await (delayMs > 0 ? setTimeout(delayMs) : setImmediate());
    socket.write(segment);
  }
}

async function* readRequests(socket) {
  let buffer = Buffer.alloc(0);
  for await (const data of socket) {
    buffer = Buffer.concat([buffer, data]);
    for (let request = parseRequest(buffer); request; request = parseRequest(buffer)) {
      yield request;
      buffer = buffer.subarray(request.header.length + request.payload.length);
    }
  }
}

/** Answers one client's requests in order. A violation closes the socket, as a reboot would. */
export async function serveCommands(socket, camera) {
  const { settings, onRequest, onViolation } = camera;
  const handleRequest = createRequestHandler(camera);

  for await (const request of readRequests(socket)) {
    if (request.violation) {
      onViolation(request.violation);
      break;
    }
    onRequest?.(request);
    if (settings.isStalled) continue;

    const payload = await handleRequest(request);
    if (!payload) break;
    const reply = encodeReply(request, payload);
    if (settings.corruptsFrames) reply[0] ^= 0xff;
    await sendReply(socket, reply, settings);
  }
}
