import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod/v3';
import type { PickedFile } from '../../../../shared/services/pointServices';
import { MAX_FILE_SIZE_BYTES, MAX_WAYPOINT_COUNT } from './gpxLimits';

export type Refusal =
  'tooLarge' | 'tooManyWaypoints' | 'notUtf8' | 'notGpx' | 'damaged' | 'noWaypoints';

/** A file from which nothing is imported. */
export class RefusedFileError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`GPX file refused: ${refusal}`);
    this.refusal = refusal;
  }
}

/** A `wpt` element whose content has not been parsed yet. */
export interface RawWaypoint {
  lat: string;
  lon: string;
  innerXml: string;
}

export interface GpxOutline {
  waypoints: RawWaypoint[];
  routeAndTrackCount: number;
}

const DECODE_CHUNK_SIZE_BYTES = 128 * 1024;
const GPX_START_TAG = /<(\w+:)?gpx[\s/>]/;
const GPX_END_TAG = /<\/(\w+:)?gpx\s*>/;
const LIST_ELEMENTS = ['wpt', 'rte', 'trk'];

// The parser cannot pause, so this pass only finds the elements. Their content is parsed in batches.
const outlineParser = new XMLParser({
  stopNodes: LIST_ELEMENTS.map((name) => `gpx.${name}`),
  isArray: (name) => LIST_ELEMENTS.includes(name),
  alwaysCreateTextNode: true,
  textNodeName: 'innerXml',
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  jPath: false,
});

const elementListSchema = z.array(z.unknown()).default([]);
const outlineSchema = z.object({
  gpx: z.object({
    wpt: z
      .array(
        z.object({
          lat: z.string().default(''),
          lon: z.string().default(''),
          innerXml: z.string().default(''),
        }),
      )
      .default([]),
    rte: elementListSchema,
    trk: elementListSchema,
  }),
});

/** The phone's TextDecoder knows UTF-8 only. It drops a byte order mark. */
async function decodeText(bytes: Uint8Array, yieldToEventLoop: () => Promise<void>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE_BYTES) {
      const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_SIZE_BYTES);
      text += decoder.decode(chunk, { stream: true });
      await yieldToEventLoop();
    }
    return text;
  } catch {
    throw new RefusedFileError('notUtf8');
  }
}

function parseOutline(text: string) {
  try {
    return outlineSchema.parse(outlineParser.parse(text)).gpx;
  } catch {
    throw new RefusedFileError('damaged');
  }
}

/** Rejects with a RefusedFileError that names the cause, or with the error of a failed read. */
export async function readGpxOutline(
  file: PickedFile,
  yieldToEventLoop: () => Promise<void>,
): Promise<GpxOutline> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new RefusedFileError('tooLarge');
  const text = await decodeText(await file.readBytes(), yieldToEventLoop);
  if (!GPX_START_TAG.test(text)) throw new RefusedFileError('notGpx');

  const { wpt, rte, trk } = parseOutline(text);
  if (wpt.length === 0) throw new RefusedFileError('noWaypoints');
  if (wpt.length > MAX_WAYPOINT_COUNT) throw new RefusedFileError('tooManyWaypoints');
  // The parser accepts a file that was cut off between two elements.
  if (!GPX_END_TAG.test(text)) throw new RefusedFileError('damaged');
  return { waypoints: wpt, routeAndTrackCount: rte.length + trk.length };
}
