import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { spacing } from '../../../shared/design/tokens';
import { useSwissNow } from '../hooks/useSwissNow';
import type { StationSchedule } from '../services/stationSchedule';
import { DateBar } from './DateBar';
import { DayDepartures } from './DayDepartures';

interface StationTimetableProps {
  schedule: StationSchedule;
}

export function StationTimetable({ schedule }: StationTimetableProps) {
  const now = useSwissNow();
  // Null follows today, also across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? now.today.date;

  function selectDate(newDate: string) {
    setSelectedDate(newDate === now.today.date ? null : newDate);
  }

  return (
    <>
      <View style={[contentStyles.container, styles.dateBar]}>
        <DateBar date={date} now={now} onChange={selectDate} />
      </View>
      <DayDepartures
        key={`${schedule.station.id} ${date}`}
        schedule={schedule}
        date={date}
        now={now}
        onSelectDate={selectDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dateBar: { flexGrow: 0, paddingBottom: spacing.md },
});
