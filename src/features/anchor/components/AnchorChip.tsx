import { useTranslation } from 'react-i18next';
import { MapChip } from '../../../shared/components/MapChip';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { useWatchStatus } from '../hooks/useWatchStatus';
import { STATUS_TONES } from '../services/watchStatus';
import { STATUS_ICONS } from './statusIcons';

/** The map's chip with the status and distance of a running watch. */
export function AnchorChip() {
  return useAnchorStore((state) => state.isWatching) ? <StatusChip /> : null;
}

function StatusChip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useWatchStatus();
  const distance = useAnchorStore(({ watch }) => Math.round(watch.lastDistanceM));
  return (
    <MapChip
      icon={STATUS_ICONS[status]}
      tone={STATUS_TONES[status]}
      label={t('anchor.chip', { status: t(`anchor.statuses.${status}`), distance })}
      onPress={() => navigation.navigate('AnchorGuard')}
    />
  );
}
