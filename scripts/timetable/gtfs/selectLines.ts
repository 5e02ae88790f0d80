import { parse } from 'csv-parse/sync';

const MAX_LINE_LENGTH = 100_000;
const FIELD_PATTERN = '"(?:[^"\\n]|"")*"|[^,\\r\\n]*';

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

/** Returns a pattern that matches one line and captures its field in `column`. */
function createLinePattern(headerLine: string, column: string): RegExp {
  const [columns = []] = parse(headerLine, { bom: true, trim: true });
  const columnIndex = columns.indexOf(column);
  if (columnIndex === -1) throw new Error(`the header has no column "${column}"`);
  return new RegExp(`(?:(?:${FIELD_PATTERN}),){${columnIndex}}(${FIELD_PATTERN})[^\\n]*\\n`, 'g');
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
  let linePattern: RegExp | undefined;
  for await (const block of readLineBlocks(chunks)) {
    if (!linePattern) {
      const headerLine = block.slice(0, block.indexOf('\n') + 1);
      linePattern = createLinePattern(headerLine, filter.column);
      yield headerLine;
    }
    for (const [line, field = ''] of block.matchAll(linePattern)) {
      if (fields.has(field)) yield line;
    }
  }
}
