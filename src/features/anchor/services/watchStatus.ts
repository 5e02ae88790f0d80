import type { Tone } from '../../../shared/design/colors';
import { MAX_FIX_GAP_MS } from '../../position/core';
import type { AnchorState } from '../store/anchorState';
import type { EffectName } from '../store/effects/createEffectRunner';
import type { AnchorWatch } from './anchorWatch';

export type WatchStatus = 'off' | 'watching' | 'limited' | 'noGps' | 'silenced' | 'alarming';

export const STATUS_TONES: Record<WatchStatus, Tone> = {
  off: 'neutral',
  watching: 'safe',
  limited: 'danger',
  noGps: 'warning',
  silenced: 'warning',
  alarming: 'danger',
};

const EFFECT_PROBLEMS = {
  tracking: 'tracking',
  notificationAccess: 'notificationAccess',
  watchdog: 'scheduling',
  pauseEnd: 'scheduling',
  alarmNotification: 'scheduling',
  storage: 'storage',
  sound: 'sound',
  volume: 'sound',
  vibration: 'vibration',
  battery: 'battery',
} as const satisfies Record<EffectName, string>;

export type WatchProblem = (typeof EFFECT_PROBLEMS)[EffectName] | 'cleanup' | 'unreadable';

/** Returns what the user has to be told about failed effects and an unreadable record. */
export function getWatchProblems(state: AnchorState): WatchProblem[] {
  const { loadStatus, failedEffects, isWatching, isTestingAlarm } = state;
  if (loadStatus === 'unreadable') return ['unreadable'];
  if (!isWatching && !isTestingAlarm) return failedEffects.length > 0 ? ['cleanup'] : [];
  return [...new Set(failedEffects.map((name) => EFFECT_PROBLEMS[name]))];
}

/** True well before "GPS lost", so that the user can react before the alarm. */
export function isFixOverdue(watch: AnchorWatch, nowMs: number): boolean {
  return nowMs - watch.lastReceivedAtMs >= MAX_FIX_GAP_MS;
}

/** Only a watch that gets fixes and whose effects all succeed is `watching`. */
export function getWatchStatus({ watch, failedEffects }: AnchorState, nowMs: number): WatchStatus {
  if (watch.state !== 'armed') return watch.state;
  if (failedEffects.length > 0) return 'limited';
  return isFixOverdue(watch, nowMs) ? 'noGps' : 'watching';
}
