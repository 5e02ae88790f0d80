import { readdirSync } from 'node:fs';
import { listImageKeys } from '../../src/features/articles/core';
import { ARTICLE_SECTIONS } from '../../src/features/content/core';
import { LANGUAGES } from '../../src/shared/i18n/language';
import { loadArticles } from './loadArticles';

const articles = loadArticles();

function listNumbers(markdown = ''): string[] {
  return (markdown.match(/\d+([.:]\d+)?/g) ?? []).sort();
}

it.each(LANGUAGES)('has exactly one body in "%s" for each article of the index', (language) => {
  const expectedFileNames = articles.map(({ id }) => `${id}.md`).sort();

  expect(readdirSync(`content/articles/${language}`).sort()).toEqual(expectedFileNames);
});

it('fills every section', () => {
  expect([...new Set(articles.map(({ section }) => section))]).toEqual(ARTICLE_SECTIONS);
});

it('places the same drawings in both languages', () => {
  expect(articles.map(({ bodyMarkdownEn = '' }) => listImageKeys(bodyMarkdownEn))).toEqual(
    articles.map(({ imageKeys }) => imageKeys),
  );
});

it.each(articles)('states the same numbers in both languages in $id', (article) => {
  expect(listNumbers(article.bodyMarkdownEn)).toEqual(listNumbers(article.bodyMarkdown));
});

it('spells German the Swiss way, without "ß"', () => {
  expect(articles.filter((article) => JSON.stringify(article).includes('ß'))).toEqual([]);
});
