import { useMemo } from 'react';
import { sortByDistance, type ItemWithDistance } from '../../../shared/geo/measure';
import { createSearchEntries, searchEntries } from '../../../shared/text/search';
import { useContentStore } from '../../content';
import type { ShipStation } from '../../content/core';
import { useCoarsePosition } from '../../position';

/** Returns the stations that match `query`: nearest first, or by name without a position. */
export function useStationList(query: string): ItemWithDistance<ShipStation>[] {
  const stations = useContentStore((state) => state.bundle.shipStations);
  const origin = useCoarsePosition(Infinity);
  const entries = useMemo(
    () =>
      createSearchEntries(stations, ({ name }) => name).sort((first, second) =>
        first.normalizedText < second.normalizedText ? -1 : 1,
      ),
    [stations],
  );
  return useMemo(
    () => sortByDistance(searchEntries(entries, query), origin),
    [entries, query, origin],
  );
}
