import { z } from 'zod';

/** Returns the parsed `value`, or throws an error that names `sourceName` and each violation. */
export function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  sourceName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Error(`${sourceName} is invalid:\n${z.prettifyError(result.error)}`);
}
