import type { Zone } from '../../src/features/content/core';
import { toMps } from '../../src/shared/geo/units';
import { DEFAULT_START_TIME } from '../../test/fakes/fakeClock';
import {
  createExclusion,
  createKiteBan,
  createZone,
  createZoneContent,
  getOffsetPosition,
} from '../../test/fakes/zoneContent';
import type { TrackRow } from './parseTrack';
import { runReplay, type ReplayOptions } from './runReplay';

function createRow(elapsedS: number, eastM: number, speedMps = 0): TrackRow {
  const reading = { ...getOffsetPosition(eastM), speedMps, courseDeg: 90, accuracyM: 5 };
  return { elapsedS, reading };
}

/** Runs east at 10 m/s and is inside the test zones from second 10 to second 49. */
const CROSSING = Array.from({ length: 70 }, (_, second) =>
  createRow(second, second * 10 - 295, toMps(36)),
);

function replay(rows: TrackRow[], zones: Zone[], options: Partial<ReplayOptions> = {}) {
  const defaults = { startTime: DEFAULT_START_TIME, sport: 'none' } as const;
  return runReplay(rows, createZoneContent(zones), { ...defaults, ...options });
}

it('reports the speed warning', async () => {
  expect(await replay(CROSSING, [createZone()])).toEqual([
    { elapsedS: 15, event: 'speedWarningOn' },
    { elapsedS: 50, event: 'speedWarningOff' },
  ]);
});

it('reports an exclusion zone', async () => {
  expect(await replay(CROSSING, [createExclusion()])).toEqual([
    { elapsedS: 10, event: 'exclusionOn' },
    { elapsedS: 60, event: 'exclusionOff' },
  ]);
});

it('reports a ban of the given sport', async () => {
  expect(await replay(CROSSING, [createKiteBan()], { sport: 'kite' })).toEqual([
    { elapsedS: 10, event: 'sportBanOn' },
    { elapsedS: 60, event: 'sportBanOff' },
  ]);
});

it('reports the end of a banner at its time inside a gap', async () => {
  const events = await replay([createRow(100, 0), createRow(400, 1000)], [createExclusion()]);

  expect(events.at(-1)).toEqual({ elapsedS: 115, event: 'exclusionOff' });
});

it('drops a row whose time steps back', async () => {
  const rows = [createRow(10, 1000), createRow(8, 0), createRow(11, 1000)];

  expect(await replay(rows, [createExclusion()])).toEqual([]);
});

it('reports a dragging anchor with the third fix outside the radius', async () => {
  const rows = [0, 10, 40, 40, 40, 40].map((eastM, second) => createRow(second, eastM));

  expect(await replay(rows, [], { anchorRadiusM: 30 })).toEqual([
    { elapsedS: 4, event: 'anchorAlarm', cause: 'drag' },
  ]);
});

it('reports the loss of GPS 60 s after the last fix', async () => {
  const rows = [createRow(0, 0), createRow(5, 0), createRow(300, 0)];

  expect(await replay(rows, [], { anchorRadiusM: 30 })).toEqual([
    { elapsedS: 65, event: 'anchorAlarm', cause: 'gpsLost' },
  ]);
});

it('fails when no fix is accurate enough to arm the anchor guard', async () => {
  const rows = [{ elapsedS: 0, reading: { ...createRow(0, 0).reading!, accuracyM: 80 } }];

  await expect(replay(rows, [], { anchorRadiusM: 30 })).rejects.toThrow(/never armed/);
});

it('refuses a track of more than 7 days', async () => {
  await expect(replay([createRow(0, 0), createRow(1e9, 0)], [])).rejects.toThrow(/7 days/);
});
