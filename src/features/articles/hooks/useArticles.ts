import { useMemo } from 'react';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useContentStore } from '../../content';
import { localizeArticle, type LocalizedArticle } from '../services/localizeArticle';

export function useArticles(): LocalizedArticle[] {
  const articles = useContentStore((state) => state.bundle.infoArticles);
  const language = useLanguage();
  return useMemo(
    () => articles.map((article) => localizeArticle(article, language)),
    [articles, language],
  );
}
