import { z } from 'zod/v3';
import { infoArticleSchema } from './articleSchema';
import { findBundleProblems } from './bundleConsistency';
import { contactSchema } from './contactSchema';
import { portSchema } from './portSchema';
import { timetableSchema } from './timetableSchema';
import { zoneSchema } from './zoneSchema';

export const releaseSchema = z.object({
  version: z.string().min(1),
  publishedAt: z
    .string()
    .datetime({ offset: true })
    // `datetime` accepts an offset such as "+99:99", which would make every comparison false.
    .refine((text) => !Number.isNaN(Date.parse(text)), 'Expected a valid UTC offset'),
});

export const bundleFieldsSchema = z.object({
  ...releaseSchema.shape,
  zones: z.array(zoneSchema),
  ports: z.array(portSchema),
  ...timetableSchema.shape,
  infoArticles: z.array(infoArticleSchema),
  contacts: z.array(contactSchema),
});

/** The schema of `bundle.json`. Unknown fields are ignored. */
export const bundleSchema = bundleFieldsSchema.superRefine((bundle, context) => {
  for (const message of findBundleProblems(bundle)) context.addIssue({ code: 'custom', message });
});

export type ContentBundle = z.infer<typeof bundleSchema>;
