import XMLBuilder from 'fast-xml-builder';
import { splitIntoBatches } from '../../../../shared/collections/splitIntoBatches';
import type { UserPoint } from '../pointSchema';
import { MAX_FILE_SIZE_BYTES, MAX_WAYPOINT_COUNT } from './gpxLimits';
import { GPX_SYMBOLS } from './gpxSymbols';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Seelotse" xmlns="http://www.topografix.com/GPX/1/1" xmlns:seelotse="urn:seelotse:gpx:1">
`;
const FOOTER = '</gpx>\n';
const MAX_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES - HEADER.length - FOOTER.length;

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

function buildWaypoint(point: UserPoint): string {
  // Garmin's devices show `cmt`, most other programs `desc`.
  const note = point.note === '' ? {} : { cmt: point.note, desc: point.note };
  const xml = builder.build({
    wpt: {
      '@_lat': point.lat,
      '@_lon': point.lon,
      time: point.createdAt,
      name: point.name,
      ...note,
      sym: GPX_SYMBOLS[point.category],
      type: point.category,
      extensions: { 'seelotse:pointId': point.id, 'seelotse:updatedAt': point.updatedAt },
    },
  });
  // An XML parser reads a literal carriage return as a line feed.
  return xml.replaceAll('\r', '&#13;');
}

/** Returns `points` as GPX 1.1: one text, or as many as it takes for each to be importable. */
export async function writeGpxTexts(
  points: readonly UserPoint[],
  yieldToEventLoop: () => Promise<void>,
): Promise<string[]> {
  const encoder = new TextEncoder();
  let waypoints: string[] = [];
  let bodySizeBytes = 0;
  const parts = [waypoints];

  for (const batch of splitIntoBatches(points)) {
    await yieldToEventLoop();
    for (const point of batch) {
      const waypoint = buildWaypoint(point);
      const sizeBytes = encoder.encode(waypoint).length;
      const isPartFull =
        waypoints.length === MAX_WAYPOINT_COUNT || bodySizeBytes + sizeBytes > MAX_BODY_SIZE_BYTES;
      if (isPartFull) {
        waypoints = [];
        bodySizeBytes = 0;
        parts.push(waypoints);
      }
      waypoints.push(waypoint);
      bodySizeBytes += sizeBytes;
    }
  }
  return parts.map((part) => HEADER + part.join('') + FOOTER);
}
