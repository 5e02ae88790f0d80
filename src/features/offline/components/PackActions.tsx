import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useIsOnline } from '../../../shared/services/useIsOnline';
import { useOfflineStore } from '../hooks/useOfflineStore';
import { formatPackSize } from '../services/formatPackSize';
import { getPackError, hasPackUpdate } from '../store/offlineSelectors';
import { PackProgressBar } from './PackProgressBar';

/** What can be done about the pack now: download, update, retry or cancel. */
export function PackActions() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useOfflineStore((offline) => offline);
  const { availablePack, installedPack, progress, packCheck } = state;
  const error = getPackError(state);

  if (progress) {
    return (
      <>
        <PackProgressBar progress={progress} />
        <Button variant="tinted" label={t('common.cancel')} onPress={state.cancelDownload} />
      </>
    );
  }

  const isDownloadNeeded = !installedPack || hasPackUpdate(state);
  const keptNote =
    installedPack && error !== 'deletion' ? ` ${t('offline.pack.previousPackKept')}` : '';
  return (
    <>
      {!installedPack && (
        <AppText variant="detail" color="textSecondary">
          {t('offline.pack.purpose')}
        </AppText>
      )}
      {error && (isOnline || error === 'deletion') && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(`offline.errors.${error}`) + keptNote}
        />
      )}
      {isDownloadNeeded && !isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('offline.pack.needsConnection')}
        />
      )}
      {isDownloadNeeded && isOnline && availablePack && (
        <Button
          icon="download"
          label={t(installedPack ? 'offline.pack.update' : 'offline.pack.download', {
            size: formatPackSize(availablePack.sizeBytes, t),
          })}
          onPress={() => void state.downloadPack()}
        />
      )}
      {isDownloadNeeded && isOnline && !availablePack && (
        <Button
          variant="tinted"
          label={t(error ? 'common.retry' : 'offline.pack.checking')}
          isBusy={packCheck === 'checking'}
          onPress={() => void state.checkForUpdates()}
        />
      )}
    </>
  );
}
