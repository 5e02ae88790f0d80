import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../i18n/language';

const LOCALES = { de, en: enGB };

const PATTERNS = {
  weekday: { de: 'EEEEEE', en: 'EEE' },
  month: { de: 'LLLL', en: 'LLLL' },
  short: { de: 'EEEEEE, d. MMM', en: 'EEE d MMM' },
  long: { de: 'd. MMMM yyyy', en: 'd MMMM yyyy' },
};

/** Formats the calendar `date` ("yyyy-MM-dd"): "Mon", "January", "Mon 11 Jan", "11 January 2027". */
export function formatDate(date: string, style: keyof typeof PATTERNS, language: Language): string {
  return format(parseISO(date), PATTERNS[style][language], { locale: LOCALES[language] });
}
