import { formatLatLon } from '../../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../../shared/geo/coverage';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, roundPosition, type UserPoint } from '../pointSchema';
import type { StoredPoints } from '../pointStorage';
import { truncateCodePoints } from '../pointText';
import type { RemarkKind } from './importReport';
import type { Waypoint } from './parseWaypoint';

/** What becomes of one waypoint. `point` is null when it is skipped. */
export interface Decision {
  point: UserPoint | null;
  remarkKinds: RemarkKind[];
}

function skipWaypoint(kind: RemarkKind): Decision {
  return { point: null, remarkKinds: [kind] };
}

/** Equal for two points with the same name, note and position to six decimals. */
function getContentKey(point: UserPoint): string {
  const { lat, lon } = roundPosition(point);
  return JSON.stringify([lat, lon, point.name, point.note]);
}

/** Equal for a point and its copy from a plotter that drops the note. */
function getIdentityKey(point: UserPoint): string {
  return getContentKey({ ...point, note: '' });
}

/**
 * Returns a function that decides on the waypoints of one file, in order. It never changes a
 * stored point: where the file has another version of one, the stored one stays.
 */
export function createImportPlanner(
  stored: StoredPoints,
  createUuid: () => string,
  importedAt: string,
): (waypoint: Waypoint | null) => Decision {
  const unreadableIds = new Set(stored.unreadableIds);
  const storedIdentityKeys = new Set(stored.points.map(getIdentityKey));
  const knownPointsById = new Map(stored.points.map((point) => [point.id, point]));
  const knownContentKeys = new Set(stored.points.map(getContentKey));

  function findRepetition(point: UserPoint, hasOwnId: boolean): RemarkKind | null {
    const knownPoint = knownPointsById.get(point.id);
    if (knownPoint) {
      const isSame =
        getContentKey(knownPoint) === getContentKey(point) &&
        knownPoint.category === point.category;
      return isSame ? 'duplicate' : 'conflict';
    }
    // Two ids are two points, however alike they are.
    if (hasOwnId) return null;
    if (knownContentKeys.has(getContentKey(point))) return 'duplicate';
    if (!storedIdentityKeys.has(getIdentityKey(point))) return null;
    return point.note === '' ? 'duplicate' : 'conflict';
  }

  return function planWaypoint(waypoint) {
    if (!waypoint) return skipWaypoint('damaged');
    const { position } = waypoint;
    if (!position) return skipWaypoint('invalidPosition');
    if (!isInsideCoverage(position)) return skipWaypoint('outsideCoverage');

    // An unreadable record is never overwritten, so its waypoint gets a new id.
    const ownId = waypoint.id !== null && !unreadableIds.has(waypoint.id) ? waypoint.id : null;
    const name = truncateCodePoints(waypoint.name, MAX_NAME_LENGTH).trimEnd();
    const createdAt = waypoint.createdAt ?? importedAt;
    const point: UserPoint = {
      id: ownId ?? createUuid(),
      name: name === '' ? formatLatLon(position) : name,
      note: truncateCodePoints(waypoint.note, MAX_NOTE_LENGTH),
      category: waypoint.category,
      ...position,
      createdAt,
      updatedAt: waypoint.updatedAt ?? createdAt,
    };

    const repetition = findRepetition(point, ownId !== null);
    if (repetition) return skipWaypoint(repetition);
    knownPointsById.set(point.id, point);
    knownContentKeys.add(getContentKey(point));

    const remarkKinds: RemarkKind[] = [];
    if (name === '') remarkKinds.push('nameMissing');
    if (name !== waypoint.name) remarkKinds.push('nameShortened');
    if (point.note !== waypoint.note) remarkKinds.push('noteShortened');
    return { point, remarkKinds };
  };
}
