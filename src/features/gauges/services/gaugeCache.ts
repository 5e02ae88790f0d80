import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod/v3';
import type { Gauge, GaugeHistory, Sample } from '../../../shared/services/guideServices';
import type { RecordFormat } from '../../../shared/storage/storedRecord';

const STALE_AFTER_MS = 6 * millisecondsInHour;

const timeMsSchema = z.number().min(0).max(Date.UTC(9999, 0));
const sampleSchema = z.object({ timeMs: timeMsSchema, value: z.number() });

/** Level and temperature keep their own measurement time, since either can be missing from a row. */
const cachedGaugeSchema = z.object({
  level: sampleSchema.nullable(),
  temperature: sampleSchema.nullable(),
  dangerLevel: z.number().nullable(),
  fetchedAt: z.string().datetime().nullable(),
  levelHistory: z.array(sampleSchema),
  temperatureHistory: z.array(sampleSchema),
});

const cacheSchema = z.record(z.string(), cachedGaugeSchema);

export type CachedGauge = z.infer<typeof cachedGaugeSchema>;
/** By gauge id. */
export type GaugeCache = z.infer<typeof cacheSchema>;

export const GAUGE_CACHE_KEY = 'gauges';
export const GAUGE_CACHE_FORMAT: RecordFormat<GaugeCache> = { version: 1, schema: cacheSchema };

export const EMPTY_GAUGE: CachedGauge = {
  level: null,
  temperature: null,
  dangerLevel: null,
  fetchedAt: null,
  levelHistory: [],
  temperatureHistory: [],
};

export function isStale(sample: Sample, nowMs: number): boolean {
  return nowMs - sample.timeMs > STALE_AFTER_MS;
}

/** Returns `cached` when `gauge` has no `value` or an older one, unless `cached` is dated ahead. */
function selectSample(cached: Sample | null, gauge: Gauge, value: number | null): Sample | null {
  if (value === null) return cached;
  const timeMs = Date.parse(gauge.measuredAt);
  const isCachedNewer =
    cached !== null && cached.timeMs > timeMs && cached.timeMs <= Date.parse(gauge.fetchedAt);
  return isCachedNewer ? cached : { timeMs, value };
}

/** Merges per gauge and per value, so that a partial response erases nothing. */
export function mergeGauges(cache: GaugeCache, gauges: readonly Gauge[]): GaugeCache {
  const mergedCache = { ...cache };
  for (const gauge of gauges) {
    const cached = mergedCache[gauge.id] ?? EMPTY_GAUGE;
    const level = selectSample(cached.level, gauge, gauge.levelM);
    mergedCache[gauge.id] = {
      ...cached,
      level,
      temperature: selectSample(cached.temperature, gauge, gauge.tempC),
      // The danger level is an assessment of one water level, so it stays with that level.
      dangerLevel: level === cached.level ? cached.dangerLevel : gauge.dangerLevel,
      fetchedAt: gauge.fetchedAt,
    };
  }
  return mergedCache;
}

/** An empty series leaves the cached one in place. */
export function mergeHistories(cache: GaugeCache, histories: readonly GaugeHistory[]): GaugeCache {
  const mergedCache = { ...cache };
  for (const { id, levels, temperatures } of histories) {
    const cached = mergedCache[id] ?? EMPTY_GAUGE;
    mergedCache[id] = {
      ...cached,
      levelHistory: levels.length > 0 ? levels : cached.levelHistory,
      temperatureHistory: temperatures.length > 0 ? temperatures : cached.temperatureHistory,
    };
  }
  return mergedCache;
}

export function hasReadings(cache: GaugeCache): boolean {
  return Object.values(cache).some(({ level, temperature }) => level ?? temperature);
}
