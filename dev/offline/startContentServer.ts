import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { EXPORT_DIRECTORY, exportBundle } from '../../scripts/export/exportBundle';
import { BUNDLE_FILE_NAME } from '../../src/features/offline/core';
import { refreshPack } from './refreshPack';

const HOST = '127.0.0.1';

/** The preview has another port, and so another origin. Phones need none of these. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Cache-Control, If-None-Match',
  'Access-Control-Expose-Headers': 'ETag',
};

/** Serves the exported content with ETags and returns its URL, without waiting for the tiles. */
export async function startContentServer(port: number): Promise<string> {
  exportBundle(EXPORT_DIRECTORY);
  const server = createServer();
  await once(server.listen(port, HOST), 'listening');
  const packReady = refreshPack();
  const serveFile = sirv(EXPORT_DIRECTORY, { dev: true, etag: true });

  server.on('request', async (request, response) => {
    for (const [name, value] of Object.entries(CORS_HEADERS)) response.setHeader(name, value);
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    // A request for the pack waits for the export, where a 404 would look like a broken host.
    if (request.url !== `/${BUNDLE_FILE_NAME}`) await packReady;
    serveFile(request, response);
  });
  return `http://${HOST}:${port}`;
}
