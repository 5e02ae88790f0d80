import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import { createServiceDay } from '../services/serviceCalendar';
import {
  getCoverageStatus,
  listDepartures,
  type StationSchedule,
  type SwissNow,
} from '../services/stationSchedule';
import { DepartureRow } from './DepartureRow';
import { EmptyDay } from './EmptyDay';
import { NextDepartureCard } from './NextDepartureCard';
import { ProvisionalNotice } from './ProvisionalNotice';

interface DayDeparturesProps {
  schedule: StationSchedule;
  date: string;
  now: SwissNow;
  onSelectDate: (date: string) => void;
  /** Scrolls with the list, so that a phone in landscape has room for the departures. */
  children: ReactNode;
}

/** The departures of one day. Today's begin with the next one; the earlier ones are folded away. */
export function DayDepartures({ schedule, date, now, onSelectDate, children }: DayDeparturesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isShowingEarlier, setIsShowingEarlier] = useState(false);
  const day = useMemo(() => createServiceDay(date), [date]);
  const departures = useMemo(() => listDepartures(schedule, day), [schedule, day]);

  const isToday = date === now.today.date;
  const departedCount = isToday ? departures.filter(({ time }) => time < now.time).length : 0;
  const nextDeparture = isToday ? departures[departedCount] : undefined;
  const firstRowIndex = isShowingEarlier ? 0 : departedCount + (nextDeparture ? 1 : 0);
  const rows = departures.slice(firstRowIndex);

  const header = (
    <View style={styles.header}>
      {children}
      {nextDeparture && (
        <NextDepartureCard
          next={{ departure: nextDeparture, day }}
          stationName={schedule.station.name}
          now={now}
        />
      )}
      {getCoverageStatus(schedule, day) === 'provisional' && (
        <ProvisionalNotice operator={schedule.operator} />
      )}
      {departedCount === departures.length && (
        <EmptyDay schedule={schedule} day={day} now={now} onSelectDate={onSelectDate} />
      )}
      {departedCount > 0 && (
        <Button
          variant="text"
          tone="ship"
          icon="history"
          label={t(isShowingEarlier ? 'ships.hideEarlier' : 'ships.showEarlier')}
          onPress={() => setIsShowingEarlier(!isShowingEarlier)}
          style={styles.earlierButton}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={(_departure, rowIndex) => `${date} ${firstRowIndex + rowIndex}`}
      contentContainerStyle={[contentStyles.container, styles.list]}
      ListHeaderComponent={header}
      ListFooterComponent={
        departures.length > 0 ? (
          <AppText variant="caption" color="textSecondary" isCentered style={styles.footer}>
            {t('ships.footer')}
          </AppText>
        ) : null
      }
      renderItem={({ item: departure, index: rowIndex }) => (
        <View
          style={[
            styles.row,
            rowIndex === 0 ? styles.firstRow : styles.dividedRow,
            rowIndex === rows.length - 1 && styles.lastRow,
          ]}
        >
          <DepartureRow
            departure={departure}
            hasDeparted={firstRowIndex + rowIndex < departedCount}
          />
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  earlierButton: { marginVertical: -spacing.sm },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  lastRow: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
  footer: { paddingTop: spacing.md },
}));
