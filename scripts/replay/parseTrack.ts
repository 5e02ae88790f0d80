import { parse } from 'csv-parse/sync';
import { z } from 'zod/v3';
import { parseWithSchema } from '../shared/parseWithSchema';

const DEFAULT_ACCURACY_M = 5;
const REQUIRED_COLUMNS = ['elapsed_s', 'latitude', 'longitude', 'speed_mps', 'course_deg'];

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const numberCell = z
  .string({ required_error: 'Expected a number, got an empty cell' })
  .refine(
    (cell) => NUMBER_PATTERN.test(cell),
    (cell) => ({ message: `Expected a number such as 12.5, got "${cell}"` }),
  )
  .transform(Number)
  .pipe(z.number().finite());

const rowSchema = z
  .object({
    elapsed_s: numberCell,
    latitude: numberCell.pipe(z.number().min(-90).max(90)).optional(),
    longitude: numberCell.pipe(z.number().min(-180).max(180)).optional(),
    speed_mps: numberCell.optional(),
    course_deg: numberCell.optional(),
    accuracy_m: numberCell.optional(),
  })
  .transform(({ elapsed_s, latitude, longitude, speed_mps, course_deg, accuracy_m }) => ({
    elapsedS: elapsed_s,
    /** Null for a row without a position, which only advances the clock. */
    reading:
      latitude === undefined || longitude === undefined
        ? null
        : {
            lat: latitude,
            lon: longitude,
            speedMps: speed_mps ?? null,
            courseDeg: course_deg ?? null,
            accuracyM: accuracy_m ?? DEFAULT_ACCURACY_M,
          },
  }));

export type TrackRow = z.infer<typeof rowSchema>;

function normalizeHeader(header: string[], sourceName: string): string[] {
  const columns = header.map((name) => name.toLowerCase().replaceAll(' ', '_'));
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missingColumns.length === 0) return columns;
  throw new Error(
    `${sourceName}: the first line must name the columns, but "${header.join(',').slice(0, 100)}" lacks ${missingColumns.join(', ')}.`,
  );
}

/** Returns the rows of the CSV `bytes` in file order. Errors name `sourceName` and the line. */
export function parseTrack(bytes: Uint8Array, sourceName: string): TrackRow[] {
  const rows = parse<TrackRow, Record<string, string>>(bytes, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    // The space keeps a spreadsheet's "#N/A" in the first column from passing as a comment.
    comment: '# ',
    comment_no_infix: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: (header) => normalizeHeader(header, sourceName),
    // Hands a row with too many or too few cells to on_record, which can name the likely cause.
    relax_column_count: true,
    on_record(record, { lines, error }) {
      const location = `${sourceName}, line ${lines},`;
      if (error) {
        throw new Error(
          `${location} does not have one cell per column. Numbers need a decimal point, not a comma.`,
        );
      }
      const cells = Object.fromEntries(Object.entries(record).filter(([, cell]) => cell !== ''));
      return parseWithSchema(rowSchema, cells, location);
    },
  });
  if (!rows.some(({ reading }) => reading)) throw new Error(`${sourceName} has no position.`);
  return rows;
}
