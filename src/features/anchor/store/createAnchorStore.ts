import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationAction } from '../../../shared/services/anchorServices';
import type { Fix } from '../../../shared/services/location';
import type { Services } from '../../../shared/services/services';
import { sortFixes, type PositionStore } from '../../position/core';
import type { SettingsStore } from '../../settings/core';
import { ANCHOR_WATCH_KEY, OFF_WATCH } from '../services/anchorWatch';
import { getArmingFix } from '../services/armingRules';
import { extendSwingTrack } from '../services/swingTrack';
import {
  getNextDeadlineMs,
  updateAnchorWatch,
  type WatchEvent,
} from '../services/updateAnchorWatch';
import type { AnchorState } from './anchorState';
import { createWatchStorage } from './createWatchStorage';
import { createBatteryEffect } from './effects/createBatteryEffect';
import {
  createEffectRunner,
  EFFECT_NAMES,
  SIGNAL_EFFECT_NAMES,
  type EffectName,
} from './effects/createEffectRunner';
import { createNotifier } from './effects/createNotifier';
import { createTrackingEffect } from './effects/createTrackingEffect';
import type { EffectDependencies } from './effects/effectTypes';
import {
  createAlarmNotificationEffect,
  createNotificationAccessEffect,
  createPauseEndEffect,
  createWatchdogEffect,
} from './effects/notificationEffects';
import {
  createSoundEffect,
  createVibrationEffect,
  createVolumeEffect,
} from './effects/signalEffects';

/** Without fixes, ticks retry failed effects and notice a change of the clock. */
const TICK_INTERVAL_MS = 2000;

interface AnchorDependencies extends EffectDependencies {
  services: EffectDependencies['services'] & Pick<Services, 'storage'>;
  settings: SettingsStore;
  position: PositionStore;
}

