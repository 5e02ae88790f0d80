import type { i18n as I18n } from 'i18next';
import type { NotificationScheduler } from '../../../../shared/services/anchorServices';
import type { AlarmCause, AnchorWatch } from '../../services/anchorWatch';
import type { Effect } from './effectTypes';

const WATCHDOG_INTERVAL_S = 65;
const WATCHDOG_RESCHEDULE_INTERVAL_MS = 5000;
/** A notification cannot loop its sound, and it is the only sound when the player is dead. */
const ALARM_REPEAT_INTERVAL_MS = 30_000;

/** Presents the notification of a sounding alarm or of a test. */
export function createAlarmNotificationEffect(notifier: NotificationScheduler, i18n: I18n): Effect {
  let presentedKind: AlarmCause | 'test' | 'none' | 'unknown' = 'unknown';
  let presentedAtMs = 0;

  return async ({ watch, isTestingAlarm, nowMs }) => {
    const alarmCause = watch.state === 'alarming' ? watch.alarmCause : null;
    const kind = alarmCause ?? (isTestingAlarm ? 'test' : 'none');
    const isRepeatDue =
      alarmCause !== null && Math.abs(nowMs - presentedAtMs) >= ALARM_REPEAT_INTERVAL_MS;
    if (kind === presentedKind && !isRepeatDue) return;

    if (kind === 'none') {
      await notifier.cancel('alarm');
    } else {
      await notifier.schedule({
        id: 'alarm',
        channel: 'alarm',
        title: i18n.t(`anchor.alarmTitles.${kind}`),
        body: i18n.t(`anchor.notifications.alarmBodies.${kind}`, {
          distance: Math.round(watch.lastDistanceM),
          radius: watch.radiusM,
        }),
        watchId: alarmCause ? watch.armedAt : undefined,
      });
    }
    presentedKind = kind;
    presentedAtMs = nowMs;
  };
}

/** Keeps a repeating notification scheduled that only usable fixes postpone. */
export function createWatchdogEffect(notifier: NotificationScheduler, i18n: I18n): Effect {
  let scheduledWatch: AnchorWatch | null = null;
  let scheduledAtMs = 0;

  return async ({ watch, nowMs }) => {
    if (watch.state === 'off') {
      if (scheduledWatch?.state !== 'off') await notifier.cancel('watchdog');
      scheduledWatch = watch;
      return;
    }

    const isNewWatch = watch.armedAt !== scheduledWatch?.armedAt;
    // The interval is longer than a pause, so starting it anew keeps the pause quiet.
    const isNewPause =
      watch.silencedUntilMs !== null && watch.silencedUntilMs !== scheduledWatch?.silencedUntilMs;
    const isPostponed = watch.lastReceivedAtMs - scheduledAtMs >= WATCHDOG_RESCHEDULE_INTERVAL_MS;
    // Android schedules by the wall clock.
    const wasClockSetBack = nowMs < scheduledAtMs;
    if (!isNewWatch && !isNewPause && !isPostponed && !wasClockSetBack) return;

    await notifier.schedule({
      id: 'watchdog',
      channel: 'alarm',
      title: i18n.t('anchor.alarmTitles.gpsLost'),
      body: i18n.t('anchor.notifications.watchdogBody'),
      watchId: watch.armedAt,
      trigger: { delayS: WATCHDOG_INTERVAL_S, isRepeating: true },
    });
    scheduledWatch = watch;
    scheduledAtMs = nowMs;
    if (isNewPause) await notifier.dismiss('watchdog');
  };
}

/** Keeps a notification due at the end of a pause, in case no code runs by then. */
export function createPauseEndEffect(notifier: NotificationScheduler, i18n: I18n): Effect {
  let scheduledDueAtMs: number | null | 'unknown' = 'unknown';

  return async ({ watch, nowMs }) => {
    const dueAtMs = watch.state === 'silenced' ? watch.silencedUntilMs : null;
    if (dueAtMs === scheduledDueAtMs) return;

    if (dueAtMs === null) {
      await notifier.cancel('pauseEnd');
    } else {
      await notifier.schedule({
        id: 'pauseEnd',
        channel: 'alarm',
        title: i18n.t('anchor.notifications.pauseEnd.title'),
        body: i18n.t('anchor.notifications.pauseEnd.body'),
        watchId: watch.armedAt,
        trigger: { delayS: Math.max(1, Math.ceil((dueAtMs - nowMs) / 1000)), isRepeating: false },
      });
    }
    scheduledDueAtMs = dueAtMs;
  };
}

/** Fails while notifications are not allowed: scheduling them succeeds all the same. */
export function createNotificationAccessEffect(notifier: NotificationScheduler): Effect {
  let checkedRefreshCount: number | null = null;

  return async ({ watch, isTestingAlarm, refreshCount }) => {
    const isAccessRequired = watch.state !== 'off' || isTestingAlarm;
    if (!isAccessRequired || refreshCount === checkedRefreshCount) return;
    if (!(await notifier.hasAccess())) {
      throw new Error('notifications.hasAccess() is false during a watch or a test alarm');
    }
    checkedRefreshCount = refreshCount;
  };
}
