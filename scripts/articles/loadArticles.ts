import type { InfoArticle } from '../../src/features/content/core';

export function loadArticles(): InfoArticle[] {
  return [];
}
