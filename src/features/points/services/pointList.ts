import { normalizeSearchText, searchEntries, type SearchEntry } from '../../../shared/text/search';
import type { UserPoint } from './pointSchema';

/** An edit replaces the point's object, so an entry never goes stale. */
const searchEntryCache = new WeakMap<UserPoint, SearchEntry<UserPoint>>();

function getSearchEntry(point: UserPoint): SearchEntry<UserPoint> {
  const entry = searchEntryCache.get(point) ?? {
    item: point,
    normalizedText: normalizeSearchText(`${point.name}\n${point.note}`),
  };
  searchEntryCache.set(point, entry);
  return entry;
}

/** Returns the points whose name or note contains every word of `query`, in their given order. */
export function searchPoints(points: readonly UserPoint[], query: string): readonly UserPoint[] {
  if (query.trim() === '') return points;
  return searchEntries(points.map(getSearchEntry), query);
}

function compareTexts(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** ISO times in UTC sort as text. The id breaks ties, so that a restart keeps the order. */
export function sortNewestFirst(points: readonly UserPoint[]): UserPoint[] {
  return [...points].sort(
    (first, second) =>
      compareTexts(second.createdAt, first.createdAt) || compareTexts(first.id, second.id),
  );
}
