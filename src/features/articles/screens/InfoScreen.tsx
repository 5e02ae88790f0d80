import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../shared/components/ChipRow';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FilterChip } from '../../../shared/components/FilterChip';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { SearchField } from '../../../shared/components/SearchField';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { SplitView } from '../../../shared/components/SplitView';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { EmergencyButton } from '../../contacts';
import { ARTICLE_SECTIONS, type ArticleSection } from '../../content/core';
import { ArticlePane } from '../components/ArticlePane';
import { ArticleRow } from '../components/ArticleRow';
import { SECTION_SYMBOLS } from '../components/articleSymbols';
import { EmergencyActions } from '../components/EmergencyActions';
import { useArticleSearch } from '../hooks/useArticleSearch';

export function InfoScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const [query, setQuery] = useState('');
  const [selectedSection, setSelectedSection] = useState<ArticleSection | null>(null);
  const [selectedArticleId, setSelectedArticleId] = useState<string | null>(null);

  const { isSearching, matches } = useArticleSearch(query);
  const groups = (selectedSection ? [selectedSection] : ARTICLE_SECTIONS)
    .map((section) => ({
      section,
      members: matches.filter((article) => article.section === section),
      hasNumbers: section === 'emergency' && !isSearching,
    }))
    .filter(({ members, hasNumbers }) => members.length > 0 || hasNumbers);
  const listedArticles = groups.flatMap(({ members }) => members);
  const shownArticle =
    listedArticles.find(({ id }) => id === selectedArticleId) ?? listedArticles[0];

  function selectArticle(articleId: string) {
    if (isWideLayout) setSelectedArticleId(articleId);
    else navigation.navigate('Article', { articleId });
  }

  function clearFilters() {
    setQuery('');
    setSelectedSection(null);
  }

  const filterBar = (
    <View style={styles.stack}>
      <SearchField label={t('articles.search')} value={query} onChangeText={setQuery} />
      <ChipRow>
        {ARTICLE_SECTIONS.map((section) => (
          <FilterChip
            key={section}
            icon={SECTION_SYMBOLS[section].icon}
            label={t(`articles.sections.${section}`)}
            isSelected={section === selectedSection}
            onPress={() => setSelectedSection(section === selectedSection ? null : section)}
          />
        ))}
      </ChipRow>
    </View>
  );

  const list = (
    <FlatList
      data={groups}
      keyExtractor={({ section }) => section}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyles.container}
      ListHeaderComponent={filterBar}
      ListEmptyComponent={
        <EmptyState
          icon="magnify-close"
          title={t('articles.empty.title')}
          message={t('articles.empty.message')}
          action={{ label: t('articles.empty.action'), onPress: clearFilters }}
        />
      }
      renderItem={({ item: { section, members, hasNumbers } }) => (
        <View style={styles.stack}>
          <SectionTitle>{t(`articles.sections.${section}`)}</SectionTitle>
          {hasNumbers && <EmergencyActions />}
          <ListGroup>
            {members.map((article) => (
              <ArticleRow
                key={article.id}
                article={article}
                isSelected={isWideLayout && article === shownArticle}
                onPress={() => selectArticle(article.id)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    />
  );

  return (
    <Screen isFullWidth title={t('articles.title')} headerAction={<EmergencyButton />}>
      <SplitView list={list} detail={shownArticle && <ArticlePane article={shownArticle} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
