import { parse } from 'csv-parse/sync';

const MAX_LINE_LENGTH = 100_000;
/** One CSV field, quoted or unquoted. */
const FIELD_PATTERN = String.raw`"[^"\n]*(?:""[^"\n]*)*"|(?!")[^,\r\n]*`;

/** Keeps the rows whose `column` has one of `values`. */
export interface RowFilter {
  column: string;
  values: ReadonlySet<string>;
}

/** Regroups `chunks` so that each block ends with a line break. */
async function* readLineBlocks(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let remainder = '';
  for await (const chunk of chunks) {
    const text = remainder + chunk;
    const blockLength = text.lastIndexOf('\n') + 1;
    remainder = text.slice(blockLength);
    if (remainder.length > MAX_LINE_LENGTH) {
      throw new Error(`a line is longer than ${MAX_LINE_LENGTH} characters`);
    }
    if (blockLength > 0) yield text.slice(0, blockLength);
  }
  if (remainder !== '') yield `${remainder}\n`;
}

/**
 * Returns a pattern that matches consecutive lines with an equal field in `column`, and captures
 * that field. The rows of a trip are usually adjacent, so one match covers all of them.
 */
function createLinesPattern(headerLine: string, column: string): RegExp {
  const [columns = []] = parse(headerLine, { bom: true, trim: true });
  const columnIndex = columns.indexOf(column);
  if (columnIndex === -1) throw new Error(`the header has no column "${column}"`);
  const precedingFields = `(?:(?:${FIELD_PATTERN}),){${columnIndex}}`;
  const firstLine = String.raw`${precedingFields}(${FIELD_PATTERN})[^\n]*\n`;
  const equalLine = String.raw`${precedingFields}\1(?=[,\r\n])[^\n]*\n`;
  return new RegExp(`${firstLine}(?:${equalLine})*`, 'g');
}

/**
 * Yields the header and the lines that pass `filter`, so that the CSV parser sees a few thousand
 * of the feed's millions of rows. GTFS forbids line breaks inside a value.
 */
export async function* selectLines(
  chunks: AsyncIterable<string>,
  filter: RowFilter,
): AsyncGenerator<string> {
  const fields = new Set(
    [...filter.values].flatMap((value) => [value, `"${value.replaceAll('"', '""')}"`]),
  );
  let linesPattern: RegExp | undefined;
  for await (const block of readLineBlocks(chunks)) {
    if (!linesPattern) {
      const headerLine = block.slice(0, block.indexOf('\n') + 1);
      linesPattern = createLinesPattern(headerLine, filter.column);
      yield headerLine;
    }
    for (const [lines, field = ''] of block.matchAll(linesPattern)) {
      if (fields.has(field)) yield lines;
    }
  }
}
