import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { createStyleHook } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { formatDate } from '../../../shared/time/formatDate';
import type { LocalizedArticle } from '../services/localizeArticle';

interface ArticleSourcesProps {
  article: LocalizedArticle;
}

export function ArticleSources({
  article: { sources, compiledOn, imageKeys },
}: ArticleSourcesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const notes = [
    compiledOn && t('articles.compiledOn', { date: formatDate(compiledOn, 'long', language) }),
    imageKeys.length > 0 && t('articles.drawingsNote'),
    t('articles.disclaimer'),
  ];
  return (
    <View style={styles.footer}>
      {sources.length > 0 && (
        <SectionTitle>{t('articles.sources', { count: sources.length })}</SectionTitle>
      )}
      {sources.map((source) => (
        <AppText key={source} variant="detail" color="textSecondary">
          {source}
        </AppText>
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.notes}>
        {notes.filter(Boolean).join(' ')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    gap: spacing.xs,
    marginTop: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  notes: { marginTop: spacing.sm },
}));
