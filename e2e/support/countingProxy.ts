/** A TCP proxy to the API that counts every byte: headers, bodies, cancelled requests, the socket. */

import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import type { Server } from './server';

const REQUEST_LINE = /^([A-Z]+ [^\s?]+)\S* HTTP\/1\.1\r\n/;

/** One chunk in either direction. */
interface Transfer {
  /** The method and path of the latest request on the chunk's connection. */
  request: string;
  byteCount: number;
}

function forwardConnection(client: Socket, target: URL, transfers: Transfer[]) {
  const upstream = connect(Number(target.port), target.hostname);
  let request = '';
  client.on('data', (chunk) => {
    // Chromium sends a connection's next request only after the previous response.
    request = REQUEST_LINE.exec(chunk.toString('latin1'))?.[1] ?? request;
    transfers.push({ request, byteCount: chunk.length });
  });
  upstream.on('data', (chunk) => transfers.push({ request, byteCount: chunk.length }));
  client.on('error', () => upstream.destroy());
  upstream.on('error', () => client.destroy());
  client.pipe(upstream).pipe(client);
}

export async function startCountingProxy(server: Server) {
  const transfers: Transfer[] = [];
  const proxy = createServer((client) => forwardConnection(client, new URL(server.url), transfers));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Returns the transfers since the previous call, less CORS preflights: a phone sends none. */
    drainTransfers: () =>
      transfers.splice(0).filter(({ request }) => !request.startsWith('OPTIONS ')),
    stop: () => proxy.close(),
  };
}
