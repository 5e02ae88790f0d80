import { useState, type ReactNode } from 'react';
import { useSwissNow } from '../hooks/useSwissNow';
import type { StationSchedule } from '../services/stationSchedule';
import { DateBar } from './DateBar';
import { DayDepartures } from './DayDepartures';

interface StationTimetableProps {
  schedule: StationSchedule;
  header?: ReactNode;
}

/** Keeps the chosen date when `schedule` changes, so that stations can be compared. */
export function StationTimetable({ schedule, header }: StationTimetableProps) {
  const now = useSwissNow();
  // Null follows today, also across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? now.today.date;

  function selectDate(newDate: string) {
    setSelectedDate(newDate === now.today.date ? null : newDate);
  }

  return (
    <DayDepartures
      key={schedule.station.id}
      schedule={schedule}
      date={date}
      now={now}
      onSelectDate={selectDate}
    >
      {header}
      <DateBar date={date} now={now} onChange={selectDate} />
    </DayDepartures>
  );
}
