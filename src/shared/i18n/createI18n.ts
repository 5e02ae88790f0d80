import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';
import type { Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance that is ready at once, so that stores can translate without React. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    // Values are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
