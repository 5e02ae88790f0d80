import { expect, test as baseTest, type Page } from '@playwright/test';
import type { Conditions } from '../../dev/simulator/createSimulator';
import type { Route } from '../../dev/simulator/routes';
import {
  createDefaultSettings,
  SETTINGS_FORMAT,
  SETTINGS_KEY,
  type Settings,
} from '../../src/features/settings/services/settingsSchema';
import { serializeRecord } from '../../src/shared/storage/storedRecord';

/** Warnings about the browser preview that libraries cause and the app cannot avoid. */
const LIBRARY_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '`useNativeDriver` is not supported',
];

interface OpenOptions {
  /** Applied on top of a completed first launch; null leaves the storage empty. */
  settings?: Partial<Settings> | null;
  simulator?: Partial<Conditions> & { route?: Route };
  /** An ISO time at which the page's clock starts. `page.clock` then controls it. */
  time?: string;
}

/** Fails a test that logs an error or a warning, or requests anything outside loopback. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      const isKnown = LIBRARY_WARNINGS.some((warning) => message.text().includes(warning));
      if (isProblem && !isKnown) problems.push(message.text());
    });
    page.on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (!['', 'localhost', '127.0.0.1'].includes(hostname)) problems.push(request.url());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export async function openApp(page: Page, { settings = {}, simulator, time }: OpenOptions = {}) {
  if (time) await page.clock.install({ time });
  await page.addInitScript((state) => Object.assign(globalThis, { initialSimulatorState: state }), {
    isPanelHidden: true,
    ...simulator,
  });
  if (settings) {
    const record = serializeRecord(SETTINGS_FORMAT, {
      ...createDefaultSettings('en'),
      hasAcceptedDisclaimer: true,
      hasSeenPackOffer: true,
      ...settings,
    });
    await page.addInitScript(
      ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
      [SETTINGS_KEY, record],
    );
  }
  await page.goto('/');
}

/** Lets time pass one fix at a time. Unlike `clock.runFor`, it skips the animation frames between. */
export async function advanceSeconds(page: Page, secondCount: number) {
  for (let second = 0; second < secondCount; second++) await page.clock.fastForward(1000);
}

export function setConditions(page: Page, conditions: Partial<Conditions>) {
  return page.evaluate((changes) => globalThis.simulator.setState(changes), conditions);
}

export function selectRoute(page: Page, route: Route) {
  return page.evaluate((value) => globalThis.simulator.getState().selectRoute(value), route);
}

/** Returns what the stand-ins were asked to do, newest last. */
export function getSimulatorEvents(page: Page): Promise<string[]> {
  return page.evaluate(() => globalThis.simulator.getState().events);
}

export { expect };
