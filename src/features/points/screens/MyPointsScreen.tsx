import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { SplitView } from '../../../shared/components/SplitView';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';
import { PointList } from '../components/PointList';
import { PointPane } from '../components/PointPane';
import { SavePositionButton } from '../components/SavePositionButton';
import { TransferControls } from '../components/TransferControls';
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
      <StorageNotice />
      {hasPoints ? (
        <PointList selectedId={isWideLayout ? selectedId : null} onSelect={selectPoint} />
      ) : (
        <EmptyList />
      )}
      <View style={styles.footer}>
        <TransferControls />
        <SavePositionButton />
      </View>
    </>
  );
  return (
    <Screen isFullWidth={hasPoints} title={t('menu.entries.MyPoints.title')}>
      {hasPoints ? (
        <SplitView list={listPane} detail={<PointPane pointId={selectedId} />} />
      ) : (
        listPane
      )}
    </Screen>
  );
}

function StorageNotice() {
  const { t } = useTranslation();
  const hasLoadFailed = usePointsStore((state) => state.loadStatus === 'failed');
  const unreadableCount = usePointsStore((state) => state.unreadableIds.length);
  const reload = usePointsStore((state) => state.start);
  if (!hasLoadFailed && unreadableCount === 0) return null;
  return (
    <View style={styles.notice}>
      {hasLoadFailed ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('points.list.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void reload() }}
        />
      ) : (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('points.list.unreadable', { count: unreadableCount })}
        />
      )}
    </View>
  );
}

function EmptyList() {
  const { t } = useTranslation();
  const loadStatus = usePointsStore((state) => state.loadStatus);
  return (
    <ScrollContent>
      {loadStatus === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
      )}
      {loadStatus === 'loaded' && (
        <EmptyState icon="map-marker-star-outline" tone="point" title={t('points.list.empty')} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  spinner: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
