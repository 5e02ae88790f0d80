import { z } from 'zod';
import type { ShipStation } from '../../src/features/content/core';
import { readTable } from '../shared/readTable';

const stationRowSchema = z.object({
  didok: z.string(),
  name: z.string(),
  water: z.enum(['Limmat', 'Zürichsee', 'Obersee', 'Walensee']),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
});

/** A station's id is its DIDOK number, which the official timetable uses too. */
export function loadStations(): ShipStation[] {
  return readTable('content/stations.tsv', stationRowSchema).map((row) => ({
    id: row.didok,
    name: row.name,
    lake: row.water === 'Walensee' ? 'walen' : 'zurich',
    lat: row.lat,
    lon: row.lon,
  }));
}
