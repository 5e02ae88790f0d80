import type { Effect, EffectDependencies, EffectInput } from './effectTypes';

/** A player needs a moment to load. Restarting it sooner could keep it from ever sounding. */
const PLAYER_START_TIMEOUT_MS = 2000;

function isSignalDue({ watch, isTestingAlarm }: EffectInput): boolean {
  return watch.state === 'alarming' || isTestingAlarm;
}

export function createSoundEffect({ services, i18n }: EffectDependencies): Effect {
  const { alarmPlayer, systemVolume } = services;
  let startedAtMs: number | null = null;
  let previousVolume: number | null = null;
  /** True from a restart until the player is seen playing. */
  let hasStalled = false;

  async function startSound(nowMs: number) {
    try {
      previousVolume ??= await systemVolume.getLevel();
      await systemVolume.setLevel(1);
    } finally {
      await alarmPlayer.play(i18n.t('anchor.title'));
      startedAtMs = nowMs;
    }
  }

  async function stopSound() {
    await alarmPlayer.stop();
    startedAtMs = null;
    hasStalled = false;
    if (previousVolume !== null) await systemVolume.setLevel(previousVolume);
    previousVolume = null;
  }

  return async (input) => {
    if (!isSignalDue(input)) {
      if (startedAtMs !== null || previousVolume !== null) await stopSound();
      return;
    }
    if (startedAtMs === null) return startSound(input.nowMs);
    if (alarmPlayer.isPlaying()) {
      hasStalled = false;
      return;
    }
    if (Math.abs(input.nowMs - startedAtMs) >= PLAYER_START_TIMEOUT_MS) {
      hasStalled = true;
      await startSound(input.nowMs);
    }
    if (hasStalled) throw new Error(`alarmPlayer is not playing since its start at ${startedAtMs}`);
  };
}

export function createVibrationEffect({ services }: EffectDependencies): Effect {
  let isVibrating = false;

  return async (input) => {
    if (isSignalDue(input)) services.alarmVibration.start();
    else if (isVibrating) services.alarmVibration.stop();
    isVibrating = isSignalDue(input);
  };
}
