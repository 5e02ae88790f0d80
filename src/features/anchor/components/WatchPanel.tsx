import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useAnchorStore, useAnchorStoreApi } from '../hooks/useAnchorStore';
import { useTestAlarmButton } from '../hooks/useTestAlarmButton';
import { useWatchStatus } from '../hooks/useWatchStatus';
import { getDropPoint } from '../services/anchorWatch';
import { STATUS_TONES } from '../services/watchStatus';
import { ButtonRow } from './ButtonRow';
import { PlotLayout } from './PlotLayout';
import { RadiusControl } from './RadiusControl';
import { ReadinessSummary } from './ReadinessSummary';
import { WatchNotices } from './WatchNotices';
import { WatchPlot } from './WatchPlot';
import { WatchStats } from './WatchStats';

interface WatchPanelProps {
  /** Asks whether the anchor lies where the watch was armed. */
  isMoveOffered: boolean;
  onDeclineMove: () => void;
  onMove: () => void;
  onOpenReadiness: () => void;
}

/** The screen's body during a watch. */
export function WatchPanel(props: WatchPanelProps) {
  const { isMoveOffered, onDeclineMove, onMove, onOpenReadiness } = props;
  const { t } = useTranslation();
  const store = useAnchorStoreApi();
  const status = useWatchStatus();
  const testAlarmButton = useTestAlarmButton();
  const watchRadiusM = useAnchorStore(({ watch }) => watch.radiusM);
  // A thumb that passes over a small radius must not set off the alarm.
  const [previewRadiusM, setPreviewRadiusM] = useState<number | null>(null);
  const [isConfirmingDisarm, setIsConfirmingDisarm] = useState(false);
  const radiusM = previewRadiusM ?? watchRadiusM;
  const moveButton = {
    label: t('anchor.moveAnchor'),
    icon: 'cursor-move',
    onPress: onMove,
  } as const;

  function commitRadius(newRadiusM: number) {
    const { watch, changeCircle } = store.getState();
    void changeCircle(getDropPoint(watch), newRadiusM);
    setPreviewRadiusM(null);
  }

  return (
    <PlotLayout
      renderPlot={(size) => <WatchPlot size={size} tone={STATUS_TONES[status]} radiusM={radiusM} />}
      footer={
        <Button
          variant="outlined"
          tone="danger"
          label={t('anchor.disarm')}
          onPress={() => setIsConfirmingDisarm(true)}
        />
      }
    >
      <WatchNotices />
      {isMoveOffered && (
        <Card>
          <AppText variant="heading">{t('anchor.moveOffer.title')}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t('anchor.moveOffer.message')}
          </AppText>
          <ButtonRow
            buttons={[
              { label: t('anchor.moveOffer.decline'), onPress: onDeclineMove },
              { ...moveButton, variant: 'filled' },
            ]}
          />
        </Card>
      )}
      <WatchStats />
      <RadiusControl radiusM={radiusM} onPreview={setPreviewRadiusM} onCommit={commitRadius} />
      <ButtonRow buttons={isMoveOffered ? [testAlarmButton] : [moveButton, testAlarmButton]} />
      <ReadinessSummary onOpen={onOpenReadiness} />
      {isConfirmingDisarm && (
        <ConfirmDialog
          tone="danger"
          title={t('anchor.disarmQuestion.title')}
          message={t('anchor.disarmQuestion.message')}
          confirmLabel={t('anchor.disarm')}
          cancelLabel={t('anchor.disarmQuestion.keep')}
          onConfirm={store.getState().disarm}
          onCancel={() => setIsConfirmingDisarm(false)}
        />
      )}
    </PlotLayout>
  );
}
