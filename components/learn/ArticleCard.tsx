import { router } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';
import type { ArticleSummary } from '@/lib/domain/articles/article';
import { useSetting } from '@/lib/hooks/use-store';

export function ArticleCard({ article }: { article: ArticleSummary }) {
  const [language] = useSetting('language');
  return (
    <LinkCard
      role="link"
      testID="article-card"
      icon={article.icon as IconName}
      title={article.title[language]}
      description={article.summary[language]}
      trailing={null}
      onPress={() => router.navigate(`/learn/${article.id}`)}
      className="mb-2 px-3"
    />
  );
}
