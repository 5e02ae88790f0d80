import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { usePositionStore } from '../../position';

interface LocationAccessDialogProps {
  access: 'blocked' | 'servicesOff';
  onClose: () => void;
}

/** Says what to change in the system settings before it sends the user there. */
export function LocationAccessDialog({ access, onClose }: LocationAccessDialogProps) {
  const { t } = useTranslation();
  const enableLocation = usePositionStore((state) => state.enableLocation);

  function openSettings() {
    onClose();
    void enableLocation();
  }

  return (
    <ConfirmDialog
      title={t(`map.access.${access}.title`)}
      message={t(`map.access.${access}.message`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
