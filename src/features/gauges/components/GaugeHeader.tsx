import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import type { Sample } from '../../../shared/services/guideServices';
import { formatMeasurementTime } from '../services/formatMeasurementTime';
import { isStale } from '../services/gaugeCache';

interface GaugeHeaderProps {
  title: string;
  stationName: string;
  sample: Sample | null;
  nowMs: number;
}

/** Says where and when `sample` was measured, and marks it once it is stale. */
export function GaugeHeader({ title, stationName, sample, nowMs }: GaugeHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const time = sample && formatMeasurementTime(sample.timeMs, nowMs, language);
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {sample && isStale(sample, nowMs) && (
          <Badge tone="warning" icon="clock-alert-outline" label={t('gauges.stale')} />
        )}
      </View>
      <AppText variant="detail" color="textSecondary">
        {time === null ? stationName : t('gauges.measured', { station: stationName, time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
