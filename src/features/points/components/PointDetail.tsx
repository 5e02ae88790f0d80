import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { IconButton } from '../../../shared/components/IconButton';
import { StatRow } from '../../../shared/components/StatRow';
import { spacing } from '../../../shared/design/tokens';
import { formatLatLon, type LatLon } from '../../../shared/geo/coordinates';
import { getBearingDeg, getCompassPoint, getDistanceM } from '../../../shared/geo/measure';
import { formatDistance } from '../../../shared/geo/units';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useLivePosition } from '../hooks/useLivePosition';
import { usePoints } from '../hooks/usePointsStore';
import { formatCreationDate } from '../services/formatCreationDate';

interface PointDetailProps {
  pointId: string;
}

/** The body of a point's sheet. Renders nothing once the point is deleted. */
export function PointDetail({ pointId }: PointDetailProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const point = usePoints().find(({ id }) => id === pointId);
  if (!point) return null;

  const category = t(`points.categories.${point.category}`);
  return (
    <View style={styles.detail}>
      <View style={styles.header}>
        <View style={styles.title}>
          <DetailHeader
            {...MARKER_STYLES[point.category]}
            title={point.name}
            subtitle={`${category} · ${formatCreationDate(point, language)}`}
          />
        </View>
        <IconButton
          variant="tinted"
          tone="primary"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('PointEditor', { pointId })}
        />
      </View>
      <CourseStats target={point} />
      <Card>
        {point.note.trim() !== '' && <DetailField label={t('points.note')} text={point.note} />}
        <DetailField label={t('points.coordinates')} text={formatLatLon(point)} />
      </Card>
    </View>
  );
}

function CourseStats({ target }: { target: LatLon }) {
  const { t } = useTranslation();
  const position = useLivePosition();
  if (!position) {
    return (
      <AppText variant="detail" color="textSecondary">
        {t('points.detail.noFix')}
      </AppText>
    );
  }

  const bearingDeg = Math.round(getBearingDeg(position, target)) % 360;
  const [distance = '', distanceUnit] = formatDistance(getDistanceM(position, target)).split(' ');
  return (
    <StatRow
      stats={[
        { label: t('points.detail.distance'), value: distance, unit: distanceUnit },
        {
          label: t('points.detail.bearing'),
          value: `${String(bearingDeg).padStart(3, '0')}°`,
          unit: t(`points.compassPoints.${getCompassPoint(bearingDeg)}`),
        },
      ]}
    />
  );
}

function DetailField({ label, text }: { label: string; text: string }) {
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  field: { gap: 2 },
});
