import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/Badge';
import { Screen } from '../../../shared/components/Screen';
import { useSetting, useUpdateSettings } from '../../settings';
import { ArmingPanel } from '../components/ArmingPanel';
import { MoveAnchorEditor } from '../components/MoveAnchorEditor';
import { ReadinessPanel } from '../components/ReadinessPanel';
import { RefusalDialog } from '../components/RefusalDialog';
import { STATUS_ICONS } from '../components/statusIcons';
import { WatchPanel } from '../components/WatchPanel';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { useArming } from '../hooks/useArming';
import { useWatchStatus } from '../hooks/useWatchStatus';
import { DEFAULT_RADIUS_M } from '../services/anchorWatch';
import { STATUS_TONES } from '../services/watchStatus';

function StatusBadge() {
  const { t } = useTranslation();
  const status = useWatchStatus();
  return (
    <Badge
      label={t(`anchor.statuses.${status}`)}
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
    />
  );
}

export function AnchorGuardScreen() {
  const { t } = useTranslation();
  const isWatching = useAnchorStore((state) => state.isWatching);
  const hasSeenChecklist = useSetting('hasSeenAnchorChecklist');
  const updateSettings = useUpdateSettings();
  const [radiusM, setRadiusM] = useState(DEFAULT_RADIUS_M);
  const [panel, setPanel] = useState<'main' | 'move' | 'readiness'>('main');
  const [isMoveOffered, setIsMoveOffered] = useState(false);
  const { isArming, refusal, armWatch, clearRefusal } = useArming(handleArmed);
  const showMain = () => setPanel('main');
  const showReadiness = () => setPanel('readiness');
  const armWithRadius = () => void armWatch(radiusM);

  usePreventRemove(panel !== 'main', showMain);
  // The alert and the notification can disarm while the editor is open.
  if (panel === 'move' && !isWatching) showMain();

  function handleArmed() {
    setIsMoveOffered(true);
    if (hasSeenChecklist) return;
    showReadiness();
    void updateSettings({ hasSeenAnchorChecklist: true });
  }

  function showMoveEditor() {
    setIsMoveOffered(false);
    setPanel('move');
  }

  function renderPanel() {
    if (panel === 'readiness') return <ReadinessPanel onClose={showMain} />;
    if (panel === 'move') return <MoveAnchorEditor onClose={showMain} />;
    if (isWatching) {
      return (
        <WatchPanel
          isMoveOffered={isMoveOffered}
          onDeclineMove={() => setIsMoveOffered(false)}
          onMove={showMoveEditor}
          onOpenReadiness={showReadiness}
        />
      );
    }
    return (
      <ArmingPanel
        radiusM={radiusM}
        isArming={isArming}
        onRadiusChange={setRadiusM}
        onArm={armWithRadius}
        onOpenReadiness={showReadiness}
      />
    );
  }

  return (
    <Screen isFullWidth title={t('anchor.title')} headerAction={<StatusBadge />}>
      {renderPanel()}
      {refusal && (
        <RefusalDialog refusal={refusal} onRetry={armWithRadius} onClose={clearRefusal} />
      )}
    </Screen>
  );
}
