import { geoMercator } from 'd3-geo';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { COVERAGE_BOX } from '../../src/shared/geo/coverage';

/** Google's map shows a tile 256 points wide on both platforms, whatever its size in pixels. */
export const TILE_SIZE_PT = 256;

export type ChartPoint = [x: number, y: number];

export interface ChartBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Tile {
  /** "z/x/y.png" in the XYZ scheme. */
  path: string;
  box: ChartBox;
}

/**
 * The Web Mercator tiles of one zoom level. Chart coordinates are in points and start at the
 * north-west tile of the coverage box: from the world's corner they would exceed the precision of
 * the canvas's 32-bit floats.
 */
export interface TileGrid {
  zoom: number;
  coverage: ChartBox;
  project: (vertex: LonLat) => ChartPoint;
  /** Returns the tiles that `box` touches. */
  listTiles: (box: ChartBox) => Tile[];
}

/** Returns the bounding box of `points`, grown by `margin` on every side. */
export function getBoundingBox(points: readonly ChartPoint[], margin = 0): ChartBox {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    minX: Math.min(...xs) - margin,
    minY: Math.min(...ys) - margin,
    maxX: Math.max(...xs) + margin,
    maxY: Math.max(...ys) + margin,
  };
}

export function doBoxesOverlap(first: ChartBox, second: ChartBox): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function isBoxInside(inner: ChartBox, outer: ChartBox): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

function toTileIndex(coordinatePt: number): number {
  return Math.floor(coordinatePt / TILE_SIZE_PT);
}

export function createTileGrid(zoom: number): TileGrid {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const projection = geoMercator()
    .scale(worldSizePt / (2 * Math.PI))
    .translate([worldSizePt / 2, worldSizePt / 2]);
  const projectToWorld = (vertex: LonLat): ChartPoint => projection(vertex) ?? [NaN, NaN];

  const northWest: LonLat = [COVERAGE_BOX.minLon, COVERAGE_BOX.maxLat];
  const southEast: LonLat = [COVERAGE_BOX.maxLon, COVERAGE_BOX.minLat];
  const [westPt, northPt] = projectToWorld(northWest);
  const firstColumn = toTileIndex(westPt);
  const firstRow = toTileIndex(northPt);

  function project(vertex: LonLat): ChartPoint {
    const [x, y] = projectToWorld(vertex);
    return [x - firstColumn * TILE_SIZE_PT, y - firstRow * TILE_SIZE_PT];
  }

  function listTiles(box: ChartBox): Tile[] {
    const tiles: Tile[] = [];
    for (let column = toTileIndex(box.minX); column <= toTileIndex(box.maxX); column++) {
      for (let row = toTileIndex(box.minY); row <= toTileIndex(box.maxY); row++) {
        const minX = column * TILE_SIZE_PT;
        const minY = row * TILE_SIZE_PT;
        tiles.push({
          path: `${zoom}/${firstColumn + column}/${firstRow + row}.png`,
          box: { minX, minY, maxX: minX + TILE_SIZE_PT, maxY: minY + TILE_SIZE_PT },
        });
      }
    }
    return tiles;
  }

  const coverage = getBoundingBox([project(northWest), project(southEast)]);
  return { zoom, coverage, project, listTiles };
}
