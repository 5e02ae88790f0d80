import { z } from 'zod/v3';
import { lineSchema, ringSchema } from '../../../shared/geo/geometrySchema';
import { lakeSchema } from '../../../shared/map/shorelineSchema';

const sportSchema = z.enum(['windsurf', 'kite', 'wakeboard']);

const speedLimitSchema = z.number().positive().max(200);

/** One polygon with one rule. A rule that covers several polygons is several zones of one `name`. */
export const zoneSchema = z.object({
  id: z.string().min(1),
  type: z.enum(['speedShore', 'exclusion', 'sportBan']),
  lake: lakeSchema,
  polygon: ringSchema,
  speedLimitKmh: speedLimitSchema.nullable(),
  /** Applies to zones of every type: shore zones ban wakeboarding. */
  bannedSports: z.array(sportSchema),
  /** Inclusive Swiss calendar dates. */
  validFrom: z.string().date().nullable(),
  validTo: z.string().date().nullable(),
  description: z.string(),

  holes: z.array(ringSchema).optional(),
  name: z.string().optional(),
  nameEn: z.string().optional(),
  descriptionEn: z.string().optional(),
  legalSource: z.string().optional(),
  isApproximate: z.boolean().optional(),
  /** Marks the 150 m and 300 m shore zones. The outer one does not include the inner one. */
  shoreBand: z.enum(['inner', 'outer']).optional(),
  /** Replaces `speedLimitKmh` on a course within 90° of `centerline`, which runs downstream. */
  downstream: z.object({ speedLimitKmh: speedLimitSchema, centerline: lineSchema }).optional(),
  entryNotice: z.string().optional(),
  entryNoticeEn: z.string().optional(),
});

export type Zone = z.infer<typeof zoneSchema>;
export type Sport = z.infer<typeof sportSchema>;
