import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useOperatorLink } from '../hooks/useOperatorLink';
import { useStationSchedules } from '../hooks/useStationSchedules';
import { useSwissNow } from '../hooks/useSwissNow';
import {
  findNextDeparture,
  getCoverageStatus,
  getEmptyReason,
  listDepartures,
} from '../services/stationSchedule';
import { DepartureRow } from './DepartureRow';
import { NextDepartureCard } from './NextDepartureCard';
import { ProvisionalNotice } from './ProvisionalNotice';
import { StationHeader } from './StationHeader';

const LATER_DEPARTURE_COUNT = 2;

interface StationSummaryProps {
  stationId: string;
}

/** A station's next departures, for the map's sheet. */
export function StationSummary({ stationId }: StationSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useSwissNow();
  const schedule = useStationSchedules().get(stationId);
  const { action: operatorAction, failureDialog } = useOperatorLink(schedule?.operator);
  if (!schedule) return null;

  const next = findNextDeparture(schedule, now);
  const day = next?.day ?? now.today;
  const departures = listDepartures(schedule, day);
  const laterDepartures = next ? departures.slice(departures.indexOf(next.departure) + 1) : [];
  const emptyReason = getEmptyReason(schedule, now.today);

  return (
    <View style={styles.summary}>
      <StationHeader station={schedule.station} />
      {next ? (
        <NextDepartureCard next={next} stationName={schedule.station.name} now={now} />
      ) : (
        <Notice
          tone="neutral"
          title={t(`ships.empty.${emptyReason}.short`)}
          message={t(`ships.empty.${emptyReason}.message`)}
          action={operatorAction}
        />
      )}
      {next && getCoverageStatus(schedule, day) === 'provisional' && (
        <ProvisionalNotice operator={schedule.operator} />
      )}
      {laterDepartures.length > 0 && (
        <ListGroup>
          {laterDepartures.slice(0, LATER_DEPARTURE_COUNT).map((departure, rowIndex) => (
            <DepartureRow key={`${departure.time} ${rowIndex}`} departure={departure} />
          ))}
        </ListGroup>
      )}
      <Button
        variant="tinted"
        tone="ship"
        icon="calendar-clock"
        label={t('ships.fullTimetable')}
        onPress={() => navigation.navigate('StationDetail', { stationId })}
      />
      {failureDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
