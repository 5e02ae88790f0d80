import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListCard } from '../../../shared/components/ListCard';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { SearchField } from '../../../shared/components/SearchField';
import { spacing } from '../../../shared/design/tokens';
import { sortByDistance } from '../../../shared/geo/measure';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';
import { createSearchEntries, searchEntries } from '../../../shared/text/search';
import { useCoarsePosition } from '../../position';
import { usePlaces } from '../hooks/usePlaces';
import type { Place } from '../services/places';
import { getMarkerId } from '../services/selection';

/** One search over ports, ship stations and the user's points, nearest first. */
export function SearchScreen() {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const places = usePlaces();
  const origin = useCoarsePosition(Infinity);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const entries = useMemo(
    () =>
      createSearchEntries(
        sortByDistance(places, origin),
        ({ item }) => `${item.name} ${item.detail ?? ''}`,
      ),
    [origin, places],
  );
  const results = useMemo(() => searchEntries(entries, deferredQuery), [deferredQuery, entries]);

  function getSubtitle({ kind, lake }: Place): string {
    const kindName = t(`map.search.kinds.${kind}`);
    return lake ? `${kindName} · ${t(`common.lakes.${lake}`)}` : kindName;
  }

  return (
    <Screen title={t('map.controls.search')}>
      <View style={styles.field}>
        <SearchField
          label={t('map.search.field')}
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      </View>
      <FlatList
        data={results}
        keyExtractor={({ item }) => getMarkerId(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyles.container}
        renderItem={({ item: { item: place, distanceM } }) => (
          <ListCard
            {...MARKER_STYLES[place.markerKind]}
            title={place.name}
            subtitle={getSubtitle(place)}
            distanceM={distanceM}
            onPress={() => showOnMap({ kind: place.kind, id: place.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('map.search.emptyTitle', { query: deferredQuery.trim() })}
            message={t('map.search.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
