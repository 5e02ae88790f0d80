import { z } from 'zod/v3';
import { GAUGE_STATIONS } from '../../shared/services/gaugeStations';
import type { GaugeHistory, Sample } from '../../shared/services/guideServices';

const LEVEL_PARAMETER = 'W';
const TEMPERATURE_PARAMETER = 'WT';

const errorResponseSchema = z.object({ errors: z.array(z.object({ message: z.string() })).min(1) });

const rowSchema = z.object({
  station: z.object({ no: z.string() }),
  parameterName: z.string(),
  timestamp: z.string().datetime({ offset: true }),
  value: z.number().finite().nullable(),
});

const responseSchema = z.object({
  data: z.object({
    water: z.object({ observations: z.object({ data_1hour_mean: z.array(rowSchema) }) }),
  }),
});

function selectSamples(
  rows: readonly z.infer<typeof rowSchema>[],
  gaugeId: string,
  parameterName: string,
): Sample[] {
  return rows
    .filter((row) => row.station.no === gaugeId && row.parameterName === parameterName)
    .flatMap(({ timestamp, value }) =>
      value === null ? [] : { timeMs: Date.parse(timestamp), value },
    )
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Reads the GraphQL result of BAFU's data platform, which reports errors with HTTP 200. */
export function parseHistory(json: unknown): GaugeHistory[] {
  const errors = errorResponseSchema.safeParse(json).data?.errors;
  if (errors) {
    throw new Error(`The history query failed: ${errors.map(({ message }) => message).join('; ')}`);
  }
  const rows = responseSchema.parse(json).data.water.observations.data_1hour_mean;
  return GAUGE_STATIONS.map(({ id }) => ({
    id,
    levels: selectSamples(rows, id, LEVEL_PARAMETER),
    temperatures: selectSamples(rows, id, TEMPERATURE_PARAMETER),
  }));
}
