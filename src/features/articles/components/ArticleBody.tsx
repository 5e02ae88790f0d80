import { memo } from 'react';
import Markdown from 'react-native-markdown-display';
import { LinkFailureDialog, useLinkOpener } from '../../contacts';
import { webUrlSchema } from '../../content/core';
import { MARKDOWN_RULES } from './markdownRules';
import { useMarkdownStyles } from './markdownStyles';

interface ArticleBodyProps {
  markdown: string;
}

/** Memoised, because each render of Markdown gives its nodes new keys and so remounts them. */
export const ArticleBody = memo(function ArticleBody({ markdown }: ArticleBodyProps) {
  const styles = useMarkdownStyles();
  const { openWebPage, failure, clearFailure } = useLinkOpener();

  /** Returns false, since true would make the library open `url` too, whatever its scheme. */
  function handleLinkPress(url: string) {
    if (webUrlSchema.safeParse(url).success) void openWebPage(url);
    return false;
  }

  return (
    <>
      <Markdown rules={MARKDOWN_RULES} style={styles} onLinkPress={handleLinkPress}>
        {markdown}
      </Markdown>
      <LinkFailureDialog failure={failure} onDismiss={clearFailure} />
    </>
  );
});
