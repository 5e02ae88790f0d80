import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Notice } from '../../../shared/components/Notice';
import { OfflineBadge } from '../../../shared/components/OfflineBadge';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles, ScrollContent } from '../../../shared/components/ScrollContent';
import { useTheme } from '../../../shared/design/theme';
import { useIsOnline } from '../../../shared/services/useIsOnline';
import { useNow } from '../../../shared/time/useNow';
import { GaugeCards } from '../components/GaugeCards';
import { LoadingCards } from '../components/LoadingCards';
import { RefreshButton } from '../components/RefreshButton';
import { WaterPoliceRow } from '../components/WaterPoliceRow';
import { useGaugesStore } from '../hooks/useGaugesStore';
import { hasReadings } from '../services/gaugeCache';

export function LakeConditionsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const nowMs = useNow(millisecondsInMinute);
  const { cache, isLoading, hasFailed, refresh, refreshIfDue } = useGaugesStore((state) => state);
  const [isPulling, setIsPulling] = useState(false);

  // Runs on focus and then once a minute, as `nowMs` advances.
  useEffect(() => {
    if (isFocused) void refreshIfDue();
  }, [isFocused, nowMs, refreshIfDue]);

  async function refreshByPull() {
    setIsPulling(true);
    await refresh();
    setIsPulling(false);
  }

  const retryAction = { label: t('common.retry'), onPress: () => void refresh() };

  function renderContent() {
    if (hasReadings(cache)) {
      return (
        <>
          {!isOnline && (
            <Notice tone="neutral" icon="cloud-off-outline" message={t('gauges.offline.cached')} />
          )}
          {isOnline && hasFailed && (
            <Notice
              tone="warning"
              icon="alert-outline"
              title={t('gauges.failed.title')}
              message={t('gauges.failed.cached')}
            />
          )}
          <GaugeCards cache={cache} nowMs={nowMs} />
        </>
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('gauges.offline.title')}
          message={t('gauges.offline.message')}
        />
      );
    }
    if (isLoading || !hasFailed) return <LoadingCards />;
    return (
      <>
        <EmptyState
          icon="waves"
          title={t('gauges.failed.title')}
          message={t('gauges.failed.message')}
          action={retryAction}
        />
        <ListGroup>
          <WaterPoliceRow />
        </ListGroup>
      </>
    );
  }

  return (
    <Screen
      isTab
      isFullWidth
      title={t('gauges.title')}
      headerAction={isOnline ? <RefreshButton /> : <OfflineBadge />}
    >
      <ScrollContent
        contentContainerStyle={[contentStyles.container, styles.content]}
        refreshControl={
          <RefreshControl
            refreshing={isPulling}
            onRefresh={() => void refreshByPull()}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
});
