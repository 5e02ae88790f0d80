import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../shared/components/Icon';
import type { Action } from '../../../shared/components/Notice';
import type { Tone } from '../../../shared/design/colors';
import { useServices } from '../../../shared/services/ServicesContext';
import { GPS_TIMEOUT_MS } from '../services/anchorWatch';
import { formatDuration, getRemainingS } from '../services/duration';
import { getWatchProblems, isFixOverdue, type WatchProblem } from '../services/watchStatus';
import { useAnchorStore } from './useAnchorStore';
import { useTickingTimeMs } from './useWatchStatus';

export interface WatchNotice {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** Returns what the screen and the map's banner have to say about the watch, most urgent first. */
export function useWatchNotices(): WatchNotice[] {
  const { t } = useTranslation();
  const { links } = useServices();
  const nowMs = useTickingTimeMs();
  const state = useAnchorStore((anchorState) => anchorState);
  const { watch } = state;
  const notices: WatchNotice[] = [];

  function getProblemAction(problem: WatchProblem): Action | undefined {
    switch (problem) {
      case 'tracking':
      case 'notificationAccess':
        return { label: t('common.openSettings'), onPress: links.openAppSettings };
      case 'cleanup':
        return { label: t('common.retry'), onPress: state.refresh };
      case 'unreadable':
        return { label: t('anchor.disarm'), onPress: state.disarm };
      default:
        return undefined;
    }
  }

  if (watch.state === 'silenced' && watch.alarmCause && watch.silencedUntilMs !== null) {
    notices.push({
      tone: 'danger',
      icon: 'volume-off',
      title: t(`anchor.alarmTitles.${watch.alarmCause}`),
      message: t('anchor.alert.countdown', {
        seconds: getRemainingS(watch.silencedUntilMs, nowMs),
      }),
    });
  }
  if (watch.state === 'armed' && isFixOverdue(watch, nowMs)) {
    notices.push({
      tone: 'warning',
      icon: 'crosshairs-question',
      title: t('anchor.noGps.title'),
      message: t('anchor.noGps.message', {
        seconds: getRemainingS(watch.lastReceivedAtMs + GPS_TIMEOUT_MS, nowMs),
      }),
    });
  }
  for (const problem of getWatchProblems(state)) {
    notices.push({
      tone: 'danger',
      icon: 'shield-alert',
      title: t(`anchor.problems.${problem}.title`),
      message: t(`anchor.problems.${problem}.message`),
      action: getProblemAction(problem),
    });
  }
  if (watch.interruptedForMs !== null) {
    notices.push({
      tone: 'warning',
      icon: 'timer-alert-outline',
      title: t('anchor.interruption.title', { duration: formatDuration(watch.interruptedForMs) }),
      message: t('anchor.interruption.message'),
      action: {
        label: t('anchor.interruption.acknowledge'),
        onPress: state.acknowledgeInterruption,
      },
    });
  }
  if (watch.batteryWarningPercent !== null) {
    notices.push({
      tone: 'warning',
      icon: 'battery-alert-variant-outline',
      title: t('anchor.battery.title', { percent: watch.batteryWarningPercent }),
      message: t('anchor.battery.message'),
    });
  }
  return notices;
}
