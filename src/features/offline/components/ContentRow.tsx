import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useIsOnline } from '../../../shared/services/useIsOnline';
import { formatDate } from '../../../shared/time/formatDate';
import { getSwissDate } from '../../../shared/time/swissTime';
import { useContentStore } from '../../content';
import { useOfflineStore } from '../hooks/useOfflineStore';

const CHECK_MESSAGES = {
  unchecked: 'checking',
  checking: 'checking',
  succeeded: 'upToDate',
  network: 'failed',
  server: 'failed',
  invalid: 'failed',
  tooLarge: 'tooLarge',
  storage: 'storage',
} as const;

/** The date of the bundle in use and the result of the last update check. */
export function ContentRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const publishedAt = useContentStore((state) => state.bundle.publishedAt);
  const hasContentHost = useOfflineStore((state) => state.hasContentHost);
  const bundleCheck = useOfflineStore((state) => state.bundleCheck);
  const checkForUpdates = useOfflineStore((state) => state.checkForUpdates);

  function getStatusText(): string {
    if (!hasContentHost) return t('offline.content.updatesWithApp');
    if (!isOnline) return t('offline.content.waitsForConnection');
    return t(`offline.content.${CHECK_MESSAGES[bundleCheck]}`);
  }

  const date = formatDate(getSwissDate(Date.parse(publishedAt)), 'long', language);
  return (
    <ListRow
      icon="book-open-outline"
      title={t('offline.content.title')}
      description={`${t('offline.content.published', { date })}\n${getStatusText()}`}
      trailing={
        hasContentHost && (
          <IconButton
            icon="refresh"
            tone="primary"
            label={t('offline.content.check')}
            isDisabled={!isOnline || bundleCheck === 'checking'}
            onPress={() => void checkForUpdates()}
          />
        )
      }
    />
  );
}
