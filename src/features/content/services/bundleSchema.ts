import { z } from 'zod/v3';
import { infoArticleSchema } from './articleSchema';
import { findBundleProblems } from './bundleConsistency';
import { contactSchema } from './contactSchema';
import { portSchema } from './portSchema';
import { timetableSchema } from './timetableSchema';
import { zoneSchema } from './zoneSchema';

export const releaseSchema = z.object({
  version: z.string().min(1),
  publishedAt: z.string().datetime({ offset: true }),
});

/** The one schema of `bundle.json`, for the pipeline and the app. Unknown fields are ignored. */
export const bundleSchema = z
  .object({
    ...releaseSchema.shape,
    zones: z.array(zoneSchema),
    ports: z.array(portSchema),
    ...timetableSchema.shape,
    infoArticles: z.array(infoArticleSchema),
    contacts: z.array(contactSchema),
  })
  .superRefine((bundle, context) => {
    for (const message of findBundleProblems(bundle)) context.addIssue({ code: 'custom', message });
  });

export type ContentBundle = z.infer<typeof bundleSchema>;
