import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { spacing } from '../../../shared/design/tokens';
import { listImageKeys } from '../services/listImageKeys';
import type { LocalizedArticle } from '../services/localizeArticle';
import { ArticleBody } from './ArticleBody';
import { ArticleSources } from './ArticleSources';
import { getArticleSymbol } from './articleSymbols';
import { FigureGallery } from './FigureGallery';

const BEFORE_HEADING_PATTERN = /^(?=## )/m;

interface ArticlePaneProps {
  article: LocalizedArticle;
}

/**
 * A scrolling article: a screen's body, or the pane beside the list. It renders one "##" section
 * per batch, since an article can have 40 drawings.
 */
export const ArticlePane = memo(function ArticlePane({ article }: ArticlePaneProps) {
  const { id, section, title, summary, bodyMarkdown, imageKeys } = article;
  const placedKeys = listImageKeys(bodyMarkdown);
  const unplacedFigures = imageKeys
    .filter((imageKey) => !placedKeys.includes(imageKey))
    .map((imageKey) => ({ imageKey, caption: title }));
  return (
    <FlatList
      key={id}
      data={bodyMarkdown.split(BEFORE_HEADING_PATTERN)}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.container}
      ListHeaderComponent={
        <DetailHeader {...getArticleSymbol(id, section)} title={title} subtitle={summary} />
      }
      renderItem={({ item: markdown }) => <ArticleBody markdown={markdown} />}
      ListFooterComponent={
        <View style={styles.footer}>
          <FigureGallery figures={unplacedFigures} />
          <ArticleSources article={article} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
