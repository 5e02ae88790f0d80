import { z } from 'zod/v3';
import type { LatLon } from '../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import { latitudeSchema, longitudeSchema } from '../../../shared/geo/geometrySchema';
import { countCodePoints, replaceNonXmlCharacters } from './pointText';

export const POINT_CATEGORIES = ['anchorage', 'swimSpot', 'hazard', 'restaurant', 'other'] as const;

/** In Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

/** Six decimals resolve about 10 cm, and plotters keep at least as many. */
const COORDINATE_DECIMALS = 6;

/** The stored shape. It has no length limits, so that changing one never hides a stored point. */
export const pointSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  note: z.string(),
  category: z.enum(POINT_CATEGORIES),
  lat: latitudeSchema,
  lon: longitudeSchema,
  createdAt: z.string().datetime(),
  updatedAt: z.string().datetime(),
});

export type UserPoint = z.infer<typeof pointSchema>;
export type PointCategory = UserPoint['category'];

/** The fields that the user edits. */
export type PointDraft = Pick<UserPoint, 'name' | 'note' | 'category' | 'lat' | 'lon'>;

export type DraftError = 'nameBlank' | 'nameTooLong' | 'noteTooLong' | 'outsideCoverage';

export function roundPosition({ lat, lon }: LatLon): LatLon {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}

/** Returns `draft` as it is stored. */
export function normalizeDraft(draft: PointDraft): PointDraft {
  return {
    name: replaceNonXmlCharacters(draft.name).trim(),
    note: replaceNonXmlCharacters(draft.note),
    category: draft.category,
    ...roundPosition(draft),
  };
}

export function findDraftErrors(draft: PointDraft): DraftError[] {
  const { name, note, lat, lon } = normalizeDraft(draft);
  const errors: DraftError[] = [];
  if (name === '') errors.push('nameBlank');
  if (countCodePoints(name) > MAX_NAME_LENGTH) errors.push('nameTooLong');
  if (countCodePoints(note) > MAX_NOTE_LENGTH) errors.push('noteTooLong');
  if (!isInsideCoverage({ lat, lon })) errors.push('outsideCoverage');
  return errors;
}

export function isSameDraft(first: PointDraft, second: PointDraft): boolean {
  return (
    first.name === second.name &&
    first.note === second.note &&
    first.category === second.category &&
    first.lat === second.lat &&
    first.lon === second.lon
  );
}
