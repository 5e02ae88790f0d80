import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { getDistanceM } from '../../../shared/geo/measure';
import { formatDistance } from '../../../shared/geo/units';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import type { ShipStation } from '../../content/core';
import { useCoarsePosition } from '../../position';

const MIN_MOVE_M = 50;

interface StationHeaderProps {
  station: ShipStation;
}

export function StationHeader({ station }: StationHeaderProps) {
  const { t } = useTranslation();
  const origin = useCoarsePosition(MIN_MOVE_M);
  const distanceText =
    origin && t('common.distanceAway', { distance: formatDistance(getDistanceM(origin, station)) });
  const subtitle = [t(`common.lakes.${station.lake}`), distanceText].filter(Boolean).join(' · ');
  return <DetailHeader {...MARKER_STYLES.station} title={station.name} subtitle={subtitle} />;
}
