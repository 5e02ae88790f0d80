import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Haptics } from '../../../shared/services/deviceServices';
import type { Services } from '../../../shared/services/services';
import { getSwissDate } from '../../../shared/time/swissTime';
import type { ContentStore } from '../../content/core';
import type { PositionState, PositionStore } from '../../position/core';
import type { SettingsStore } from '../../settings/core';
import { buildIndexes } from '../services/chartLookup';
import { getZoneStatus, type ZoneStatus } from '../services/zoneStatus';
import { updateZoneTracking, type ZoneTracking } from '../services/zoneTracking';

const DATE_REFRESH_INTERVAL_MS = 60_000;

export interface ZonesState extends ZoneStatus {
  /** The Swiss calendar date that decides which zones apply. */
  date: string;
  /** True from `dismissNotice` until the boat has left `noticeZone`. */
  isNoticeDismissed: boolean;
  /** Starts to follow the position store. */
  start: () => Promise<void>;
  dismissNotice: () => void;
}

/** After the first frame, and usually before the first fix, which has the map to redraw. */
const INDEX_DELAY_MS = 500;

interface ZonesDependencies {
  services: Pick<Services, 'appState' | 'clock' | 'haptics'>;
  content: ContentStore;
  position: PositionStore;
  settings: SettingsStore;
}

/** Vibrates once for the most urgent banner that `state` adds to `previous`. */
function playHaptics(haptics: Haptics, previous: ZonesState, state: ZonesState) {
  const hasAppeared = (key: keyof ZoneStatus) => !previous[key] && state[key];
  const hasNewNotice = hasAppeared('noticeZone') && !state.isNoticeDismissed;
  if (hasAppeared('exclusionZone') || hasAppeared('isSpeedWarningOn')) haptics.playWarning();
  else if (hasAppeared('sportBanZone') || hasNewNotice) haptics.playTap();
}

export function createZonesStore({
  services: { appState, clock, haptics },
  content,
  position,
  settings,
}: ZonesDependencies): StoreApi<ZonesState> {
  let tracking: ZoneTracking | null = null;
  let cancelDateTimer = () => {};

  return createStore<ZonesState>((set, get) => {
    function publishStatus() {
      const previous = get();
      const status = getZoneStatus(tracking, settings.getState().settings);
      // Losing the position is no evidence of having left the zone.
      const hasLeftNoticeZone = tracking !== null && status.noticeZone === null;
      set({ ...status, isNoticeDismissed: previous.isNoticeDismissed && !hasLeftNoticeZone });
      playHaptics(haptics, previous, get());
    }

    function handlePosition({ motion, isStale }: PositionState, previous?: PositionState) {
      if (motion === null || isStale) tracking = null;
      else if (motion === previous?.motion) return;
      else tracking = updateZoneTracking(tracking, motion, content.getState(), get().date);
      publishStatus();
    }

    function refreshDate() {
      set({ date: getSwissDate(clock.getTimeMs()) });
      // Swiss midnight falls on a full minute.
      const delayMs = DATE_REFRESH_INTERVAL_MS - (clock.getTimeMs() % DATE_REFRESH_INTERVAL_MS);
      cancelDateTimer();
      cancelDateTimer = clock.startTimer(delayMs, refreshDate);
    }

    return {
      ...getZoneStatus(null, settings.getState().settings),
      date: getSwissDate(clock.getTimeMs()),
      isNoticeDismissed: false,

      async start() {
        clock.startTimer(INDEX_DELAY_MS, () => buildIndexes(content.getState()));
        refreshDate();
        appState.subscribe(refreshDate);
        settings.subscribe(publishStatus);
        position.subscribe(handlePosition);
        handlePosition(position.getState());
      },

      dismissNotice: () => set({ isNoticeDismissed: true }),
    };
  });
}
