import type { Clock } from '../../../../shared/services/deviceServices';
import type { Effect, EffectInput } from './effectTypes';

/** These run even while the stored watch is unreadable, so that the alarm can be tested. */
export const SIGNAL_EFFECT_NAMES = ['sound', 'volume', 'vibration', 'alarmNotification'] as const;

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

/** Well below the 15 s that Android's task manager gives a batch of fixes. */
const EFFECT_TIMEOUT_MS = 5000;

type EffectResult = 'succeeded' | 'failed' | 'timedOut';

interface EffectRunnerOptions {
  clock: Clock;
  effects: Record<EffectName, Effect>;
  getInput: () => EffectInput;
  onResult: (name: EffectName, hasFailed: boolean) => void;
}

/**
 * Returns a function that runs the named effects and never rejects. Each effect has its own queue,
 * so one that fails or hangs delays no other. Requests made during a run share one later run.
 * A run that exceeds EFFECT_TIMEOUT_MS counts as failed and no longer blocks its queue.
 */
export function createEffectRunner({ clock, effects, getInput, onResult }: EffectRunnerOptions) {
  const lastRuns = new Map<EffectName, Promise<void>>();
  const queuedNames = new Set<EffectName>();

  async function runEffect(name: EffectName): Promise<EffectResult> {
    try {
      await effects[name](getInput());
      return 'succeeded';
    } catch {
      return 'failed';
    }
  }

  function waitForResult(run: Promise<EffectResult>): Promise<EffectResult> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimer(EFFECT_TIMEOUT_MS, () => resolve('timedOut'));
      void run.then(resolve).then(cancelTimeout);
    });
  }

  async function runEffectAfter(previousRun: Promise<void> | undefined, name: EffectName) {
    await previousRun;
    queuedNames.delete(name);
    const run = runEffect(name);
    const result = await waitForResult(run);
    // A run that settles late has applied an outdated input, which one more run corrects.
    if (result === 'timedOut') void run.then(() => queueEffect(name));
    onResult(name, result !== 'succeeded');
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
