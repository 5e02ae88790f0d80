import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import type { ReadinessCheck, ReadinessCheckId } from '../../../shared/services/anchorServices';
import { useReadiness } from '../hooks/useReadiness';

const CHECK_ICONS: Record<ReadinessCheckId, IconName> = {
  notifications: 'bell-outline',
  preciseLocation: 'crosshairs-gps',
  doNotDisturb: 'moon-waning-crescent',
  muteSwitch: 'volume-off',
  headphones: 'headphones',
  exactAlarms: 'alarm',
  batteryOptimization: 'battery-heart-outline',
  charger: 'power-plug-outline',
};

const GROUPS = [
  { status: 'failed', tone: 'warning' },
  { status: 'unknown', tone: 'primary' },
] as const;

/** The checks that need the user, each with its fix, then those that have passed. */
export function ReadinessList() {
  const { t } = useTranslation();
  const { checks, hasError, openSettings } = useReadiness();
  const filterChecks = (status: ReadinessCheck['status']) =>
    checks.filter((check) => check.status === status);
  const passedChecks = filterChecks('passed');

  return (
    <>
      {hasError && <Notice tone="danger" message={t('anchor.readiness.unavailable')} />}
      {GROUPS.filter(({ status }) => filterChecks(status).length > 0).map(({ status, tone }) => (
        <ListGroup key={status} title={t(`anchor.readiness.statuses.${status}`)}>
          {filterChecks(status).map((check) => (
            <ListRow
              key={check.id}
              icon={CHECK_ICONS[check.id]}
              tone={tone}
              title={t(`anchor.readiness.checks.${check.id}.name`)}
              description={t(`anchor.readiness.checks.${check.id}.fix`)}
              onPress={check.openSettings && (() => openSettings(check))}
            />
          ))}
        </ListGroup>
      ))}
      {passedChecks.length > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="check" tone="safe" size={36} />}
            title={t('anchor.readiness.statuses.passed')}
            description={passedChecks
              .map(({ id }) => t(`anchor.readiness.checks.${id}.name`))
              .join(', ')}
          />
        </ListGroup>
      )}
      <View style={styles.limit}>
        <Icon name="information-outline" size={20} color="textSecondary" />
        <AppText variant="detail" color="textSecondary" style={styles.limitText}>
          {t('anchor.readiness.limit')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  limit: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  limitText: { flex: 1 },
});
