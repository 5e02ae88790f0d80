import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ListGroup } from '../../../shared/components/ListGroup';
import { spacing } from '../../../shared/design/tokens';
import type { CachedGauge } from '../services/gaugeCache';
import { GaugeHeader } from './GaugeHeader';
import { HistoryChart } from './HistoryChart';
import { WaterPoliceRow } from './WaterPoliceRow';

interface TemperatureCardProps {
  gauge: CachedGauge;
  nowMs: number;
}

export function TemperatureCard({ gauge, nowMs }: TemperatureCardProps) {
  const { t } = useTranslation();
  const { temperature, temperatureHistory } = gauge;
  return (
    <ListGroup>
      <View style={styles.content}>
        <GaugeHeader
          title={t('gauges.temperature.title')}
          stationName={t('gauges.temperature.station')}
          sample={temperature}
          nowMs={nowMs}
        />
        {temperature ? (
          <>
            <View style={styles.row}>
              <View style={styles.reading}>
                <Icon name="thermometer-water" size={32} color="primary" />
                <AppText variant="readoutLarge">
                  {temperature.value.toFixed(1)}
                  <AppText variant="title" color="textSecondary">
                    {' °C'}
                  </AppText>
                </AppText>
              </View>
              <AppText variant="detail" style={styles.explanation}>
                {t('gauges.temperature.explanation')}
              </AppText>
            </View>
            <HistoryChart
              quantity="temperature"
              history={temperatureHistory}
              current={temperature}
            />
          </>
        ) : (
          <AppText color="textSecondary">{t('gauges.noReading')}</AppText>
        )}
      </View>
      <WaterPoliceRow />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  reading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  explanation: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
