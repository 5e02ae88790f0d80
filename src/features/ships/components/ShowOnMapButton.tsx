import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';

interface ShowOnMapButtonProps {
  stationId: string;
}

export function ShowOnMapButton({ stationId }: ShowOnMapButtonProps) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <IconButton
      variant="tinted"
      tone="ship"
      icon="map-marker-outline"
      label={t('common.showOnMap')}
      onPress={() => showOnMap({ kind: 'station', id: stationId })}
    />
  );
}
