import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { formatCountdown, formatDay, formatRoute } from '../services/departureTexts';
import { getReturnTime } from '../services/route';
import { getMinutesUntil, type DatedDeparture, type SwissNow } from '../services/stationSchedule';
import { OnwardCalls } from './OnwardCalls';

interface NextDepartureCardProps {
  next: DatedDeparture;
  stationName: string;
  now: SwissNow;
}

export function NextDepartureCard({ next, stationName, now }: NextDepartureCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { departure, day } = next;
  const { time, direction, line, onwardCalls } = departure;
  const returnTime = getReturnTime(departure, stationName);
  const details = [
    formatRoute(departure, t),
    returnTime && t('ships.roundTrip', { time: returnTime }),
  ].filter(Boolean);

  const content = (
    <>
      <View style={styles.row}>
        <AppText variant="label" color="onAccent">
          {t('ships.nextDeparture')}
        </AppText>
        <AppText variant="label" color="onAccent">
          {t('ships.line', { line })}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="readoutLarge" color="onAccent">
          {time}
        </AppText>
        <AppText variant="heading" color="onAccent" isTabular>
          {day.date === now.today.date
            ? formatCountdown(getMinutesUntil(next, now.timeMs), t)
            : formatDay(day.date, now, language, t)}
        </AppText>
      </View>
      <View style={styles.routeRow}>
        <View style={styles.route}>
          <AppText variant="heading" color="onAccent">
            {t('ships.towards', { direction })}
          </AppText>
          {details.length > 0 && (
            <AppText variant="detail" color="onAccent">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {onwardCalls && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onAccent" />}
      </View>
    </>
  );

  if (!onwardCalls) {
    return (
      <View accessible style={styles.hero}>
        {content}
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.hero}
      >
        {content}
      </Touchable>
      {isExpanded && <OnwardCalls calls={onwardCalls} />}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, padding: 0 },
  hero: { gap: 2, padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.ship },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  routeRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  route: { flex: 1, gap: 2 },
}));
