import { useMemo } from 'react';
import { sortByDistance } from '../../../shared/geo/measure';
import { createSearchEntries, searchEntries } from '../../../shared/text/search';
import { useContentStore } from '../../content';
import { useCoarsePosition } from '../../position';
import { getCombinedAvailability, type PortFilter } from '../services/portFilter';

/** Returns the ports that match `filter`, nearest first, split by whether the match is confirmed. */
export function usePortSections({ query, lake, requirements }: PortFilter) {
  const ports = useContentStore((state) => state.bundle.ports);
  const origin = useCoarsePosition(Infinity);

  const entries = useMemo(
    () =>
      createSearchEntries(sortByDistance(ports, origin), ({ item }) =>
        [item.name, item.municipality, item.operator].join(' '),
      ),
    [origin, ports],
  );

  return useMemo(() => {
    const matches = searchEntries(entries, query).filter(
      ({ item }) => lake === null || item.lake === lake,
    );
    return {
      confirmed: matches.filter(
        ({ item }) => getCombinedAvailability(item, requirements) === 'confirmed',
      ),
      unknown: matches.filter(
        ({ item }) => getCombinedAvailability(item, requirements) === 'unknown',
      ),
    };
  }, [entries, lake, query, requirements]);
}
