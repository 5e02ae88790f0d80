import type { LocalizedArticle } from './localizeArticle';

const LINK_TARGET_PATTERN = /\]\([^\s)]+/g;
const SOFT_HYPHEN = '\u00ad';

/** Returns the words of an article that a reader sees: no image keys, URLs or soft hyphens. */
export function getSearchText({ title, summary, bodyMarkdown }: LocalizedArticle): string {
  const words = [title.replaceAll(SOFT_HYPHEN, ''), summary, bodyMarkdown].join(' ');
  return words.replace(LINK_TARGET_PATTERN, ']');
}
