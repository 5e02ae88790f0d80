import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod/v3';
import { listImageKeys } from '../../src/features/articles/core';
import { infoArticleSchema, type InfoArticle } from '../../src/features/content/core';
import type { Language } from '../../src/shared/i18n/language';
import { addSoftHyphens } from '../shared/addSoftHyphens';
import { joinNumbersToUnits } from '../shared/joinNumbersToUnits';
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
    compiledOn: z.string().date(),
    de: textsSchema,
    en: textsSchema,
  }),
);

function readBody(articleId: string, language: Language): string {
  return joinNumbersToUnits(readFileSync(`content/articles/${language}/${articleId}.md`, 'utf8'));
}

export function loadArticles(): InfoArticle[] {
  const index = parseWithSchema(indexSchema, parse(readFileSync(INDEX_PATH, 'utf8')), INDEX_PATH);
  return index.map(({ id, section, compiledOn, de, en }) => {
    const bodyMarkdown = readBody(id, 'de');
    return {
      id,
      section,
      title: addSoftHyphens(de.title),
      bodyMarkdown,
      imageKeys: listImageKeys(bodyMarkdown),
      titleEn: en.title,
      bodyMarkdownEn: readBody(id, 'en'),
      summary: joinNumbersToUnits(de.summary),
      summaryEn: joinNumbersToUnits(en.summary),
      sources: de.sources,
      sourcesEn: en.sources,
      compiledOn,
    };
  });
}
