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

export interface GpxOutline {
  /** The text of each `wpt` element, not parsed yet. */
  waypointXmls: string[];
  routeAndTrackCount: number;
}

/** The phone's TextDecoder is written in JavaScript. */
const DECODE_CHUNK_SIZE_BYTES = 64 * 1024;
const MATCHES_PER_STEP = 2000;

const GPX_START_TAG = /<(\w+:)?gpx[\s/>]/;
const GPX_END_TAG = /<\/(\w+:)?gpx\s*>/;

/** Comments and CDATA are matched as a whole, so that a tag inside them is not. */
const COMMENT = /<!--[\s\S]*?(?:-->|$)/;
const CDATA = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/;
/** Captures the name. `trkpt` is matched only to end the search step within a long track. */
const TAG = /<\/?(?:[\w.-]+:)?(wpt|rte|trk|trkpt)(?=[\s/>])[^<>]*>/;
const MARKUP = new RegExp(`${COMMENT.source}|${CDATA.source}|${TAG.source}`, 'g');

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

/** The XML parser cannot pause, so the file is cut into elements that it parses one at a time. */
async function findElements(text: string, yieldToEventLoop: () => Promise<void>) {
  const outline: GpxOutline = { waypointXmls: [], routeAndTrackCount: 0 };
  let openElement: { name: string; startIndex: number } | null = null;
  let matchCount = 0;

  for (const { 0: tag, 1: name, index } of text.matchAll(MARKUP)) {
    if (++matchCount % MATCHES_PER_STEP === 0) await yieldToEventLoop();
    if (name === undefined || name === 'trkpt') continue;
    if (openElement && openElement.name !== name) continue;

    const isEndTag = tag.startsWith('</');
    if (isEndTag !== (openElement !== null)) throw new RefusedFileError('damaged');
    openElement ??= { name, startIndex: index };
    if (!isEndTag && !tag.endsWith('/>')) continue;

    const elementXml = text.slice(openElement.startIndex, index + tag.length);
    if (name === 'wpt') outline.waypointXmls.push(elementXml);
    else outline.routeAndTrackCount++;
    openElement = null;
  }
  if (openElement) throw new RefusedFileError('damaged');
  return outline;
}

/** Rejects with a RefusedFileError that names the cause, or with the error of a failed read. */
export async function readGpxOutline(
  file: PickedFile,
  yieldToEventLoop: () => Promise<void>,
): Promise<GpxOutline> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new RefusedFileError('tooLarge');
  const text = await decodeText(await file.readBytes(), yieldToEventLoop);
  if (!GPX_START_TAG.test(text)) throw new RefusedFileError('notGpx');

  const outline = await findElements(text, yieldToEventLoop);
  const waypointCount = outline.waypointXmls.length;
  if (waypointCount === 0) throw new RefusedFileError('noWaypoints');
  if (waypointCount > MAX_WAYPOINT_COUNT) throw new RefusedFileError('tooManyWaypoints');
  // Catches a file that was cut off between two elements.
  if (!GPX_END_TAG.test(text)) throw new RefusedFileError('damaged');
  return outline;
}
