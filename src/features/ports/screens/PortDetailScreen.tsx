import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';
import type { StackParams } from '../../../shared/navigation/routes';
import { PortPane } from '../components/PortPane';

export function PortDetailScreen({ route }: NativeStackScreenProps<StackParams, 'PortDetail'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('ports.detailTitle')}>
      <PortPane portId={route.params.portId} />
    </Screen>
  );
}
