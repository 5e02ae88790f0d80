import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { StatRow } from '../../../shared/components/StatRow';
import { radii } from '../../../shared/design/tokens';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { useTickingTimeMs } from '../hooks/useWatchStatus';
import {
  getBoatOffset,
  isBoatOutside,
  type AlarmCause,
  type AnchorWatch,
} from '../services/anchorWatch';
import { formatDuration, getRemainingS } from '../services/duration';
import { isFixOverdue } from '../services/watchStatus';
import { AlertButton } from './AlertButton';
import { AlertLayout } from './AlertLayout';
import { AlertPlot } from './AlertPlot';
import { AlertProblems } from './AlertProblems';
import { SilenceCountdown } from './SilenceCountdown';

/** An alarm latches, so the message describes the present, which can differ from the cause. */
function getAlarmMessage(t: TFunction, watch: AnchorWatch, nowMs: number): string {
  if (isFixOverdue(watch, nowMs)) {
    const duration = formatDuration(nowMs - watch.lastReceivedAtMs);
    return t('anchor.alert.noPosition', { duration });
  }
  if (isBoatOutside(watch)) {
    const { distanceM, compassPoint } = getBoatOffset(watch);
    const direction = t(`common.compass.${compassPoint}`);
    return t('anchor.alert.outside', { distance: distanceM, direction });
  }
  return t(watch.alarmCause === 'drag' ? 'anchor.alert.backInside' : 'anchor.alert.gpsBack');
}

interface AlarmContentProps {
  cause: AlarmCause;
  onHide: () => void;
}

/** The alert of a watch that is alarming or silenced. */
export function AlarmContent({ cause, onHide }: AlarmContentProps) {
  const { t } = useTranslation();
  const nowMs = useTickingTimeMs();
  const watch = useAnchorStore((state) => state.watch);
  const silence = useAnchorStore((state) => state.silence);
  const disarm = useAnchorStore((state) => state.disarm);
  const { silencedUntilMs, interruptedForMs } = watch;
  const distanceKey = isFixOverdue(watch, nowMs) ? 'lastDistance' : 'distance';

  return (
    <AlertLayout
      tone="danger"
      icon={cause === 'drag' ? 'alarm-light' : 'crosshairs-off'}
      title={t(`anchor.alarmTitles.${cause}`)}
      message={getAlarmMessage(t, watch, nowMs)}
      footer={
        <>
          {silencedUntilMs === null ? (
            <AlertButton tone="danger" label={t('anchor.silence')} onPress={silence} />
          ) : (
            <>
              <Button variant="text" label={t('anchor.alert.hide')} onPress={onHide} />
              <SilenceCountdown remainingS={getRemainingS(silencedUntilMs, nowMs)} />
            </>
          )}
          <Button
            variant="outlined"
            tone="danger"
            label={t('anchor.disarm')}
            onPress={disarm}
            style={styles.disarm}
          />
        </>
      }
    >
      <AlertPlot />
      <StatRow
        stats={[
          {
            label: t(`anchor.stats.${distanceKey}`),
            value: watch.lastDistanceM.toFixed(0),
            unit: 'm',
            color: isBoatOutside(watch) ? 'danger' : 'text',
          },
          { label: t('anchor.radius'), value: String(watch.radiusM), unit: 'm' },
        ]}
      />
      {interruptedForMs !== null && (
        <Notice
          tone="warning"
          icon="timer-alert-outline"
          message={t('anchor.interruption.title', { duration: formatDuration(interruptedForMs) })}
        />
      )}
      <AlertProblems />
    </AlertLayout>
  );
}

const styles = StyleSheet.create({
  disarm: { minHeight: 60, borderRadius: radii.sheet },
});
