import { useTranslation } from 'react-i18next';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import type { Contact } from '../../content/core';
import { formatPhoneNumber } from '../services/formatPhoneNumber';

/** Returns the texts of `contact` in the app's language. `description` is the line of a list row. */
export function useContactTexts(contact: Contact) {
  const { t } = useTranslation();
  const language = useLanguage();
  const note = selectText(language, contact.note, contact.noteEn);
  const phoneText =
    contact.phone === null ? t('contacts.noPhone') : formatPhoneNumber(contact.phone);
  const lines = [note, contact.phone === null && contact.url !== null ? undefined : phoneText];
  return {
    label: selectText(language, contact.label, contact.labelEn),
    note,
    phoneText,
    description: lines.filter((line) => line !== undefined).join('\n') || undefined,
  };
}
