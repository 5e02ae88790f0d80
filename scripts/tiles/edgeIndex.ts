import { getBoundingBox, type ChartPoint, type TileGrid } from './tileGrid';

export interface Edge {
  start: ChartPoint;
  end: ChartPoint;
  /** The length of the line before `start`, which continues a dash pattern across tiles. */
  offsetPt: number;
}

/** Edges by tile path. */
export type EdgeIndex = Map<string, Edge[]>;

/** Lists each edge of `lines` under every tile that its bounding box, grown by `marginPt`, touches. */
export function createEdgeIndex(
  lines: readonly ChartPoint[][],
  grid: TileGrid,
  marginPt: number,
): EdgeIndex {
  const edgeIndex: EdgeIndex = new Map();
  for (const points of lines) {
    let offsetPt = 0;
    for (const [pointIndex, start] of points.entries()) {
      const end = points[pointIndex + 1];
      if (!end) break;
      for (const { path } of grid.listTiles(getBoundingBox([start, end], marginPt))) {
        const edges = edgeIndex.get(path) ?? [];
        edges.push({ start, end, offsetPt });
        edgeIndex.set(path, edges);
      }
      offsetPt += Math.hypot(end[0] - start[0], end[1] - start[1]);
    }
  }
  return edgeIndex;
}
