import { memo } from 'react';
import { Platform } from 'react-native';
import { Circle, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { useTheme } from '../../shared/design/theme';
import { COVERAGE_BOX } from '../../shared/geo/coverage';
import { LINE_STYLES } from '../../shared/map/lineStyles';
import type { TileOverlay } from '../../shared/map/mapTypes';
import type { Shoreline } from '../../shared/map/shorelineSchema';
import { TILE_SIZE_PX } from '../../shared/map/tileSize';
import { toLatLngPath } from './latLng';
import { OVERLAY_Z_INDICES } from './zIndices';

const LAND_CENTER = {
  latitude: (COVERAGE_BOX.minLat + COVERAGE_BOX.maxLat) / 2,
  longitude: (COVERAGE_BOX.minLon + COVERAGE_BOX.maxLon) / 2,
};
/** Fills a tablet's screen at the lowest zoom. */
const LAND_RADIUS_M = 400_000;

interface OfflineBaseProps {
  shoreline: Shoreline;
  tileOverlay: TileOverlay;
}

/** The offline pack's tiles, and beneath them the vector outline for wherever a tile is missing. */
export const OfflineBase = memo(function OfflineBase({ shoreline, tileOverlay }: OfflineBaseProps) {
  const { chartColors } = useTheme();
  const rings = shoreline.waters.flatMap(({ polygon, holes }) => [polygon, ...holes]);
  // Android ignores a polygon's `zIndex` and would draw it over the tiles. There the land is a
  // circle, and `maximumNativeZ` scales the tiles up so that the water is always covered.
  const waters = Platform.OS === 'ios' ? shoreline.waters : [];

  return (
    <>
      <Circle
        center={LAND_CENTER}
        radius={LAND_RADIUS_M}
        fillColor={chartColors.land}
        strokeColor="transparent"
        zIndex={OVERLAY_Z_INDICES.land}
      />
      {waters.map(({ polygon, holes }, index) => (
        <Polygon
          key={index}
          coordinates={toLatLngPath(polygon)}
          holes={holes.map(toLatLngPath)}
          fillColor={chartColors.water}
          strokeColor="transparent"
          zIndex={OVERLAY_Z_INDICES.water}
        />
      ))}
      {rings.map((ring, index) => (
        <Polyline
          key={index}
          coordinates={toLatLngPath([...ring, ...ring.slice(0, 1)])}
          strokeColor={chartColors.shoreline}
          strokeWidth={LINE_STYLES.shoreline.width}
          zIndex={OVERLAY_Z_INDICES.shoreline}
        />
      ))}
      <UrlTile
        // iOS keeps showing the old tiles when `urlTemplate` changes.
        key={tileOverlay.urlTemplate}
        urlTemplate={tileOverlay.urlTemplate}
        // No `minimumZ`: together with `maximumNativeZ`, Android throws for a tile below it.
        maximumNativeZ={tileOverlay.maxZoom}
        tileSize={TILE_SIZE_PX}
        zIndex={OVERLAY_Z_INDICES.tiles}
      />
    </>
  );
});
