import { z } from 'zod/v3';

/** In the order in which the Contacts screen lists them. */
export const CONTACT_GROUPS = [
  'police',
  'rescue',
  'harbourMaster',
  'authority',
  'shipOperator',
] as const;

export const webUrlSchema = z
  .string()
  .regex(/^https?:\/\/[^\s/]\S*$/, 'Expected an http or https URL');

export const contactSchema = z.object({
  id: z.string().min(1),
  group: z.enum(CONTACT_GROUPS),
  /** Names who answers `phone`. */
  label: z.string().min(1),
  phone: z
    .string()
    .regex(/^\+?\d+$/)
    .nullable(),
  url: webUrlSchema.nullable(),

  labelEn: z.string().optional(),
  note: z.string().optional(),
  noteEn: z.string().optional(),
  address: z.string().optional(),
  sourceYear: z.number().int().optional(),
});

export type Contact = z.infer<typeof contactSchema>;
