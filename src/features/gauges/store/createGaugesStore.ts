import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';
import { readRecord, serializeRecord } from '../../../shared/storage/storedRecord';
import { HISTORY_DURATION_MS } from '../services/chartLayout';
import {
  GAUGE_CACHE_FORMAT,
  GAUGE_CACHE_KEY,
  mergeGauges,
  mergeHistories,
  type GaugeCache,
} from '../services/gaugeCache';

/** BAFU publishes new values every 10 minutes. */
const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;
/** LINDAS answers a burst of more than 3 requests with 429. */
const MAX_BURST_REQUEST_COUNT = 3;
const BURST_WINDOW_MS = millisecondsInMinute;

export interface GaugesState {
  cache: GaugeCache;
  isLoading: boolean;
  /** True when the last finished request brought no current value. */
  hasFailed: boolean;
  isHistoryLoading: boolean;
  /** Loads the cache, then keeps it fresh on each return to the foreground or online. */
  start: () => Promise<void>;
  /** Never rejects. Does nothing offline, in the background, or beyond BAFU's rate limit. */
  refresh: () => Promise<void>;
  /** Like `refresh`, unless the last success is recent. */
  refreshIfDue: () => Promise<void>;
}

interface GaugesDependencies {
  services: Pick<Services, 'appState' | 'clock' | 'gaugeSource' | 'network' | 'storage'>;
}

export function createGaugesStore({ services }: GaugesDependencies): StoreApi<GaugesState> {
  const { appState, clock, gaugeSource, network, storage } = services;
  let isCacheLoaded = false;
  let requestTimesMs: number[] = [];
  let succeededAtMs = -Infinity;
  let pendingRequest: Promise<void> | null = null;

  /** False for a time ahead of the clock, so that setting the clock back blocks nothing. */
  function isWithinLast(durationMs: number, timeMs: number): boolean {
    const ageMs = clock.getTimeMs() - timeMs;
    return ageMs >= 0 && ageMs < durationMs;
  }

  function canConnect(): boolean {
    return network.isOnline() && appState.isForeground();
  }

  return createStore<GaugesState>((set, get) => {
    function saveCache(cache: GaugeCache) {
      set({ cache });
      // The values stay in memory after a failed write, and the next refresh writes them again.
      storage.setItem(GAUGE_CACHE_KEY, serializeRecord(GAUGE_CACHE_FORMAT, cache)).catch(() => {});
    }

    async function loadCurrentValues() {
      set({ isLoading: true });
      const gauges = await gaugeSource.fetch().catch(() => []);
      const hasValues = gauges.some(({ levelM, tempC }) => levelM !== null || tempC !== null);
      if (hasValues) {
        succeededAtMs = clock.getTimeMs();
        saveCache(mergeGauges(get().cache, gauges));
      }
      set({ isLoading: false, hasFailed: !hasValues });
    }

    async function loadHistory() {
      if (get().isHistoryLoading) return;
      set({ isHistoryLoading: true });
      const fromMs = clock.getTimeMs() - HISTORY_DURATION_MS;
      const histories = await gaugeSource.fetchHistory(fromMs).catch(() => []);
      if (histories.length > 0) saveCache(mergeHistories(get().cache, histories));
      set({ isHistoryLoading: false });
    }

    return {
      cache: {},
      isLoading: false,
      hasFailed: false,
      isHistoryLoading: false,

      async start() {
        const result = await readRecord(storage, GAUGE_CACHE_KEY, GAUGE_CACHE_FORMAT);
        if (result.status === 'found') set({ cache: result.data });
        isCacheLoaded = true;

        let couldConnect = false;
        function refreshOnReturn() {
          if (canConnect() && !couldConnect) void get().refreshIfDue();
          couldConnect = canConnect();
        }
        network.subscribe(refreshOnReturn);
        appState.subscribe(refreshOnReturn);
        // Also at launch, so that there are values to show later on the water without a signal.
        refreshOnReturn();
      },

      async refresh() {
        if (pendingRequest) return pendingRequest;
        requestTimesMs = requestTimesMs.filter((timeMs) => isWithinLast(BURST_WINDOW_MS, timeMs));
        if (!isCacheLoaded || !canConnect()) return;
        if (requestTimesMs.length >= MAX_BURST_REQUEST_COUNT) return;

        requestTimesMs.push(clock.getTimeMs());
        // Not awaited: a slow or failed history request must not hold back the current values.
        void loadHistory();
        pendingRequest = loadCurrentValues();
        await pendingRequest;
        pendingRequest = null;
      },

      async refreshIfDue() {
        if (!isWithinLast(REFRESH_INTERVAL_MS, succeededAtMs)) await get().refresh();
      },
    };
  });
}
