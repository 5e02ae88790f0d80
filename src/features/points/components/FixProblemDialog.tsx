import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { usePositionStore } from '../../position';
import type { FixProblem } from '../hooks/useCurrentFix';

interface FixProblemDialogProps {
  problem: FixProblem;
  onClose: () => void;
}

/** Says why the user's own position cannot become a point. */
export function FixProblemDialog({ problem, onClose }: FixProblemDialogProps) {
  const { t } = useTranslation();
  const enableLocation = usePositionStore((state) => state.enableLocation);
  const title = t(`points.fixProblems.${problem}.title`);
  const message = t(`points.fixProblems.${problem}.message`);

  if (problem === 'locationOff') {
    return (
      <ConfirmDialog
        title={title}
        message={message}
        confirmLabel={t('points.fixProblems.enableLocation')}
        onConfirm={() => {
          onClose();
          void enableLocation();
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <ActionDialog
      title={title}
      message={message}
      actions={[{ label: t('common.close'), variant: 'tinted', onPress: onClose }]}
      onDismiss={onClose}
    />
  );
}
