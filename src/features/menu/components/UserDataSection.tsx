import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { TransferRow } from '../../points';
import { DeleteAllDataRow } from './DeleteAllDataRow';

export function UserDataSection() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('privacy.yourData')}>
      <TransferRow />
      <DeleteAllDataRow />
    </ListGroup>
  );
}
