import { z } from 'zod/v3';
import { portSchema, type Port } from '../../src/features/content/core';
import { joinNumbersToUnits } from '../shared/joinNumbersToUnits';
import { readTable } from '../shared/readTable';

const MAX_EXACT_ACCURACY_M = 150;

const commaListSchema = z
  .string()
  .optional()
  .transform((cell) => cell?.split(',') ?? []);

const proseSchema = z.string().transform(joinNumbersToUnits).optional();

const portRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  municipality: z.string(),
  lake: portSchema.shape.lake,
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  position_accuracy_m: z.coerce.number(),
  infrastructure: commaListSchema.pipe(portSchema.shape.infrastructure),
  moorings: z.coerce.number().optional(),
  guest_berths: z.coerce.number().optional(),
  guest_access: portSchema.shape.guestAccess,
  guest_rules: proseSchema,
  guest_rules_en: proseSchema,
  notes: proseSchema,
  notes_en: proseSchema,
  operator: z.string().optional(),
  contact_ids: commaListSchema,
  /** Required of every row, but not shipped. */
  source: z.string(),
  source_year: z.coerce.number().optional(),
});

/** Returns the ports in alphabetical order, which the list shows while there is no position. */
export function loadPorts(): Port[] {
  return readTable('content/ports.tsv', portRowSchema)
    .map((row) => ({
      id: row.id,
      name: row.name,
      lake: row.lake,
      lat: row.lat,
      lon: row.lon,
      infrastructure: row.infrastructure,
      moorings: row.moorings ?? null,
      guestBerths: row.guest_berths ?? null,
      contactIds: row.contact_ids,
      municipality: row.municipality,
      operator: row.operator,
      guestAccess: row.guest_access,
      guestRules: row.guest_rules,
      guestRulesEn: row.guest_rules_en,
      notes: row.notes,
      notesEn: row.notes_en,
      isApproximate: row.position_accuracy_m > MAX_EXACT_ACCURACY_M,
      sourceYear: row.source_year,
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'de-CH'));
}
