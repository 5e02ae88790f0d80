import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import type { Schema } from '../../src/shared/validation/schema';
import { parseWithSchema } from './parseWithSchema';

/** Reads a tab-separated file with a header line. An empty cell reaches `rowSchema` as undefined. */
export function readTable<Row>(filePath: string, rowSchema: Schema<Row>): Row[] {
  const rows: unknown[] = parse(readFileSync(filePath), {
    bom: true,
    delimiter: '\t',
    columns: true,
    relax_quotes: true,
    skip_empty_lines: true,
    cast: (cell) => cell.trim() || undefined,
  });
  return rows.map((row, rowIndex) =>
    parseWithSchema(rowSchema, row, `${filePath}, row ${rowIndex + 1},`),
  );
}
