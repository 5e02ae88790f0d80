import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { MAX_FILE_SIZE_MB, MAX_WAYPOINT_COUNT } from '../services/gpx/gpxLimits';
import type { TransferResult } from '../store/pointsState';
import { ImportRemarks } from './ImportRemarks';

interface TransferResultDialogProps {
  result: TransferResult;
  onClose: () => void;
}

function describeResult(t: TFunction, result: TransferResult): { title: string; message?: string } {
  switch (result.kind) {
    case 'imported': {
      const count = result.report.addedCount;
      return {
        title: count > 0 ? t('points.transfer.added', { count }) : t('points.transfer.noneAdded'),
      };
    }
    case 'refused':
      return {
        title: t('points.transfer.refusedTitle'),
        message: t(`points.transfer.refusals.${result.refusal}`, {
          maxSizeMb: MAX_FILE_SIZE_MB,
          maxCount: MAX_WAYPOINT_COUNT,
        }),
      };
    case 'exportSplit':
      return {
        title: t('points.transfer.splitTitle', { fileCount: result.fileCount }),
        message: t('points.transfer.splitMessage'),
      };
    case 'exportFailed':
      return {
        title: t('points.transfer.exportFailedTitle'),
        message: t('points.transfer.exportFailedMessage'),
      };
  }
}

export function TransferResultDialog({ result, onClose }: TransferResultDialogProps) {
  const { t } = useTranslation();
  return (
    <ActionDialog
      {...describeResult(t, result)}
      actions={[{ label: t('common.close'), onPress: onClose }]}
      onDismiss={onClose}
    >
      {result.kind === 'imported' && <ImportRemarks report={result.report} />}
    </ActionDialog>
  );
}
