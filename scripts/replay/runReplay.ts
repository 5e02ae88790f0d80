import { createStores, type Stores } from '../../src/createStores';
import type { Content } from '../../src/features/content/core';
import type { SportProfile } from '../../src/features/settings/core';
import { createFakeServices } from '../../test/fakes/fakeServices';
import type { TrackRow } from './parseTrack';

const MAX_DURATION_S = 7 * 24 * 3600;

const ZONE_EVENT_KEYS = [
  ['exclusion', 'exclusionZone'],
  ['speedWarning', 'isSpeedWarningOn'],
  ['sportBan', 'sportBanZone'],
] as const;

export interface ReplayOptions {
  /** The ISO time of the first row, which decides the zones' validity. */
  startTime: string;
  sport: SportProfile;
  /** Arms the anchor guard at the first usable fix. */
  anchorRadiusM?: number;
}

export interface ReplayEvent {
  elapsedS: number;
  event: `${(typeof ZONE_EVENT_KEYS)[number][0]}${'On' | 'Off'}` | 'anchorAlarm';
  cause?: 'drag' | 'gpsLost';
}

function subscribeToEvents(
  { zones, anchor }: Stores,
  listener: (event: Omit<ReplayEvent, 'elapsedS'>) => void,
) {
  zones.subscribe((state, previous) => {
    for (const [name, key] of ZONE_EVENT_KEYS) {
      if (state[key] && !previous[key]) listener({ event: `${name}On` });
      if (!state[key] && previous[key]) listener({ event: `${name}Off` });
    }
  });
  anchor.subscribe(({ watch }, previous) => {
    const hasAlarmStarted = watch?.state === 'alarming' && previous.watch?.state !== 'alarming';
    if (hasAlarmStarted) listener({ event: 'anchorAlarm', cause: watch.alarmCause ?? undefined });
  });
}

/** Lets the promises of the stores and their fakes settle. */
function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Feeds `rows` to the app's own stores on simulated time and returns what the user was told. */
export async function runReplay(
  rows: readonly TrackRow[],
  content: Content,
  { startTime, sport, anchorRadiusM }: ReplayOptions,
): Promise<ReplayEvent[]> {
  const firstElapsedS = rows[0]?.elapsedS ?? 0;
  const lateRow = rows.find(({ elapsedS }) => elapsedS - firstElapsedS > MAX_DURATION_S);
  if (lateRow) {
    throw new Error(`elapsed_s ${lateRow.elapsedS} lies more than 7 days after the first row.`);
  }

  const services = createFakeServices(startTime);
  const { clock, location } = services;
  const originMs = clock.getTimeMs() - Math.round(firstElapsedS * 1000);
  const stores = createStores(services, content);
  const events: ReplayEvent[] = [];
  subscribeToEvents(stores, (event) => {
    events.push({ elapsedS: (clock.getTimeMs() - originMs) / 1000, ...event });
  });
  await stores.settings.getState().update({ sport });
  for (const store of [stores.anchor, stores.zones, stores.position]) {
    await store.getState().start();
  }

  for (const { elapsedS, reading } of rows) {
    const timestampMs = originMs + Math.round(elapsedS * 1000);
    clock.advance(Math.max(0, timestampMs - clock.getTimeMs()));
    if (reading) location.emitFixes([{ ...reading, timestampMs }]);
    await flushPromises();
    if (anchorRadiusM !== undefined && !stores.anchor.getState().isWatching) {
      await stores.anchor.getState().arm(anchorRadiusM);
    }
  }

  if (anchorRadiusM !== undefined && !stores.anchor.getState().isWatching) {
    throw new Error('The anchor guard never armed: no row has a valid fix accurate to 50 m.');
  }
  return events;
}
