import { decode } from 'fast-png';
import { createHash } from 'node:crypto';
import shorelineJson from '../../assets/content/shoreline.json';
import { dayChartColors } from '../../src/shared/design/chartColors';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { shorelineSchema } from '../../src/shared/map/shorelineSchema';
import { drawTile, getUniformSurface } from './drawTile';
import { encodeTile } from './encodeTile';
import { registerLabelFonts } from './labelStyles';
import { layOutChart, type ChartLayout } from './layOutChart';
import { createTileGrid, doBoxesOverlap, getBoundingBox, type Tile } from './tileGrid';

const shoreline = shorelineSchema.parse(shorelineJson);

const MID_LAKE: LonLat = [8.71, 47.225];
const EINSIEDELN_HILLS: LonLat = [8.83, 47.05];

registerLabelFonts();
const layouts = Object.fromEntries(
  [8, 11, 13, 15].map((zoom) => [zoom, layOutChart(shoreline, zoom)]),
);

function findTile(zoom: number, vertex: LonLat) {
  const grid = createTileGrid(zoom);
  return grid.listTiles(getBoundingBox([grid.project(vertex)]))[0];
}

/** Returns a function from a pixel of the encoded tile to "#RRGGBBAA". */
function decodeTile(layout: ChartLayout, tile: Tile) {
  const { data, palette, width } = decode(encodeTile(drawTile(layout, tile)));
  return (x: number, y: number) => {
    const color = palette![data[Math.floor(y) * width + Math.floor(x)]];
    return `#${Buffer.from(color).toString('hex').toUpperCase()}`;
  };
}

function readColor(zoom: number, vertex: LonLat) {
  const tile = findTile(zoom, vertex);
  const [x, y] = createTileGrid(zoom).project(vertex);
  return decodeTile(layouts[zoom], tile)((x - tile.box.minX) * 2, (y - tile.box.minY) * 2);
}

it('numbers tiles in the XYZ scheme', () => {
  expect(findTile(13, [8.54089, 47.3656]).path).toBe('13/4290/2869.png');
});

it('covers the whole box at zoom 13', () => {
  const { tiles, coverage } = layouts[13];

  expect(tiles).toEqual(createTileGrid(13).listTiles(coverage));
});

it.each<[string, LonLat, boolean]>([
  ['open water', MID_LAKE, true],
  ['the canal', [9.02948, 47.15694], true],
  ['the old town of Rapperswil', [8.817, 47.2267], true],
  ['the hills', EINSIEDELN_HILLS, false],
])('limits zoom 15 to the waters and their shores: %s', (_, vertex, isExpected) => {
  const paths = layouts[15].tiles.map(({ path }) => path);

  expect(paths.includes(findTile(15, vertex).path)).toBe(isExpected);
});

it.each<[string, LonLat, string]>([
  ['the lake', MID_LAKE, dayChartColors.water],
  ['Ufenau', [8.779, 47.2164], dayChartColors.land],
  ['the Hurden channel', [8.7935, 47.20761], dayChartColors.water],
])('paints %s in the exact chart colour', (_, vertex, expectedColor) => {
  expect(readColor(15, vertex)).toBe(`${expectedColor}FF`);
});

it('is transparent outside the coverage box', () => {
  expect(readColor(8, [9.6, 47.5])).toBe('#00000000');
});

it('treats only tiles that come out identical as uniform', () => {
  const layout = layouts[13];
  const encodePixels = (tile: Tile) =>
    createHash('sha256').update(drawTile(layout, tile).data()).digest('hex');

  const landTiles = layout.tiles.filter((tile) => getUniformSurface(layout, tile) === 'land');

  expect(new Set(landTiles.map(encodePixels)).size).toBe(1);
});

describe('labels', () => {
  it.each([8, 11, 13, 15])('do not overlap at zoom %i', (zoom) => {
    const { labels } = layouts[zoom];

    const overlapping = labels.filter((first) =>
      labels.some((second) => first !== second && doBoxesOverlap(first.box, second.box)),
    );

    expect(overlapping).toEqual([]);
  });

  it('name the four waters at zoom 11', () => {
    expect(layouts[11].labels.map(({ label }) => label.name)).toEqual(
      expect.arrayContaining(['Zürichsee', 'Obersee', 'Linthkanal', 'Walensee']),
    );
  });

  it('reach into no missing tile at zoom 15', () => {
    const { labels, tiles } = layouts[15];
    const grid = createTileGrid(15);

    const labelTiles = labels.flatMap(({ box }) => grid.listTiles(box));

    expect(tiles).toEqual(expect.arrayContaining(labelTiles));
  });

  it('continue in the next tile', () => {
    const grid = createTileGrid(13);
    const [lon, lat] = [8.8330078125, 47.05]; // On the edge between columns 4296 and 4297.
    const label = { name: 'HHHHHH', kind: 'town' as const, minZoom: 13, lon, lat };
    const layout = layOutChart({ ...shoreline, labels: [label] }, 13);

    const hasText = grid.listTiles(layout.labels[0].box).map((tile) => {
      const readPixel = decodeTile(layout, tile);
      const y = (layout.labels[0].center[1] - tile.box.minY) * 2;
      const row = Array.from({ length: 512 }, (_, x) => readPixel(x, y));
      return row.includes(`${dayChartColors.placeLabel}FF`);
    });

    expect(hasText).toEqual([true, true]);
  });
});
