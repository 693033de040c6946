import type { Article, ArticleSummary } from '@/lib/domain/articles/article';

export interface ArticleRepository {
  /** Every article, section by section, in reading order. */
  listSummaries(): Promise<ArticleSummary[]>;
  getArticle(id: string): Promise<Article | null>;
  /** Best match first. */
  search(text: string): Promise<ArticleSummary[]>;
}
