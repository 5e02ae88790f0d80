import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useOfflineStore } from '../hooks/useOfflineStore';
import { ContentRow } from './ContentRow';
import { PackRow } from './PackRow';

export function OfflinePackSection() {
  const { t } = useTranslation();
  const hasPackRow = useOfflineStore(
    (state) => state.hasContentHost || state.installedPack !== null,
  );
  return (
    <ListGroup title={t('offline.title')}>
      {hasPackRow ? (
        <PackRow />
      ) : (
        <ListRow
          icon="map-check-outline"
          tone="safe"
          title={t('offline.builtIn.title')}
          description={t('offline.builtIn.description')}
        />
      )}
      <ContentRow />
    </ListGroup>
  );
}
