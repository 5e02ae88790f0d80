import type { Schema } from '../../src/shared/validation/schema';

/** A systematic violation repeats for every row or vertex, so the list is cut. */
const MAX_LISTED_ISSUE_COUNT = 5;

/** Returns the parsed `value`, or throws an error that names `sourceName` and the violations. */
export function parseWithSchema<Output>(
  schema: Schema<Output>,
  value: unknown,
  sourceName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const lines = result.error.issues
    .slice(0, MAX_LISTED_ISSUE_COUNT)
    .map(({ path, message }) =>
      path.length > 0 ? `- ${message} (at ${path.join('.')})` : `- ${message}`,
    );
  throw new Error([`${sourceName} is invalid:`, ...lines].join('\n'));
}
