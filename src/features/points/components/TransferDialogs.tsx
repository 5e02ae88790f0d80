import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { usePointsStore } from '../hooks/usePointsStore';
import { TransferResultDialog } from './TransferResultDialog';

interface TransferDialogsProps {
  /** Shows the choice between export and import. */
  isChoosing: boolean;
  onChoiceEnd: () => void;
}

/** The choice that starts a GPX transfer, and the result that ends it. */
export function TransferDialogs({ isChoosing, onChoiceEnd }: TransferDialogsProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { points, transferResult, importGpx, exportGpx, dismissTransferResult } = usePointsStore(
    (state) => state,
  );

  function startTransfer(runTransfer: () => Promise<void>) {
    onChoiceEnd();
    void runTransfer();
  }

  if (isFocused && transferResult) {
    return <TransferResultDialog result={transferResult} onClose={dismissTransferResult} />;
  }
  if (!isChoosing) return null;
  return (
    <ActionDialog
      title={t('points.transfer.title')}
      message={t('points.transfer.explanation')}
      onDismiss={onChoiceEnd}
      actions={[
        {
          label: t('points.transfer.export'),
          icon: 'tray-arrow-up',
          isDisabled: points.length === 0,
          onPress: () => startTransfer(exportGpx),
        },
        {
          label: t('points.transfer.import'),
          icon: 'tray-arrow-down',
          variant: 'tinted',
          onPress: () => startTransfer(importGpx),
        },
        { label: t('common.cancel'), variant: 'text', onPress: onChoiceEnd },
      ]}
    />
  );
}
