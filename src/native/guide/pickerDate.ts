import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// The system pickers work in the device's time zone. Converting in that zone both ways keeps the
// calendar date, wherever the device is.

export function toPickerDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function toCalendarDate(pickerDate: Date): string {
  return lightFormat(pickerDate, 'yyyy-MM-dd');
}
