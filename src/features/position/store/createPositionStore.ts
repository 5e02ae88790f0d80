import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../../shared/services/deviceServices';
import type { Fix, FixListener, LocationAccess } from '../../../shared/services/location';
import type { Services } from '../../../shared/services/services';
import { isAcceptableFix, sortFixes } from '../services/fixValidation';
import { MAX_FIX_GAP_MS, updateMotion, type Motion } from '../services/motion';

/** The system reports neither a change of the location switch nor a GPS that has become usable. */
const RETRY_DELAY_MS = 5000;

export interface PositionState {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  /** Changes once per accepted fix, also within a batch. Null without access or a first fix. */
  motion: Motion | null;
  /** The clock's time when `motion.fix` arrived. */
  receivedAtMs: number | null;
  /** True after 15 s without a fix, and while the GPS is off in the background. */
  isStale: boolean;
  /** Starts the GPS whenever the app is in the foreground and has access. */
  start: () => Promise<void>;
  /** Asks for access, or opens the system settings where only they can grant it. */
  enableLocation: () => Promise<void>;
  /** Reads the access again, after another feature has shown a system prompt. */
  refreshAccess: () => Promise<void>;
  /** Passes on every batch of the foreground watcher, unvalidated. */
  subscribeToFixes: (listener: FixListener) => Unsubscribe;
}

export type PositionStore = StoreApi<PositionState>;

export function createPositionStore({
  appState,
  clock,
  links,
  location,
}: Pick<Services, 'appState' | 'clock' | 'links' | 'location'>): PositionStore {
  const fixListeners = new Set<FixListener>();
  let watcher: Promise<Unsubscribe | null> | null = null;
  let cancelStaleTimer = () => {};
  let cancelRetryTimer = () => {};

  return createStore<PositionState>((set, get) => {
    function handleFixes(fixes: readonly Fix[]) {
      const nowMs = clock.getTimeMs();
      // Listeners come first, so that an error in a state subscriber cannot starve the anchor watch.
      for (const listener of fixListeners) listener(fixes);
      for (const fix of sortFixes(fixes)) {
        const { motion } = get();
        if (!isAcceptableFix(fix, motion?.fix.timestampMs ?? null, nowMs)) continue;
        cancelStaleTimer();
        cancelStaleTimer = clock.startTimer(MAX_FIX_GAP_MS, handleFixTimeout);
        set({ motion: updateMotion(motion, fix), receivedAtMs: nowMs, isStale: false });
      }
    }

    function handleFixTimeout() {
      // On iOS a location error ends the watcher for good, so it is replaced.
      stopWatcher();
      // Location services can be switched off without the app leaving the foreground.
      void refreshAccess();
    }

    async function startWatcher() {
      // Each watcher gets its own listener, because the previous one may still be unsubscribing.
      watcher ??= location.watchFixes((fixes) => handleFixes(fixes)).catch(() => (watcher = null));
      await watcher;
    }

    function stopWatcher() {
      void watcher?.then((unsubscribe) => unsubscribe?.());
      watcher = null;
      cancelRetryTimer();
      cancelStaleTimer();
      set({ isStale: get().motion !== null });
    }

    async function applyAccess(access: LocationAccess) {
      set(access === 'granted' ? { access } : { access, motion: null, receivedAtMs: null });
      if (access === 'granted' && appState.isForeground()) await startWatcher();
      else stopWatcher();

      const canRecover = access === 'granted' || access === 'servicesOff';
      if (canRecover && watcher === null && appState.isForeground()) {
        cancelRetryTimer();
        cancelRetryTimer = clock.startTimer(RETRY_DELAY_MS, () => void refreshAccess());
      }
    }

    async function refreshAccess() {
      await applyAccess(await location.getAccess());
    }

    return {
      access: null,
      motion: null,
      receivedAtMs: null,
      isStale: false,
      refreshAccess,

      async start() {
        appState.subscribe(() => (appState.isForeground() ? void refreshAccess() : stopWatcher()));
        await refreshAccess();
      },

      async enableLocation() {
        const access = await location.getAccess();
        if (access === 'undetermined' || access === 'denied') {
          return applyAccess(await location.requestAccess());
        }
        if (access === 'blocked') await links.openAppSettings();
        if (access === 'servicesOff') await location.openLocationSettings();
        await refreshAccess();
      },

      subscribeToFixes(listener) {
        fixListeners.add(listener);
        return () => fixListeners.delete(listener);
      },
    };
  });
}
