import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { GAUGE_STATIONS, TEMPERATURE_GAUGE_ID } from '../../../shared/services/gaugeStations';
import { EMPTY_GAUGE, type GaugeCache } from '../services/gaugeCache';
import { LevelCard } from './LevelCard';
import { TemperatureCard } from './TemperatureCard';

interface GaugeCardsProps {
  cache: GaugeCache;
  nowMs: number;
}

export function GaugeCards({ cache, nowMs }: GaugeCardsProps) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  return (
    <>
      <TemperatureCard gauge={cache[TEMPERATURE_GAUGE_ID] ?? EMPTY_GAUGE} nowMs={nowMs} />
      <SectionTitle>{t('gauges.levels')}</SectionTitle>
      <View style={styles.grid}>
        {GAUGE_STATIONS.map((station) => (
          <View key={station.id} style={isWideLayout ? styles.halfCell : styles.fullCell}>
            <LevelCard station={station} gauge={cache[station.id] ?? EMPTY_GAUGE} nowMs={nowMs} />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('gauges.source')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullCell: { width: '100%' },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
});
