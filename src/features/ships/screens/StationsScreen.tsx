import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { SplitView } from '../../../shared/components/SplitView';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useContentStore } from '../../content';
import { ProvisionalNotice } from '../components/ProvisionalNotice';
import { StationCard } from '../components/StationCard';
import { StationFilterBar } from '../components/StationFilterBar';
import { StationPane } from '../components/StationPane';
import { useStationList } from '../hooks/useStationList';
import { useSwissNow } from '../hooks/useSwissNow';
import { EMPTY_FILTER } from '../services/stationList';
import { hasProvisionalTimes } from '../services/stationSchedule';

export function StationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const now = useSwissNow();
  const isProvisional = useContentStore((state) => hasProvisionalTimes(state.bundle, now.today));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const rows = useStationList(filter, now);
  const shownRow = rows.find(({ schedule }) => schedule.station.id === selectedId) ?? rows[0];
  const shownSchedule = isWideLayout ? shownRow?.schedule : undefined;

  const openStation = useCallback(
    (stationId: string) => {
      if (isWideLayout) setSelectedId(stationId);
      else navigation.navigate('StationDetail', { stationId });
    },
    [isWideLayout, navigation],
  );

  const list = (
    <FlatList
      data={rows}
      keyExtractor={({ schedule }) => schedule.station.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentStyles.container, styles.stack]}
      ListHeaderComponent={
        <View style={styles.stack}>
          <StationFilterBar filter={filter} onChange={setFilter} />
          {isProvisional && rows.length > 0 && <ProvisionalNotice />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="ship"
          title={t('ships.noMatch.title')}
          message={t('ships.noMatch.message')}
          action={{ label: t('ships.noMatch.action'), onPress: () => setFilter(EMPTY_FILTER) }}
        />
      }
      renderItem={({ item: { schedule, distanceM } }) => (
        <StationCard
          schedule={schedule}
          distanceM={distanceM}
          now={now}
          isSelected={schedule === shownSchedule}
          onPress={openStation}
        />
      )}
    />
  );

  return (
    <Screen isTab isFullWidth title={t('ships.title')}>
      <SplitView list={list} detail={shownSchedule && <StationPane schedule={shownSchedule} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
