import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { formatDate } from '../../../shared/time/formatDate';
import { getSwissDate, getSwissTime } from '../../../shared/time/swissTime';
import { useOfflineStore } from '../hooks/useOfflineStore';
import { formatPackSize } from '../services/formatPackSize';
import { hasPackUpdate } from '../store/offlineSelectors';
import { PackActions } from './PackActions';

function usePackDescription(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { availablePack, installedPack, progress } = useOfflineStore((state) => state);

  if (progress) return t(`offline.pack.${progress.phase}`, { percent: progress.percent });
  if (installedPack) {
    const installedAtMs = Date.parse(installedPack.installedAt);
    return t('offline.pack.installed', {
      size: formatPackSize(installedPack.manifest.sizeBytes, t),
      date: formatDate(getSwissDate(installedAtMs), 'long', language),
      time: getSwissTime(installedAtMs),
    });
  }
  if (!availablePack) return t('offline.pack.notDownloaded');
  return t('offline.pack.notDownloadedWithSize', {
    size: formatPackSize(availablePack.sizeBytes, t),
  });
}

export function PackRow() {
  const { t } = useTranslation();
  const description = usePackDescription();
  const isInstalled = useOfflineStore((state) => state.installedPack !== null && !state.progress);
  const hasUpdate = useOfflineStore(hasPackUpdate);
  const deletePack = useOfflineStore((state) => state.deletePack);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    void deletePack();
  }

  return (
    <View>
      <ListRow
        icon={isInstalled ? 'map-check-outline' : 'map-outline'}
        tone={isInstalled ? 'safe' : 'primary'}
        title={t('offline.pack.title')}
        description={description}
        trailing={
          isInstalled && (
            <IconButton
              icon="trash-can-outline"
              tone="danger"
              label={t('offline.pack.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
      />
      <View style={styles.body}>
        {isInstalled && (
          <View style={styles.status}>
            {hasUpdate ? (
              <Badge tone="warning" icon="update" label={t('offline.pack.updateAvailable')} />
            ) : (
              <Badge tone="safe" icon="check" label={t('offline.pack.ready')} />
            )}
          </View>
        )}
        <PackActions />
      </View>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('offline.pack.deleteTitle')}
          message={t('offline.pack.deleteMessage')}
          confirmLabel={t('common.delete')}
          tone="danger"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  status: { flexDirection: 'row' },
});
