import type { Article, ArticleBody } from './article';
import type { Language } from '../text/language';

/** The body in `language`, or the Bangla body when the article has no translation. */
export function selectBody({ body }: Article, language: Language): ArticleBody & { language: Language } {
  const preferredBody = body[language];
  return preferredBody ? { ...preferredBody, language } : { ...body.bn, language: 'bn' };
}
