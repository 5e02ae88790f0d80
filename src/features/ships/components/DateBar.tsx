import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useServices } from '../../../shared/services/ServicesContext';
import { addCalendarDays } from '../../../shared/time/calendarDate';
import { formatDay } from '../services/departureTexts';
import type { SwissNow } from '../services/stationSchedule';

interface DateBarProps {
  date: string;
  now: SwissNow;
  onChange: (date: string) => void;
}

export function DateBar({ date, now, onChange }: DateBarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayText = formatDay(date, now, language, t);

  function selectDate(newDate: string) {
    setIsPickerOpen(false);
    onChange(newDate);
  }

  return (
    <Card style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('ships.previousDay')}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Touchable
        aria-label={t('ships.chooseDate', { date: dayText })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        <Icon name="calendar-blank-outline" size={20} />
        <AppText variant="bodyStrong" isCentered style={styles.dateText}>
          {dayText}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('ships.nextDay')}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          initialDate={date}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  dateText: { flexShrink: 1 },
});
