import { Path2D } from '@napi-rs/canvas';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { getBoundingBox, type TileGrid } from './tileGrid';

/** Lines or closed rings, projected for one zoom level. */
export interface ChartLayer {
  path: Path2D;
  /** Includes every tile that a line passes within the layer's margin, and a few beside them. */
  touchedTilePaths: Set<string>;
}

export function createChartLayer(
  lines: readonly LonLat[][],
  grid: TileGrid,
  marginPt: number,
): ChartLayer {
  const path = new Path2D();
  const touchedTilePaths = new Set<string>();
  for (const points of lines.map((line) => line.map(grid.project))) {
    points.forEach((point, index) => {
      const previousPoint = points[index - 1];
      if (!previousPoint) return path.moveTo(...point);
      path.lineTo(...point);
      const edgeBox = getBoundingBox([previousPoint, point], marginPt);
      for (const tile of grid.listTiles(edgeBox)) touchedTilePaths.add(tile.path);
    });
  }
  return { path, touchedTilePaths };
}
