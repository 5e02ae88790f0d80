import { z } from 'zod';

export const infoArticleSchema = z.object({
  id: z.string().min(1),
  section: z.enum(['regulations', 'rulesOfWay', 'signals', 'safety', 'emergency']),
  title: z.string().min(1),
  bodyMarkdown: z.string(),
  imageKeys: z.array(z.string()),
});

export type InfoArticle = z.infer<typeof infoArticleSchema>;
