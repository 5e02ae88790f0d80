import { z } from 'zod/v3';
import { contactSchema, type Contact } from '../../src/features/content/core';
import { addSoftHyphens } from '../shared/addSoftHyphens';
import { readTable } from '../shared/readTable';

const contactRowSchema = z.object({
  id: z.string(),
  group: contactSchema.shape.group,
  label: z.string(),
  label_en: z.string().optional(),
  note: z.string().optional(),
  note_en: z.string().optional(),
  phone: z.string().optional(),
  url: z.string().optional(),
  address: z.string().optional(),
  /** Required of every row, but not shipped. */
  source: z.string(),
  source_year: z.coerce.number().optional(),
});

export function loadContacts(): Contact[] {
  return readTable('content/contacts.tsv', contactRowSchema).map((row) => ({
    id: row.id,
    group: row.group,
    label: addSoftHyphens(row.label),
    phone: row.phone?.replaceAll(' ', '') ?? null,
    url: row.url ?? null,
    labelEn: row.label_en,
    note: row.note,
    noteEn: row.note_en,
    address: row.address,
    sourceYear: row.source_year,
  }));
}
