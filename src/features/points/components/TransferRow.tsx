import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ListRow } from '../../../shared/components/ListRow';
import { useTransferStatus } from '../hooks/useTransferStatus';
import { TransferDialogs } from './TransferDialogs';

/** Starts a GPX import or export, as a row of a ListGroup. */
export function TransferRow() {
  const { t } = useTranslation();
  const status = useTransferStatus();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="swap-vertical"
        tone="point"
        title={t('points.transfer.title')}
        description={status ?? t('points.transfer.description')}
        trailing={status === null ? undefined : <ActivityIndicator />}
        onPress={status === null ? () => setChoosing(true) : undefined}
      />
      <TransferDialogs isChoosing={isChoosing} onChoiceEnd={() => setChoosing(false)} />
    </>
  );
}
