import type { InfoArticle } from '../../content/core';
import { getSearchText } from './getSearchText';
import { localizeArticle } from './localizeArticle';

function createArticle(overrides: Partial<InfoArticle>) {
  return localizeArticle(
    { id: 'signs', section: 'signals', title: '', bodyMarkdown: '', imageKeys: [], ...overrides },
    'de',
  );
}

it('keeps the caption of a drawing and drops its image key', () => {
  const article = createArticle({ bodyMarkdown: "![Wehr](sign-weir 'Kamm auf Blau')" });

  expect(getSearchText(article).match(/[\w-]+/g)).toEqual(['Wehr', 'Kamm', 'auf', 'Blau']);
});

it('joins a title at its soft hyphens', () => {
  const article = createArticle({ title: 'Schifffahrts\u00adzeichen' });

  expect(getSearchText(article)).toContain('Schifffahrtszeichen');
});
