import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import { usePointsStore } from '../hooks/usePointsStore';
import { useTransferStatus } from '../hooks/useTransferStatus';

/** What the list does not show: points that could not be read, and a running transfer. */
export function PointNotices() {
  const { t } = useTranslation();
  const hasLoadFailed = usePointsStore((state) => state.loadStatus === 'failed');
  const unreadableCount = usePointsStore((state) => state.unreadableIds.length);
  const reload = usePointsStore((state) => state.start);
  const transferStatus = useTransferStatus();
  if (!hasLoadFailed && unreadableCount === 0 && transferStatus === null) return null;
  return (
    <View style={styles.notices}>
      {hasLoadFailed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('points.list.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void reload() }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('points.list.unreadable', { count: unreadableCount })}
        />
      )}
      {transferStatus !== null && <Notice icon="swap-vertical" message={transferStatus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
