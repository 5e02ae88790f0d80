import { splitIntoBatches } from '../../../../shared/collections/splitIntoBatches';
import type { Services } from '../../../../shared/services/services';
import { MAX_NAME_LENGTH, type UserPoint } from '../pointSchema';
import { readPoints, writePoints, type StoredPoints } from '../pointStorage';
import { truncateCodePoints } from '../pointText';
import { createImportPlanner } from './createImportPlanner';
import type { ImportReport, Remark } from './importReport';
import { parseWaypoint } from './parseWaypoint';
import type { GpxOutline } from './readGpxOutline';

type ImportServices = Pick<Services, 'clock' | 'createUuid' | 'storage' | 'yieldToEventLoop'>;

/** Returns those of `points` that reached the storage. Never rejects. */
async function storeBatch({ storage }: ImportServices, points: UserPoint[]): Promise<UserPoint[]> {
  try {
    await writePoints(storage, points);
    return points;
  } catch {
    // On iOS a failed write may have stored a part of its batch.
    const results = await readPoints(
      storage,
      points.map(({ id }) => id),
    );
    return results.flatMap((result) => (result.status === 'found' ? [result.data] : []));
  }
}

/** Stores the new waypoints of `outline` batch by batch. `onProgress` receives values up to 1. */
export async function importWaypoints(
  services: ImportServices,
  outline: GpxOutline,
  stored: StoredPoints,
  onProgress: (progress: number) => void,
): Promise<{ addedPoints: UserPoint[]; report: ImportReport }> {
  const importedAt = new Date(services.clock.getTimeMs()).toISOString();
  const planWaypoint = createImportPlanner(stored, services.createUuid, importedAt);
  const addedPoints: UserPoint[] = [];
  const remarks: Remark[] = [];
  let newPointCount = 0;
  let waypointNumber = 0;

  for (const batch of splitIntoBatches(outline.waypointXmls)) {
    await services.yieldToEventLoop();
    const newPoints: UserPoint[] = [];
    for (const waypointXml of batch) {
      waypointNumber++;
      const waypoint = parseWaypoint(waypointXml);
      const name = truncateCodePoints(waypoint?.name ?? '', MAX_NAME_LENGTH);
      const { point, remarkKinds } = planWaypoint(waypoint);
      if (point) newPoints.push(point);
      for (const kind of remarkKinds) remarks.push({ kind, waypointNumber, name });
    }
    newPointCount += newPoints.length;
    addedPoints.push(...(await storeBatch(services, newPoints)));
    onProgress(waypointNumber / outline.waypointXmls.length);
  }

  const report = {
    addedCount: addedPoints.length,
    unsavedCount: newPointCount - addedPoints.length,
    routeAndTrackCount: outline.routeAndTrackCount,
    remarks,
  };
  return { addedPoints, report };
}
