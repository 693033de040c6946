import type { ArticleSummary, LearnSectionId } from './article';

export function listSectionArticles(articles: ArticleSummary[], sectionId: LearnSectionId): ArticleSummary[] {
  return articles.filter((article) => article.sectionId === sectionId);
}

/** The articles before and after `current` within its section. */
export function getAdjacentArticles(
  articles: ArticleSummary[],
  current: ArticleSummary,
): { previous?: ArticleSummary; next?: ArticleSummary } {
  const sectionArticles = listSectionArticles(articles, current.sectionId);
  const index = sectionArticles.findIndex(({ id }) => id === current.id);
  return { previous: sectionArticles[index - 1], next: sectionArticles[index + 1] };
}
