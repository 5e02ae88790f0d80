import { z } from 'zod';

export const contactSchema = z.object({
  id: z.string().min(1),
  group: z.enum(['police', 'rescue', 'harbourMaster', 'authority']),
  label: z.string().min(1),
  phone: z
    .string()
    .regex(/^\+?\d+$/)
    .nullable(),
  url: z.url({ protocol: /^https?$/ }).nullable(),
});

export type Contact = z.infer<typeof contactSchema>;
