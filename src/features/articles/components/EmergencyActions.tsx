import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { EmergencyNumbers } from '../../contacts';

export function EmergencyActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <EmergencyNumbers />
      <Button
        label={t('articles.showPosition')}
        icon="crosshairs-gps"
        variant="tinted"
        tone="danger"
        onPress={() => navigation.navigate('Emergency')}
      />
    </>
  );
}
