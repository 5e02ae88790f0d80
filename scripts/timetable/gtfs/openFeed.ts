import { parse } from 'csv-parse';
import { basename } from 'node:path/posix';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { StringDecoder } from 'node:string_decoder';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry } from 'yauzl';
import type { Schema } from '../../../src/shared/validation/schema';
import { parseWithSchema } from '../../shared/parseWithSchema';
import { selectLines, type RowFilter } from './selectLines';

/** Called while a file is read, with the share of it that is done, from 0 to 1. */
export type ProgressListener = (fileName: string, fraction: number) => void;

export interface Feed {
  hasFile: (fileName: string) => boolean;
  /** Streams `fileName` and returns the rows that pass `filter`. */
  readRows: <Row>(fileName: string, schema: Schema<Row>, filter: RowFilter) => Promise<Row[]>;
  close: () => void;
}

function createReadError(sourceName: string, cause: unknown): Error {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new Error(`Cannot read ${sourceName}: ${reason}`, { cause });
}

/** Decodes UTF-8 and verifies the checksum, which yauzl leaves to its caller. */
async function* decodeEntry(stream: Readable, entry: Entry, onProgress: ProgressListener) {
  const decoder = new StringDecoder('utf8');
  const chunks: AsyncIterable<Buffer> = stream;
  let checksum = 0;
  let byteCount = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    byteCount += chunk.length;
    onProgress(entry.fileName, byteCount / entry.uncompressedSize);
    yield decoder.write(chunk);
  }
  if (byteCount === 0) throw new Error('the file is empty');
  if (checksum !== entry.crc32) throw new Error('its CRC-32 is wrong, so the zip is damaged');
}

async function openZip(zipPath: string) {
  const zipFile = await openPromise(zipPath, { autoClose: false });
  // By base name: zipping an unpacked feed again puts its files into a directory.
  const entries = new Map<string, Entry>();
  for await (const entry of zipFile.eachEntry()) entries.set(basename(entry.fileName), entry);
  return { zipFile, entries };
}

export async function openFeed(zipPath: string, onProgress: ProgressListener): Promise<Feed> {
  const { zipFile, entries } = await openZip(zipPath).catch((error: unknown) => {
    throw createReadError(`${zipPath} as a zip archive`, error);
  });

  async function readRecords(entry: Entry, filter: RowFilter): Promise<unknown[]> {
    const stream = await zipFile.openReadStreamPromise(entry);
    const records: unknown[] = [];
    const parser = parse({
      bom: true,
      columns: true,
      trim: true,
      record_delimiter: ['\r\n', '\n'],
    });
    parser.on('data', (record) => records.push(record));
    await pipeline(selectLines(decodeEntry(stream, entry, onProgress), filter), parser);
    return records;
  }

  return {
    hasFile: (fileName) => entries.has(fileName),

    async readRows(fileName, schema, filter) {
      const entry = entries.get(fileName);
      if (!entry) throw new Error(`${zipPath} has no ${fileName}`);
      const records = await readRecords(entry, filter).catch((error: unknown) => {
        throw createReadError(fileName, error);
      });
      return records.map((record) =>
        parseWithSchema(schema, record, `The row ${JSON.stringify(record)} of ${fileName}`),
      );
    },

    close: () => zipFile.close(),
  };
}
