import { createArmedHarness } from '../../../../test/fakes/anchorHarness';

describe('the battery warning', () => {
  async function applyLevels(levelsPercent: number[], isCharging = false) {
    const harness = await createArmedHarness();
    for (const levelPercent of levelsPercent) {
      harness.services.battery.status = { levelPercent, isCharging, isPluggedIn: isCharging };
      await harness.holdDistance(5, 60);
    }
    return harness;
  }

  it.each([
    { levels: [21], expectedCount: 0 },
    { levels: [20, 19, 11], expectedCount: 1 },
    { levels: [20, 10, 11, 9], expectedCount: 2 },
  ])('shows $expectedCount times for the levels $levels', async ({ levels, expectedCount }) => {
    const { notifications } = (await applyLevels(levels)).services;

    expect(notifications.scheduleCounts.battery).toBe(expectedCount);
  });

  it('does not show while charging', async () => {
    const { notifications } = (await applyLevels([8], true)).services;

    expect(notifications.scheduleCounts.battery).toBe(0);
  });

  it('does not show again after a restart', async () => {
    const harness = await applyLevels([15]);

    await harness.restartApp();

    expect(harness.services.notifications.scheduleCounts.battery).toBe(1);
  });
});
