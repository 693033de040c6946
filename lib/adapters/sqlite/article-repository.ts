import type { Article, ArticleSummary } from '@/lib/domain/articles/article';
import type { ArticleRepository } from '@/lib/ports/article-repository';

import { createDocumentCollection } from './document-collection';
import type { ReadonlySqlDatabase } from './sql-database';

export function createArticleRepository(database: ReadonlySqlDatabase): ArticleRepository {
  const articles = createDocumentCollection<ArticleSummary, Article>(database, 'articles');
  return { listSummaries: articles.listSummaries, getArticle: articles.getDocument, search: articles.search };
}
