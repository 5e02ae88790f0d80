import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';

/** A row of a ListGroup. */
export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { status, deleteAllData, dismissFailure } = useDeleteAllData();
  const [isConfirming, setConfirming] = useState(false);
  const isDeleting = status === 'deleting';

  function startDeleting() {
    setConfirming(false);
    void deleteAllData();
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('privacy.deleteAll.title')}
        description={t(isDeleting ? 'privacy.deleteAll.deleting' : 'privacy.deleteAll.description')}
        trailing={isDeleting ? <ActivityIndicator /> : undefined}
        onPress={isDeleting ? undefined : () => setConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllDataDialog onConfirm={startDeleting} onCancel={() => setConfirming(false)} />
      )}
      {status === 'failed' && (
        <ConfirmDialog
          tone="danger"
          title={t('privacy.deleteAll.failedTitle')}
          message={t('privacy.deleteAll.failedMessage')}
          confirmLabel={t('common.retry')}
          cancelLabel={t('common.close')}
          onConfirm={startDeleting}
          onCancel={dismissFailure}
        />
      )}
    </>
  );
}
