import type { Effect, EffectInput } from './effectTypes';

/** These run even while the stored watch is unreadable, so that the alarm can be tested. */
export const SIGNAL_EFFECT_NAMES = ['sound', 'vibration', 'alarmNotification'] as const;

export const EFFECT_NAMES = [
  ...SIGNAL_EFFECT_NAMES,
  'storage',
  'tracking',
  'watchdog',
  'pauseEnd',
  'notificationAccess',
  'battery',
] as const;

export type EffectName = (typeof EFFECT_NAMES)[number];

interface EffectRunnerOptions {
  effects: Record<EffectName, Effect>;
  getInput: () => EffectInput;
  onResult: (name: EffectName, hasFailed: boolean) => void;
}

/**
 * Returns a function that runs the named effects and never rejects. Each effect has its own queue,
 * so one that fails or hangs delays no other. Requests made during a run share one later run.
 */
export function createEffectRunner({ effects, getInput, onResult }: EffectRunnerOptions) {
  const lastRuns = new Map<EffectName, Promise<void>>();
  const queuedNames = new Set<EffectName>();

  async function runEffectAfter(previousRun: Promise<void> | undefined, name: EffectName) {
    await previousRun;
    queuedNames.delete(name);
    try {
      await effects[name](getInput());
      onResult(name, false);
    } catch {
      onResult(name, true);
    }
  }

  function queueEffect(name: EffectName) {
    if (!queuedNames.has(name)) {
      queuedNames.add(name);
      lastRuns.set(name, runEffectAfter(lastRuns.get(name), name));
    }
    return lastRuns.get(name);
  }

  return async function runEffects(names: readonly EffectName[]): Promise<void> {
    await Promise.all(names.map(queueEffect));
  };
}
