import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { SearchField } from '../../../shared/components/SearchField';
import { SplitView } from '../../../shared/components/SplitView';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useContentStore } from '../../content';
import { ProvisionalNotice } from '../components/ProvisionalNotice';
import { StationCard } from '../components/StationCard';
import { StationPane } from '../components/StationPane';
import { useStationList } from '../hooks/useStationList';
import { useStationSchedules } from '../hooks/useStationSchedules';
import { useSwissNow } from '../hooks/useSwissNow';
import { hasProvisionalTimes } from '../services/stationSchedule';

export function StationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const now = useSwissNow();
  const schedules = useStationSchedules();
  const isProvisional = useContentStore((state) => hasProvisionalTimes(state.bundle, now.today));
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const rows = useStationList(query);
  const shownRow = rows.find(({ item }) => item.id === selectedId) ?? rows[0];
  const shownSchedule = isWideLayout && shownRow ? schedules.get(shownRow.item.id) : undefined;

  const openStation = useCallback(
    (stationId: string) => {
      if (isWideLayout) setSelectedId(stationId);
      else navigation.navigate('StationDetail', { stationId });
    },
    [isWideLayout, navigation],
  );

  const list = (
    <>
      <View style={styles.search}>
        <SearchField label={t('ships.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={rows}
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyles.container, styles.list]}
        ListHeaderComponent={
          isProvisional && rows.length > 0 && !isWideLayout ? <ProvisionalNotice /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="ship"
            title={t('ships.noMatch.title')}
            message={t('ships.noMatch.message')}
          />
        }
        renderItem={({ item: { item: station, distanceM } }) => {
          const schedule = schedules.get(station.id);
          return schedule ? (
            <StationCard
              schedule={schedule}
              distanceM={distanceM}
              now={now}
              isSelected={schedule === shownSchedule}
              onPress={openStation}
            />
          ) : null;
        }}
      />
    </>
  );

  return (
    <Screen isTab isFullWidth title={t('ships.title')}>
      <SplitView list={list} detail={shownSchedule && <StationPane schedule={shownSchedule} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  list: { gap: spacing.sm },
});
