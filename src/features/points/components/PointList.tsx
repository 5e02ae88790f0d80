import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { SearchField } from '../../../shared/components/SearchField';
import { sizes, spacing } from '../../../shared/design/tokens';
import { getDistanceM } from '../../../shared/geo/measure';
import { usePointList } from '../hooks/usePointList';
import { PointCard } from './PointCard';

interface PointListProps {
  selectedId: string | null;
  onSelect: (pointId: string) => void;
}

export function PointList({ selectedId, onSelect }: PointListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { matchingPoints, distanceOrigin, isSortedByDistance, isOrderOutdated, sortFromPosition } =
    usePointList(useDeferredValue(query));

  const order = t(isSortedByDistance ? 'points.list.nearestFirst' : 'points.list.newestFirst');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('points.list.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={matchingPoints}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PointCard
            point={item}
            distanceM={distanceOrigin && getDistanceM(distanceOrigin, item)}
            isSelected={item.id === selectedId}
            onPress={onSelect}
          />
        )}
        ListHeaderComponent={
          <View style={styles.summary}>
            <AppText variant="label" color="textSecondary" style={styles.summaryText}>
              {`${t('points.list.pointCount', { count: matchingPoints.length })} · ${order}`}
            </AppText>
            {isOrderOutdated && (
              <Button
                variant="text"
                icon="sort"
                label={t('points.list.sortByDistance')}
                onPress={sortFromPosition}
                style={styles.sortButton}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            tone="point"
            title={t('points.list.noMatchTitle')}
            message={t('points.list.noMatchMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyles.container, styles.cards]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  // As high as the sort button, so that the rows stay in place when it appears.
  summary: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summaryText: { flex: 1 },
  sortButton: { paddingHorizontal: spacing.xs },
  cards: { gap: spacing.sm, paddingTop: 0 },
});
