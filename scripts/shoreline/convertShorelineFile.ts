import { simplifyArea } from './areas';
import { readPolygonFile } from './readPolygonFile';
import { selectLakes } from './selectLakes';
import { serializeAreas, type LakeSource } from './sourceFiles';

/** Returns the text of lakes.geojson for the lakes in the GeoJSON file at `filePath`. */
export function convertShorelineFile(
  filePath: string,
  metadata: Pick<LakeSource, 'accuracyM' | 'credit'>,
): string {
  const { zurich, walen } = selectLakes(readPolygonFile(filePath));
  return serializeAreas({ zurich: simplifyArea(zurich), walen: simplifyArea(walen) }, metadata);
}
