import { z } from 'zod/v3';

/** In the order in which the Info screen lists them. */
export const ARTICLE_SECTIONS = [
  'regulations',
  'rulesOfWay',
  'signals',
  'safety',
  'emergency',
] as const;

export const infoArticleSchema = z.object({
  id: z.string().min(1),
  section: z.enum(ARTICLE_SECTIONS),
  title: z.string().min(1),
  /** `![Caption](key "Detail")` places the app's drawing `key`. No image is ever loaded. */
  bodyMarkdown: z.string(),
  /** The drawings of the article. Those that the body does not place follow after it. */
  imageKeys: z.array(z.string()),

  titleEn: z.string().optional(),
  bodyMarkdownEn: z.string().optional(),
  summary: z.string().optional(),
  summaryEn: z.string().optional(),
  sources: z.array(z.string()).optional(),
  sourcesEn: z.array(z.string()).optional(),
  /** The day up to which the sources were checked for changes. */
  compiledOn: z.string().date().optional(),
});

export type InfoArticle = z.infer<typeof infoArticleSchema>;
export type ArticleSection = InfoArticle['section'];
