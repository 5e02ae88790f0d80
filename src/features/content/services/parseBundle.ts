import { z } from 'zod/v3';
import { splitIntoBatches } from '../../../shared/collections/splitIntoBatches';
import type { Schema } from '../../../shared/validation/schema';
import { findBundleProblems } from './bundleConsistency';
import { bundleFieldsSchema, type ContentBundle } from './bundleSchema';

/** Leaves the items of the two large collections for later steps. */
const firstStepSchema = bundleFieldsSchema.extend({
  zones: z.array(z.unknown()),
  departures: z.array(z.unknown()),
});

/** Validates `text` as `bundleSchema` does, in short steps. Rejects when it is invalid. */
export async function parseBundle(
  text: string,
  yieldToEventLoop: () => Promise<void>,
): Promise<ContentBundle> {
  async function parseInBatches<Item>(listSchema: Schema<Item[]>, values: unknown[]) {
    const items: Item[] = [];
    for (const batch of splitIntoBatches(values)) {
      await yieldToEventLoop();
      items.push(...listSchema.parse(batch));
    }
    return items;
  }

  const fields = firstStepSchema.parse(JSON.parse(text));
  const bundle = {
    ...fields,
    zones: await parseInBatches(bundleFieldsSchema.shape.zones, fields.zones),
    departures: await parseInBatches(bundleFieldsSchema.shape.departures, fields.departures),
  };
  const problems = findBundleProblems(bundle);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return bundle;
}