/** Also defines the background location task, so call it while the entry module loads. */
export function createAnchorStore(dependencies: AnchorDependencies): StoreApi<AnchorState> {
  const { services, i18n, settings, position } = dependencies;
  const { appState, backgroundLocation, clock } = services;
  const watchStorage = createWatchStorage(services.storage);
  const notifier = createNotifier(dependencies);
  let pendingLoad: Promise<void> | null = null;
  let refreshCount = 0;
  let cancelTick = () => {};

  return createStore<AnchorState>((set, get) => {
    const runEffects = createEffectRunner({
      clock,
      effects: {
        sound: createSoundEffect(dependencies),
        volume: createVolumeEffect(dependencies),
        vibration: createVibrationEffect(dependencies),
        alarmNotification: createAlarmNotificationEffect(notifier, i18n),
        storage: ({ watch }) => watchStorage.save(watch),
        tracking: createTrackingEffect(dependencies),
        watchdog: createWatchdogEffect(notifier, i18n),
        pauseEnd: createPauseEndEffect(notifier, i18n),
        notificationAccess: createNotificationAccessEffect(notifier),
        battery: createBatteryEffect(dependencies, notifier, (thresholdPercent) => {
          void dispatch([{ type: 'batteryWarning', thresholdPercent }]);
        }),
      },
      getInput: () => ({ ...get(), refreshCount, nowMs: clock.getTimeMs() }),
      onResult: recordEffectResult,
    });

    function recordEffectResult(name: EffectName, hasFailed: boolean) {
      const { failedEffects } = get();
      if (failedEffects.includes(name) === hasFailed) return;
      const otherNames = failedEffects.filter((otherName) => otherName !== name);
      set({ failedEffects: hasFailed ? [...otherNames, name] : otherNames });
    }

    function applyEvent(event: WatchEvent) {
      const { watch: previousWatch, track, isTestingAlarm } = get();
      const watch = updateAnchorWatch(previousWatch, event, clock.getTimeMs());
      if (watch === previousWatch) return;
      const isWatching = watch.state !== 'off';
      set({
        watch,
        isWatching,
        track: isWatching ? extendSwingTrack(track, watch.lastFix) : [],
        isTestingAlarm: isTestingAlarm && watch.state !== 'alarming',
      });
    }

    async function readStoredWatch() {
      // The settings hold the language of the notifications, and a headless launch loads none.
      const [watch] = await Promise.all([watchStorage.read(), settings.getState().load()]);
      pendingLoad = null;
      if (get().loadStatus === 'loaded') return;
      if (!watch) return set({ loadStatus: 'unreadable' });
      set({ loadStatus: 'loaded', watch, isWatching: watch.state !== 'off' });
      applyEvent({ type: 'restart' });
    }

    function scheduleTick() {
      cancelTick();
      const { watch, isWatching, isTestingAlarm } = get();
      if (!isWatching && !isTestingAlarm) return;
      const delayMs = Math.min(TICK_INTERVAL_MS, getNextDeadlineMs(watch) - clock.getTimeMs());
      cancelTick = clock.startTimer(Math.max(0, delayMs), () => void dispatch([{ type: 'tick' }]));
    }

    /** Once the stored watch is loaded, the state changes before this function returns. */
    async function dispatch(events: readonly WatchEvent[]) {
      if (get().loadStatus !== 'loaded') await (pendingLoad ??= readStoredWatch());
      // Only the user's decision replaces a record that cannot be read.
      if (events.some(({ type }) => type === 'arm' || type === 'disarm')) {
        set({ loadStatus: 'loaded' });
      }
      events.forEach(applyEvent);
      scheduleTick();
      await runEffects(get().loadStatus === 'loaded' ? EFFECT_NAMES : SIGNAL_EFFECT_NAMES);
    }

    function handleFixes(fixes: readonly Fix[]) {
      const fixEvents = sortFixes(fixes).map((fix): WatchEvent => ({ type: 'fix', fix }));
      // A batch without a valid fix still lets the deadlines expire.
      return dispatch([{ type: 'tick' }, ...fixEvents]);
    }

    function handleForegroundFixes(fixes: readonly Fix[]) {
      if (get().isWatching) void handleFixes(fixes);
    }

    function handleNotificationAction({ type, watchId }: NotificationAction) {
      // Android can deliver the action of an earlier watch again when it recreates the activity.
      if (!get().isWatching || watchId === get().watch.armedAt) void dispatch([{ type }]);
    }

    function refresh() {
      refreshCount++;
      return dispatch([{ type: 'tick' }]);
    }

    backgroundLocation.defineTask(handleFixes);

    return {
      watch: OFF_WATCH,
      isWatching: false,
      loadStatus: 'pending',
      track: [],
      failedEffects: [],
      isTestingAlarm: false,
      refresh,
      silence: () => dispatch([{ type: 'silence' }]),
      disarm: () => dispatch([{ type: 'disarm' }]),
      changeCircle: (center, radiusM) => dispatch([{ type: 'changeCircle', center, radiusM }]),
      acknowledgeInterruption: () => dispatch([{ type: 'acknowledgeInterruption' }]),

      async start() {
        if (get().loadStatus !== 'loaded') await (pendingLoad ??= readStoredWatch());
        position.getState().subscribeToFixes(handleForegroundFixes);
        notifier.subscribeToActions(handleNotificationAction);
        appState.subscribe(() => {
          if (appState.isForeground()) void refresh();
        });
        // Android requests no fixes for a task that was started while location services were off,
        // and its quick settings turn them on without a change of the app state.
        position.subscribe(({ access }, { access: previousAccess }) => {
          if (access === 'granted' && previousAccess === 'servicesOff') void refresh();
        });
        // The readiness list opens the alarm channel's settings, also before the first arming.
        await Promise.allSettled([notifier.configure(), refresh()]);
      },

      async arm(radiusM) {
        if (get().isWatching) return 'armed';
        if (position.getState().access !== 'granted') return 'locationOff';
        if (!(await backgroundLocation.hasAccess().catch(() => false))) return 'noBackgroundAccess';
        const fix = getArmingFix(position.getState(), clock.getTimeMs());
        if (!fix) return 'noFix';

        await dispatch([{ type: 'arm', fix, radiusM }]);
        if (get().failedEffects.includes('tracking')) {
          await get().disarm();
          return 'trackingFailed';
        }
        await notifier.requestAccess();
        await refresh();
        return 'armed';
      },

      async setTestingAlarm(isTestingAlarm) {
        if (isTestingAlarm) await notifier.requestAccess();
        set({ isTestingAlarm: isTestingAlarm && get().watch.state !== 'alarming' });
        return dispatch([{ type: 'tick' }]);
      },

      async deleteStoredData() {
        await get().disarm();
        if (get().failedEffects.includes('storage')) {
          throw new Error(`Could not remove the stored record "${ANCHOR_WATCH_KEY}"`);
        }
      },
    };
  });
}
