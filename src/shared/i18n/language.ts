export const LANGUAGES = ['de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first of `languageCodes` that the app speaks, or English. "gsw" is Swiss German. */
export function getDefaultLanguage(languageCodes: readonly string[]): Language {
  const code = languageCodes.find((candidate) => ['de', 'gsw', 'en'].includes(candidate));
  return code === 'de' || code === 'gsw' ? 'de' : 'en';
}

/** Content is German with optional English beside it; returns the text to show for `language`. */
export function selectText<Text extends string | undefined>(
  language: Language,
  germanText: Text,
  englishText: string | undefined,
): Text | string {
  return language === 'en' && englishText !== undefined ? englishText : germanText;
}
