import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { radii } from '../../../shared/design/tokens';
import type { MapMarker } from '../../../shared/map/mapTypes';
import { MapView } from '../../../shared/map/MapView';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';
import { usePoints } from '../hooks/usePointsStore';
import type { UserPoint } from '../services/pointSchema';
import { PointDetail } from './PointDetail';

const PREVIEW_ZOOM = 14;

interface PointPaneProps {
  pointId: string | null;
}

/** The selected point, beside the list in the wide layout. */
export function PointPane({ pointId }: PointPaneProps) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const point = usePoints().find(({ id }) => id === pointId);
  if (!point) {
    return <EmptyState icon="gesture-tap" tone="point" title={t('points.list.selectPoint')} />;
  }
  return (
    <ScrollContent key={point.id}>
      <PointPreview point={point} />
      <PointDetail pointId={point.id} />
      <Button
        variant="tinted"
        icon="map-marker-outline"
        label={t('common.showOnMap')}
        onPress={() => showOnMap({ kind: 'point', id: point.id })}
      />
    </ScrollContent>
  );
}

function PointPreview({ point }: { point: UserPoint }) {
  const markers = useMemo<MapMarker[]>(
    () => [{ id: point.id, kind: point.category, position: point, label: point.name }],
    [point],
  );
  return (
    <View aria-hidden style={styles.preview}>
      <MapView
        initialCamera={{ center: point, zoom: PREVIEW_ZOOM }}
        markers={markers}
        selectedMarkerId={point.id}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 240, overflow: 'hidden', borderRadius: radii.md, pointerEvents: 'none' },
});
