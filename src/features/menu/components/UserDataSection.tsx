import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { DeleteAllDataRow } from './DeleteAllDataRow';

export function UserDataSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListGroup title={t('privacy.yourData')}>
      <ListRow
        icon="swap-vertical"
        tone="point"
        title={t('privacy.transfer.title')}
        description={t('privacy.transfer.description')}
        onPress={() => navigation.navigate('MyPoints')}
      />
      <DeleteAllDataRow />
    </ListGroup>
  );
}
