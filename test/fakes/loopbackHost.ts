import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Answers like a static host: 304 when `If-None-Match` equals `etag`, else 200 with `body`. */
export function serveFile(body: Uint8Array | string, etag = '"etag"'): RequestListener {
  return (request, response) => {
    if (request.headers['if-none-match'] === etag) return void response.writeHead(304).end();
    response.writeHead(200, { ETag: etag, 'Content-Length': Buffer.byteLength(body) }).end(body);
  };
}

export function serveStatus(status: number): RequestListener {
  return (_request, response) => response.writeHead(status).end('Error');
}

/** Announces all of `body` and sends its first half. */
export function serveHalf(body: Uint8Array | string, then: 'cut' | 'stall'): RequestListener {
  const bytes = Buffer.from(body);
  return (_request, response) => {
    response.writeHead(200, { ETag: '"half"', 'Content-Length': bytes.length });
    response.write(bytes.subarray(0, bytes.length / 2), () => then === 'cut' && response.destroy());
  };
}

/** An HTTP server on loopback that answers from `routes`, keyed by file name, or with 404. */
export async function startLoopbackHost() {
  const routes = new Map<string, RequestListener>();
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    (routes.get(request.url!.slice(1)) ?? serveStatus(404))(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type LoopbackHost = Awaited<ReturnType<typeof startLoopbackHost>>;
