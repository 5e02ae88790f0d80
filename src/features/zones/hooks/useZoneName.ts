import { useTranslation } from 'react-i18next';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import type { Zone } from '../../content/core';

/** Returns a function that names a zone in the user's language, or by its type if it has no name. */
export function useZoneName(): (zone: Zone) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (zone) => selectText(language, zone.name, zone.nameEn) ?? t(`zones.types.${zone.type}`);
}
