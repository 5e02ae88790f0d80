import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { AppText } from '../../../shared/components/AppText';
import { Notice } from '../../../shared/components/Notice';
import { useAnchorStore } from '../../anchor';
import { usePoints } from '../../points';

interface DeleteAllDataDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAllDataDialog({ onConfirm, onCancel }: DeleteAllDataDialogProps) {
  const { t } = useTranslation();
  const isWatching = useAnchorStore((state) => state.isWatching);
  const pointCount = usePoints().length;
  return (
    <ActionDialog
      title={t('privacy.deleteAll.confirmTitle')}
      onDismiss={onCancel}
      actions={[
        { label: t('privacy.deleteAll.confirm'), tone: 'danger', onPress: onConfirm },
        { label: t('common.cancel'), variant: 'text', onPress: onCancel },
      ]}
    >
      {/* First, so that it is in view where the dialog has to scroll. */}
      {isWatching && (
        <Notice tone="danger" icon="anchor" message={t('privacy.deleteAll.watchWarning')} />
      )}
      <AppText color="textSecondary">{t('privacy.deleteAll.confirmMessage')}</AppText>
      {pointCount > 0 && (
        <Notice
          tone="point"
          icon="map-marker-star-outline"
          message={t('privacy.deleteAll.exportHint', { count: pointCount })}
        />
      )}
    </ActionDialog>
  );
}
