import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { listImageKeys } from '../../src/features/articles/core';
import { infoArticleSchema, type InfoArticle } from '../../src/features/content/core';
import type { Language } from '../../src/shared/i18n/language';
import { parseWithSchema } from '../shared/parseWithSchema';

const INDEX_PATH = 'content/articles/index.yaml';

const textsSchema = z.object({
  title: z.string(),
  summary: z.string(),
  sources: z.array(z.string()).min(1),
});

const indexSchema = z.array(
  z.object({
    id: z.string(),
    section: infoArticleSchema.shape.section,
    compiledOn: z.iso.date(),
    de: textsSchema,
    en: textsSchema,
  }),
);

/** Joins each number to its unit with a no-break space, so that "150 m" never splits at a line end. */
function readBody(articleId: string, language: Language): string {
  const markdown = readFileSync(`content/articles/${language}/${articleId}.md`, 'utf8');
  return markdown.replace(/(\d) (m|cm|km|kn|kW|N)\b/g, '$1\u00a0$2');
}

export function loadArticles(): InfoArticle[] {
  const index = parseWithSchema(indexSchema, parse(readFileSync(INDEX_PATH, 'utf8')), INDEX_PATH);
  return index.map(({ id, section, compiledOn, de, en }) => {
    const bodyMarkdown = readBody(id, 'de');
    return {
      id,
      section,
      title: de.title,
      bodyMarkdown,
      imageKeys: listImageKeys(bodyMarkdown),
      titleEn: en.title,
      bodyMarkdownEn: readBody(id, 'en'),
      summary: de.summary,
      summaryEn: en.summary,
      sources: de.sources,
      sourcesEn: en.sources,
      compiledOn,
    };
  });
}
