import {
  createExclusion,
  createKiteBan,
  createSquare,
  createZone,
  getOffsetPosition,
} from '../../../../test/fakes/zoneContent';
import { startZonesStore } from '../../../../test/fakes/zonesHarness';

const OUTSIDE = getOffsetPosition(1000);

describe('sport ban', () => {
  it.each([
    ['kite', 'kiteBan'],
    ['windsurf', undefined],
    ['none', undefined],
  ] as const)('with the profile %s is %s', async (sport, expectedId) => {
    const options = { zones: [createKiteBan()], settings: { sport } };
    const { getState, sendFixes } = await startZonesStore(options);

    sendFixes(1, 5);

    expect(getState().sportBanZone?.id).toBe(expectedId);
  });

  it('can come from a speed zone', async () => {
    const zones = [createZone({ bannedSports: ['wakeboard'] })];
    const harness = await startZonesStore({ zones, settings: { sport: 'wakeboard' } });

    harness.sendFixes(1, 5);

    expect(harness.getState().sportBanZone).toBe(zones[0]);
  });

  it('follows a change of the profile without waiting for a fix', async () => {
    const { settings, getState, sendFixes } = await startZonesStore({ zones: [createKiteBan()] });
    sendFixes(1, 5);

    await settings.getState().update({ sport: 'kite' });

    expect(getState().sportBanZone?.id).toBe('kiteBan');
  });

  it('names the zone that the boat is in rather than one that it just left', async () => {
    const zones = [createKiteBan(), createKiteBan({ id: 'next', polygon: createSquare(200, 400) })];
    const { getState, sendFixes } = await startZonesStore({ zones, settings: { sport: 'kite' } });
    sendFixes(1, 5);

    sendFixes(1, 5, getOffsetPosition(400));

    expect(getState().sportBanZone?.id).toBe('next');
  });
});

describe.each([
  { key: 'exclusionZone', zone: createExclusion(), haptic: 'warning' },
  { key: 'sportBanZone', zone: createKiteBan(), haptic: 'tap' },
  { key: 'noticeZone', zone: createZone({ entryNotice: 'Bewilligung nötig.' }), haptic: 'tap' },
] as const)('$key', ({ key, zone, haptic }) => {
  async function enterZone() {
    const harness = await startZonesStore({ zones: [zone], settings: { sport: 'kite' } });
    harness.sendFixes(1, 5);
    return harness;
  }

  it('remains after 9 s outside', async () => {
    const { getState, sendFixes } = await enterZone();

    sendFixes(10, 5, OUTSIDE);

    expect(getState()[key]).toBe(zone);
  });

  it('clears after 10 s outside', async () => {
    const { getState, sendFixes } = await enterZone();

    sendFixes(11, 5, OUTSIDE);

    expect(getState()[key]).toBeNull();
  });

  it('vibrates only once for a boat that weaves along the edge', async () => {
    const { services, sendFixes } = await enterZone();

    for (let turnIndex = 0; turnIndex < 5; turnIndex++) {
      sendFixes(8, 5, OUTSIDE);
      sendFixes(1, 5);
    }

    expect(services.haptics.played).toEqual([haptic]);
  });

  it('ignores an inaccurate fix inside', async () => {
    const harness = await startZonesStore({ zones: [zone], settings: { sport: 'kite' } });
    harness.sendFixes(1, 5, OUTSIDE);

    harness.sendFixes(1, 5, { accuracyM: 51 });

    expect(harness.getState()[key]).toBeNull();
  });

  it('clears after 5 s of inaccurate fixes', async () => {
    const { getState, sendFixes } = await enterZone();

    sendFixes(6, 5, { accuracyM: 51 });

    expect(getState()[key]).toBeNull();
  });

  it('clears after 15 s without a fix', async () => {
    const { services, getState } = await enterZone();

    services.clock.advance(15_000);

    expect(getState()[key]).toBeNull();
  });
});

describe('dismissed notice', () => {
  async function dismissNotice() {
    const harness = await startZonesStore({ zones: [createZone({ entryNotice: 'Gesperrt.' })] });
    harness.sendFixes(1, 5);
    harness.getState().dismissNotice();
    return harness;
  }

  it('stays dismissed inside the zone', async () => {
    const { getState, sendFixes } = await dismissNotice();

    sendFixes(30, 5);

    expect(getState().isNoticeDismissed).toBe(true);
  });

  it('stays dismissed while the app was in the background', async () => {
    const { services, getState, sendFixes } = await dismissNotice();

    services.appState.setForeground(false);
    services.appState.setForeground(true);
    await new Promise(setImmediate);
    sendFixes(1, 5);

    expect([getState().isNoticeDismissed, services.haptics.played]).toEqual([true, ['tap']]);
  });

  it('returns with the next visit', async () => {
    const { getState, sendFixes } = await dismissNotice();

    sendFixes(11, 5, OUTSIDE);
    sendFixes(1, 5);

    expect(getState().isNoticeDismissed).toBe(false);
  });
});

describe('validity from 1 to 31 July', () => {
  const zones = [createExclusion({ validFrom: '2027-07-01', validTo: '2027-07-31' })];

  it.each([
    ['2027-06-30T21:59:58Z', false],
    ['2027-06-30T21:59:59Z', true],
    ['2027-07-31T21:59:58Z', true],
    ['2027-07-31T21:59:59Z', false],
  ])('applies one second after %s, by the Swiss date: %s', async (startTime, expected) => {
    const { getState, sendFixes } = await startZonesStore({ zones, startTime });

    sendFixes(1, 5);

    expect(getState().exclusionZone !== null).toBe(expected);
  });

  it('reads the date again on return to the app', async () => {
    const { services, getState } = await startZonesStore({ startTime: '2027-06-30T12:00:00Z' });
    services.clock.advanceWithoutTimers(24 * 3_600_000);

    services.appState.setForeground(true);

    expect(getState().date).toBe('2027-07-01');
  });
});

describe('distance to a shore at 2,000 m', () => {
  it.each([
    { eastM: 1780, expected: 220 },
    { eastM: 2040, expected: 0 },
    { eastM: 2100, expected: null },
    { eastM: 200_000, expected: null },
  ])('is $expected at $eastM m', async ({ eastM, expected }) => {
    const { getState, sendFixes } = await startZonesStore({});

    sendFixes(1, 5, getOffsetPosition(eastM));

    expect(getState().shoreDistanceM).toEqual(expected && expect.closeTo(expected, -0.5));
  });

  it('is unknown after 15 s without a fix', async () => {
    const { services, getState, sendFixes } = await startZonesStore({});
    sendFixes(1, 5);

    services.clock.advance(15_000);

    expect(getState().shoreDistanceM).toBeNull();
  });
});

it('uses the zones of a replaced bundle from the next fix on', async () => {
  const { content, getState, sendFixes } = await startZonesStore({ zones: [createZone()] });
  sendFixes(1, 5);
  const { bundle, applyNewerBundle } = content.getState();
  const zones = [createZone({ speedLimitKmh: 6 })];

  applyNewerBundle({ ...bundle, publishedAt: '2027-02-01T00:00:00Z', zones });
  sendFixes(1, 5);

  expect(getState().speedLimitKmh).toBe(6);
});
