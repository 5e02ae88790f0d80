import { useTranslation } from 'react-i18next';
import { MapChip } from '../../../shared/components/MapChip';
import { useSetting } from '../../settings';
import { useZoneName } from '../hooks/useZoneName';
import { useZonesStore } from '../hooks/useZonesStore';
import { SPORT_ICONS } from './zoneIcons';

interface ZoneChipsProps {
  /** Opens the rules at the boat's position. */
  onPress: () => void;
}

function CurrentZoneChip({ onPress }: ZoneChipsProps) {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const sport = useSetting('sport');
  const isInExclusionZone = useZonesStore((state) => state.exclusionZone !== null);
  const speedZone = useZonesStore((state) => state.speedZone);
  const limitKmh = useZonesStore((state) => state.speedLimitKmh);
  const sportBanZone = useZonesStore((state) => state.sportBanZone);

  // The banner names an exclusion zone, and no limit in it is of any use.
  if (isInExclusionZone) return null;
  if (speedZone) {
    const isInner = speedZone.shoreBand === 'inner';
    const name = isInner ? t('zones.chip.shortestRoute') : getZoneName(speedZone);
    const label = t('zones.chip.speedZone', { name, limitKmh });
    return <MapChip icon="speedometer-slow" tone="warning" label={label} onPress={onPress} />;
  }
  if (sportBanZone && sport !== 'none') {
    const label = getZoneName(sportBanZone);
    return <MapChip icon={SPORT_ICONS[sport]} tone="sport" label={label} onPress={onPress} />;
  }
  return null;
}

function ZoneAheadChip() {
  const { t } = useTranslation();
  const limitKmh = useZonesStore((state) => state.limitAheadKmh);
  if (limitKmh === null) return null;
  return (
    <MapChip icon="chevron-double-up" tone="warning" label={t('zones.chip.ahead', { limitKmh })} />
  );
}

/** The zone that the boat is in and the limit ahead of it, for the map's chip row. */
export function ZoneChips({ onPress }: ZoneChipsProps) {
  return (
    <>
      <CurrentZoneChip onPress={() => onPress()} />
      <ZoneAheadChip />
    </>
  );
}
