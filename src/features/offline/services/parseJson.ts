import type { z } from 'zod';
import { ContentError } from '../../../shared/services/ContentError';

/** Throws a `ContentError` that names `fileName` unless `text` is JSON that matches `schema`. */
export function parseJson<Data>(schema: z.ZodType<Data>, text: string, fileName: string): Data {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new ContentError('invalid', `${fileName} failed validation`, { cause: error });
  }
}
