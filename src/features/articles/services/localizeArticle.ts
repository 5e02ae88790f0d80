import { selectText, type Language } from '../../../shared/i18n/language';
import type { InfoArticle } from '../../content/core';

/** Returns `article` with its texts in `language`, or in German where it has no English. */
export function localizeArticle(article: InfoArticle, language: Language) {
  const sources = language === 'en' ? (article.sourcesEn ?? article.sources) : article.sources;
  return {
    id: article.id,
    section: article.section,
    title: selectText(language, article.title, article.titleEn),
    summary: selectText(language, article.summary, article.summaryEn),
    bodyMarkdown: selectText(language, article.bodyMarkdown, article.bodyMarkdownEn),
    imageKeys: article.imageKeys,
    sources: sources ?? [],
    compiledOn: article.compiledOn,
  };
}

export type LocalizedArticle = ReturnType<typeof localizeArticle>;
