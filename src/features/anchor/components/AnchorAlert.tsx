import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { AlarmContent } from './AlarmContent';
import { AlertButton } from './AlertButton';
import { AlertLayout } from './AlertLayout';
import { AlertOverlay } from './AlertOverlay';
import { AlertProblems } from './AlertProblems';

/** The full-screen alert of an alarm or a test. It needs no navigator above it. */
export function AnchorAlert() {
  const { t } = useTranslation();
  const cause = useAnchorStore(({ watch }) => watch.alarmCause);
  const silencedUntilMs = useAnchorStore(({ watch }) => watch.silencedUntilMs);
  const isTestingAlarm = useAnchorStore((state) => state.isTestingAlarm);
  const setTestingAlarm = useAnchorStore((state) => state.setTestingAlarm);
  // A skipper who is dragging needs the chart, so the alert can be hidden for one pause.
  const [hiddenUntilMs, setHiddenUntilMs] = useState<number | null>(null);
  const isHidden = silencedUntilMs !== null && silencedUntilMs === hiddenUntilMs;
  const hideAlert = () => setHiddenUntilMs(silencedUntilMs);
  const stopTest = () => void setTestingAlarm(false);

  if (isTestingAlarm) {
    return (
      <AlertOverlay label={t('anchor.alarmTitles.test')} onBack={stopTest}>
        <AlertLayout
          tone="primary"
          icon="volume-high"
          title={t('anchor.alarmTitles.test')}
          message={t('anchor.alert.test')}
          footer={
            <AlertButton tone="primary" label={t('anchor.alert.stopTest')} onPress={stopTest} />
          }
        >
          <AlertProblems />
          <EmptyState
            icon="bed-outline"
            title={t('anchor.alert.testQuestion')}
            message={t('anchor.alert.testAdvice')}
          />
        </AlertLayout>
      </AlertOverlay>
    );
  }
  if (cause === null || isHidden) return null;
  return (
    <AlertOverlay label={t(`anchor.alarmTitles.${cause}`)} onBack={hideAlert}>
      <AlarmContent cause={cause} onHide={hideAlert} />
    </AlertOverlay>
  );
}
