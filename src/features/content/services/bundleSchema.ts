import { z } from 'zod';
import { infoArticleSchema } from './articleSchema';
import { contactSchema } from './contactSchema';
import { portSchema } from './portSchema';
import { timetableSchema } from './timetableSchema';
import { zoneSchema } from './zoneSchema';

/** The one schema of `bundle.json`, for the pipeline and the app. Unknown fields are ignored. */
export const bundleSchema = z.object({
  version: z.string().min(1),
  publishedAt: z.iso.datetime({ offset: true }),
  zones: z.array(zoneSchema),
  ports: z.array(portSchema),
  ...timetableSchema.shape,
  infoArticles: z.array(infoArticleSchema),
  contacts: z.array(contactSchema),
});

export type ContentBundle = z.infer<typeof bundleSchema>;
