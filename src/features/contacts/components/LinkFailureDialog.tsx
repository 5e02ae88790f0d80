import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { AppText } from '../../../shared/components/AppText';
import type { LinkFailure } from '../hooks/useLinkOpener';
import { formatPhoneNumber } from '../services/formatPhoneNumber';

const MAX_SHORT_NUMBER_LENGTH = 4;

interface LinkFailureDialogProps {
  failure: LinkFailure | null;
  onDismiss: () => void;
}

/** Shows the number or address that the device could not open, for use on another device. */
export function LinkFailureDialog({ failure, onDismiss }: LinkFailureDialogProps) {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <ActionDialog
      title={t(`contacts.failure.${failure.kind}.title`)}
      message={t(`contacts.failure.${failure.kind}.message`)}
      actions={[{ label: t('common.close'), variant: 'tinted', onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {failure.kind === 'phone' ? (
        <AppText
          variant={
            failure.phoneNumber.length > MAX_SHORT_NUMBER_LENGTH ? 'readout' : 'readoutLarge'
          }
          isCentered
          selectable
        >
          {formatPhoneNumber(failure.phoneNumber)}
        </AppText>
      ) : (
        <AppText variant="bodyStrong" selectable>
          {failure.url}
        </AppText>
      )}
    </ActionDialog>
  );
}
