import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { useServices } from '../../../shared/services/ServicesContext';
import { usePositionStore } from '../../position';
import type { ArmingRefusal } from '../store/anchorState';

interface RefusalDialogProps {
  refusal: ArmingRefusal;
  onRetry: () => void;
  onClose: () => void;
}

/** Explains why the guard was not armed, and offers the way out. */
export function RefusalDialog({ refusal, onRetry, onClose }: RefusalDialogProps) {
  const { t } = useTranslation();
  const { backgroundLocation, links } = useServices();
  const enableLocation = usePositionStore((state) => state.enableLocation);

  async function resolveRefusal() {
    switch (refusal) {
      case 'locationOff':
        onClose();
        return enableLocation();
      case 'noBackgroundAccess':
        // The user arms again: after the system's page the fix is old and the boat has moved.
        if (await backgroundLocation.requestAccess().catch(() => false)) onClose();
        return;
      case 'noFix':
      case 'trackingFailed':
        return onRetry();
    }
  }

  function openSettings() {
    onClose();
    void links.openAppSettings();
  }

  const settingsActions = [
    { label: t('common.openSettings'), variant: 'tinted', onPress: openSettings },
  ] as const;
  return (
    <ActionDialog
      title={t(`anchor.refusals.${refusal}.title`)}
      message={t(`anchor.refusals.${refusal}.message`)}
      onDismiss={onClose}
      actions={[
        { label: t(`anchor.refusals.${refusal}.action`), onPress: resolveRefusal },
        ...(refusal === 'noBackgroundAccess' ? settingsActions : []),
        { label: t('common.notNow'), variant: 'text', onPress: onClose },
      ]}
    />
  );
}
