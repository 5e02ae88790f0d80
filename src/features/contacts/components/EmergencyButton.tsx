import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

/** A header action that opens the Emergency screen. */
export function EmergencyButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="lifebuoy"
      variant="tinted"
      tone="danger"
      label={t('contacts.openEmergency')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
