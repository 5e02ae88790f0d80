import { createAnchorStore } from '../../src/features/anchor/core';
import { createPositionStore } from '../../src/features/position/core';
import { createSettingsStore } from '../../src/features/settings/core';
import { getDestination } from '../../src/shared/geo/measure';
import { createI18n } from '../../src/shared/i18n/createI18n';
import type { Fix } from '../../src/shared/services/location';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createFix, OPEN_WATER } from './fixes';

/** Returns the position `distanceM` east of OPEN_WATER, where the tests drop the anchor. */
export function getPositionAt(distanceM: number) {
  return getDestination(OPEN_WATER, distanceM, 90);
}

/** Resolves once the effects that a timer or a foreground fix has queued have run. */
export function waitForEffects(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Creates the stores of one process. Storage, clock and what the system holds come from `device`. */
function createProcess(device: FakeServices) {
  const { appState, location } = createFakeServices();
  const services = { ...device, appState, location };
  const settings = createSettingsStore(services);
  const position = createPositionStore(services);
  const i18n = createI18n('en');
  settings.subscribe((state) => void i18n.changeLanguage(state.settings.language));
  const anchor = createAnchorStore({ services, i18n, settings, position });
  return { services, settings, position, anchor };
}

/** Drives the anchor store on fake services, without React and across process restarts. */
export function createAnchorHarness() {
  const device = createFakeServices();
  const { clock } = device;

  const harness = {
    ...createProcess(device),
    getState: () => harness.anchor.getState(),
    getWatch: () => harness.anchor.getState().watch,

    createFixAt: (distanceM: number, overrides: Partial<Fix> = {}) =>
      createFix({ ...getPositionAt(distanceM), timestampMs: clock.getTimeMs(), ...overrides }),

    /** Ends the process as the system would, and launches one in the background. */
    killProcess() {
      clock.clearTimers();
      device.alarmPlayer.isSounding = false;
      device.alarmVibration.isVibrating = false;
      device.keepAwake.enabledTags.clear();
      device.notifications.clearListeners();
      Object.assign(harness, createProcess(device));
      harness.services.appState.setForeground(false);
    },

    async openApp() {
      harness.services.appState.setForeground(true);
      await Promise.all([harness.getState().start(), harness.position.getState().start()]);
    },

    async restartApp() {
      harness.killProcess();
      await harness.openApp();
    },

    async sendForegroundFix(fix: Fix) {
      harness.services.location.emitFixes([fix]);
      await waitForEffects();
    },

    /** Like `sendFixes`, through the foreground watcher, which does not wait for slow effects. */
    async sendForegroundFixes(distancesM: readonly number[]) {
      for (const distanceM of distancesM) {
        clock.advance(1000);
        await harness.sendForegroundFix(harness.createFixAt(distanceM));
      }
    },

    /** Opens the app and arms at OPEN_WATER. */
    async openAndArm(radiusM = 30) {
      await harness.openApp();
      await harness.sendForegroundFix(harness.createFixAt(0));
      return harness.getState().arm(radiusM);
    },

    /** Hands the background task one fix a second, one per entry of `distancesM`. */
    async sendFixes(distancesM: readonly number[], overrides: Partial<Fix> = {}) {
      for (const distanceM of distancesM) {
        clock.advance(1000);
        await device.backgroundLocation.runTask([harness.createFixAt(distanceM, overrides)]);
      }
    },

    /** Sends a fix at `distanceM` every second for `durationS`. */
    holdDistance: (distanceM: number, durationS: number, overrides: Partial<Fix> = {}) =>
      harness.sendFixes(Array<number>(durationS).fill(distanceM), overrides),

    async advanceTime(durationS: number) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        clock.advance(1000);
        await waitForEffects();
      }
    },
  };
  return harness;
}

export async function createArmedHarness() {
  const harness = createAnchorHarness();
  await harness.openAndArm();
  return harness;
}

/** Returns a harness whose 30 m watch sounds a drag alarm. */
export async function createAlarmingHarness() {
  const harness = await createArmedHarness();
  await harness.sendFixes([40, 40, 40]);
  return harness;
}
