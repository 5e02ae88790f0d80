import { simplifyArea } from './areas';
import { readPolygonFile } from './readPolygonFile';
import { selectLakes } from './selectLakes';
import { serializeAreas, type LakeSource } from './sourceFiles';

/** Simplification may use up this part of the stated accuracy. */
const SIMPLIFICATION_SHARE = 0.2;
const MAX_SIMPLIFICATION_TOLERANCE_M = 2;

/** Returns the text of lakes.geojson for the lakes in the GeoJSON file at `filePath`. */
export function convertShorelineFile(
  filePath: string,
  metadata: Pick<LakeSource, 'accuracyM' | 'credit'>,
): string {
  const { zurich, walen } = selectLakes(readPolygonFile(filePath));
  const toleranceM = Math.min(
    metadata.accuracyM * SIMPLIFICATION_SHARE,
    MAX_SIMPLIFICATION_TOLERANCE_M,
  );
  return serializeAreas(
    { zurich: simplifyArea(zurich, toleranceM), walen: simplifyArea(walen, toleranceM) },
    metadata,
  );
}
