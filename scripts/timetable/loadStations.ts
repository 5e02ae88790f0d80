import { z } from 'zod/v3';
import type { ShipStation } from '../../src/features/content/core';
import { readTable } from '../shared/readTable';
import { loadOperators } from './loadOperators';

const stationRowSchema = z.object({
  didok: z.string(),
  name: z.string(),
  water: z.enum(['Limmat', 'Zürichsee', 'Obersee', 'Walensee']),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
});

/** A station's id is its DIDOK number, which the official timetable uses too. */
export function loadStations(): ShipStation[] {
  const operatorIds = loadOperators().map(({ id }) => id);
  const operator = z
    .string()
    .refine((id) => operatorIds.includes(id), `Expected one of ${operatorIds.join(', ')}`);
  const rowSchema = stationRowSchema.extend({ operator });
  return readTable('content/stations.tsv', rowSchema).map((row) => ({
    id: row.didok,
    name: row.name,
    lake: row.water === 'Walensee' ? 'walen' : 'zurich',
    lat: row.lat,
    lon: row.lon,
    operatorId: row.operator,
  }));
}
