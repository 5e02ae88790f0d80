import { z } from 'zod/v3';
import type { ShipOperator } from '../../src/features/content/core';
import { readTable } from '../shared/readTable';

const operatorRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  gtfs_agency_id: z.string(),
  url: z.string(),
  note_de: z.string().optional(),
  note_en: z.string().optional(),
});

export interface Operator extends ShipOperator {
  /** The operator's `agency_id` in the Swiss national GTFS feed. */
  agencyId: string;
}

export function loadOperators(): Operator[] {
  return readTable('content/ship-operators.tsv', operatorRowSchema).map((row) => ({
    id: row.id,
    name: row.name,
    agencyId: row.gtfs_agency_id,
    url: row.url,
    note: row.note_de,
    noteEn: row.note_en,
  }));
}
