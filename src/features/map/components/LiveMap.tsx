import { useMemo } from 'react';
import type { MapViewProps } from '../../../shared/map/mapTypes';
import { MapView } from '../../../shared/map/MapView';
import { useAnchorCircle } from '../../anchor';
import { usePositionStore } from '../../position';
import { useZoneOverlays } from '../../zones';

type LiveMapProps = Omit<MapViewProps, 'polygons' | 'polylines' | 'circle' | 'vessel'>;

/** The chart with its zones and the boat. A fix re-renders this component and not the screen. */
export function LiveMap(props: LiveMapProps) {
  const { polygons, polylines } = useZoneOverlays();
  const circle = useAnchorCircle();
  const motion = usePositionStore((state) => state.motion);
  const isStale = usePositionStore((state) => state.isStale);

  const vessel = useMemo(
    () =>
      motion && {
        position: { lat: motion.fix.lat, lon: motion.fix.lon },
        accuracyM: motion.fix.accuracyM,
        courseDeg: isStale ? null : motion.courseDeg,
        isStale,
      },
    [isStale, motion],
  );

  return (
    <MapView {...props} polygons={polygons} polylines={polylines} circle={circle} vessel={vessel} />
  );
}
