import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { spacing } from '../../../shared/design/tokens';
import { formatLatLon, type LatLon } from '../../../shared/geo/coordinates';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useContentStore } from '../../content';
import { useZonesStore } from '../hooks/useZonesStore';
import { formatShoreDistance } from '../services/formatShoreDistance';
import { getSpotRules } from '../services/spotRules';
import { RuleCard } from './RuleCard';
import { RuleNote } from './RuleNote';

const EMPTY_SPOT_ICONS = { land: 'terrain', outsideCoverage: 'map-marker-off-outline' } as const;

interface ZoneDetailProps {
  position: LatLon;
}

/** Every charted rule at `position`. The parent provides scrolling and padding. */
export function ZoneDetail({ position }: ZoneDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const content = useContentStore((state) => state);
  const date = useZonesStore((state) => state.date);
  const spot = getSpotRules(content, position, date);

  if (spot.kind !== 'water') {
    return (
      <View style={styles.detail}>
        <DetailHeader
          icon={EMPTY_SPOT_ICONS[spot.kind]}
          tone="neutral"
          title={t(`zones.detail.${spot.kind}.title`)}
          subtitle={formatLatLon(position)}
        />
        <Card>
          <AppText>{t(`zones.detail.${spot.kind}.message`)}</AppText>
        </Card>
      </View>
    );
  }

  const { shore, zones } = spot;
  const subtitle = shore?.lake
    ? t('zones.detail.subtitle', {
        lake: t(`common.lakes.${shore.lake}`),
        distance: formatShoreDistance(shore.distanceM),
      })
    : t('zones.detail.atShore');

  return (
    <View style={styles.detail}>
      <DetailHeader
        icon="sign-direction"
        tone="primary"
        title={t('zones.detail.title')}
        subtitle={subtitle}
      />
      {zones.map((zone) => (
        <RuleCard key={zone.id} zone={zone} />
      ))}
      {zones.length === 0 && (
        <Card>
          <AppText variant="heading">{t('zones.detail.noZone.title')}</AppText>
          <AppText>{t('zones.detail.noZone.message')}</AppText>
          <Button
            variant="tinted"
            label={t('zones.detail.noZone.action')}
            onPress={() => navigation.navigate('Info')}
          />
        </Card>
      )}
      {zones.some((zone) => zone.speedLimitKmh !== null) && (
        <RuleNote icon="engine-outline" text={t('zones.detail.motorVessels')} />
      )}
      {zones.some((zone) => zone.shoreBand !== undefined) && (
        <RuleNote
          icon="ruler"
          text={t('zones.detail.shorelineAccuracy', { accuracyM: content.shoreline.accuracyM })}
        />
      )}
      <RuleNote icon="information-outline" text={t('zones.detail.incomplete')} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.md },
});
