import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import type { GaugeStation } from '../../../shared/services/gaugeStations';
import type { Sample } from '../../../shared/services/guideServices';
import { formatDate } from '../../../shared/time/formatDate';
import { getSwissDate } from '../../../shared/time/swissTime';
import { isStale, type CachedGauge } from '../services/gaugeCache';
import { getDifferenceFromMeanCm } from '../services/meanLevels';
import { DangerBadge } from './DangerBadge';
import { GaugeHeader } from './GaugeHeader';
import { HistoryChart } from './HistoryChart';

/** The upper part of Lake Zurich has a name and a gauge of its own. */
const OBERSEE_GAUGE_ID = '2014';

interface MeanDifferenceProps {
  gaugeId: string;
  level: Sample;
}

function MeanDifference({ gaugeId, level }: MeanDifferenceProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const differenceCm = getDifferenceFromMeanCm(gaugeId, level);
  if (differenceCm === null) return null;

  const month = formatDate(getSwissDate(level.timeMs), 'month', language);
  const sign = ['−', '±', '+'][Math.sign(differenceCm) + 1];
  return (
    <View accessible style={styles.difference}>
      <AppText variant="bodyStrong" isTabular>
        {`${sign}${Math.abs(differenceCm)} cm`}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('gauges.fromMean', { month })}
      </AppText>
    </View>
  );
}

interface LevelCardProps {
  station: GaugeStation;
  gauge: CachedGauge;
  nowMs: number;
}

export function LevelCard({ station, gauge, nowMs }: LevelCardProps) {
  const { t } = useTranslation();
  const { level, dangerLevel, levelHistory } = gauge;
  return (
    <Card style={styles.card}>
      <GaugeHeader
        title={t(
          station.id === OBERSEE_GAUGE_ID ? 'gauges.obersee' : `common.lakes.${station.lake}`,
        )}
        stationName={station.name}
        sample={level}
        nowMs={nowMs}
      />
      {level ? (
        <>
          <View style={styles.row}>
            <AppText variant="readout">
              {level.value.toFixed(2)}
              <AppText variant="detail" color="textSecondary">
                {` ${t('gauges.levelUnit')}`}
              </AppText>
            </AppText>
            <MeanDifference gaugeId={station.id} level={level} />
          </View>
          <HistoryChart quantity="level" history={levelHistory} current={level} />
          {dangerLevel !== null && (
            <DangerBadge dangerLevel={dangerLevel} isStale={isStale(level, nowMs)} />
          )}
        </>
      ) : (
        <AppText color="textSecondary">{t('gauges.noReading')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  difference: { flexGrow: 1, alignItems: 'flex-end' },
});
