import { useTranslation } from 'react-i18next';
import { MapChip } from '../../../shared/components/MapChip';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import { formatDistance } from '../../../shared/geo/units';
import { usePositionStore } from '../../position';
import { MAX_RELIABLE_ACCURACY_M } from '../../position/core';

interface PositionChipProps {
  onEnableLocation: () => void;
}

/** Says why the position is missing or cannot be trusted. Renders nothing for a good fix. */
export function PositionChip({ onEnableLocation }: PositionChipProps) {
  const { t } = useTranslation();
  const { access, motion, isStale } = usePositionStore((state) => state);

  if (access === null) return null;
  if (access !== 'granted') {
    const label = t('map.status.locationOff');
    return <MapChip icon="crosshairs-off" tone="danger" label={label} onPress={onEnableLocation} />;
  }
  if (!motion) return <MapChip icon="crosshairs-question" label={t('map.status.waiting')} />;
  if (isStale) return <MapChip icon="crosshairs-off" tone="danger" label={t('map.status.lost')} />;
  if (!isInsideCoverage(motion.fix)) {
    return <MapChip icon="map-marker-off-outline" label={t('map.status.outsideCoverage')} />;
  }
  if (motion.fix.accuracyM > MAX_RELIABLE_ACCURACY_M) {
    const label = t('map.status.inaccurate', { accuracy: formatDistance(motion.fix.accuracyM) });
    return <MapChip icon="crosshairs-question" tone="warning" label={label} />;
  }
  return null;
}
