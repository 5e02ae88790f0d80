import fc from 'fast-check';
import { createArmedHarness } from '../../../../test/fakes/anchorHarness';
import { OPEN_WATER } from '../../../../test/fakes/fixes';
import { getDestination, getDistanceM } from '../../../shared/geo/measure';
import { MAX_TRACK_POINT_COUNT } from '../services/swingTrack';

type Harness = Awaited<ReturnType<typeof createArmedHarness>>;

describe('under random fixes, taps and restarts', () => {
  const stepArbitrary = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom('outsideFix') },
    { weight: 3, arbitrary: fc.constantFrom('insideFix', 'vagueFix', 'nullIslandFix') },
    { weight: 2, arbitrary: fc.constantFrom('silence', 'wait', 'freeze') },
    { weight: 2, arbitrary: fc.constantFrom('kill', 'restart', 'setClockBack', 'rearm') },
  );
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const STEPS = {
    outsideFix: (harness: Harness) => harness.sendFixes([45]),
    insideFix: (harness: Harness) => harness.sendFixes([5]),
    vagueFix: (harness: Harness) => harness.sendFixes([400], { accuracyM: 1500 }),
    nullIslandFix: (harness: Harness) => harness.sendFixes([0], { lat: 0, lon: 0 }),
    silence: (harness: Harness) => harness.getState().silence(),
    wait: (harness: Harness) => harness.advanceTime(25),
    freeze: ({ services }: Harness) => services.clock.advanceWithoutTimers(40_000),
    kill: (harness: Harness) => harness.killProcess(),
    restart: (harness: Harness) => harness.restartApp(),
    setClockBack: ({ services: { clock } }: Harness) =>
      clock.setTimeMs(clock.getTimeMs() - 3_600_000),
    async rearm(harness: Harness) {
      await harness.getState().disarm();
      harness.killProcess();
      await harness.openAndArm();
    },
  };

  it('always has a notification scheduled, which no running process lets lie beyond 65 s', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const harness = await createArmedHarness();
        const { clock, notifications } = harness.services;
        for (const step of steps) {
          await STEPS[step](harness);
          expect(notifications.scheduled.has('watchdog')).toBe(true);
          if (!step.endsWith('Fix')) continue;
          const delayMs = notifications.scheduled.get('watchdog')!.dueAtMs - clock.getTimeMs();
          expect(delayMs).toBeLessThanOrEqual(65_000);
        }
      }),
    ));

  it('answers three usable outside fixes with sound, or with a notification when the pause ends', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const harness = await createArmedHarness();
        const { alarmPlayer, clock, notifications } = harness.services;
        let outsideCount = 0;
        let hasSilenced = false;
        for (const step of steps) {
          await STEPS[step](harness);
          if (step === 'insideFix' || step === 'rearm') outsideCount = 0;
          if (step === 'silence') hasSilenced = true;
          if (step !== 'outsideFix' || ++outsideCount < 3) continue;

          const pauseEndMs = notifications.scheduled.get('pauseEnd')?.dueAtMs ?? Infinity;
          const isPaused = hasSilenced && pauseEndMs - clock.getTimeMs() <= 60_000;
          expect(alarmPlayer.isSounding || isPaused).toBe(true);
        }
      }),
    ));
});

describe('a watch of 12 hours at one fix a second', () => {
  const DURATION_S = 12 * 3600;
  const hourlyStateSizes: number[] = [];
  let harness: Harness;

  beforeAll(async () => {
    harness = await createArmedHarness();
    for (let elapsedS = 1; elapsedS <= DURATION_S; elapsedS++) {
      // The wind shifts from east to west over the night, and the boat yaws about it.
      const bearingDeg = 90 + (180 * elapsedS) / DURATION_S + 25 * Math.sin(elapsedS / 30);
      await harness.sendFixes([0], getDestination(OPEN_WATER, 20, bearingDeg));
      if (elapsedS % 3600 === 0) hourlyStateSizes.push(JSON.stringify(harness.getState()).length);
    }
  });

  it('raises no alarm', () => {
    expect(harness.services.notifications.scheduleCounts.alarm).toBe(0);
  });

  it('does not grow in memory', () => {
    expect(Math.max(...hourlyStateSizes)).toBeLessThan(1.5 * hourlyStateSizes[0]);
  });

  it('keeps a bounded track that still covers the first hours', () => {
    const { track } = harness.getState();
    const eveningPosition = getDestination(OPEN_WATER, 20, 110);

    expect(track.length).toBeLessThanOrEqual(MAX_TRACK_POINT_COUNT);
    expect(
      track.filter((point) => getDistanceM(point, eveningPosition) < 8).length,
    ).toBeGreaterThan(3);
  });

  it('writes at most once in 10 s after arming', () => {
    expect(harness.services.storage.writtenRowCount).toBeLessThanOrEqual(1 + DURATION_S / 10);
  });

  it('reschedules the notification at most once in 5 s after arming', () => {
    const { watchdog } = harness.services.notifications.scheduleCounts;

    expect(watchdog).toBeLessThanOrEqual(1 + DURATION_S / 5);
  });
});
