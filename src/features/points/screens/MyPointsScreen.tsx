import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { SplitView } from '../../../shared/components/SplitView';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';
import { PointList } from '../components/PointList';
import { PointNotices } from '../components/PointNotices';
import { PointPane } from '../components/PointPane';
import { SavePositionButton } from '../components/SavePositionButton';
import { TransferButton } from '../components/TransferButton';
import { usePointsStore } from '../hooks/usePointsStore';

export function MyPointsScreen() {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const showOnMap = useShowOnMap();
  const hasPoints = usePointsStore((state) => state.points.length > 0);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectPoint = useCallback(
    (id: string) => (isWideLayout ? setSelectedId(id) : showOnMap({ kind: 'point', id })),
    [isWideLayout, showOnMap],
  );

  const listPane = (
    <>
      <PointNotices />
      {hasPoints ? (
        <PointList selectedId={isWideLayout ? selectedId : null} onSelect={selectPoint} />
      ) : (
        <EmptyList />
      )}
      <View style={styles.footer}>
        <SavePositionButton />
      </View>
    </>
  );
  return (
    <Screen
      isFullWidth={hasPoints}
      title={t('menu.entries.MyPoints.title')}
      headerAction={<TransferButton />}
    >
      {hasPoints ? (
        <SplitView list={listPane} detail={<PointPane pointId={selectedId} />} />
      ) : (
        listPane
      )}
    </Screen>
  );
}

function EmptyList() {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const loadStatus = usePointsStore((state) => state.loadStatus);
  return (
    <ScrollContent>
      {loadStatus === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
      )}
      {loadStatus === 'loaded' && (
        <EmptyState
          icon="map-marker-star-outline"
          tone="point"
          title={t('points.list.empty')}
          message={t('points.list.emptyHint')}
          action={{ label: t('points.list.openMap'), onPress: () => showOnMap() }}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
