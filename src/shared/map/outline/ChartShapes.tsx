import { memo, useMemo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../design/theme';
import type { Viewport } from '../camera/viewport';
import { LINE_STYLES } from '../lineStyles';
import type { MapPolygon, MapPolyline } from '../mapTypes';
import type { Shoreline } from '../shorelineSchema';
import { createBasePaths, createPolygonPaths, createPolylinePaths } from './chartPaths';

const GRATICULE_OPACITY = 0.14;
const OUTSIDE_COVERAGE_OPACITY = 0.55;
/** Two strokes make a soft shadow; an SVG filter would need a second bitmap on Android. */
const SHORE_SHADOW_WIDTHS = [14, 7];
const WIDENED_CANAL_WIDTH = 1.6;
/** Below this zoom the zones' edges get thinner, since the zones are only a few points wide. */
const FULL_LINE_WIDTH_ZOOM = 13;
const MIN_LINE_SCALE = 0.3;

interface ChartShapesProps {
  shoreline: Shoreline;
  polygons: readonly MapPolygon[];
  polylines: readonly MapPolyline[];
  viewport: Viewport;
}

/** Water, zones, land and shoreline, in that order: the land covers what zones overhang. */
export const ChartShapes = memo(function ChartShapes({
  shoreline,
  polygons,
  polylines,
  viewport,
}: ChartShapesProps) {
  const { colors, chartColors } = useTheme();
  const basePaths = useMemo(() => createBasePaths(shoreline, viewport), [shoreline, viewport]);
  const lineScale = Math.max(
    MIN_LINE_SCALE,
    Math.min(1, 2 ** ((viewport.zoom - FULL_LINE_WIDTH_ZOOM) / 2)),
  );

  return (
    <G fill="none" strokeLinejoin="round">
      <Rect width={viewport.width} height={viewport.height} fill={chartColors.water} />
      {createPolygonPaths(polygons, viewport).map(({ polygon, path }) => (
        <Path key={polygon.id} d={path} fill={polygon.fillColor} fillRule="evenodd" />
      ))}
      <Path
        d={basePaths.graticule}
        stroke={chartColors.waterLabel}
        strokeOpacity={GRATICULE_OPACITY}
      />
      {createPolylinePaths(polylines, viewport).map(({ polyline, path }) => (
        <Path
          key={polyline.id}
          d={path}
          stroke={polyline.color}
          strokeWidth={polyline.width * lineScale}
          strokeDasharray={polyline.isDashed ? LINE_STYLES.dashedEdge.dashPattern : undefined}
        />
      ))}
      <Path
        d={basePaths.ferryLanes}
        stroke={chartColors.ferryLane}
        strokeWidth={LINE_STYLES.ferryLane.width}
        strokeDasharray={LINE_STYLES.ferryLane.dashPattern}
      />
      {SHORE_SHADOW_WIDTHS.map((width) => (
        <Path
          key={width}
          d={basePaths.lakes}
          stroke={chartColors.shoreShadow}
          strokeWidth={width * lineScale}
        />
      ))}
      <Path d={basePaths.land} fill={chartColors.land} fillRule="evenodd" />
      <Path
        d={basePaths.outsideCoverage}
        fill={colors.background}
        fillOpacity={OUTSIDE_COVERAGE_OPACITY}
        fillRule="evenodd"
      />
      <Path d={basePaths.coverage} stroke={chartColors.cantonBorder} />
      <Path
        d={basePaths.cantonBorders}
        stroke={chartColors.cantonBorder}
        strokeWidth={LINE_STYLES.cantonBorder.width}
        strokeDasharray={LINE_STYLES.cantonBorder.dashPattern}
      />
      <Path
        d={basePaths.water}
        stroke={chartColors.shoreline}
        strokeWidth={LINE_STYLES.shoreline.width}
      />
      <Path
        d={basePaths.widenedCanal}
        stroke={chartColors.shoreline}
        strokeWidth={WIDENED_CANAL_WIDTH + 2 * LINE_STYLES.shoreline.width}
      />
      <Path
        d={basePaths.widenedCanal}
        fill={chartColors.water}
        stroke={chartColors.water}
        strokeWidth={WIDENED_CANAL_WIDTH}
      />
    </G>
  );
});
