import { Document, isScalar, parse, visit } from 'yaml';
import { z } from 'zod/v3';
import { coverageSchema, serviceDatesSchema } from '../../src/features/content/core';
import { parseWithSchema } from '../shared/parseWithSchema';

export const TIMETABLE_SOURCE_PATH = 'content/timetable.yaml';

const seasonSchema = z
  .strictObject({ from: z.string().date(), to: z.string().date(), ...serviceDatesSchema.shape })
  .refine(({ from, to }) => from <= to, '"from" is after "to"');

const routeSchema = z.strictObject({
  line: z.string(),
  /** In the notation of `parseCalls`. */
  calls: z.string(),
  /** Start times in the notation of `parseStarts`, by calendar name. */
  starts: z.record(z.string(), z.string()),
});

const sourceSchema = z.strictObject({
  coverage: z.array(coverageSchema),
  calendars: z.record(z.string(), z.array(seasonSchema)),
  routes: z.array(routeSchema),
});

export type Route = z.infer<typeof routeSchema>;
export type TimetableSource = z.infer<typeof sourceSchema>;

export function parseTimetableSource(text: string): TimetableSource {
  return parseWithSchema(sourceSchema, parse(text), TIMETABLE_SOURCE_PATH);
}

/** Returns YAML under the `comment`, with each list of dates or weekdays in brackets. */
export function serializeTimetableSource(source: TimetableSource, comment: string): string {
  const document = new Document(source, { aliasDuplicateObjects: false });
  document.commentBefore = ` ${comment}`;
  visit(document, {
    Seq(_key, list) {
      list.flow = list.items.every(isScalar);
    },
  });
  return document.toString({ lineWidth: 0 });
}
