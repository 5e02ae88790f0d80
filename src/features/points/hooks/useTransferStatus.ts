import { useTranslation } from 'react-i18next';
import { usePointsStore } from './usePointsStore';

/** Returns the text that describes the running import or export, or null when there is none. */
export function useTransferStatus(): string | null {
  const { t } = useTranslation();
  const transfer = usePointsStore((state) => state.transfer);
  if (!transfer) return null;
  if (transfer.kind === 'export') return t('points.transfer.exporting');
  return t('points.transfer.importing', { percent: Math.round(transfer.progress * 100) });
}
