import * as fc from 'fast-check';
import { createSquare, createZone, getOffsetPosition } from '../../../../test/fakes/zoneContent';
import { startZonesStore } from '../../../../test/fakes/zonesHarness';

const OUTSIDE = getOffsetPosition(1000);

async function startWithWarning() {
  const harness = await startZonesStore({ zones: [createZone()] });
  harness.sendFixes(6, 15);
  return harness;
}

describe('turning on', () => {
  it.each([
    [4, false],
    [5, true],
  ])('after %d s over the limit: %s', async (durationS, expected) => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(durationS + 1, 15);

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it('never happens at exactly the limit', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 200 }), async (speedLimitKmh) => {
        const zones = [createZone({ speedLimitKmh })];
        const { getState, sendFixes } = await startZonesStore({ zones });

        sendFixes(10, speedLimitKmh);

        expect(getState().isSpeedWarningOn).toBe(false);
      }),
    );
  });

  it('vibrates once', async () => {
    const { services, sendFixes } = await startWithWarning();

    sendFixes(20, 15);

    expect(services.haptics.played).toEqual(['warning']);
  });

  it('starts the 5 s again after a dip under the limit', async () => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(4, 15);
    sendFixes(2, 8);
    sendFixes(4, 15);

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('counts on from one zone into the next', async () => {
    const zones = [createZone(), createZone({ id: 'next', polygon: createSquare(200, 400) })];
    const { getState, sendFixes } = await startZonesStore({ zones });

    sendFixes(3, 15);
    sendFixes(3, 15, getOffsetPosition(400));

    expect(getState().isSpeedWarningOn).toBe(true);
  });

  it('starts the 5 s again after a gap of more than 15 s between timestamps', async () => {
    const { services, getState, sendFixes } = await startZonesStore({ zones: [createZone()] });
    sendFixes(4, 15);

    services.clock.advanceWithoutTimers(15_000);
    sendFixes(5, 15);

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('stays silent while the setting is off', async () => {
    const options = { zones: [createZone()], settings: { speedWarning: false } };
    const { services, getState, sendFixes } = await startZonesStore(options);

    sendFixes(10, 15);

    expect([getState().isSpeedWarningOn, services.haptics.played]).toEqual([false, []]);
  });
});

describe('turning off', () => {
  // The median follows a change of speed with the second fix.
  it.each([
    [6, true],
    [7, false],
  ])('after %d fixes under the limit leaves it on: %s', async (fixCount, expected) => {
    const { getState, sendFixes } = await startWithWarning();

    sendFixes(fixCount, 8);

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it('follows at once on leaving all speed zones', async () => {
    const { getState, sendFixes } = await startWithWarning();

    sendFixes(1, 15, OUTSIDE);

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('follows at once on switching the setting off', async () => {
    const { settings, getState } = await startWithWarning();

    await settings.getState().update({ speedWarning: false });

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('follows 15 s without a fix', async () => {
    const { services, getState } = await startWithWarning();

    services.clock.advance(15_000);

    expect(getState().isSpeedWarningOn).toBe(false);
  });
});

describe('accuracy', () => {
  it.each([
    [50, true],
    [51, false],
  ])('of %d m lets the warning fire: %s', async (accuracyM, expected) => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(10, 15, { accuracyM });

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it.each([
    [4, true],
    [5, false],
  ])('worse than 50 m for %d s leaves the warning on: %s', async (durationS, expected) => {
    const { getState, sendFixes } = await startWithWarning();

    sendFixes(durationS + 1, 15, { ...OUTSIDE, accuracyM: 80 });

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it('skips one inaccurate fix without restarting the 5 s', async () => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(3, 15);
    sendFixes(1, 15, { ...OUTSIDE, accuracyM: 80 });
    sendFixes(2, 15);

    expect(getState().isSpeedWarningOn).toBe(true);
  });

  it('does not let an inaccurate fix bridge a gap between accurate ones', async () => {
    const { services, getState, sendFixes } = await startZonesStore({ zones: [createZone()] });
    sendFixes(1, 15);
    services.clock.advance(9000);
    sendFixes(1, 15, { accuracyM: 80 });
    services.clock.advance(9000);

    sendFixes(1, 15);

    expect(getState().isSpeedWarningOn).toBe(false);
  });
});
