import type { LonLat } from '../../../shared/geo/coordinates';
import { getClosedRings, type Area } from './polygonIndex';

/** Degrees of longitude per degree of latitude along a line that rises at 45° on these lakes. */
const LON_PER_LAT = 1.47;
/** The step in longitude that puts such lines 60 m apart. */
const LINE_STEP_DEG = 0.00112;
/** Each segment is one native overlay on the Google map, so a large zone gets a wider hatch. */
const MAX_LINE_COUNT = 40;

/** Returns the value that all positions on one hatch line share. */
function getLineOffset([lon, lat]: LonLat): number {
  return lon - lat * LON_PER_LAT;
}

/** Returns where the hatch line at `offset` crosses the edges of `rings`, from south to north. */
function findCrossings(rings: LonLat[][], offset: number): LonLat[] {
  const crossings: LonLat[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (!from || !to) continue;
      const fromOffset = getLineOffset(from);
      const toOffset = getLineOffset(to);
      if (fromOffset > offset === toOffset > offset) continue;
      const fraction = (offset - fromOffset) / (toOffset - fromOffset);
      const lat = from[1] + fraction * (to[1] - from[1]);
      crossings.push([offset + lat * LON_PER_LAT, lat]);
    }
  }
  return crossings.sort((first, second) => first[1] - second[1]);
}

/** Returns evenly spaced diagonal segments that are clipped to `area`, leaving out its holes. */
export function createHatch(area: Area): LonLat[][] {
  const rings = getClosedRings(area);
  const offsets = area.polygon.map(getLineOffset);
  const minOffset = offsets.reduce((first, second) => Math.min(first, second));
  const extent = offsets.reduce((first, second) => Math.max(first, second)) - minOffset;
  const lineCount = Math.min(Math.ceil(extent / LINE_STEP_DEG), MAX_LINE_COUNT);

  const segments: LonLat[][] = [];
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const crossings = findCrossings(rings, minOffset + (extent * (lineIndex + 0.5)) / lineCount);
    for (let index = 0; index < crossings.length; index += 2) {
      segments.push(crossings.slice(index, index + 2));
    }
  }
  return segments;
}
