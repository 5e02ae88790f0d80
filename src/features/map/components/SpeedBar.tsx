import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { shadows, spacing } from '../../../shared/design/tokens';
import { toKmh, toKnots } from '../../../shared/geo/units';
import { usePositionStore } from '../../position';
import { useSetting } from '../../settings';
import { formatShoreDistance, useZonesStore } from '../../zones';

const NO_VALUE = '–';
const MAX_FONT_SCALE = 1.15;

export function SpeedBar() {
  const { t } = useTranslation();
  const primaryUnit = useSetting('speedUnit');
  const secondaryUnit = primaryUnit === 'kmh' ? 'kn' : 'kmh';
  const speedMps = usePositionStore(({ motion, isStale }) => (isStale ? null : motion?.speedMps));
  const isSpeedWarningOn = useZonesStore((state) => state.isSpeedWarningOn);
  const shoreDistanceM = useZonesStore((state) => state.shoreDistanceM);

  const speedTexts =
    typeof speedMps === 'number'
      ? { kmh: toKmh(speedMps).toFixed(1), kn: toKnots(speedMps).toFixed(1) }
      : { kmh: NO_VALUE, kn: NO_VALUE };

  function renderSpeed(unit: 'kmh' | 'kn', variant: 'readoutLarge' | 'title') {
    return (
      <AppText
        variant={variant}
        color={isSpeedWarningOn && unit === primaryUnit ? 'danger' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {speedTexts[unit]}
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {` ${t(`common.speedUnits.${unit}`)}`}
        </AppText>
      </AppText>
    );
  }

  return (
    <Card accessible role="summary" style={styles.bar}>
      <View style={styles.speeds}>
        {renderSpeed(primaryUnit, 'readoutLarge')}
        {renderSpeed(secondaryUnit, 'title')}
      </View>
      <View style={styles.shore}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('map.shore')}
        </AppText>
        <AppText variant="heading" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {shoreDistanceM === null ? NO_VALUE : formatShoreDistance(shoreDistanceM)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    boxShadow: shadows.floating,
  },
  speeds: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  shore: { alignItems: 'flex-end' },
});
