import type { Language } from '../../../shared/i18n/language';
import { formatDate } from '../../../shared/time/formatDate';
import { getSwissDate } from '../../../shared/time/swissTime';
import type { UserPoint } from './pointSchema';

/** Returns e.g. "11 January 2027", by the Swiss calendar. */
export function formatCreationDate({ createdAt }: UserPoint, language: Language): string {
  return formatDate(getSwissDate(Date.parse(createdAt)), 'long', language);
}
