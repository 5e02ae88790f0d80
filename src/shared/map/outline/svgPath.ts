import { bboxClip } from '@turf/bbox-clip';
import type { Position } from 'geojson';
import type { LonLat } from '../../geo/coordinates';
import { projectVertex, type WorldBox } from '../camera/mercator';
import { getViewportBox, type Viewport } from '../camera/viewport';

/** Clipping this many points outside the viewport hides the strokes of the cut edges. */
const CLIP_MARGIN = 8;
/** A vertex nearer than this many points to the last drawn one is skipped. */
const MIN_VERTEX_DISTANCE = 1.2;

interface ProjectedLine {
  vertices: Position[];
  box: WorldBox;
}

/** Keyed by identity: content is immutable, and a zone's fill and edge share their rings. */
const projectedLines = new WeakMap<readonly LonLat[], ProjectedLine>();

function projectLine(line: readonly LonLat[]): ProjectedLine {
  const cachedLine = projectedLines.get(line);
  if (cachedLine) return cachedLine;

  const box: WorldBox = [Infinity, Infinity, -Infinity, -Infinity];
  const vertices = line.map((lonLat) => {
    const vertex = projectVertex(lonLat);
    if (vertex[0] < box[0]) box[0] = vertex[0];
    if (vertex[1] < box[1]) box[1] = vertex[1];
    if (vertex[0] > box[2]) box[2] = vertex[0];
    if (vertex[1] > box[3]) box[3] = vertex[1];
    return vertex;
  });
  projectedLines.set(line, { vertices, box });
  return { vertices, box };
}

function clipLine({ vertices, box }: ProjectedLine, clipBox: WorldBox, isRing: boolean) {
  const [minX, minY, maxX, maxY] = clipBox;
  if (box[0] > maxX || box[1] > maxY || box[2] < minX || box[3] < minY) return [];
  if (box[0] >= minX && box[1] >= minY && box[2] <= maxX && box[3] <= maxY) return [vertices];

  const type = isRing ? 'Polygon' : 'MultiLineString';
  const { geometry } = bboxClip({ type, coordinates: [vertices] }, clipBox);
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

function formatSubpath(vertices: Position[], viewport: Viewport): string {
  const scale = 2 ** viewport.zoom;
  const left = viewport.x * scale - viewport.width / 2;
  const top = viewport.y * scale - viewport.height / 2;
  const coordinates: number[] = [];
  let lastX = Infinity;
  let lastY = Infinity;
  vertices.forEach((vertex, index) => {
    const x = (vertex[0] ?? NaN) * scale - left;
    const y = (vertex[1] ?? NaN) * scale - top;
    const isNearLast = (x - lastX) ** 2 + (y - lastY) ** 2 < MIN_VERTEX_DISTANCE ** 2;
    if (isNearLast && index < vertices.length - 1) return;
    coordinates.push(Math.round(x * 10) / 10, Math.round(y * 10) / 10);
    lastX = x;
    lastY = y;
  });
  // Coordinate pairs after the first of an M command are implicit L commands.
  return `M${coordinates.join(' ')}`;
}

function createPath(lines: readonly LonLat[][], viewport: Viewport, isRing: boolean): string {
  const clipBox = getViewportBox(viewport, CLIP_MARGIN);
  let path = '';
  for (const line of lines) {
    for (const part of clipLine(projectLine(line), clipBox, isRing)) {
      if (part.length > 1) path += formatSubpath(part, viewport) + (isRing ? 'Z' : '');
    }
  }
  return path;
}

/** Returns SVG path data of `rings` for the even-odd rule; empty when none is in `viewport`. */
export function createRingPath(rings: readonly LonLat[][], viewport: Viewport): string {
  return createPath(rings, viewport, true);
}

/** Returns SVG path data of the parts of `lines` that are in `viewport`. */
export function createLinePath(lines: readonly LonLat[][], viewport: Viewport): string {
  return createPath(lines, viewport, false);
}
