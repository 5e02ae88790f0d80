import { ContentError } from '../../../shared/services/ContentError';
import type { Schema } from '../../../shared/validation/schema';

/** Throws a `ContentError` that names `fileName` unless `text` is JSON that matches `schema`. */
export function parseJson<Data>(schema: Schema<Data>, text: string, fileName: string): Data {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new ContentError('invalid', `${fileName} failed validation`, { cause: error });
  }
}
