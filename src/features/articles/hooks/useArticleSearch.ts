import { useMemo } from 'react';
import { createSearchEntries, searchEntries } from '../../../shared/text/search';
import { getSearchText } from '../services/getSearchText';
import { useArticles } from './useArticles';

/** Returns the articles that match `query`. Their bodies are indexed only during a search. */
export function useArticleSearch(query: string) {
  const articles = useArticles();
  const isSearching = query.trim() !== '';
  const entries = useMemo(
    () => createSearchEntries(isSearching ? articles : [], getSearchText),
    [articles, isSearching],
  );
  return { isSearching, matches: isSearching ? searchEntries(entries, query) : articles };
}
