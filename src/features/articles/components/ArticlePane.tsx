import { memo } from 'react';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { listImageKeys } from '../services/listImageKeys';
import type { LocalizedArticle } from '../services/localizeArticle';
import { ArticleBody } from './ArticleBody';
import { ArticleSources } from './ArticleSources';
import { getArticleSymbol } from './articleSymbols';
import { FigureGallery } from './FigureGallery';

interface ArticlePaneProps {
  article: LocalizedArticle;
}

/** A scrolling article: a screen's body, or the pane beside the list. */
export const ArticlePane = memo(function ArticlePane({ article }: ArticlePaneProps) {
  const { id, section, title, summary, bodyMarkdown, imageKeys } = article;
  const placedKeys = listImageKeys(bodyMarkdown);
  const unplacedFigures = imageKeys
    .filter((imageKey) => !placedKeys.includes(imageKey))
    .map((imageKey) => ({ imageKey, caption: title }));
  return (
    <ScrollContent key={id}>
      <DetailHeader {...getArticleSymbol(id, section)} title={title} subtitle={summary} />
      <ArticleBody markdown={bodyMarkdown} />
      <FigureGallery figures={unplacedFigures} />
      <ArticleSources article={article} />
    </ScrollContent>
  );
});
