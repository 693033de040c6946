import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackScreen } from '@/components/shell/Screen';
import { useContentStyle } from '@/components/shell/use-content-style';
import { QueryView } from '@/components/ui/QueryView';
import { LEARN_SECTION_IDS } from '@/lib/domain/articles/article';
import { listSectionArticles } from '@/lib/domain/articles/reading-order';

import { ArticleCard } from './ArticleCard';
import { useArticleSummaries } from './use-articles';

export function LearnSectionScreen() {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section: string }>();
  const contentStyle = useContentStyle();
  const summariesQuery = useArticleSummaries();
  const sectionId = LEARN_SECTION_IDS.find((id) => id === section);
  if (!sectionId) return <NotFoundScreen />;

  return (
    <StackScreen title={t(`learn.sections.${sectionId}.title`)}>
      <QueryView query={summariesQuery}>
        {(summaries) => (
          <FlashList
            data={listSectionArticles(summaries, sectionId)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ArticleCard article={item} />}
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
