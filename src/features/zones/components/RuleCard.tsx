import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { spacing } from '../../../shared/design/tokens';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { formatDate } from '../../../shared/time/formatDate';
import type { Zone } from '../../content/core';
import { useZoneName } from '../hooks/useZoneName';
import { RuleNote } from './RuleNote';
import { EXCLUSION_ICON, SPORT_ICONS } from './zoneIcons';
import { ZoneSwatch } from './ZoneSwatch';

interface RuleCardProps {
  zone: Zone;
}

function RuleBadges({ zone }: RuleCardProps) {
  const { t } = useTranslation();
  const { type, speedLimitKmh: limitKmh, downstream, bannedSports } = zone;
  const limitKey = downstream ? 'zones.rule.upstreamLimit' : 'zones.rule.limit';
  return (
    <View style={styles.badges}>
      {type === 'exclusion' && (
        <Badge tone="danger" icon={EXCLUSION_ICON} label={t('zones.rule.noEntry')} />
      )}
      {limitKmh !== null && (
        <Badge tone="warning" icon="speedometer-slow" label={t(limitKey, { limitKmh })} />
      )}
      {downstream && (
        <Badge
          tone="warning"
          icon="speedometer-medium"
          label={t('zones.rule.downstreamLimit', { limitKmh: downstream.speedLimitKmh })}
        />
      )}
      {bannedSports.map((sport) => (
        <Badge
          key={sport}
          tone="sport"
          icon={SPORT_ICONS[sport]}
          label={t(`zones.rule.bans.${sport}`)}
        />
      ))}
    </View>
  );
}

function ValidityNote({ zone: { validFrom, validTo } }: RuleCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const from = validFrom && formatDate(validFrom, 'long', language);
  const to = validTo && formatDate(validTo, 'long', language);
  if (!from && !to) return null;
  const openRangeKey = from ? 'validFrom' : 'validTo';
  const key = from && to ? 'validBetween' : openRangeKey;
  return <RuleNote icon="calendar-range" text={t(`zones.rule.${key}`, { from, to })} />;
}

/** One zone's rule: what it demands, how far the chart can be trusted, and its legal source. */
export function RuleCard({ zone }: RuleCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getZoneName = useZoneName();
  const description = selectText(language, zone.description, zone.descriptionEn);
  const entryNotice = selectText(language, zone.entryNotice, zone.entryNoticeEn);
  return (
    <Card>
      <View style={styles.header}>
        <ZoneSwatch type={zone.type} />
        <AppText role="heading" variant="heading" style={styles.name}>
          {getZoneName(zone)}
        </AppText>
      </View>
      <RuleBadges zone={zone} />
      {description !== '' && <AppText>{description}</AppText>}
      {entryNotice !== undefined && <RuleNote icon="alert-outline" text={entryNotice} />}
      <ValidityNote zone={zone} />
      {zone.isApproximate && <RuleNote icon="vector-polyline" text={t('zones.rule.approximate')} />}
      {zone.legalSource !== undefined && (
        <RuleNote
          icon="scale-balance"
          text={t('zones.rule.source', { source: zone.legalSource })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
