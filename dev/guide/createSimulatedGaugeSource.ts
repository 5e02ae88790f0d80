import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  GAUGE_STATIONS,
  TEMPERATURE_GAUGE_ID,
  type GaugeStation,
} from '../../src/shared/services/gaugeStations';
import type { GaugeSource, Sample } from '../../src/shared/services/guideServices';
import type { Simulator } from '../simulator/createSimulator';

const NORMAL_DELAY_MS = 300;
const SLOW_DELAY_MS = 8000;
const MEASUREMENT_INTERVAL_MS = 10 * millisecondsInMinute;
const STALE_AGE_MS = 7.5 * millisecondsInHour;
const BASE_LEVELS_M = { 2209: 405.86, 2014: 405.83, 2104: 418.5, 2118: 418.56 };

function getWave(timeMs: number, periodDays: number): number {
  return Math.sin((2 * Math.PI * timeMs) / (periodDays * millisecondsInDay));
}

function getLevelM({ id, lake }: GaugeStation, timeMs: number): number {
  const amplitudeM = lake === 'zurich' ? 0.04 : 0.09;
  return BASE_LEVELS_M[id] + amplitudeM * (getWave(timeMs, 9) + 0.3 * getWave(timeMs, 2.7));
}

/** About 6 °C in winter and 19 °C in summer. */
function getTemperatureC(timeMs: number): number {
  const seasonalWave = getWave(timeMs - 125 * millisecondsInDay, 365.25);
  return 12.5 + 7 * seasonalWave + 0.5 * getWave(timeMs, 6) + 0.2 * getWave(timeMs, 1);
}

function createSamples(fromMs: number, toMs: number, getValue: (timeMs: number) => number) {
  const samples: Sample[] = [];
  for (let timeMs = fromMs; timeMs <= toMs; timeMs += millisecondsInHour) {
    samples.push({ timeMs, value: getValue(timeMs) });
  }
  return samples;
}

/** Serves made-up readings that follow the simulator's `gaugeMode` and `isOnline`. */
export function createSimulatedGaugeSource(simulator: Simulator): GaugeSource {
  /** Resolves to the time of the newest measurement. */
  async function simulateRequest(): Promise<number> {
    const { gaugeMode, isOnline } = simulator.getState();
    const delayMs = gaugeMode === 'slow' ? SLOW_DELAY_MS : NORMAL_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!isOnline || gaugeMode === 'failing') {
      throw new Error(`Simulated failure: isOnline is ${isOnline}, gaugeMode is "${gaugeMode}"`);
    }
    const timeMs = Date.now() - (gaugeMode === 'stale' ? STALE_AGE_MS : 0);
    return timeMs - (timeMs % MEASUREMENT_INTERVAL_MS);
  }

  return {
    async fetch() {
      const measuredAtMs = await simulateRequest();
      return GAUGE_STATIONS.map((station) => ({
        ...station,
        levelM: getLevelM(station, measuredAtMs),
        tempC: station.id === TEMPERATURE_GAUGE_ID ? getTemperatureC(measuredAtMs) : null,
        dangerLevel: 1,
        measuredAt: new Date(measuredAtMs).toISOString(),
        fetchedAt: new Date().toISOString(),
      }));
    },

    async fetchHistory(fromMs) {
      const toMs = await simulateRequest();
      return GAUGE_STATIONS.map((station) => ({
        id: station.id,
        levels: createSamples(fromMs, toMs, (timeMs) => getLevelM(station, timeMs)),
        temperatures:
          station.id === TEMPERATURE_GAUGE_ID ? createSamples(fromMs, toMs, getTemperatureC) : [],
      }));
    },
  };
}
