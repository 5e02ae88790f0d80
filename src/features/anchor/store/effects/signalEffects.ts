import type { Effect, EffectDependencies, EffectInput } from './effectTypes';

/** A player needs a moment to load. Restarting it sooner could keep it from ever sounding. */
const PLAYER_START_TIMEOUT_MS = 2000;

function isSignalDue({ watch, isTestingAlarm }: EffectInput): boolean {
  return watch.state === 'alarming' || isTestingAlarm;
}

export function createSoundEffect({ services, i18n }: EffectDependencies): Effect {
  const { alarmPlayer } = services;
  /** Also true after a start that threw, because the player may sound all the same. */
  let isPlayerInUse = false;
  let startedAtMs: number | null = null;
  /** True from a restart until the player is seen playing. */
  let hasStalled = false;

  async function keepPlaying(nowMs: number) {
    if (startedAtMs !== null && alarmPlayer.isPlaying()) {
      hasStalled = false;
      return;
    }
    if (startedAtMs === null || Math.abs(nowMs - startedAtMs) >= PLAYER_START_TIMEOUT_MS) {
      hasStalled = startedAtMs !== null;
      isPlayerInUse = true;
      await alarmPlayer.play(i18n.t('anchor.title'));
      startedAtMs = nowMs;
    }
    if (hasStalled) throw new Error(`alarmPlayer is not playing since its start at ${startedAtMs}`);
  }

  async function stopPlaying() {
    if (!isPlayerInUse && startedAtMs === null) return;
    await alarmPlayer.stop();
    isPlayerInUse = false;
    startedAtMs = null;
  }

  return (input) => (isSignalDue(input) ? keepPlaying(input.nowMs) : stopPlaying());
}

/** Reads the level at every run: each audio output has its own, and headphones can disconnect. */
export function createVolumeEffect({ services: { systemVolume } }: EffectDependencies): Effect {
  let previousLevel: number | null = null;

  return async (input) => {
    if (isSignalDue(input)) {
      const level = await systemVolume.getLevel();
      previousLevel ??= level;
      if (level < 1) await systemVolume.setLevel(1);
    } else if (previousLevel !== null) {
      await systemVolume.setLevel(previousLevel);
      previousLevel = null;
    }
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
