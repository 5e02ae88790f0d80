import type {
  BatteryStatus,
  NotificationScheduler,
} from '../../../../shared/services/anchorServices';
import type { Effect, EffectDependencies } from './effectTypes';

const THRESHOLDS_PERCENT = [10, 20];
/** The level is polled, because Android reports only a few changes of it. */
const POLL_INTERVAL_MS = 60_000;

/** Returns the lowest threshold that the draining battery has reached, or null. */
function getReachedThresholdPercent({ levelPercent, isCharging }: BatteryStatus): number | null {
  if (isCharging || levelPercent === null) return null;
  return THRESHOLDS_PERCENT.find((thresholdPercent) => levelPercent <= thresholdPercent) ?? null;
}

/** Notifies once per threshold. `onWarningChange` records that in the watch, to outlast restarts. */
export function createBatteryEffect(
  { services: { battery }, i18n }: EffectDependencies,
  notifier: NotificationScheduler,
  onWarningChange: (thresholdPercent: number | null) => void,
): Effect {
  let polledAtMs: number | null = null;

  return async ({ watch, nowMs }) => {
    if (watch.state === 'off') {
      if (polledAtMs !== null) await notifier.cancel('battery');
      polledAtMs = null;
      return;
    }
    if (polledAtMs !== null && Math.abs(nowMs - polledAtMs) < POLL_INTERVAL_MS) return;

    const status = await battery.getStatus();
    const thresholdPercent = getReachedThresholdPercent(status);
    const warnedPercent = watch.batteryWarningPercent;
    if (thresholdPercent !== null && thresholdPercent < (warnedPercent ?? Infinity)) {
      await notifier.schedule({
        id: 'battery',
        channel: 'warning',
        title: i18n.t('anchor.battery.title', { percent: thresholdPercent }),
        body: i18n.t('anchor.battery.message'),
      });
      onWarningChange(thresholdPercent);
    } else if (status.isCharging && warnedPercent !== null) {
      await notifier.cancel('battery');
      onWarningChange(null);
    }
    polledAtMs = nowMs;
  };
}
