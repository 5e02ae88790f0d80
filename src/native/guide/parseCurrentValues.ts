import { z } from 'zod/v3';
import { GAUGE_STATIONS } from '../../shared/services/gaugeStations';
import type { Gauge } from '../../shared/services/guideServices';

const responseSchema = z.object({ results: z.object({ bindings: z.array(z.unknown()) }) });

/** A SPARQL term is `{ value: string }`. One that is absent or fails `numberSchema` becomes null. */
function createNumberTermSchema(numberSchema: z.ZodNumber) {
  return z
    .object({ value: z.string().trim().min(1) })
    .transform(({ value }) => Number(value))
    .pipe(numberSchema)
    .nullable()
    .catch(null);
}

const bindingSchema = z.object({
  id: z.object({ value: z.string() }),
  time: z.object({ value: z.string().datetime({ offset: true }) }),
  level: createNumberTermSchema(z.number().finite()),
  temperature: createNumberTermSchema(z.number().finite()),
  // A gauge without a danger level reports the IRI https://cube.link/Undefined.
  danger: createNumberTermSchema(z.number().int().min(1).max(5)),
});

/** Reads the SPARQL result of LINDAS. A malformed row is skipped; a malformed `json` throws. */
export function parseCurrentValues(json: unknown, fetchedAt: string): Gauge[] {
  return responseSchema.parse(json).results.bindings.flatMap((binding) => {
    const row = bindingSchema.safeParse(binding).data;
    const station = GAUGE_STATIONS.find(({ id }) => id === row?.id.value);
    if (!row || !station) return [];
    return {
      ...station,
      levelM: row.level,
      tempC: row.temperature,
      dangerLevel: row.danger,
      measuredAt: new Date(row.time.value).toISOString(),
      fetchedAt,
    };
  });
}
