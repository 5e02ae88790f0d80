import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { ListCard } from '../../../shared/components/ListCard';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { formatCountdown, formatDay } from '../services/departureTexts';
import {
  findNextDeparture,
  getEmptyReason,
  getMinutesUntil,
  type StationSchedule,
  type SwissNow,
} from '../services/stationSchedule';

interface StationCardProps {
  schedule: StationSchedule;
  distanceM: number | null;
  now: SwissNow;
  isSelected: boolean;
  onPress: (stationId: string) => void;
}

export const StationCard = memo(function StationCard({
  schedule,
  distanceM,
  now,
  isSelected,
  onPress,
}: StationCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { station } = schedule;
  const next = findNextDeparture(schedule, now);
  const isToday = next?.day.date === now.today.date;

  return (
    <ListCard
      icon={MARKER_STYLES.station.icon}
      tone={next ? MARKER_STYLES.station.tone : 'neutral'}
      title={station.name}
      subtitle={next ? undefined : t(`ships.empty.${getEmptyReason(schedule, now.today)}.short`)}
      distanceM={distanceM}
      isSelected={isSelected}
      onPress={() => onPress(station.id)}
    >
      {next && (
        <>
          <AppText variant="detail">
            <AppText variant="label" isTabular>
              {next.departure.time}
            </AppText>{' '}
            {t('ships.towards', { direction: next.departure.direction })}
          </AppText>
          <AppText variant="label" color={isToday ? 'ship' : 'textSecondary'}>
            {isToday
              ? formatCountdown(getMinutesUntil(next, now.timeMs), t)
              : formatDay(next.day.date, now, language, t)}
          </AppText>
        </>
      )}
    </ListCard>
  );
});
