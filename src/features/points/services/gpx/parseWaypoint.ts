import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod/v3';
import type { LatLon } from '../../../../shared/geo/coordinates';
import { MAX_NOTE_LENGTH, type PointCategory } from '../pointSchema';
import { replaceNonXmlCharacters } from '../pointText';
import { findCategory } from './gpxSymbols';

/** What a `wpt` element says, before the limits of a point apply. Null stands for absent. */
export interface Waypoint {
  id: string | null;
  name: string;
  note: string;
  category: PointCategory;
  position: LatLon | null;
  createdAt: string | null;
  updatedAt: string | null;
}

const DECIMAL_NUMBER = /^[+-]?\d+([.,]\d*)?$/;
const EARLIEST_TIME_MS = Date.UTC(1990, 0, 1);
const LATEST_TIME_MS = Date.UTC(3000, 0, 1);

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== 'lat' && name !== 'lon',
  // Text stays text: "007" is a name, and a note keeps its spaces.
  parseTagValue: false,
  trimValues: false,
  // The default decoder leaves numeric references such as "&#228;" as they are.
  entityDecoder: new EntityDecoder({ limit: { maxExpandedLength: MAX_NOTE_LENGTH } }),
  jPath: false,
});

const textSchema = z.string().default('');
const isoTimeSchema = z.string().datetime({ offset: true });
const waypointSchema = z.object({
  wpt: z.object({
    '@_lat': textSchema,
    '@_lon': textSchema,
    name: textSchema,
    cmt: textSchema,
    desc: textSchema,
    sym: textSchema,
    type: textSchema,
    time: textSchema,
    extensions: z
      .object({ pointId: z.string().uuid(), updatedAt: textSchema })
      .nullable()
      .catch(null),
  }),
});

function parsePosition(lat: string, lon: string): LatLon | null {
  if (!DECIMAL_NUMBER.test(lat) || !DECIMAL_NUMBER.test(lon)) return null;
  return { lat: Number(lat.replace(',', '.')), lon: Number(lon.replace(',', '.')) };
}

/** GPX times are UTC, also without a "Z". Devices without a clock write the start of their epoch. */
function parseTime(text: string): string | null {
  const time = [text.trim(), `${text.trim()}Z`].find(
    (form) => isoTimeSchema.safeParse(form).success,
  );
  const timeMs = time === undefined ? NaN : Date.parse(time);
  const isPlausible = timeMs >= EARLIEST_TIME_MS && timeMs < LATEST_TIME_MS;
  return isPlausible ? new Date(timeMs).toISOString() : null;
}

/** Programs often repeat one text in both elements, or a shortened one in `cmt`. */
function mergeNotes(description: string, comment: string): string {
  if (description.startsWith(comment)) return description;
  if (comment.startsWith(description)) return comment;
  return `${description}\n${comment}`;
}

/** Returns null when the element is not well-formed XML or holds markup where GPX has text. */
export function parseWaypoint(waypointXml: string): Waypoint | null {
  try {
    // `true` checks well-formedness: the parser alone would misread a bare "<" without an error.
    const { wpt } = waypointSchema.parse(parser.parse(waypointXml, true));
    const { name, cmt, desc, sym, type, time, extensions } = wpt;
    // Other programs indent their text; the white space in a note of ours is the user's.
    const note = extensions ? mergeNotes(desc, cmt) : mergeNotes(desc.trim(), cmt.trim());
    return {
      id: extensions?.pointId ?? null,
      name: replaceNonXmlCharacters(name).trim(),
      note: replaceNonXmlCharacters(note),
      category: findCategory(type.trim(), sym.trim()),
      position: parsePosition(wpt['@_lat'].trim(), wpt['@_lon'].trim()),
      createdAt: parseTime(time),
      updatedAt: extensions && parseTime(extensions.updatedAt),
    };
  } catch {
    return null;
  }
}
