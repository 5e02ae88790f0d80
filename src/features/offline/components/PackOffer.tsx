import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { useServices } from '../../../shared/services/ServicesContext';
import { useIsOnline } from '../../../shared/services/useIsOnline';
import { useSetting, useSettingsStore } from '../../settings';
import { useOfflineStore } from '../hooks/useOfflineStore';
import { formatPackSize } from '../services/formatPackSize';
import { OfferCard } from './OfferCard';
import { PackProgressBar } from './PackProgressBar';

const CONFIRMATION_DURATION_MS = 4000;

/** Offers the pack on the map until the user answers, then follows the download that it started. */
export function PackOffer() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSeenPackOffer = useSetting('hasSeenPackOffer');
  const updateSettings = useSettingsStore((state) => state.update);
  const availablePack = useOfflineStore((state) => state.availablePack);
  const isNeeded = useOfflineStore((state) => !state.installedPack && !state.progress);
  const downloadPack = useOfflineStore((state) => state.downloadPack);
  const [isAccepted, setIsAccepted] = useState(false);

  if (isAccepted) return <DownloadStatus setIsVisible={setIsAccepted} />;
  if (hasSeenPackOffer || !isOnline || !availablePack || !isNeeded) return null;

  function closeOffer() {
    void updateSettings({ hasSeenPackOffer: true });
  }

  function acceptOffer() {
    closeOffer();
    setIsAccepted(true);
    void downloadPack();
  }

  const size = formatPackSize(availablePack.sizeBytes, t);
  return (
    <OfferCard title={t('offline.offer.title')} message={t('offline.offer.message', { size })}>
      <IconButton
        icon="download"
        variant="tinted"
        tone="primary"
        label={t('offline.pack.download', { size })}
        onPress={acceptOffer}
      />
      <IconButton icon="close" tone="neutral" label={t('common.notNow')} onPress={closeOffer} />
    </OfferCard>
  );
}

interface DownloadStatusProps {
  setIsVisible: (isVisible: boolean) => void;
}

function DownloadStatus({ setIsVisible }: DownloadStatusProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { installedPack, progress, packError, downloadPack, cancelDownload } = useOfflineStore(
    (state) => state,
  );
  const isFinished = !progress && !packError;
  const hideStatus = () => setIsVisible(false);

  useEffect(() => {
    if (isFinished) return clock.startTimer(CONFIRMATION_DURATION_MS, () => setIsVisible(false));
  }, [clock, isFinished, setIsVisible]);

  if (progress) {
    return (
      <OfferCard
        title={t('offline.pack.title')}
        message={t(`offline.pack.${progress.phase}`, { percent: progress.percent })}
        footer={<PackProgressBar progress={progress} />}
      >
        <IconButton
          icon="close"
          tone="neutral"
          label={t('common.cancel')}
          onPress={cancelDownload}
        />
      </OfferCard>
    );
  }
  if (packError) {
    return (
      <OfferCard title={t('offline.offer.failed')} message={t(`offline.errors.${packError}`)}>
        <IconButton
          icon="refresh"
          variant="tinted"
          tone="primary"
          label={t('common.retry')}
          onPress={() => void downloadPack()}
        />
        <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={hideStatus} />
      </OfferCard>
    );
  }
  if (!installedPack) return null;
  return (
    <OfferCard
      leading={<IconTile icon="check" tone="safe" size={36} />}
      title={t('offline.offer.done')}
      message={t('offline.offer.doneMessage')}
    >
      <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={hideStatus} />
    </OfferCard>
  );
}
