import { useTranslation } from 'react-i18next';
import type { Tone } from '../design/colors';
import { ActionDialog } from './ActionDialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A yes-or-no question that shows while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ActionDialog
      title={title}
      message={message}
      onDismiss={onCancel}
      actions={[
        { label: confirmLabel, tone, onPress: onConfirm },
        { label: cancelLabel ?? t('common.cancel'), variant: 'text', onPress: onCancel },
      ]}
    />
  );
}
