import type { Pack } from '../../scripts/export/createPack';
import { serveFile, type LoopbackHost } from './loopbackHost';

/** `archiveRoute` replaces the answer to the request for the archive. */
export function publishPack(
  host: LoopbackHost,
  { manifest, archive }: Pack,
  archiveRoute = serveFile(archive),
) {
  host.routes.set('pack-manifest.json', serveFile(JSON.stringify(manifest)));
  host.routes.set(manifest.fileName, archiveRoute);
}
