import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import type { LocalizedArticle } from '../services/localizeArticle';
import { getArticleSymbol } from './articleSymbols';

interface ArticleRowProps {
  article: LocalizedArticle;
  /** Marks the row whose article shows beside the list. */
  isSelected: boolean;
  onPress: () => void;
}

export function ArticleRow({ article, isSelected, onPress }: ArticleRowProps) {
  const symbol = getArticleSymbol(article.id, article.section);
  return (
    <ListRow
      leading={<IconTile {...symbol} size={36} isFilled={isSelected} />}
      title={article.title}
      description={article.summary}
      onPress={onPress}
    />
  );
}
