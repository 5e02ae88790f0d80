import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { usePositionStore } from '../../position';
import { useTestAlarmButton } from '../hooks/useTestAlarmButton';
import { useTickingTimeMs } from '../hooks/useWatchStatus';
import { getArmingFix, isRadiusTooSmall } from '../services/armingRules';
import { ButtonRow } from './ButtonRow';
import { PlotLayout } from './PlotLayout';
import { RadiusControl } from './RadiusControl';
import { ReadinessSummary } from './ReadinessSummary';
import { SwingPlot } from './SwingPlot';
import { WatchNotices } from './WatchNotices';
import { WatchStats } from './WatchStats';

/** Without a fix the plot shows an empty circle, for which any centre will do. */
const DEFAULT_CENTER = { lat: 0, lon: 0 };

interface ArmingPanelProps {
  radiusM: number;
  isArming: boolean;
  onRadiusChange: (radiusM: number) => void;
  onArm: () => void;
  onOpenReadiness: () => void;
}

/** The screen's body while no watch is on. */
export function ArmingPanel(props: ArmingPanelProps) {
  const { radiusM, isArming, onRadiusChange, onArm, onOpenReadiness } = props;
  const { t } = useTranslation();
  const testAlarmButton = useTestAlarmButton();
  const nowMs = useTickingTimeMs();
  const fix = usePositionStore((state) => getArmingFix(state, nowMs));
  const isLocationOff = usePositionStore(({ access }) => access !== null && access !== 'granted');
  const enableLocation = usePositionStore((state) => state.enableLocation);
  const isWaiting = !fix && !isLocationOff;

  return (
    <PlotLayout
      renderPlot={(size) => (
        <SwingPlot
          size={size}
          center={fix ?? DEFAULT_CENTER}
          rangeM={radiusM}
          anchor={fix ?? DEFAULT_CENTER}
          radiusM={radiusM}
          boat={null}
          tone={fix ? 'primary' : 'neutral'}
          label={t('anchor.plot.preview', { radius: radiusM })}
        />
      )}
      footer={
        <Button
          icon="anchor"
          label={t(isWaiting ? 'anchor.waitingForGps' : 'anchor.arm')}
          isBusy={isArming || isWaiting}
          onPress={onArm}
        />
      }
    >
      <WatchNotices />
      {isLocationOff && (
        <Notice
          tone="warning"
          icon="crosshairs-off"
          message={t('anchor.hints.locationOff')}
          action={{ label: t('anchor.refusals.locationOff.action'), onPress: enableLocation }}
        />
      )}
      {isWaiting && <Notice icon="crosshairs-question" message={t('anchor.hints.waiting')} />}
      <WatchStats />
      <RadiusControl radiusM={radiusM} onPreview={onRadiusChange} onCommit={onRadiusChange} />
      {fix && !isRadiusTooSmall(radiusM, fix.accuracyM) && (
        <Notice tone="neutral" message={t('anchor.hints.intro')} />
      )}
      <ButtonRow buttons={[testAlarmButton]} />
      <ReadinessSummary onOpen={onOpenReadiness} />
    </PlotLayout>
  );
}
