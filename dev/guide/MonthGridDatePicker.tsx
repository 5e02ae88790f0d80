import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { AppText } from '../../src/shared/components/AppText';
import { Button } from '../../src/shared/components/Button';
import { IconButton } from '../../src/shared/components/IconButton';
import { Touchable } from '../../src/shared/components/Touchable';
import { createStyleHook } from '../../src/shared/design/theme';
import { radii, sizes, spacing } from '../../src/shared/design/tokens';
import { useLanguage } from '../../src/shared/i18n/useLanguage';
import type { DatePickerProps } from '../../src/shared/services/guideServices';
import {
  addCalendarDays,
  getWeekday,
  listDates,
  WEEKDAYS,
} from '../../src/shared/time/calendarDate';
import { formatDate } from '../../src/shared/time/formatDate';

const GRID_DAY_COUNT = 42;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Stands in for the system's date picker, which renders nothing in a browser. */
export function MonthGridDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const gridStart = addCalendarDays(monthStart, -WEEKDAYS.indexOf(getWeekday(monthStart)));
  const dates = listDates(gridStart, addCalendarDays(gridStart, GRID_DAY_COUNT - 1));

  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} contentContainerStyle={styles.dialog}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonthStart(getMonthStart(addCalendarDays(monthStart, -1)))}
          />
          <AppText variant="heading">
            {formatDate(monthStart, 'month', language)} {monthStart.slice(0, 4)}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => setMonthStart(getMonthStart(addCalendarDays(monthStart, 31)))}
          />
        </View>
        <View style={styles.grid}>
          {dates.slice(0, WEEKDAYS.length).map((date) => (
            <View key={`weekday-${date}`} style={styles.cell}>
              <AppText variant="caption" color="textSecondary">
                {formatDate(date, 'weekday', language)}
              </AppText>
            </View>
          ))}
          {dates.map((date) =>
            getMonthStart(date) === monthStart ? (
              <Touchable
                key={date}
                aria-label={formatDate(date, 'long', language)}
                onPress={() => onSelect(date)}
                style={[styles.cell, date === initialDate && styles.selectedCell]}
              >
                <AppText color={date === initialDate ? 'onAccent' : 'text'}>
                  {Number(date.slice(8))}
                </AppText>
              </Touchable>
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
        <Button variant="text" tone="neutral" label={t('common.cancel')} onPress={onDismiss} />
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { width: WEEKDAYS.length * sizes.touchTarget, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedCell: { backgroundColor: colors.ship },
}));
