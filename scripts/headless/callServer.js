import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { arrayBuffer } from 'node:stream/consumers';

import { decodeMessage, encodeMessage } from './messages';

/**
 * Serves an empty page on loopback, and `methods` for that page to call. Bytes cross HTTP far
 * faster than the DevTools protocol. The random path keeps other local processes out.
 */
export async function startCallServer(methods) {
  const basePath = `/${randomUUID()}/`;

  async function handleRequest(request, response) {
    if (!request.url.startsWith(basePath)) return response.writeHead(404).end();
    if (request.method === 'GET') {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<!doctype html>');
    }
    const method = methods[request.url.slice(basePath.length)];
    const result = await method(...decodeMessage(await arrayBuffer(request)));
    const chunks = encodeMessage({ result });
    const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    response.writeHead(200, { 'Content-Length': byteCount });
    chunks.forEach((chunk) => response.write(chunk));
    return response.end();
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(500).end(error.message));
  });
  // A scenario may compute for minutes between two calls.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}${basePath}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
