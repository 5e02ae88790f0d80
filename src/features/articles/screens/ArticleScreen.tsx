import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import type { StackParams } from '../../../shared/navigation/routes';
import { ArticlePane } from '../components/ArticlePane';
import { useArticles } from '../hooks/useArticles';

export function ArticleScreen({ route }: NativeStackScreenProps<StackParams, 'Article'>) {
  const { t } = useTranslation();
  const article = useArticles().find(({ id }) => id === route.params.articleId);
  return (
    <Screen title={t(article ? `articles.sections.${article.section}` : 'articles.title')}>
      {article ? (
        <ArticlePane article={article} />
      ) : (
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t('articles.removed.title')}
          message={t('articles.removed.message')}
        />
      )}
    </Screen>
  );
}
