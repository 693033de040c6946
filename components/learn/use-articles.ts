import { useQuery } from '@tanstack/react-query';

import { getAdjacentArticles } from '@/lib/domain/articles/reading-order';
import { useServices } from '@/lib/hooks/use-services';

export function useArticleSummaries() {
  const { articles } = useServices();
  return useQuery({ queryKey: ['learn', 'summaries'], queryFn: () => articles.listSummaries() });
}

/** An article with the previous and next of its section. The data is null for an unknown `id`. */
export function useArticlePage(id: string) {
  const { articles } = useServices();
  return useQuery({
    queryKey: ['learn', 'article', id],
    queryFn: async () => {
      const [article, summaries] = await Promise.all([articles.getArticle(id), articles.listSummaries()]);
      return article && { article, ...getAdjacentArticles(summaries, article) };
    },
  });
}
