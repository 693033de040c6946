import { useTranslation } from 'react-i18next';

import { CollectionTile } from '@/components/reader/CollectionTile';
import { FeaturedLink } from '@/components/reader/FeaturedLink';
import { SearchableContent } from '@/components/reader/SearchableContent';
import { StackScreen } from '@/components/shell/Screen';
import { QueryView } from '@/components/ui/QueryView';
import { TileGrid } from '@/components/ui/TileGrid';
import { type ArticleSummary, LEARN_SECTION_IDS } from '@/lib/domain/articles/article';
import { listSectionArticles } from '@/lib/domain/articles/reading-order';
import { useServices } from '@/lib/hooks/use-services';

import { ArticleCard } from './ArticleCard';
import { SECTION_ICONS } from './section-icons';
import { useArticleSummaries } from './use-articles';

function SectionTiles({ summaries }: { summaries: ArticleSummary[] }) {
  const { t } = useTranslation();
  return (
    <TileGrid>
      {LEARN_SECTION_IDS.map((id) => (
        <CollectionTile
          key={id}
          icon={SECTION_ICONS[id]}
          title={t(`learn.sections.${id}.title`)}
          description={t(`learn.sections.${id}.description`)}
          countLabel={t('learn.articleCount', { count: listSectionArticles(summaries, id).length })}
          href={`/learn/section/${id}`}
        />
      ))}
    </TileGrid>
  );
}

export function LearnScreen() {
  const { t } = useTranslation();
  const { articles } = useServices();
  const summariesQuery = useArticleSummaries();
  return (
    <StackScreen title={t('navigation.learn')}>
      <SearchableContent
        label={t('learn.search')}
        noResultsMessage={t('learn.noResultsMessage')}
        queryName="articleSearch"
        search={(query) => articles.search(query)}
        renderResult={(article) => <ArticleCard article={article} />}
      >
        <FeaturedLink
          icon="water-outline"
          label={t('learn.featured.label')}
          title={t('learn.featured.title')}
          description={t('learn.featured.description')}
          href="/learn/wudu"
        />
        <QueryView query={summariesQuery}>{(summaries) => <SectionTiles summaries={summaries} />}</QueryView>
      </SearchableContent>
    </StackScreen>
  );
}
