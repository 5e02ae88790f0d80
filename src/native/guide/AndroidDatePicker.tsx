import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../../shared/services/guideServices';
import { toCalendarDate, toPickerDate } from './pickerDate';

const MONDAY = 1;

/** Opens the system dialog once. The library's own component reopens it for each new callback. */
export function AndroidDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(initialDate),
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, pickerDate) => onSelect(toCalendarDate(pickerDate)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
