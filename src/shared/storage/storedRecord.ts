import { z } from 'zod/v3';
import type { KeyValueStore } from '../services/deviceServices';
import type { Schema } from '../validation/schema';

/** A record is stored as the JSON of `{ formatVersion, data }`. */
export interface RecordFormat<Data> {
  version: number;
  schema: Schema<Data>;
}

/** `unreadable` covers damaged text, a failed read, and a format version of a later release. */
export type ReadResult<Data> =
  { status: 'found'; data: Data } | { status: 'missing' } | { status: 'unreadable' };

const envelopeSchema = z.object({ formatVersion: z.number(), data: z.unknown() });

export function serializeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ formatVersion: format.version, data });
}

export function parseRecord<Data>(
  format: RecordFormat<Data>,
  text: string | null,
): ReadResult<Data> {
  if (text === null) return { status: 'missing' };
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion !== format.version) return { status: 'unreadable' };
    return { status: 'found', data: format.schema.parse(data) };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Never rejects, and leaves an unreadable record untouched. */
export async function readRecord<Data>(
  storage: KeyValueStore,
  key: string,
  format: RecordFormat<Data>,
): Promise<ReadResult<Data>> {
  try {
    return parseRecord(format, await storage.getItem(key));
  } catch {
    return { status: 'unreadable' };
  }
}
