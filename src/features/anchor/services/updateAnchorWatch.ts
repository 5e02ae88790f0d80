import type { LatLon } from '../../../shared/geo/coordinates';
import { getDistanceM } from '../../../shared/geo/measure';
import type { Fix } from '../../../shared/services/location';
import { isAcceptableFix, MAX_RELIABLE_ACCURACY_M } from '../../position/core';
import {
  ALARM_FIX_COUNT,
  getDropPoint,
  GPS_TIMEOUT_MS,
  isBoatOutside,
  isGpsLost,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  OFF_WATCH,
  SILENCE_DURATION_MS,
  type AlarmCause,
  type AnchorWatch,
  type WatchFix,
} from './anchorWatch';

/** The stored receipt time lags by up to 10 s, so a shorter gap does not prove an interruption. */
const MIN_INTERRUPTION_MS = 15_000;

export type WatchEvent =
  | { type: 'arm'; fix: Fix; radiusM: number }
  | { type: 'fix'; fix: Fix }
  | { type: 'tick' }
  | { type: 'silence' }
  | { type: 'disarm' }
  | { type: 'changeCircle'; center: LatLon; radiusM: number }
  | { type: 'restart' }
  | { type: 'acknowledgeInterruption' }
  | { type: 'batteryWarning'; thresholdPercent: number | null };

function toWatchFix({ lat, lon, accuracyM, timestampMs }: Fix): WatchFix {
  return { lat, lon, accuracyM, timestampMs };
}

function clampRadiusM(radiusM: number): number {
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, Math.round(radiusM)));
}

function createArmedWatch(fix: Fix, radiusM: number, nowMs: number): AnchorWatch {
  return {
    ...OFF_WATCH,
    state: 'armed',
    dropLat: fix.lat,
    dropLon: fix.lon,
    radiusM: clampRadiusM(radiusM),
    armedAt: new Date(nowMs).toISOString(),
    lastFix: toWatchFix(fix),
    lastReceivedAtMs: nowMs,
  };
}

/** During a pause the alarm waits in the state `silenced`. */
function raiseAlarm(watch: AnchorWatch, alarmCause: AlarmCause): AnchorWatch {
  return { ...watch, alarmCause, state: watch.silencedUntilMs === null ? 'alarming' : 'silenced' };
}

/** After the clock was set back, neither deadline may lie further ahead than its duration. */
function limitDeadlines(watch: AnchorWatch, nowMs: number): AnchorWatch {
  const latestPauseEndMs = nowMs + SILENCE_DURATION_MS;
  const isPauseTooLong = watch.silencedUntilMs !== null && watch.silencedUntilMs > latestPauseEndMs;
  if (watch.lastReceivedAtMs <= nowMs && !isPauseTooLong) return watch;
  return {
    ...watch,
    lastReceivedAtMs: Math.min(watch.lastReceivedAtMs, nowMs),
    silencedUntilMs: isPauseTooLong ? latestPauseEndMs : watch.silencedUntilMs,
  };
}

function applyPauseEnd(watch: AnchorWatch, nowMs: number): AnchorWatch {
  if (watch.silencedUntilMs === null || nowMs < watch.silencedUntilMs) return watch;
  const resumedWatch = { ...watch, silencedUntilMs: null };
  if (watch.state !== 'silenced') return resumedWatch;
  if (isGpsLost(watch, nowMs)) return raiseAlarm(resumedWatch, 'gpsLost');
  if (isBoatOutside(watch)) return raiseAlarm(resumedWatch, 'drag');
  return { ...resumedWatch, state: 'armed', alarmCause: null };
}

function applyDeadlines(storedWatch: AnchorWatch, nowMs: number): AnchorWatch {
  const watch = applyPauseEnd(limitDeadlines(storedWatch, nowMs), nowMs);
  return watch.state === 'armed' && isGpsLost(watch, nowMs) ? raiseAlarm(watch, 'gpsLost') : watch;
}

function applyFix(watch: AnchorWatch, fix: Fix, nowMs: number): AnchorWatch {
  if (!isAcceptableFix(fix, watch.lastFix.timestampMs, nowMs)) return watch;

  const lastDistanceM = getDistanceM(getDropPoint(watch), fix);
  const isCertainlyOutside = lastDistanceM - fix.accuracyM > watch.radiusM;
  if (fix.accuracyM > MAX_RELIABLE_ACCURACY_M && !isCertainlyOutside) return watch;

  const movedWatch = { ...watch, lastDistanceM, lastFix: toWatchFix(fix), lastReceivedAtMs: nowMs };
  if (isBoatOutside(movedWatch)) {
    const outsideCount = Math.min(watch.outsideCount + 1, ALARM_FIX_COUNT);
    const countedWatch = { ...movedWatch, outsideCount };
    return outsideCount === ALARM_FIX_COUNT ? raiseAlarm(countedWatch, 'drag') : countedWatch;
  }
  // An alarm latches: an inside fix re-arms only a silenced watch.
  if (watch.state === 'alarming') return { ...movedWatch, outsideCount: 0 };
  return { ...movedWatch, outsideCount: 0, state: 'armed', alarmCause: null };
}

function changeCircle(watch: AnchorWatch, center: LatLon, radiusM: number): AnchorWatch {
  const changedWatch = {
    ...watch,
    dropLat: center.lat,
    dropLon: center.lon,
    radiusM: clampRadiusM(radiusM),
    lastDistanceM: getDistanceM(center, watch.lastFix),
  };
  return isBoatOutside(changedWatch) ? changedWatch : { ...changedWatch, outsideCount: 0 };
}

function recordInterruption(watch: AnchorWatch, nowMs: number): AnchorWatch {
  const gapMs = nowMs - watch.lastReceivedAtMs;
  if (gapMs < MIN_INTERRUPTION_MS) return watch;
  return { ...watch, interruptedForMs: Math.max(gapMs, watch.interruptedForMs ?? 0) };
}

/**
 * Returns the watch after `event` at the clock's time `nowMs`. Expired deadlines are applied before
 * every event, so the result does not depend on whether timers ran.
 */
export function updateAnchorWatch(
  previousWatch: AnchorWatch,
  event: WatchEvent,
  nowMs: number,
): AnchorWatch {
  if (previousWatch.state === 'off') {
    return event.type === 'arm' ? createArmedWatch(event.fix, event.radiusM, nowMs) : previousWatch;
  }

  const watch = applyDeadlines(previousWatch, nowMs);
  switch (event.type) {
    case 'arm':
    case 'tick':
      return watch;
    case 'fix':
      return applyFix(watch, event.fix, nowMs);
    case 'silence':
      if (watch.state !== 'alarming') return watch;
      return { ...watch, state: 'silenced', silencedUntilMs: nowMs + SILENCE_DURATION_MS };
    case 'disarm':
      return OFF_WATCH;
    case 'changeCircle':
      return changeCircle(watch, event.center, event.radiusM);
    case 'restart':
      return recordInterruption(watch, nowMs);
    case 'acknowledgeInterruption':
      return { ...watch, interruptedForMs: null };
    case 'batteryWarning':
      return { ...watch, batteryWarningPercent: event.thresholdPercent };
  }
}

/** Returns the clock's time of the next deadline, or Infinity when there is none. */
export function getNextDeadlineMs(watch: AnchorWatch): number {
  const gpsDeadlineMs =
    watch.state === 'armed' ? watch.lastReceivedAtMs + GPS_TIMEOUT_MS : Infinity;
  return Math.min(gpsDeadlineMs, watch.silencedUntilMs ?? Infinity);
}
