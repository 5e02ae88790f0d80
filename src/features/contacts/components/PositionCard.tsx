import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import { formatDistance } from '../../../shared/geo/units';
import { useNow } from '../../../shared/time/useNow';
import { useCoarsePosition, usePositionStore } from '../../position';
import { PositionReadout } from './PositionReadout';

/** The digits hold still through GPS noise, so that they can be read out. */
const MIN_MOVE_M = 10;
const MAX_GOOD_ACCURACY_M = 50;
const AGE_REFRESH_INTERVAL_MS = 10_000;
const MS_PER_MINUTE = 60_000;

/** The user's position to read out, or the reason why there is none. */
export function PositionCard() {
  const { t } = useTranslation();
  const position = useCoarsePosition(MIN_MOVE_M);
  const accuracyM = usePositionStore((state) => state.motion?.fix.accuracyM);
  const staleSinceMs = usePositionStore((state) => (state.isStale ? state.receivedAtMs : null));
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary">
          {t(staleSinceMs === null ? 'contacts.position.title' : 'contacts.position.staleTitle')}
        </AppText>
        {accuracyM !== undefined && staleSinceMs === null && (
          <Badge
            icon="crosshairs-gps"
            tone={accuracyM > MAX_GOOD_ACCURACY_M ? 'warning' : 'safe'}
            label={`± ${formatDistance(accuracyM)}`}
          />
        )}
      </View>
      {staleSinceMs !== null && <StaleFixNotice receivedAtMs={staleSinceMs} />}
      {position ? <PositionReadout position={position} /> : <MissingPositionNotice />}
    </Card>
  );
}

function StaleFixNotice({ receivedAtMs }: { receivedAtMs: number }) {
  const { t } = useTranslation();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const minutes = Math.max(1, Math.ceil((nowMs - receivedAtMs) / MS_PER_MINUTE));
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={t('contacts.position.stale', { minutes })}
    />
  );
}

function MissingPositionNotice() {
  const { t } = useTranslation();
  const access = usePositionStore((state) => state.access);
  const enableLocation = usePositionStore((state) => state.enableLocation);
  if (access === null || access === 'granted') {
    return (
      <Notice
        icon="crosshairs-question"
        title={t('contacts.position.noFix.title')}
        message={t('contacts.position.noFix.message')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={t('contacts.position.noAccess.title')}
      message={t('contacts.position.noAccess.message')}
      action={{
        label: t('contacts.position.noAccess.action'),
        onPress: () => void enableLocation(),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
